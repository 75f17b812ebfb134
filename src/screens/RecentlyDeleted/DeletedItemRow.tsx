import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile, SymbolTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { colors, spacing } from '../../config/theme';
import type { DeletedItem } from '../../db/deletedRecords';
import { getRemainingDayCount } from '../../domain/retention';
import { truncateText } from '../../domain/text';
import { formatDate, formatDateRange } from '../../format/dates';
import { formatCount } from '../../format/numbers';
import { useDatabase } from '../../hooks/useDatabase';
import { useWriteAction } from '../../hooks/useWriteAction';
import { restoreRecord } from '../../services/edits';
import { showSnackbar } from '../../stores/snackbarStore';

const TILE_SIZE = 44;
const EXCERPT_LENGTH = 80;
const WARNING_DAY_COUNT = 7;
const NOUNS = { tours: 'Tour', places: 'Place', diary: 'Diary entry' };

function describeItem({ collection, record, tour }: DeletedItem): {
  title: string;
  detail: string;
} {
  if (collection === 'tours') {
    return { title: record.name, detail: formatDateRange(record.startDate, record.endDate) };
  }
  if (collection === 'places') return { title: record.name, detail: tour.name };
  const excerpt = truncateText(record.text.replace(/\s+/g, ' ').trim(), EXCERPT_LENGTH);
  return { title: excerpt || formatDate(record.date), detail: tour.name };
}

function ItemTile({ item: { collection, record, tour } }: { item: DeletedItem }) {
  if (collection === 'diary') {
    return <IconTile icon="book-open-page-variant-outline" color={tour.color} size={TILE_SIZE} />;
  }
  return (
    <SymbolTile
      symbol={record.symbol}
      color={record.color ?? tour.color}
      size={TILE_SIZE}
      variant={collection === 'tours' ? 'solid' : 'tinted'}
    />
  );
}

export function DeletedItemRow({ item, nowMs }: { item: DeletedItem; nowMs: number }) {
  const database = useDatabase();
  const noun = NOUNS[item.collection];
  const { title, detail } = describeItem(item);
  const dayCount = getRemainingDayCount(item.record.updatedAt, nowMs);
  const restoration = useWriteAction(
    async () => {
      await restoreRecord(database, item.collection, item.record.id);
      showSnackbar(`${noun} restored`);
    },
    { failureMessage: `Couldn’t restore this ${noun.toLowerCase()}.` },
  );

  return (
    <Card testID="deleted-item" style={styles.card}>
      <ItemTile item={item} />
      <View style={styles.texts}>
        <Text variant="row" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="metadata" numberOfLines={2}>{`${noun} · ${detail}`}</Text>
        <Text variant="caption" color={dayCount <= WARNING_DAY_COUNT ? colors.warning : undefined}>
          {`${formatCount(dayCount, 'day')} left`}
        </Text>
      </View>
      <Button
        label="Restore"
        aria-label={`Restore ${title}`}
        variant="text"
        isCompact
        onPress={() => void restoration.run()}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 1 },
  button: { paddingHorizontal: spacing.sm, marginHorizontal: -spacing.xs },
});
