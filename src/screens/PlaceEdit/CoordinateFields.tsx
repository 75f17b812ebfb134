import { Platform, StyleSheet } from 'react-native';

import { Row } from '../../components/Row';
import { TextField } from '../../components/TextField';
import { parseCoordinatePair, type Axis } from '../../domain/geo/coordinateText';
import { toCoordinateValues } from './placeForm';

const FIELDS = [
  { axis: 'lat', label: 'Latitude', placeholder: '−90 to 90' },
  { axis: 'lon', label: 'Longitude', placeholder: '−180 to 180' },
] as const;

// The numeric keypad of iOS has no minus sign.
const KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface CoordinateFieldsProps {
  values: Record<Axis, string>;
  errors: Partial<Record<Axis, string>>;
  onChange: (changes: Partial<Record<Axis, string>>) => void;
}

export function CoordinateFields({ values, errors, onChange }: CoordinateFieldsProps) {
  function handleChange(axis: Axis, text: string): void {
    // A pair that is typed is split only on blur, when its second number is complete.
    const isPasted = Math.abs(text.length - values[axis].length) !== 1;
    const pair = isPasted ? parseCoordinatePair(text) : null;
    onChange(pair ? toCoordinateValues(pair) : { [axis]: text });
  }

  function handleBlur(axis: Axis): void {
    const pair = parseCoordinatePair(values[axis]);
    if (pair) onChange(toCoordinateValues(pair));
  }

  return (
    <Row style={styles.row}>
      {FIELDS.map(({ axis, label, placeholder }) => (
        <TextField
          key={axis}
          label={label}
          placeholder={placeholder}
          value={values[axis]}
          error={errors[axis]}
          keyboardType={KEYBOARD_TYPE}
          autoCorrect={false}
          selectTextOnFocus
          style={styles.field}
          onChangeText={(text) => handleChange(axis, text)}
          onBlur={() => handleBlur(axis)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  field: { flex: 1 },
});
