import type { ComponentType } from 'react';

export type DatePickerMode = 'date' | 'time';

/** Values carry no time zone: `YYYY-MM-DD` in mode `date`, `HH:mm` in mode `time`. */
export interface DatePickerDialogProps {
  mode: DatePickerMode;
  title: string;
  initialValue: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}

export interface DatePicker {
  /** Open for as long as it is mounted. */
  Dialog: ComponentType<DatePickerDialogProps>;
}
