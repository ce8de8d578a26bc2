import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { startApp } from '../../../test/fakeDevice';
import { LazyDateTimePicker } from '../lazyViews';

const props = {
  mode: 'date',
  title: 'Due date',
  value: '2027-01-08',
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

function selectDate(date) {
  fireEvent(screen.UNSAFE_getByType(NativeDateTimePicker), 'valueChange', {}, date);
}

beforeEach(async () => {
  jest.clearAllMocks();
  const { store } = await startApp();
  render(
    <Provider store={store}>
      <LazyDateTimePicker {...props} />
    </Provider>,
  );
});

test('confirms the selected date on Done', () => {
  selectDate(new Date(2027, 1, 3, 23, 30));

  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(props.onConfirm.mock.calls).toEqual([['2027-02-03']]);
});

test('confirms the initial date when the selection is unchanged', () => {
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(props.onConfirm.mock.calls).toEqual([['2027-01-08']]);
});

test('discards the selected date on Cancel', () => {
  selectDate(new Date(2027, 1, 3));

  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(props.onCancel).toHaveBeenCalledTimes(1);
  expect(props.onConfirm).not.toHaveBeenCalled();
});
