import { useSyncExternalStore } from 'react';
import { MINUTE_MS } from '../../src/domain/duration';
import type { Clock } from '../../src/platform/clock/Clock';
import { Emitter } from '../../test/fakes/Emitter';
import { useDeviceStore } from './deviceStore';

const TIMER_RESOLUTION_MS = 50;

export const clockEmitter = new Emitter();

/** Runs in real time plus an offset. Timers compare against it, so advancing it fires them. */
export const clock: Clock = {
  getNowMs: () => Date.now() + useDeviceStore.getState().clockOffsetMs,

  startTimer(delayMs, callback) {
    const dueAt = clock.getNowMs() + delayMs;
    const cancelTimer = clockEmitter.subscribe(() => {
      if (clock.getNowMs() >= dueAt) {
        cancelTimer();
        callback();
      }
    });
    return cancelTimer;
  },
};

export function advanceClock(durationMs: number): void {
  useDeviceStore.setState(state => ({ clockOffsetMs: state.clockOffsetMs + durationMs }));
  clockEmitter.emit();
}

/** Returns the start of the current minute, and renders again when that changes. */
export function useMinuteStartMs(): number {
  return useSyncExternalStore(
    clockEmitter.subscribe,
    () => Math.floor(clock.getNowMs() / MINUTE_MS) * MINUTE_MS,
  );
}

setInterval(() => clockEmitter.emit(), TIMER_RESOLUTION_MS);
