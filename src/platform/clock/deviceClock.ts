import type { Clock } from './Clock';

export const deviceClock: Clock = {
  getNowMs: () => Date.now(),
  startTimer(delayMs, callback) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
};
