import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Footer } from '../../components/Footer';
import { Row } from '../../components/Row';
import { colors, spacing } from '../../config/theme';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';

/** In a shorter window, a snackbar would cover centred buttons. It always clears a footer. */
const MIN_HEIGHT_FOR_CENTERED_BUTTONS = 820;

function RouteIllustration() {
  return (
    <Svg aria-hidden width={260} height={160} viewBox="0 0 260 160">
      <Circle cx={222} cy={36} r={30} fill={colors.highlight} opacity={0.14} />
      <Path
        d="M44 133C76 136 78 84 112 80S158 94 180 92S210 76 220 58"
        fill="none"
        stroke={colors.primary}
        strokeWidth={3}
        strokeLinecap="round"
        strokeDasharray="1.5 9"
      />
      <Circle cx={30} cy={131} r={8} fill="none" stroke={colors.primary} strokeWidth={3} />
      <Path
        d="M222 52C216 44 210 37 210 30a12 12 0 0 1 24 0c0 7-6 14-12 22Z"
        fill={colors.highlight}
      />
      <Circle cx={222} cy={30} r={4.2} fill={colors.background} />
    </Svg>
  );
}

export function NoToursState() {
  const navigation = useNavigation();
  const { height, fontScale } = useWindowDimensions();
  const hasFooter = height / fontScale < MIN_HEIGHT_FOR_CENTERED_BUTTONS;
  const showsIcons = !useIsNarrowWindow();
  const buttonStyle = hasFooter && styles.footerButton;

  const buttons = (
    <>
      <Button
        label="New tour"
        icon={showsIcons ? 'plus' : undefined}
        style={buttonStyle}
        onPress={() => navigation.navigate('TourEdit')}
      />
      <Button
        label="Import"
        aria-label="Import a tour"
        icon={showsIcons ? 'tray-arrow-down' : undefined}
        variant="secondary"
        style={buttonStyle}
        onPress={() => navigation.navigate('Import')}
      />
    </>
  );

  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          illustration={<RouteIllustration />}
          title="No tours yet"
          message="Start with the last trip you took, or bring in one that a friend shared."
        >
          {!hasFooter && buttons}
        </EmptyState>
      </ScrollView>
      {hasFooter && (
        <Footer>
          <Row>{buttons}</Row>
        </Footer>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: 2 * spacing.xxl },
  footerButton: { flex: 1 },
});
