import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { KitProvider } from '../../components/KitProvider';
import { phoneDatePicker } from './datePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const isAndroid = Platform.OS === 'android';

function openDialog(mode, initialValue) {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(
    <KitProvider>
      <phoneDatePicker.Dialog
        mode={mode}
        title="Start"
        initialValue={initialValue}
        {...callbacks}
      />
    </KitProvider>,
  );
  return callbacks;
}

function getNativeProps() {
  return jest.mocked(isAndroid ? DateTimePickerAndroid.open : DateTimePicker).mock.lastCall[0];
}

function confirmNativeValue(date) {
  if (isAndroid) return getNativeProps().onValueChange({}, date);
  fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, date);
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
}

test('opens a date at local noon, where an error in the offset cannot change the day', () => {
  openDialog('date', '2024-12-03');

  expect(getNativeProps()).toMatchObject({ mode: 'date', value: new Date(2024, 11, 3, 12) });
});

test("opens a time in UTC, which does not depend on the device's zone", () => {
  openDialog('time', '08:30');

  const { timeZoneName, value } = getNativeProps();
  expect([timeZoneName, value.getUTCHours(), value.getUTCMinutes()]).toEqual(['UTC', 8, 30]);
});

test.each([
  ['date', '2024-12-03', new Date(2024, 11, 31, 12), '2024-12-31'],
  ['time', '12:00', new Date('2001-01-01T23:45:00Z'), '23:45'],
])('confirms a %s without a time zone', (mode, initialValue, pickedDate, expected) => {
  const { onConfirm } = openDialog(mode, initialValue);

  confirmNativeValue(pickedDate);

  expect(onConfirm).toHaveBeenCalledWith(expected);
});

test('reports a dismissal', () => {
  const { onCancel } = openDialog('date', '2024-12-03');

  if (isAndroid) getNativeProps().onDismiss();
  else fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(onCancel).toHaveBeenCalledTimes(1);
});
