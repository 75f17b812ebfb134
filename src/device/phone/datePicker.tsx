import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format, parse } from 'date-fns';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { colors } from '../../config/theme';
import type { DatePicker, DatePickerDialogProps, DatePickerMode } from '../datePicker';

const VALUE_PATTERNS: Record<DatePickerMode, string> = { date: 'yyyy-MM-dd', time: 'HH:mm' };

// No time zone changes its offset on this day, so every time of day exists on it.
const TIME_REFERENCE_DATE = new Date(2001, 0, 10);

function parseValue(value: string, mode: DatePickerMode): Date {
  return parse(value, VALUE_PATTERNS[mode], TIME_REFERENCE_DATE);
}

function AndroidDialog({ mode, initialValue, onConfirm, onCancel }: DatePickerDialogProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: parseValue(initialValue, mode),
      onValueChange: (_event, date) => onConfirm(format(date, VALUE_PATTERNS[mode])),
      onDismiss: onCancel,
      onError: onCancel,
    }),
  );
  useEffect(() => openDialog(), []);
  return null;
}

function IosDialog({ mode, title, initialValue, onConfirm, onCancel }: DatePickerDialogProps) {
  const [date, setDate] = useState(() => parseValue(initialValue, mode));
  return (
    <Sheet
      isOpen
      title={title}
      onClose={onCancel}
      footer={<Button label="Done" onPress={() => onConfirm(format(date, VALUE_PATTERNS[mode]))} />}
    >
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={date}
        onValueChange={(_event, nextDate) => setDate(nextDate)}
        themeVariant="dark"
        accentColor={colors.primary}
        style={styles.picker}
      />
    </Sheet>
  );
}

export const phoneDatePicker: DatePicker = {
  Dialog: Platform.OS === 'android' ? AndroidDialog : IosDialog,
};

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
