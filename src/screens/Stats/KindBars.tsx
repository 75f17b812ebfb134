import { StyleSheet, View } from 'react-native';

import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { PLACE_KIND_INFO } from '../../config/symbols';
import { colors, radii, spacing } from '../../config/theme';
import type { PlaceKind } from '../../domain/records';
import type { PlaceGroup } from '../../domain/stats/placeCounts';
import { formatCount, formatNumber } from '../../format/numbers';
import { ListSection } from './ListSection';

/** `kinds` must be ordered by count, highest first. */
export function KindBars({ kinds }: { kinds: PlaceGroup<PlaceKind>[] }) {
  const maxCount = kinds[0]?.placeCount ?? 1;
  return (
    <ListSection title="Top place kinds" expandLabel="Show all kinds">
      {kinds.map(({ key, placeCount }) => {
        const { label, icon } = PLACE_KIND_INFO[key];
        return (
          <Row
            key={key}
            accessible
            role="group"
            aria-label={`${label}: ${formatCount(placeCount, 'place')}`}
            style={styles.row}
          >
            <IconTile icon={icon} />
            <View style={styles.details}>
              <Row style={styles.labels}>
                <Text variant="row">{label}</Text>
                <Text variant="row">{formatNumber(placeCount)}</Text>
              </Row>
              <View style={styles.track}>
                <View style={[styles.bar, { width: `${(100 * placeCount) / maxCount}%` }]} />
              </View>
            </View>
          </Row>
        );
      })}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10 },
  details: { flex: 1, gap: spacing.sm },
  labels: { justifyContent: 'space-between' },
  track: { borderRadius: radii.pill, backgroundColor: colors.raised },
  bar: { height: 6, minWidth: 6, borderRadius: radii.pill, backgroundColor: colors.primary },
});
