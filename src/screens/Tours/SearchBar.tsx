import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { SearchField } from '../../components/SearchField';
import { SortSheet } from '../../components/SortSheet';
import { TOUR_SORT_LABELS, type TourSort } from '../../config/settings';
import { spacing } from '../../config/theme';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { setSearchQuery, useFilterStore } from '../../stores/filterStore';

/** Keeps a pasted text far below SQLite's limit on the length of a pattern. */
const MAX_QUERY_LENGTH = 500;

const SEARCH_LABEL = 'Search tours, notes, diary';

interface SearchBarProps {
  sort: TourSort;
  onSortChange: (sort: TourSort) => void;
}

export function SearchBar({ sort, onSortChange }: SearchBarProps) {
  const query = useFilterStore((filter) => filter.query);
  const isNarrow = useIsNarrowWindow();
  const [isSortSheetOpen, setIsSortSheetOpen] = useState(false);
  return (
    <Row gap={10} style={styles.row}>
      <SearchField
        label={SEARCH_LABEL}
        placeholder={isNarrow ? 'Search' : SEARCH_LABEL}
        value={query}
        maxLength={MAX_QUERY_LENGTH}
        onChangeText={setSearchQuery}
        style={styles.field}
      />
      <IconButton
        icon="sort-variant"
        label={`Sort: ${TOUR_SORT_LABELS[sort]}`}
        onPress={() => setIsSortSheetOpen(true)}
      />
      <SortSheet
        isOpen={isSortSheetOpen}
        onClose={() => setIsSortSheetOpen(false)}
        title="Sort tours"
        sort={sort}
        onChange={onSortChange}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  field: { flex: 1 },
});
