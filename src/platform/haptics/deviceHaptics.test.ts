import { startRuntime } from '../../../test/headless/nativeModules/runtime';

test.each([
  ['selection', 'selection'],
  ['lightImpact', 'impactLight'],
  ['mediumImpact', 'impactMedium'],
])('plays %s as the native type %s', (effect, expectedType) => {
  const trigger = jest.fn();
  startRuntime('ios', { RNHapticFeedback: { trigger } });

  require('./deviceHaptics').deviceHaptics.trigger(effect);

  expect(trigger).toHaveBeenCalledWith(expectedType, expect.anything());
});
