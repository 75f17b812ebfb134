import { useRef, useState } from 'react';
import { Keyboard, type TextInput } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { Button } from '../../components/Button';
import { FormScreen } from '../../components/FormScreen';
import { playHaptic } from '../../components/haptics';
import { SearchField } from '../../components/SearchField';
import { PinField } from './PinField';
import { PlaceFormFields, type FieldOffsets } from './PlaceFormFields';
import { SaveButtons } from './SaveButtons';
import { SearchResults, type SearchChoice } from './SearchResults';
import { usePlaceEditor, type PlaceEditorOptions } from './usePlaceEditor';

export function PlaceEditor({ title, ...options }: PlaceEditorOptions & { title: string }) {
  const { tour, legs, storedPlace, initialPosition } = options;
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const searchRef = useRef<TextInput>(null);
  const fieldOffsets = useRef<FieldOffsets>({});
  const [query, setQuery] = useState('');

  const editor = usePlaceEditor(options, {
    onInvalid(fields) {
      playHaptic('error');
      Keyboard.dismiss();
      const offsets = fields.map((field) => fieldOffsets.current[field] ?? 0);
      // Without coordinates to correct, the search and the map are the quicker way to a position.
      const hasCoordinates = form.values.lat !== '' || form.values.lon !== '';
      scrollRef.current?.scrollTo({ y: hasCoordinates ? Math.min(...offsets) : 0 });
    },
    onNextPlace() {
      setQuery('');
      scrollRef.current?.scrollTo({ y: 0 });
      searchRef.current?.focus();
    },
  });
  const { form, position, previousPlace } = editor;

  function chooseResult(choice: SearchChoice): void {
    form.applyChoice(choice);
    setQuery('');
    Keyboard.dismiss();
  }

  return (
    <FormScreen
      title={title}
      subtitle={tour.name}
      scrollRef={scrollRef}
      footer={<SaveButtons editor={editor} isNew={!storedPlace} />}
    >
      <SearchField
        ref={searchRef}
        label="Search for a place or address"
        placeholder="Find a place or address"
        autoFocus={!storedPlace && !initialPosition}
        value={query}
        onChangeText={setQuery}
      />
      {query.trim() !== '' && (
        <SearchResults
          query={query.trim()}
          near={position ?? previousPlace ?? legs[0]?.waypoints[0] ?? null}
          onChoose={chooseResult}
        />
      )}
      <PinField
        tour={tour}
        legs={legs}
        placeId={storedPlace?.id}
        position={position}
        color={form.values.color ?? tour.color}
        symbol={form.values.symbol}
        isInvalid={Boolean(form.errors.lat ?? form.errors.lon)}
        onPositionChange={(nextPosition, name) =>
          form.applyChoice({ position: nextPosition, name: name ?? undefined })
        }
      />
      <PlaceFormFields
        {...options}
        editor={editor}
        onOffsetsChange={(offsets) => Object.assign(fieldOffsets.current, offsets)}
      />
      {storedPlace && (
        <Button
          label="Delete place"
          icon="trash-can-outline"
          variant="danger"
          onPress={editor.deleteAndClose}
        />
      )}
    </FormScreen>
  );
}
