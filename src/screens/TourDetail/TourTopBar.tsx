import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GlassSurface } from '../../components/GlassSurface';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { getLegibleColor } from '../../config/colorMath';
import { getSymbolIcon } from '../../config/symbols';
import { sizes, spacing } from '../../config/theme';
import type { Tour } from '../../domain/records';
import { TourMenu } from './TourMenu';

export function TourTopBar({ tour, hasRoute }: { tour: Tour; hasRoute: boolean }) {
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  return (
    <Row gap={10} style={[styles.bar, { top: top + spacing.sm }]}>
      <IconButton icon="chevron-left" label="Back" variant="glass" onPress={navigation.goBack} />
      <GlassSurface style={styles.title}>
        <Row gap={spacing.sm} style={styles.titleContent}>
          <Icon name={getSymbolIcon(tour.symbol)} size={20} color={getLegibleColor(tour.color)} />
          <Text
            role="heading"
            variant="row"
            numberOfLines={1}
            adjustsFontSizeToFit
            minimumFontScale={0.85}
            maxFontSizeMultiplier={1.4}
            style={styles.name}
          >
            {tour.name}
          </Text>
        </Row>
      </GlassSurface>
      <TourMenu tour={tour} hasRoute={hasRoute} />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', left: spacing.gutter, right: spacing.gutter },
  title: {
    flex: 1,
    height: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
  titleContent: { justifyContent: 'center' },
  name: { flexShrink: 1 },
});
