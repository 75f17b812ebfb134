import { FlatList, ScrollView, StyleSheet, View } from 'react-native';

import { EmptyState, ErrorState } from '../../components/EmptyState';
import { Skeleton } from '../../components/Skeleton';
import { spacing } from '../../config/theme';
import { listTourDrafts, listTourEntries } from '../../db/diary';
import { getLiveRecord } from '../../db/recordReader';
import { LOGBOOK_TOPIC } from '../../db/topics';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { DraftCards } from './DraftCards';
import { TimelineRow } from './TimelineRow';

/** The entries of a tour and of its places, by day. */
export function DiaryTimeline({ tourId }: { tourId: string }) {
  const query = useDatabaseQuery([LOGBOOK_TOPIC, 'tourDiary', tourId], async (database) => ({
    tour: await getLiveRecord(database, 'tours', tourId),
    entries: await listTourEntries(database, tourId),
    drafts: await listTourDrafts(database, tourId),
  }));

  if (!query.data?.tour) {
    return (
      <ScrollView contentContainerStyle={styles.list}>
        {query.isError ? (
          <ErrorState isCompact title="Couldn’t open the diary" onRetry={query.refetch} />
        ) : (
          <Skeleton count={2} />
        )}
      </ScrollView>
    );
  }

  const { tour, entries, drafts } = query.data;
  return (
    <FlatList
      data={entries}
      keyExtractor={(entry) => entry.id}
      initialNumToRender={6}
      contentContainerStyle={styles.list}
      renderItem={({ item, index }) => (
        <TimelineRow
          entry={item}
          tour={tour}
          isFirstOfDay={entries[index - 1]?.date !== item.date}
        />
      )}
      ListHeaderComponent={
        drafts.length > 0 ? (
          <View style={styles.drafts}>
            <DraftCards drafts={drafts} />
          </View>
        ) : null
      }
      ListEmptyComponent={
        <EmptyState
          isCompact
          icon="book-open-page-variant-outline"
          title="No entries yet"
          message="Write down what the map can’t show."
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  drafts: { gap: spacing.sm, marginBottom: spacing.md },
});
