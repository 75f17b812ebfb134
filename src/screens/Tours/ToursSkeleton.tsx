import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { SkeletonBlock, SkeletonGroup, SkeletonRow } from '../../components/Skeleton';
import { radii, sizes, spacing } from '../../config/theme';

const CHIP_COUNT = 4;
const TOUR_COUNT = 5;

/** The shapes of the search field, the chips and the rows, so that little moves when they load. */
export function ToursSkeleton() {
  return (
    <SkeletonGroup style={styles.group}>
      <SkeletonBlock height={sizes.field} />
      <Row gap={0} style={styles.chips}>
        {Array.from({ length: CHIP_COUNT }, (_, index) => (
          <SkeletonBlock key={index} width="23%" height={36} radius={radii.pill} />
        ))}
      </Row>
      <SkeletonBlock width={56} height={18} />
      {Array.from({ length: TOUR_COUNT }, (_, index) => (
        <Card key={index} style={styles.card}>
          <SkeletonRow tileSize={48} />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { flex: 1, overflow: 'hidden', paddingHorizontal: spacing.gutter },
  chips: { justifyContent: 'space-between', marginBottom: spacing.sm },
  card: { paddingVertical: spacing.gutter },
});
