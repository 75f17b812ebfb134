import { ScrollView, StyleSheet } from 'react-native';

import { ErrorState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { spacing } from '../../config/theme';
import { useFilteredTours } from '../../hooks/useFilteredTours';
import { FilterChips } from '../Filter/FilterChips';
import { NoToursState } from './NoToursState';
import { SearchBar } from './SearchBar';
import { TourList } from './TourList';
import { ToursBar } from './ToursBar';
import { ToursHeader } from './ToursHeader';
import { ToursSkeleton } from './ToursSkeleton';
import { useTourSort } from './useTourSort';

export function ToursScreen() {
  const filteredTours = useFilteredTours();
  const { status, tours, allTours, words, reload } = filteredTours;
  const [sort, setSort] = useTourSort();
  const hasTours = allTours.length > 0;

  function renderContent() {
    if (status === 'pending') return <ToursSkeleton />;
    if (status === 'error') {
      return (
        <ScrollView contentContainerStyle={styles.state}>
          <ErrorState title="Couldn’t load your tours" onRetry={reload} />
        </ScrollView>
      );
    }
    if (!hasTours) return <NoToursState />;
    return <TourList allTours={allTours} tours={tours} words={words} sort={sort} />;
  }

  return (
    <Screen isScrollable={false}>
      <ToursHeader {...filteredTours} />
      {status !== 'pending' && hasTours && (
        <>
          <SearchBar sort={sort} onSortChange={setSort} />
          <FilterChips />
        </>
      )}
      {renderContent()}
      {status === 'success' && hasTours && <ToursBar />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, paddingBottom: spacing.xxl },
});
