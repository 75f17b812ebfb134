import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState, ErrorState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { colors, spacing } from '../../config/theme';
import { listDeletedItems } from '../../db/deletedRecords';
import { LOGBOOK_TOPIC } from '../../db/topics';
import { getRetentionCutoff, RETENTION_DAYS } from '../../domain/retention';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { DeletedItemRow } from './DeletedItemRow';
import { RestoreAllButton } from './RestoreAllButton';

const TITLE = 'Recently deleted';

export function RecentlyDeletedScreen() {
  const insets = useSafeAreaInsets();
  const query = useDatabaseQuery([LOGBOOK_TOPIC, 'deletedItems'], (database) =>
    listDeletedItems(database, getRetentionCutoff(Date.now())),
  );

  if (!query.data?.length) {
    return (
      <Screen title={TITLE}>
        {query.isPending && <Skeleton count={4} height={76} />}
        {query.isError && (
          <ErrorState title="Couldn’t load this list" onRetry={() => void query.refetch()} />
        )}
        {query.isSuccess && (
          <EmptyState
            icon="delete-empty-outline"
            title="Nothing deleted"
            message={`Tours, places and diary entries that you delete wait here for ${RETENTION_DAYS} days, in case you want them back.`}
          />
        )}
      </Screen>
    );
  }

  return (
    <Screen title={TITLE} isScrollable={false}>
      <FlatList
        data={query.data}
        keyExtractor={(item) => item.record.id}
        renderItem={({ item }) => <DeletedItemRow item={item} nowMs={query.dataUpdatedAt} />}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}
        ListHeaderComponent={
          <View style={styles.header}>
            <Text color={colors.textSecondary} style={styles.introduction}>
              {`Kept for ${RETENTION_DAYS} days, then erased. A tour comes back with its places, path and diary.`}
            </Text>
            {query.data.length > 1 && <RestoreAllButton items={query.data} />}
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
  header: { gap: spacing.md, marginBottom: spacing.sm },
  introduction: { paddingHorizontal: 2 },
});
