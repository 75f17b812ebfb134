import { useFormik } from 'formik';
import { useState } from 'react';

import { PLACE_KIND_INFO } from '../../config/symbols';
import type { LatLon } from '../../domain/geo/coordinates';
import type { Place, PlaceKind } from '../../domain/records';
import { LIMITS } from '../../domain/schemas';
import { truncateText } from '../../domain/text';
import { proposePlaceName } from './placeDefaults';
import {
  toCoordinateValues,
  toFormValues,
  validatePlaceForm,
  type PlaceFormValues,
} from './placeForm';
import type { SearchChoice } from './SearchResults';

const BLANK_VALUES: PlaceFormValues = {
  name: '',
  kind: 'stop',
  symbol: PLACE_KIND_INFO.stop.icon,
  color: null,
  lat: '',
  lon: '',
  arrivedAt: null,
  leftAt: null,
  notes: '',
};

type PlaceFormErrors = Partial<Record<keyof PlaceFormValues, string>>;

interface PlaceFormOptions {
  storedPlace: Place | null;
  initialPosition: LatLon | undefined;
  tourPlaces: Place[];
  /** Resolves true once the values are stored. */
  onSave: (values: PlaceFormValues) => Promise<boolean>;
  onInvalid: (fields: (keyof PlaceFormValues)[]) => void;
}

export interface PlaceFormState {
  values: PlaceFormValues;
  /** Empty until the first attempt to save. */
  errors: PlaceFormErrors;
  isDirty: boolean;
  isNameProposed: boolean;
  setValues: (changes: Partial<PlaceFormValues>) => void;
  setKind: (kind: PlaceKind) => void;
  /** Sets the position, and the name unless the user has given one. */
  applyChoice: (choice: SearchChoice) => void;
  /** Resolves true if the values were valid and have been stored. */
  submitForm: () => Promise<boolean>;
  clearForm: () => void;
}

function getInitialValues({
  storedPlace,
  initialPosition,
  tourPlaces,
}: PlaceFormOptions): PlaceFormValues {
  if (storedPlace) return toFormValues(storedPlace);
  if (!initialPosition) return BLANK_VALUES;
  const name = proposePlaceName(initialPosition, tourPlaces);
  return { ...BLANK_VALUES, name, ...toCoordinateValues(initialPosition) };
}

export function usePlaceForm(options: PlaceFormOptions): PlaceFormState {
  const { storedPlace, tourPlaces } = options;
  const [initialValues] = useState(() => getInitialValues(options));
  const [proposedName, setProposedName] = useState(storedPlace ? '' : initialValues.name);
  const formik = useFormik({
    initialValues,
    validate: (values) => validatePlaceForm(values, storedPlace),
    onSubmit: options.onSave,
  });
  const { values } = formik;
  const isReplaceable = (name: string): boolean => name.trim() === '' || name === proposedName;

  function setValues(changes: Partial<PlaceFormValues>): void {
    void formik.setValues((current) => ({ ...current, ...changes }));
  }

  function setKind(kind: PlaceKind): void {
    const isSymbolCustom = values.symbol !== PLACE_KIND_INFO[values.kind].icon;
    setValues({ kind, symbol: isSymbolCustom ? values.symbol : PLACE_KIND_INFO[kind].icon });
  }

  function applyChoice({ position, name, ...appearance }: SearchChoice): void {
    const nameToOffer = name ?? (values.name.trim() || proposePlaceName(position, tourPlaces));
    const nextName = truncateText(nameToOffer, LIMITS.name);
    // A current location arrives after a delay, during which a name may have been typed.
    void formik.setValues((current) => {
      const proposal = isReplaceable(current.name) ? { name: nextName, ...appearance } : {};
      return { ...current, ...proposal, ...toCoordinateValues(position) };
    });
    if (isReplaceable(values.name)) setProposedName(nextName);
  }

  async function submitForm(): Promise<boolean> {
    const invalidFields = Object.keys(validatePlaceForm(values, storedPlace));
    if (invalidFields.length > 0) options.onInvalid(invalidFields as (keyof PlaceFormValues)[]);
    return Boolean(await formik.submitForm());
  }

  return {
    values,
    errors: formik.submitCount > 0 ? (formik.errors as PlaceFormErrors) : {},
    isDirty: formik.dirty,
    isNameProposed: values.name === proposedName,
    setValues,
    setKind,
    applyChoice,
    submitForm,
    clearForm: () => formik.resetForm({ values: BLANK_VALUES }),
  };
}
