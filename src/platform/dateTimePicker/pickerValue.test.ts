import { formatPickerValue, getPickerDates } from './pickerValue';

test.each([
  ['date', '2027-03-28'],
  ['date', '2028-02-29'],
  ['time', '00:00'],
  ['time', '23:59'],
])('keeps the %s %s through a round trip', (mode, value) => {
  expect(formatPickerValue(mode, getPickerDates({ mode, value }).value)).toBe(value);
});

test('starts at minimumDate when the value is earlier', () => {
  const dates = getPickerDates({ mode: 'date', value: '2027-01-01', minimumDate: '2027-01-08' });

  expect(dates).toEqual({ value: new Date(2027, 0, 8, 12), minimumDate: new Date(2027, 0, 8) });
});
