import { useRef } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { Button } from '../../components/Button';
import { ChoiceChips } from '../../components/ChoiceChips';
import { FormScreen } from '../../components/FormScreen';
import { playHaptic } from '../../components/haptics';
import { SymbolTile } from '../../components/IconTile';
import { ColorPicker } from '../../components/pickers/ColorPicker';
import { SymbolPicker } from '../../components/pickers/SymbolPicker';
import { Row } from '../../components/Row';
import { TextField } from '../../components/TextField';
import { TOUR_TYPE_INFO } from '../../config/symbols';
import type { TourFields, TourType } from '../../domain/records';
import { TagsField } from './TagsField';
import { TourDatesField } from './TourDatesField';
import { useTourForm, type TourFormData } from './useTourForm';

export function TourForm({ title, data }: { title: string; data: TourFormData }) {
  const { form, isSaving, confirmDeletion } = useTourForm(data);
  const { values, errors } = form;
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const datesOffsetY = useRef(0);
  const defaultSymbol = TOUR_TYPE_INFO[values.type].icon;

  function updateValues(changes: Partial<TourFields>): void {
    void form.setValues({ ...values, ...changes });
  }

  function changeType(type: TourType): void {
    const isSymbolCustom = values.symbol !== defaultSymbol;
    updateValues({ type, symbol: isSymbolCustom ? values.symbol : TOUR_TYPE_INFO[type].icon });
  }

  async function submitForm(): Promise<void> {
    Keyboard.dismiss();
    const currentErrors = await form.validateForm();
    if (Object.keys(currentErrors).length > 0) {
      playHaptic('error');
      if (currentErrors.name) scrollRef.current?.scrollTo({ y: 0 });
      else if (currentErrors.endDate) scrollRef.current?.scrollTo({ y: datesOffsetY.current });
      else scrollRef.current?.scrollToEnd();
    }
    await form.submitForm();
  }

  return (
    <FormScreen
      title={title}
      scrollRef={scrollRef}
      footer={<Button label="Save" isLoading={isSaving} onPress={submitForm} />}
    >
      <Row style={styles.nameRow}>
        <SymbolTile symbol={values.symbol} color={values.color} size={79} />
        <TextField
          label="Name"
          placeholder="Where did you go?"
          autoCapitalize="words"
          returnKeyType="done"
          value={values.name}
          error={form.submitCount > 0 || values.name.trim() !== '' ? errors.name : undefined}
          onChangeText={(name) => updateValues({ name })}
          style={styles.nameField}
        />
      </Row>
      <ChoiceChips
        label="Type"
        options={TOUR_TYPE_INFO}
        value={values.type}
        onChange={changeType}
      />
      <TourDatesField
        dates={values}
        error={errors.endDate}
        onChange={updateValues}
        onLayout={(event) => (datesOffsetY.current = event.nativeEvent.layout.y)}
      />
      <ColorPicker value={values.color} onChange={(color) => color && updateValues({ color })} />
      <SymbolPicker
        value={values.symbol}
        color={values.color}
        suggestions={[defaultSymbol]}
        onChange={(symbol) => updateValues({ symbol })}
      />
      <TagsField
        tags={values.tags}
        knownTags={data.knownTags}
        onChange={(tags) => updateValues({ tags })}
      />
      <TextField
        label="Notes"
        placeholder="Who came along, what to pack next time…"
        multiline
        value={values.notes}
        error={errors.notes}
        onChangeText={(notes) => updateValues({ notes })}
      />
      {!data.isNew && (
        <Button
          label="Delete tour"
          icon="trash-can-outline"
          variant="danger"
          onPress={confirmDeletion}
        />
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  nameRow: { alignItems: 'flex-start' },
  nameField: { flex: 1 },
});
