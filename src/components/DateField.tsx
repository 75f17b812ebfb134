import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { colors, sizes, spacing } from '../config/theme';
import type { DatePickerMode } from '../device/datePicker';
import { getToday } from '../domain/today';
import { formatDate, formatTime } from '../format/dates';
import { useDevice } from '../hooks/useDevice';
import { ClearButton } from './ClearButton';
import { Field, FieldBox, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MODES = {
  date: {
    icon: 'calendar-blank-outline',
    placeholder: 'Add date',
    formatValue: formatDate,
    getDefaultValue: getToday,
  },
  time: {
    icon: 'clock-outline',
    placeholder: 'Add time',
    formatValue: formatTime,
    getDefaultValue: () => '12:00',
  },
} as const;

interface DateFieldProps extends FieldProps {
  mode?: DatePickerMode;
  /** `YYYY-MM-DD` in mode `date`, `HH:mm` in mode `time`. */
  value: string | null;
  onChange: (value: string) => void;
  /** Adds a clear button while the field has a value. */
  onClear?: () => void;
  /** Where the picker opens while `value` is null. Defaults to today, or to noon. */
  initialValue?: string | null;
  /** Marks the field when its error is shown elsewhere. */
  isInvalid?: boolean;
  isDisabled?: boolean;
}

export function DateField(props: DateFieldProps) {
  const { mode = 'date', value, onChange, onClear, initialValue, isInvalid, ...field } = props;
  const { Dialog } = useDevice().datePicker;
  const [isOpen, setIsOpen] = useState(false);
  const { icon, placeholder, formatValue, getDefaultValue } = MODES[mode];
  const text = value === null ? placeholder : formatValue(value);
  const hasError = isInvalid || Boolean(field.error);
  const isClearable = value !== null && onClear !== undefined;

  return (
    <Field {...field}>
      <FieldBox isFocused={isOpen} hasError={hasError}>
        <Touchable
          aria-label={`${field.label}, ${text}`}
          accessibilityHint={field.error}
          disabled={field.isDisabled}
          style={styles.button}
          onPress={() => {
            Keyboard.dismiss();
            setIsOpen(true);
          }}
        >
          {!isClearable && (
            <Icon name={icon} size={20} color={hasError ? colors.danger : colors.textSecondary} />
          )}
          <Text
            variant="input"
            color={value === null ? colors.textSecondary : colors.text}
            style={styles.text}
          >
            {text}
          </Text>
        </Touchable>
        {isClearable && (
          <ClearButton label={`Clear ${field.label.toLowerCase()}`} onPress={onClear} />
        )}
      </FieldBox>
      {isOpen && (
        <Dialog
          mode={mode}
          title={field.label}
          initialValue={value ?? initialValue ?? getDefaultValue()}
          onCancel={() => setIsOpen(false)}
          onConfirm={(pickedValue) => {
            setIsOpen(false);
            onChange(pickedValue);
          }}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: sizes.field - 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  text: { flexShrink: 1 },
});
