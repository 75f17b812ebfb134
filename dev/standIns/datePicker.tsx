import { useState, type CSSProperties } from 'react';

import { Button } from '../../src/components/Button';
import { Sheet } from '../../src/components/Sheet';
import { colors, radii, sizes, spacing, typography } from '../../src/config/theme';
import type { DatePicker, DatePickerDialogProps } from '../../src/device/datePicker';

function BrowserDialog({ mode, title, initialValue, onConfirm, onCancel }: DatePickerDialogProps) {
  const [value, setValue] = useState(initialValue);
  return (
    <Sheet
      isOpen
      title={title}
      onClose={onCancel}
      footer={<Button label="Done" isDisabled={value === ''} onPress={() => onConfirm(value)} />}
    >
      <input
        type={mode}
        aria-label={`Picked ${mode}`}
        max={mode === 'date' ? '9999-12-31' : undefined}
        value={value}
        onChange={(event) => setValue(event.target.value)}
        style={inputStyle}
      />
    </Sheet>
  );
}

export const previewDatePicker: DatePicker = { Dialog: BrowserDialog };

const inputStyle: CSSProperties = {
  ...typography.input,
  height: sizes.field,
  paddingInline: spacing.lg,
  border: `1px solid ${colors.controlBorder}`,
  borderRadius: radii.field,
  background: colors.background,
  color: colors.text,
  colorScheme: 'dark',
};
