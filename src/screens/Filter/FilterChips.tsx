import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { spacing } from '../../config/theme';
import { FACETS, type Facet } from '../../domain/filter/tourFilter';
import { clearFacet, clearFilter, setSearchQuery, useFilterStore } from '../../stores/filterStore';
import { FACET_LABELS, formatFacetSelection } from './facetLabels';
import { FacetSheet } from './FacetSheet';

interface FilterChipsProps {
  /** For a screen without the search field: adds a chip that shows and clears the search text. */
  showsSearch?: boolean;
  /** The row then follows a back button, in place of the screen's gutter. */
  isOverMap?: boolean;
}

function FacetChip({ facet, onPress }: { facet: Facet; onPress: () => void }) {
  const values = useFilterStore((filter) => filter.selection[facet]);
  const { title, noun } = FACET_LABELS[facet];
  if (values.length === 0) {
    return <Chip label={title} trailingIcon="chevron-down" onPress={onPress} />;
  }
  const label = formatFacetSelection(facet, values);
  return (
    <View style={styles.activeChip}>
      <Chip
        label={label}
        aria-label={`${title}: ${label}`}
        isSelected
        trailingIcon="close"
        trailingAction={{ label: `Clear ${noun} filter`, onPress: () => clearFacet(facet) }}
        onPress={onPress}
      />
    </View>
  );
}

export function FilterChips({ showsSearch = false, isOverMap = false }: FilterChipsProps) {
  const [openFacet, setOpenFacet] = useState<Facet | null>(null);
  const query = useFilterStore((filter) => (showsSearch ? filter.query.trim() : ''));
  const selection = useFilterStore((filter) => filter.selection);
  const activeFacets = FACETS.filter((facet) => selection[facet].length > 0);
  const inactiveFacets = FACETS.filter((facet) => selection[facet].length === 0);

  return (
    <View>
      <ScrollView
        // Active chips lead, and a change scrolls back to them, so no filter acts out of view.
        key={activeFacets.join()}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.row, isOverMap && styles.afterButton]}
      >
        {query !== '' && (
          <View style={styles.activeChip}>
            <Chip
              label={query}
              aria-label={`Clear search for ${query}`}
              icon="magnify"
              trailingIcon="close"
              isSelected
              onPress={() => setSearchQuery('')}
            />
          </View>
        )}
        {[...activeFacets, ...inactiveFacets].map((facet) => (
          <FacetChip key={facet} facet={facet} onPress={() => setOpenFacet(facet)} />
        ))}
        {activeFacets.length > 1 && <Chip label="Clear all" onPress={clearFilter} />}
      </ScrollView>
      {openFacet && <FacetSheet facet={openFacet} onClose={() => setOpenFacet(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  afterButton: { paddingLeft: spacing.sm },
  activeChip: { maxWidth: 200 },
});
