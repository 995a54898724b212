import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeDateTimeField } from './NativeDateTimeField';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const VALUE = new Date('2027-07-10T18:00:00Z');

/** Returns the options of iOS's inline picker, or of each dialog that Android's buttons open. */
function openPickers(props) {
  render(<NativeDateTimeField label="Starts" value={VALUE} onChange={jest.fn()} {...props} />);
  if (Platform.OS === 'ios') return DateTimePicker.mock.calls.map(([options]) => options);
  screen.getAllByRole('button', { name: /^Starts, / }).forEach((button) => fireEvent.press(button));
  return DateTimePickerAndroid.open.mock.calls.map(([options]) => options);
}

it('offers both the date and the time in datetime mode', () => {
  const modes = openPickers({ mode: 'datetime' }).map((options) => options.mode);

  expect(modes).toEqual(Platform.OS === 'ios' ? ['datetime'] : ['date', 'time']);
});

it('passes the value and the minimum date to the picker', () => {
  const minimumDate = new Date('2027-07-01T00:00:00Z');

  expect(openPickers({ mode: 'date', minimumDate })).toMatchObject([{ value: VALUE, minimumDate }]);
});

it('reports the chosen time', () => {
  const onChange = jest.fn();
  const chosenDate = new Date('2027-07-10T19:30:00Z');
  const [picker] = openPickers({ mode: 'time', onChange });

  picker.onValueChange({}, chosenDate);

  expect(onChange).toHaveBeenCalledWith(chosenDate);
});
