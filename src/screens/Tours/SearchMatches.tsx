import { useNavigation } from '@react-navigation/native';
import { keepPreviousData } from '@tanstack/react-query';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { getSymbolIcon, PLACE_KIND_INFO } from '../../config/symbols';
import { colors } from '../../config/theme';
import { searchTourRecords, type RecordMatch } from '../../db/search';
import { LOGBOOK_TOPIC } from '../../db/topics';
import type { Tour } from '../../domain/records';
import { createSnippet } from '../../domain/search/highlight';
import { formatDate } from '../../format/dates';
import { formatCount } from '../../format/numbers';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { MatchRow } from './MatchRow';

const INITIAL_MATCH_COUNT = 3;
const MATCH_PAGE_SIZE = 20;

interface SearchMatchesProps {
  tour: Tour;
  words: string[];
}

/** Memoized, because its parent renders for new words before their matches are loaded. */
const RecordMatchRow = memo(function RecordMatchRow({
  match,
  tour,
  words,
}: SearchMatchesProps & { match: RecordMatch }) {
  const navigation = useNavigation();
  if (match.collection === 'places') {
    const place = match.record;
    return (
      <MatchRow
        icon={getSymbolIcon(place.symbol)}
        color={place.color ?? tour.color}
        title={`${place.name} · ${PLACE_KIND_INFO[place.kind].label}`}
        isTitleSearched
        snippet={createSnippet(place.notes, words)}
        words={words}
        onPress={() => navigation.navigate('PlaceDetail', { placeId: place.id })}
      />
    );
  }
  const entry = match.record;
  return (
    <MatchRow
      icon="book-open-page-variant-outline"
      color={tour.color}
      title={`${formatDate(entry.date)} · ${match.placeName ?? 'Diary'}`}
      snippet={createSnippet(entry.text, words)}
      words={words}
      onPress={() => navigation.navigate('DiaryEdit', { entryId: entry.id })}
    />
  );
});

/**
 * Shows where the words occur in one tour. Each mounted row loads its own matches, so a query that
 * matches the whole logbook costs no more than the rows on screen.
 */
export function SearchMatches({ tour, words }: SearchMatchesProps) {
  const navigation = useNavigation();
  const [expansion, setExpansion] = useState({ words, limit: INITIAL_MATCH_COUNT });
  const limit = expansion.words === words ? expansion.limit : INITIAL_MATCH_COUNT;
  const { data } = useDatabaseQuery(
    [LOGBOOK_TOPIC, 'matches', tour.id, words, limit],
    async (database) => ({ words, ...(await searchTourRecords(database, tour.id, words, limit)) }),
    { placeholderData: keepPreviousData },
  );
  const remainingCount = data ? data.totalCount - data.matches.length : 0;

  const matchingTags = tour.tags.filter((tag) => createSnippet(tag, words) !== null);
  const tourFields = [
    { title: 'Tags', icon: 'tag-outline', snippet: matchingTags.join(', ') },
    { title: 'Notes', icon: 'text', snippet: createSnippet(tour.notes, words) },
  ] as const;
  const matchingFields = tourFields.filter((field) => field.snippet);
  if (matchingFields.length === 0 && !data?.totalCount) return null;

  return (
    <View style={styles.matches}>
      {matchingFields.map((field) => (
        <MatchRow
          key={field.title}
          {...field}
          color={tour.color}
          words={words}
          onPress={() => navigation.navigate('TourDetail', { tourId: tour.id, tab: 'notes' })}
        />
      ))}
      {data?.matches.map((match) => (
        <RecordMatchRow key={match.record.id} match={match} tour={tour} words={data.words} />
      ))}
      {remainingCount > 0 && (
        <Button
          label={formatCount(remainingCount, 'more match', 'more matches')}
          variant="text"
          isCompact
          onPress={() => setExpansion({ words, limit: limit + MATCH_PAGE_SIZE })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  matches: {
    marginHorizontal: 14,
    paddingVertical: 6,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
});
