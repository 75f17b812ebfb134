import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { colors } from '../../config/theme';
import type { DatePicker, DatePickerDialogProps, DatePickerMode } from '../datePicker';

interface ValueCodec {
  /** The zone in which the picker shows a `Date`. Undefined is the device's. */
  timeZoneName?: string;
  parseValue: (value: string) => Date;
  formatValue: (date: Date) => string;
}

// Hermes applies today's standard offset to every date, while the picker knows the zone's history.
// Where the offset has changed, as in Turkey or Russia, their local times differ by hours. A time
// is therefore exchanged in UTC, and a date at noon, which keeps the picker's mark on today right.
const CODECS: Record<DatePickerMode, ValueCodec> = {
  date: {
    parseValue: (value) => new Date(`${value}T12:00:00`),
    formatValue: (date) => format(date, 'yyyy-MM-dd'),
  },
  time: {
    timeZoneName: 'UTC',
    parseValue: (value) => new Date(`2001-01-01T${value}:00Z`),
    formatValue: (date) => date.toISOString().slice(11, 16),
  },
};

function AndroidDialog({ mode, initialValue, onConfirm, onCancel }: DatePickerDialogProps): null {
  const { timeZoneName, parseValue, formatValue } = CODECS[mode];
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      timeZoneName,
      value: parseValue(initialValue),
      onValueChange: (_event, date) => onConfirm(formatValue(date)),
      onDismiss: onCancel,
      onError: onCancel,
    }),
  );
  useEffect(() => openDialog(), []);
  return null;
}

function IosDialog({ mode, title, initialValue, onConfirm, onCancel }: DatePickerDialogProps) {
  const { timeZoneName, parseValue, formatValue } = CODECS[mode];
  const [date, setDate] = useState(() => parseValue(initialValue));
  return (
    <Sheet
      isOpen
      title={title}
      onClose={onCancel}
      footer={<Button label="Done" onPress={() => onConfirm(formatValue(date))} />}
    >
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        timeZoneName={timeZoneName}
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
