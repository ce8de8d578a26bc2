import { deviceClock } from './deviceClock';

jest.useFakeTimers({ now: 5000 });

test('runs a timer at the end of its delay', () => {
  const callTimes = [];
  const startMs = deviceClock.getNowMs();
  deviceClock.startTimer(1000, () => callTimes.push(deviceClock.getNowMs()));

  jest.runAllTimers();

  expect(callTimes).toEqual([startMs + 1000]);
});

test('does not run a cancelled timer', () => {
  const callback = jest.fn();
  const cancelTimer = deviceClock.startTimer(1000, callback);

  cancelTimer();
  jest.runAllTimers();

  expect(callback).not.toHaveBeenCalled();
});
