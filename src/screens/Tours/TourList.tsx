import { getLocales } from 'expo-localization';
import { useEffect, useMemo, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SectionHeading } from '../../components/SectionHeading';
import type { TourSort } from '../../config/settings';
import { spacing } from '../../config/theme';
import { sortTours } from '../../domain/filter/tourSort';
import type { TourSummary } from '../../domain/route/summary';
import { groupToursByYear, type TourGroup } from '../../domain/stats/totals';
import { formatCount, formatDistance } from '../../format/numbers';
import { useFilterStore } from '../../stores/filterStore';
import { useSettingsStore } from '../../stores/settingsStore';
import { NoMatchesState } from '../Filter/NoMatchesState';
import { TourListRow } from './TourListRow';
import { TOURS_BAR_CLEARANCE } from './ToursBar';

type YearGroup = TourGroup<number | null>;
type ListItem = YearGroup | TourSummary;

interface TourListProps {
  allTours: TourSummary[];
  tours: TourSummary[];
  words: string[];
  sort: TourSort;
}

function YearHeading({ group: { key, totals } }: { group: YearGroup }) {
  const unit = useSettingsStore((settings) => settings.unit);
  return (
    <SectionHeading
      title={String(key ?? 'No date')}
      detail={`${formatCount(totals.tourCount, 'tour')} · ${formatDistance(totals.distanceM, unit)}`}
      style={styles.heading}
    />
  );
}

export function TourList({ allTours, tours, words, sort }: TourListProps) {
  const insets = useSafeAreaInsets();
  const selection = useFilterStore((filter) => filter.selection);
  const listRef = useRef<FlatList<ListItem>>(null);
  const isByYear = sort.startsWith('date');

  // Collation is slow on Hermes, so the logbook is sorted once and not on each keystroke.
  const sortedTours = useMemo(
    () => sortTours(allTours, sort, getLocales()[0].languageTag),
    [allTours, sort],
  );
  const items = useMemo<ListItem[]>(() => {
    const passingTours = new Set(tours);
    const listedTours = sortedTours.filter((tour) => passingTours.has(tour));
    if (!isByYear) return listedTours;
    return groupToursByYear(listedTours).flatMap((group) => [group, ...group.tours]);
  }, [sortedTours, tours, isByYear]);

  const searchText = words.join(' ');
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchText, selection, sort]);

  return (
    <FlatList
      ref={listRef}
      testID="tour-list"
      data={items}
      keyExtractor={(item) => ('id' in item ? item.id : String(item.key))}
      renderItem={({ item }) =>
        'id' in item ? (
          <TourListRow tour={item} words={words} hasYear={!isByYear} />
        ) : (
          <YearHeading group={item} />
        )
      }
      ListEmptyComponent={NoMatchesState}
      initialNumToRender={8}
      // While searching, every mounted row loads its matches again on each keystroke.
      windowSize={words.length > 0 ? 3 : 7}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.list, { paddingBottom: insets.bottom + TOURS_BAR_CLEARANCE }]}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
  heading: { marginTop: spacing.xs, marginBottom: 10 },
});
