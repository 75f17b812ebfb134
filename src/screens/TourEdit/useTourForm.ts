import { useNavigation } from '@react-navigation/native';
import { useFormik } from 'formik';

import { getChangedFields } from '../../domain/changes';
import type { TourFields } from '../../domain/records';
import { getFormErrors, tourFieldsSchema } from '../../domain/schemas';
import { sanitizeText } from '../../domain/text';
import { useDatabase } from '../../hooks/useDatabase';
import { useDeleteTour } from '../../hooks/useDeleteTour';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useWriteAction } from '../../hooks/useWriteAction';
import type { ScreenProps } from '../../navigation/routes';
import { createTour, updateTour } from '../../services/tours';
import { clearFilter } from '../../stores/filterStore';

export interface TourFormData {
  tourId: string;
  isNew: boolean;
  initialValues: TourFields;
  knownTags: string[];
}

interface TourFormState {
  form: ReturnType<typeof useFormik<TourFields>>;
  isSaving: boolean;
  confirmDeletion: () => Promise<void>;
}

function normalizeFields(values: TourFields): TourFields {
  return { ...values, name: sanitizeText(values.name).trim(), notes: sanitizeText(values.notes) };
}

export function useTourForm({ tourId, isNew, initialValues }: TourFormData): TourFormState {
  const database = useDatabase();
  const navigation = useNavigation<ScreenProps<'TourEdit'>['navigation']>();

  const saving = useWriteAction(
    (fields: TourFields) =>
      isNew
        ? createTour(database, tourId, fields)
        : updateTour(database, tourId, getChangedFields(normalizeFields(initialValues), fields)),
    { failureMessage: 'Couldn’t save this tour. Please try again.', runsOnce: true },
  );

  const form = useFormik<TourFields>({
    initialValues,
    validate: (values) => getFormErrors(tourFieldsSchema, normalizeFields(values)),
    async onSubmit(values) {
      if (!(await saving.run(normalizeFields(values)))) return;
      allowLeave();
      if (!isNew) return navigation.goBack();
      // The list would otherwise hide a new tour that does not pass the filter.
      clearFilter();
      navigation.replace('TourDetail', { tourId });
    },
  });
  const allowLeave = useLeaveGuard(form.dirty);
  const deleteTour = useDeleteTour(allowLeave);

  return {
    form,
    isSaving: saving.isPending,
    confirmDeletion: () => deleteTour({ id: tourId, name: initialValues.name }),
  };
}
