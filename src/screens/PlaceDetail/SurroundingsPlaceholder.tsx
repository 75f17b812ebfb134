import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';

import { Text } from '../../components/Text';
import { TextLink } from '../../components/TextLink';
import { colors, spacing } from '../../config/theme';
import type { LatLon } from '../../domain/geo/coordinates';
import { formatPosition } from '../../format/places';

const RING_RADII = [44, 88, 132, 176, 220, 264];
const CAPTION_OFFSET = 30;

interface SurroundingsPlaceholderProps {
  position: LatLon;
  /** The distance from the top to the marker, which the parent draws. */
  centerY: number;
  message: string;
  onRetry?: () => void;
}

export function SurroundingsPlaceholder(props: SurroundingsPlaceholderProps) {
  const { position, centerY, message, onRetry } = props;
  const stroke = { stroke: colors.primary, strokeOpacity: 0.12, fill: 'none' };
  return (
    <LinearGradient colors={[colors.heroStart, colors.heroEnd]} style={StyleSheet.absoluteFill}>
      <Svg aria-hidden width="100%" height="100%">
        {RING_RADII.map((radius) => (
          <Circle key={radius} cx="50%" cy={centerY} r={radius} {...stroke} />
        ))}
        <Line x1="0" x2="100%" y1={centerY} y2={centerY} {...stroke} />
        <Line x1="50%" x2="50%" y1="0" y2={centerY} {...stroke} />
      </Svg>
      <View style={[styles.caption, { top: centerY + CAPTION_OFFSET }]}>
        <Text variant="row" maxFontSizeMultiplier={1.2}>
          {formatPosition(position)}
        </Text>
        {onRetry ? (
          <TextLink label={message} onPress={onRetry} />
        ) : (
          <Text variant="metadata" align="center" maxFontSizeMultiplier={1.2}>
            {message}
          </Text>
        )}
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  caption: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    alignItems: 'center',
  },
});
