import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Footer } from '../../components/Footer';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { SkeletonBlock, SkeletonGroup, SkeletonRow } from '../../components/Skeleton';
import { colors, radii, sizes, spacing } from '../../config/theme';
import { TILE_SIZE } from './placeListMetrics';
import type { TourTab } from './TourSheetHeader';
import { useSheetLayout } from './useSheetLayout';

/** The map and the sheet where they will appear, so that the screen keeps its layout as it loads. */
export function TourSkeleton({ tab }: { tab: TourTab }) {
  const navigation = useNavigation();
  const top = useSafeAreaInsets().top + spacing.sm;
  const { heights, index } = useSheetLayout(tab);
  return (
    <View style={styles.screen}>
      <IconButton
        icon="chevron-left"
        label="Back"
        variant="glass"
        style={[styles.backButton, { top }]}
        onPress={navigation.goBack}
      />
      <View style={styles.sheet}>
        <SkeletonGroup style={[styles.content, { height: heights[index] }]}>
          <Row style={styles.stats}>
            <SkeletonBlock width={56} height={36} />
            <SkeletonBlock width={56} height={36} />
            <SkeletonBlock width={56} height={36} />
          </Row>
          <SkeletonBlock height={sizes.touchTarget} />
          <View style={styles.rows}>
            <SkeletonRow tileSize={TILE_SIZE} />
            <SkeletonRow tileSize={TILE_SIZE} />
          </View>
        </SkeletonGroup>
        <Footer>
          <SkeletonBlock height={sizes.button} radius={radii.button} />
        </Footer>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.mapWater },
  backButton: { position: 'absolute', left: spacing.gutter },
  sheet: {
    backgroundColor: colors.card,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  content: {
    gap: spacing.lg,
    overflow: 'hidden',
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xl + spacing.xs,
  },
  stats: { justifyContent: 'space-around' },
  rows: { gap: sizes.touchTarget },
});
