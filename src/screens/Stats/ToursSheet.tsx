import { FlatList, StyleSheet } from 'react-native';

import { Sheet } from '../../components/Sheet';
import { TourRow } from '../../components/TourRow';
import { spacing } from '../../config/theme';
import { sortTours } from '../../domain/filter/tourSort';
import type { TourSummary } from '../../domain/route/summary';
import { formatCount } from '../../format/numbers';

/** More tours than this get a virtualised list at full height. */
const MAX_SHORT_LIST_LENGTH = 5;

export interface TourSelection {
  title: string;
  tourIds: string[];
}

interface ToursSheetProps {
  selection: TourSelection;
  tours: TourSummary[];
  onTourPress: (tourId: string) => void;
  onClose: () => void;
}

/** Lists the tours behind one figure, and leaves the filter as it is. */
export function ToursSheet({ selection, tours, onTourPress, onClose }: ToursSheetProps) {
  const selectedIds = new Set(selection.tourIds);
  const selectedTours = sortTours(
    tours.filter((tour) => selectedIds.has(tour.id)),
    'date-desc',
  );
  const isLongList = selectedTours.length > MAX_SHORT_LIST_LENGTH;
  const renderTour = (tour: TourSummary) => (
    <TourRow key={tour.id} tour={tour} onPress={() => onTourPress(tour.id)} />
  );

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={selection.title}
      subtitle={formatCount(selectedTours.length, 'tour')}
      isFullHeight={isLongList}
    >
      {isLongList ? (
        <FlatList
          data={selectedTours}
          renderItem={({ item }) => renderTour(item)}
          windowSize={7}
          contentContainerStyle={styles.list}
        />
      ) : (
        selectedTours.map(renderTour)
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter },
});
