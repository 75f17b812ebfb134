import { ScrollView, StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { SymbolTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { TOUR_TYPE_INFO } from '../../config/symbols';
import { colors, radii, spacing } from '../../config/theme';
import type { Tour } from '../../domain/records';
import { formatDateRange } from '../../format/dates';

/** The fields of the tour's form, with the name that the top bar may have truncated. */
export function TourNotes({ tour }: { tour: Tour }) {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Row>
        <SymbolTile symbol={tour.symbol} color={tour.color} />
        <View style={styles.titles}>
          <Text variant="heading">{tour.name}</Text>
          <Text variant="metadata">
            {TOUR_TYPE_INFO[tour.type].label} · {formatDateRange(tour.startDate, tour.endDate)}
          </Text>
        </View>
      </Row>
      {tour.tags.length > 0 && (
        <Row isWrapping gap={spacing.sm} style={styles.tags}>
          {tour.tags.map((tag, index) => (
            <Row key={index} gap={6} style={styles.tag}>
              <Icon name="tag-outline" size={15} color={colors.textSecondary} />
              <Text variant="label" style={styles.tagLabel}>
                {tag}
              </Text>
            </Row>
          ))}
        </Row>
      )}
      {tour.notes.trim() === '' ? (
        <EmptyState
          isCompact
          icon="text"
          title="No notes yet"
          message="Edit the tour to note who came along, or what to pack next time."
        />
      ) : (
        <Card variant="raised">
          <Text selectable>{tour.notes}</Text>
        </Card>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.gutter, paddingTop: spacing.sm },
  titles: { flex: 1, gap: 2 },
  tags: { rowGap: spacing.sm },
  tag: {
    maxWidth: '100%',
    paddingVertical: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.raised,
  },
  tagLabel: { flexShrink: 1 },
});
