import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { ChoiceChips } from '../../components/ChoiceChips';
import { ColorPicker } from '../../components/pickers/ColorPicker';
import { SymbolPicker } from '../../components/pickers/SymbolPicker';
import { TextField } from '../../components/TextField';
import { PLACE_KIND_INFO } from '../../config/symbols';
import { spacing } from '../../config/theme';
import { getTimeZone } from '../../domain/timeZone';
import { CoordinateFields } from './CoordinateFields';
import { getDefaultVisitDate } from './placeDefaults';
import type { PlaceFormValues } from './placeForm';
import { PlacementField } from './PlacementField';
import type { PlaceEditorOptions, PlaceEditorState } from './usePlaceEditor';
import { VisitFields } from './VisitFields';

/** The scroll offset that shows each field that can be invalid. */
export type FieldOffsets = Partial<Record<keyof PlaceFormValues, number>>;

interface PlaceFormFieldsProps extends PlaceEditorOptions {
  editor: PlaceEditorState;
  onOffsetsChange: (offsets: FieldOffsets) => void;
}

export function PlaceFormFields(props: PlaceFormFieldsProps) {
  const { tour, legs, storedPlace, editor, onOffsetsChange } = props;
  const { form, position, previousPlace } = editor;
  const { values, errors, setValues } = form;

  function trackOffset(...fields: (keyof PlaceFormValues)[]) {
    return ({ nativeEvent }: LayoutChangeEvent) => {
      const offset = nativeEvent.layout.y - spacing.sm;
      onOffsetsChange(Object.fromEntries(fields.map((field) => [field, offset])));
    };
  }

  return (
    <>
      <View style={styles.group} onLayout={trackOffset('name')}>
        <TextField
          label="Name"
          placeholder="Where did you stop?"
          autoCapitalize="words"
          returnKeyType="done"
          selectTextOnFocus={form.isNameProposed}
          value={values.name}
          error={errors.name}
          onChangeText={(name) => setValues({ name })}
        />
        <PlacementField legs={legs} choice={editor.placementChoice} />
      </View>
      <ChoiceChips
        label="Kind"
        options={PLACE_KIND_INFO}
        value={values.kind}
        onChange={form.setKind}
      />
      <View onLayout={trackOffset('leftAt')}>
        <VisitFields
          values={values}
          departureError={errors.leftAt}
          defaultDate={getDefaultVisitDate(tour, previousPlace)}
          timeZone={position && getTimeZone(position)}
          storedTimeZone={storedPlace && getTimeZone(storedPlace)}
          onChange={setValues}
        />
      </View>
      <View onLayout={trackOffset('lat', 'lon')}>
        <CoordinateFields values={values} errors={errors} onChange={setValues} />
      </View>
      <ColorPicker
        value={values.color}
        tourColor={tour.color}
        onChange={(color) => setValues({ color })}
      />
      <SymbolPicker
        value={values.symbol}
        color={values.color ?? tour.color}
        suggestions={[PLACE_KIND_INFO[values.kind].icon]}
        onChange={(symbol) => setValues({ symbol })}
      />
      <View onLayout={trackOffset('notes')}>
        <TextField
          label="Notes"
          placeholder="Where to park, what to order…"
          multiline
          value={values.notes}
          error={errors.notes}
          onChangeText={(notes) => setValues({ notes })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.gutter } });
