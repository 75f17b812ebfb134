import { useState, type ReactNode } from 'react';
import { SectionList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, MAX_FONT_SCALE, spacing } from '../../config/theme';
import { splitIntoBatches } from '../../domain/batches';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { SearchField } from '../SearchField';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { filterCatalog, type CatalogGroup } from './catalog';

const MIN_CELL_WIDTH = 74;

interface CatalogSheetProps {
  title: string;
  searchLabel: string;
  groups: CatalogGroup[];
  selectedValue: string | null;
  renderPreview: (value: string, isSelected: boolean) => ReactNode;
  onSelect: (value: string) => void;
  onClose: () => void;
}

/** A searchable, grouped grid. Open for as long as it is mounted. */
export function CatalogSheet(props: CatalogSheetProps) {
  const { title, searchLabel, groups, selectedValue, renderPreview, onSelect, onClose } = props;
  const [query, setQuery] = useState('');
  const { width, fontScale } = useWindowDimensions();
  const minCellWidth = MIN_CELL_WIDTH * Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
  const columnCount = Math.floor((width - 2 * spacing.md) / minCellWidth);
  const sections = filterCatalog(groups, query).map((group) => ({
    key: group.title,
    data: splitIntoBatches(group.items, columnCount),
  }));

  return (
    <Sheet isOpen isFullHeight title={title} onClose={onClose}>
      <SearchField
        label={searchLabel}
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      <SectionList
        role="radiogroup"
        aria-label={title}
        sections={sections}
        keyExtractor={(row) => row.map((item) => item.value).join()}
        keyboardShouldPersistTaps="handled"
        stickySectionHeadersEnabled={false}
        contentContainerStyle={styles.list}
        renderSectionHeader={({ section }) => (
          <Text variant="row" style={styles.groupTitle}>
            {section.key}
          </Text>
        )}
        renderItem={({ item: row }) => (
          <View style={styles.row}>
            {row.map(({ value, label }) => (
              <Touchable
                key={value}
                role="radio"
                aria-label={label}
                aria-checked={value === selectedValue}
                hasHaptic
                style={[styles.cell, { width: `${100 / columnCount}%` }]}
                onPress={() => {
                  onClose();
                  onSelect(value);
                }}
              >
                {renderPreview(value, value === selectedValue)}
                <Text
                  variant="caption"
                  align="center"
                  numberOfLines={2}
                  color={value === selectedValue ? colors.text : undefined}
                >
                  {label}
                </Text>
              </Touchable>
            ))}
          </View>
        )}
        ListEmptyComponent={
          <EmptyState isCompact icon="magnify" title="Nothing found" message="Try another word.">
            <Button label="Show all" variant="secondary" onPress={() => setQuery('')} />
          </EmptyState>
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  list: { paddingHorizontal: spacing.md, paddingBottom: spacing.gutter },
  groupTitle: { padding: spacing.sm, paddingTop: spacing.md },
  row: { flexDirection: 'row' },
  cell: { alignItems: 'center', gap: 6, paddingVertical: spacing.sm, paddingHorizontal: 2 },
});
