import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { spacing } from '../../config/theme';
import { Field } from '../Field';
import { Row } from '../Row';
import { Touchable } from '../Touchable';
import { getQuickValues, type CatalogGroup } from './catalog';
import { CatalogSheet } from './CatalogSheet';

interface QuickPickerProps<Value extends string | null> {
  label: string;
  hint?: string;
  /** The plural that names the catalogue: "All colours", "Search colours". */
  catalogName: string;
  groups: CatalogGroup[];
  suggestions: Value[];
  /** The width of one preview, including the least gap to the next. */
  itemWidth: number;
  value: Value;
  getLabel: (value: Value) => string;
  renderPreview: (value: Value | string, isSelected: boolean) => ReactNode;
  onChange: (value: Value | string) => void;
}

/** One row of suggestions that always includes `value`, and a link to the whole catalogue. */
export function QuickPicker<Value extends string | null>(props: QuickPickerProps<Value>) {
  const { label, catalogName, suggestions, value, getLabel, renderPreview, onChange } = props;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const rowWidth = useWindowDimensions().width - 2 * spacing.gutter;
  const quickValues = getQuickValues(suggestions, value, Math.floor(rowWidth / props.itemWidth));

  return (
    <Field
      label={label}
      hint={props.hint}
      action={{ label: `All ${catalogName}`, onPress: () => setIsSheetOpen(true) }}
    >
      <Row role="radiogroup" aria-label={label} gap={0} style={styles.row}>
        {quickValues.map((quickValue) => (
          <Touchable
            key={quickValue}
            role="radio"
            aria-label={getLabel(quickValue)}
            aria-checked={quickValue === value}
            hasHaptic
            onPress={() => onChange(quickValue)}
          >
            {renderPreview(quickValue, quickValue === value)}
          </Touchable>
        ))}
      </Row>
      {isSheetOpen && (
        <CatalogSheet
          title={`All ${catalogName}`}
          searchLabel={`Search ${catalogName}`}
          groups={props.groups}
          selectedValue={value}
          renderPreview={renderPreview}
          onSelect={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ row: { justifyContent: 'space-between' } });
