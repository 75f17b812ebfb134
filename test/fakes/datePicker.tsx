import { TextInput } from 'react-native';

import type { DatePicker } from '../../src/device/datePicker';

/** The open dialog is an input labelled "Picked date" or "Picked time"; changing it confirms. */
export function createFakeDatePicker(): DatePicker {
  return {
    Dialog: ({ mode, initialValue, onConfirm }) => (
      <TextInput aria-label={`Picked ${mode}`} value={initialValue} onChangeText={onConfirm} />
    ),
  };
}
