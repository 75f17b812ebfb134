import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/Button';
import { EmptyState, ErrorState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { spacing } from '../../config/theme';
import { useFilteredTours } from '../../hooks/useFilteredTours';
import type { ScreenProps } from '../../navigation/routes';
import { FilterChips } from '../Filter/FilterChips';
import { NoMatchesState } from '../Filter/NoMatchesState';
import { StatsContent } from './StatsContent';

export function StatsScreen({ navigation }: ScreenProps<'Stats'>) {
  const { status, tours, allTours, reload } = useFilteredTours();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.xl;

  function renderContent() {
    if (status === 'pending') return <Skeleton count={3} height={160} />;
    if (status === 'error') return <ErrorState title="Couldn’t load your stats" onRetry={reload} />;
    if (allTours.length === 0) {
      return (
        <EmptyState
          icon="chart-bar"
          title="Nothing to count yet"
          message="Log a tour, and your distances, days and countries add up here."
        >
          <Button label="New tour" icon="plus" onPress={() => navigation.navigate('TourEdit')} />
        </EmptyState>
      );
    }
    return tours.length === 0 ? <NoMatchesState /> : <StatsContent tours={tours} />;
  }

  return (
    <Screen title="Stats" isScrollable={false}>
      <View style={styles.chips}>{allTours.length > 0 && <FilterChips showsSearch />}</View>
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        {renderContent()}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  chips: { paddingBottom: spacing.xs },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
  },
});
