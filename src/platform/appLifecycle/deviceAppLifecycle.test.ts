import { AppState } from 'react-native';
import { deviceAppLifecycle } from './deviceAppLifecycle';

test.each([
  ['a launch that is still inactive', 1, ['inactive', 'active']],
  ['a return from the background', 1, ['active', 'background', 'active']],
  ['a repeated active state', 0, ['active', 'active']],
  ['leaving the app', 0, ['active', 'inactive', 'background']],
])('reports %s %d times', (_description, expectedCount, [initialState, ...laterStates]) => {
  AppState.currentState = initialState;
  const listener = jest.fn(async () => {});
  deviceAppLifecycle.onForeground(listener);
  const [, emitChange] = AppState.addEventListener.mock.lastCall;

  laterStates.forEach(state => emitChange(state));

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});

test('removes its subscription', () => {
  const remove = jest.fn();
  AppState.addEventListener.mockReturnValueOnce({ remove });
  const unsubscribe = deviceAppLifecycle.onForeground(async () => {});

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
