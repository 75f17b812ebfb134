import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { IconName } from '../config/icons';
import { colors, spacing } from '../config/theme';
import type { RecordCounts } from '../domain/exportFormat';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { Row } from './Row';
import { createCountStat, StatRow } from './StatRow';
import { Text } from './Text';

/** A figure's character with its share of the margins, in points. */
const WINDOW_WIDTH_PER_CHARACTER = 20;

interface FileCardProps {
  icon: IconName;
  title: string;
  subtitle: string;
  counts: RecordCounts;
  /** False for a format that has no diary. */
  hasDiaryCount?: boolean;
  variant?: 'default' | 'raised';
}

/** A file on its way in or out, with the counts of its records. */
export function FileCard({
  icon,
  title,
  subtitle,
  counts,
  hasDiaryCount = true,
  variant,
}: FileCardProps) {
  const stats = [
    createCountStat(counts.tours, 'tour'),
    createCountStat(counts.places, 'place'),
    createCountStat(counts.waypoints, 'waypoint'),
    ...(hasDiaryCount ? [createCountStat(counts.diary, 'entry', 'entries')] : []),
  ];
  const characterCount = stats.reduce((sum, { value }) => sum + value.length, 0);
  const { width, fontScale } = useWindowDimensions();
  const fitsOneRow = characterCount * WINDOW_WIDTH_PER_CHARACTER <= width / fontScale;
  return (
    <Card variant={variant} style={styles.card}>
      <Row>
        <IconTile icon={icon} color={colors.highlight} size={48} />
        <View style={styles.texts}>
          <Text variant="row" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="metadata">{subtitle}</Text>
        </View>
      </Row>
      {fitsOneRow ? (
        <StatRow style={styles.stats} stats={stats} />
      ) : (
        <Row isWrapping gap={0} style={styles.grid}>
          {stats.map((stat) => (
            <StatRow key={stat.label} style={styles.cell} stats={[stat]} />
          ))}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  texts: { flex: 1 },
  stats: { marginHorizontal: -10 },
  grid: { rowGap: spacing.sm },
  cell: { width: '50%' },
});
