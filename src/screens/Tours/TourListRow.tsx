import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { TourRow } from '../../components/TourRow';
import type { TourSummary } from '../../domain/route/summary';
import { HighlightedText } from './HighlightedText';
import { RecordingBadge } from './RecordingBadge';
import { SearchMatches } from './SearchMatches';

interface TourListRowProps {
  tour: TourSummary;
  words: string[];
  hasYear: boolean;
}

export const TourListRow = memo(function TourListRow({ tour, words, hasYear }: TourListRowProps) {
  const navigation = useNavigation();
  const isSearching = words.length > 0;
  return (
    <View style={styles.row}>
      <TourRow
        tour={tour}
        hasYear={hasYear}
        titleContent={isSearching ? <HighlightedText text={tour.name} words={words} /> : undefined}
        badge={<RecordingBadge tourId={tour.id} />}
        onPress={() => navigation.navigate('TourDetail', { tourId: tour.id })}
      >
        {isSearching && <SearchMatches tour={tour} words={words} />}
      </TourRow>
    </View>
  );
});

const styles = StyleSheet.create({ row: { paddingBottom: 10 } });
