import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { LatLon } from '../../domain/geo/coordinates';
import type { Place, Tour } from '../../domain/records';
import { getRoutePlaces, type Leg } from '../../domain/route/route';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import type { ScreenProps } from '../../navigation/routes';
import { showSnackbar } from '../../stores/snackbarStore';
import { getFormPosition, type PlaceFormValues } from './placeForm';
import { usePlaceForm, type PlaceFormState } from './usePlaceForm';
import { usePlacement, type PlacementChoice } from './usePlacement';
import { usePlaceWrites } from './usePlaceWrites';

export interface PlaceEditorOptions {
  tour: Tour;
  legs: Leg[];
  /** The place as it was when the form opened, or null for a new one. */
  storedPlace: Place | null;
  initialPosition?: LatLon;
  insertIndex?: number;
}

interface PlaceEditorEvents {
  onInvalid: (fields: (keyof PlaceFormValues)[]) => void;
  onNextPlace: () => void;
}

export interface PlaceEditorState {
  form: PlaceFormState;
  placementChoice: PlacementChoice;
  position: LatLon | null;
  previousPlace: Place | null;
  isSaving: boolean;
  /** True after "Save and add next", until something is entered. */
  isAwaitingNext: boolean;
  saveAndClose: () => Promise<void>;
  saveAndAddNext: () => Promise<void>;
  deleteAndClose: () => Promise<void>;
}

export function usePlaceEditor(
  { tour, legs, storedPlace, initialPosition, insertIndex }: PlaceEditorOptions,
  { onInvalid, onNextPlace }: PlaceEditorEvents,
): PlaceEditorState {
  const navigation = useNavigation<ScreenProps<'PlaceEdit'>['navigation']>();
  const [hasAddedPlace, setHasAddedPlace] = useState(false);
  const tourPlaces = getRoutePlaces(legs);
  const writes = usePlaceWrites(tour.id, storedPlace);
  const form: PlaceFormState = usePlaceForm({
    storedPlace,
    initialPosition,
    tourPlaces,
    onSave: (values) => writes.savePlace(values, placementChoice.placement),
    onInvalid,
  });
  const placementChoice = usePlacement(legs, insertIndex, storedPlace ? null : form.values);
  const allowLeave = useLeaveGuard(form.isDirty);

  const isAwaitingNext = hasAddedPlace && !form.isDirty;
  const index = storedPlace
    ? tourPlaces.findIndex(({ id }) => id === storedPlace.id)
    : placementChoice.index;

  function closeScreens(count: number): void {
    allowLeave();
    // A second tap can arrive while the screen is closing.
    if (navigation.isFocused()) navigation.pop(count);
  }

  async function saveAndClose(): Promise<void> {
    if (isAwaitingNext || (await form.submitForm())) closeScreens(1);
  }

  async function saveAndAddNext(): Promise<void> {
    if (isAwaitingNext) return onNextPlace();
    if (!(await form.submitForm())) return;
    showSnackbar(`Added ${form.values.name.trim()}`);
    setHasAddedPlace(true);
    writes.startNextPlace();
    placementChoice.advanceIndex();
    form.clearForm();
    onNextPlace();
  }

  async function deleteAndClose(): Promise<void> {
    const isAboveDetail = navigation.getState().routes.at(-2)?.name === 'PlaceDetail';
    if (await writes.deletePlace()) closeScreens(isAboveDetail ? 2 : 1);
  }

  return {
    form,
    placementChoice,
    position: getFormPosition(form.values),
    previousPlace: tourPlaces[index - 1] ?? null,
    isSaving: writes.isSaving,
    isAwaitingNext,
    saveAndClose,
    saveAndAddNext,
    deleteAndClose,
  };
}
