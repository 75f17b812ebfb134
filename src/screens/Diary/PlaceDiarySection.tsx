import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { ErrorState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { SectionHeading } from '../../components/SectionHeading';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { spacing } from '../../config/theme';
import { listPlaceDrafts, listPlaceEntries } from '../../db/diary';
import { LOGBOOK_TOPIC } from '../../db/topics';
import type { Place } from '../../domain/records';
import { formatDate } from '../../format/dates';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { DraftCards } from './DraftCards';

export function PlaceDiarySection({ place }: { place: Place }) {
  const navigation = useNavigation();
  const query = useDatabaseQuery([LOGBOOK_TOPIC, 'placeDiary', place.id], async (database) => ({
    entries: await listPlaceEntries(database, place.id),
    drafts: await listPlaceDrafts(database, place.id),
  }));
  const { entries = [], drafts = [] } = query.data ?? {};
  const openEditor = (): void => navigation.navigate('DiaryEdit', { placeId: place.id });

  return (
    <View style={styles.section}>
      <SectionHeading
        title="Diary"
        action={{ label: 'Write', onPress: openEditor }}
        style={styles.heading}
      />
      {query.isPending && <Skeleton height={68} />}
      {query.isError && (
        <ErrorState isCompact title="Couldn’t open the diary" onRetry={query.refetch} />
      )}
      <DraftCards drafts={drafts} />
      {entries.map(({ id, date, text }) => (
        <Card
          key={id}
          accessibilityHint="Edits this entry"
          onPress={() => navigation.navigate('DiaryEdit', { entryId: id })}
        >
          <Text variant="metadata">{formatDate(date, { hasWeekday: true })}</Text>
          <Text>{text}</Text>
        </Card>
      ))}
      {query.isSuccess && entries.length + drafts.length === 0 && (
        <Card variant="list">
          <ListRow
            icon="book-open-page-variant-outline"
            title="No entries yet"
            subtitle="What was it like here?"
            onPress={openEditor}
          />
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  heading: { marginTop: 0 },
});
