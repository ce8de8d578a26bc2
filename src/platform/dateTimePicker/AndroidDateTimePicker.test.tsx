import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => true) },
}));

const props = { mode: 'time', value: '09:00', onConfirm: jest.fn(), onCancel: jest.fn() };

let dialogOptions;

beforeEach(() => {
  jest.clearAllMocks();
  render(<AndroidDateTimePicker {...props} />);
  [dialogOptions] = DateTimePickerAndroid.open.mock.lastCall;
});

test('confirms the chosen time to the latest onConfirm', () => {
  const onConfirm = jest.fn();
  screen.rerender(<AndroidDateTimePicker {...props} onConfirm={onConfirm} />);

  dialogOptions.onValueChange({}, new Date(2027, 0, 8, 14, 30));

  expect(onConfirm).toHaveBeenCalledWith('14:30');
});

test('does not open the dialog again on a new render', () => {
  screen.rerender(<AndroidDateTimePicker {...props} onConfirm={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('cancels when the user dismisses the dialog', () => {
  dialogOptions.onDismiss();

  expect(props.onCancel).toHaveBeenCalledTimes(1);
});

test('cancels when the dialog cannot open', () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

  dialogOptions.onError(new Error('Not attached to an Activity'));

  expect(props.onCancel).toHaveBeenCalledTimes(1);
});

test('closes the dialog on unmount without cancelling', () => {
  screen.unmount();
  dialogOptions.onDismiss();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
  expect(props.onCancel).not.toHaveBeenCalled();
});
