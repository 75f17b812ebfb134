import { FlatList, StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Sheet } from '../../components/Sheet';
import { spacing } from '../../config/theme';
import { getFacetOptions, type Facet, type FacetOption } from '../../domain/filter/tourFilter';
import { formatCount } from '../../format/numbers';
import { useFilteredTours } from '../../hooks/useFilteredTours';
import { useFilterStore } from '../../stores/filterStore';
import { FACET_LABELS } from './facetLabels';
import { FacetOptionRow } from './FacetOptionRow';

/** More options than this get a virtualised list at full height. */
const MAX_SHORT_LIST_LENGTH = 10;

export function FacetSheet({ facet, onClose }: { facet: Facet; onClose: () => void }) {
  const { allTours, searchedTours, tours } = useFilteredTours();
  const selection = useFilterStore((filter) => filter.selection);
  const options = getFacetOptions(facet, allTours, searchedTours, selection);
  const { noun } = FACET_LABELS[facet];
  const isLongList = options.length > MAX_SHORT_LIST_LENGTH;

  const renderOption = (option: FacetOption) => (
    <FacetOptionRow key={option.value} facet={facet} {...option} />
  );

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={`Filter by ${noun}`}
      isFullHeight={isLongList}
      footer={
        <Button
          label={tours.length > 0 ? `Show ${formatCount(tours.length, 'tour')}` : 'Done'}
          onPress={onClose}
        />
      }
    >
      {options.length === 0 && (
        <EmptyState
          isCompact
          icon="tag-outline"
          title={`No ${noun}s yet`}
          message={`Give a tour a ${noun}, and it appears here.`}
        />
      )}
      {isLongList ? (
        <FlatList
          data={options}
          keyExtractor={(option) => option.value}
          renderItem={({ item }) => renderOption(item)}
          initialNumToRender={14}
          contentContainerStyle={styles.list}
        />
      ) : (
        <View>{options.map(renderOption)}</View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.gutter },
});
