import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import type { Place } from '../../domain/records';
import { useDatabase } from '../../hooks/useDatabase';
import { useWriteAction } from '../../hooks/useWriteAction';
import { deleteRecord, restoreRecord } from '../../services/edits';
import { addPlace, updatePlace, type Placement } from '../../services/places';
import { showUndoSnackbar } from '../../stores/snackbarStore';
import { getEditedFields, toPlaceFields, type PlaceFormValues } from './placeForm';

/** `savePlace` and `deletePlace` resolve true on success, and report a failure themselves. */
interface PlaceWrites {
  isSaving: boolean;
  savePlace: (values: PlaceFormValues, placement: Placement) => Promise<boolean>;
  deletePlace: () => Promise<boolean>;
  /** Until this is called, saving again stores no second place. */
  startNextPlace: () => void;
}

export function usePlaceWrites(tourId: string, storedPlace: Place | null): PlaceWrites {
  const database = useDatabase();
  const [id, setId] = useState(() => storedPlace?.id ?? randomUUID());

  const saving = useWriteAction(
    (values: PlaceFormValues, placement: Placement) =>
      storedPlace
        ? updatePlace(database, id, getEditedFields(values, storedPlace))
        : addPlace(database, { id, tourId }, toPlaceFields(values, null), placement),
    { failureMessage: 'Couldn’t save this place. Please try again.' },
  );

  const deletion = useWriteAction(
    async () => {
      await deleteRecord(database, 'places', id);
      showUndoSnackbar('Place deleted', () => restoreRecord(database, 'places', id));
    },
    { failureMessage: 'Couldn’t delete this place. Please try again.', runsOnce: true },
  );

  return {
    isSaving: saving.isPending,
    savePlace: saving.run,
    deletePlace: deletion.run,
    startNextPlace: () => setId(randomUUID()),
  };
}
