import type { Clock } from '../../src/platform/clock/Clock';

interface Timer {
  dueAt: number;
  callback: () => void;
}

export class FakeClock implements Clock {
  readonly timers = new Set<Timer>();
  private nowMs: number;

  constructor(nowMs: number) {
    this.nowMs = nowMs;
  }

  getNowMs(): number {
    return this.nowMs;
  }

  startTimer(delayMs: number, callback: () => void): () => void {
    const timer = { dueAt: this.nowMs + delayMs, callback };
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  }

  /** Sets the time, in either direction, and runs the timers that are due. */
  setNowMs(nowMs: number): void {
    this.nowMs = nowMs;
    for (const timer of [...this.timers]) {
      if (timer.dueAt <= nowMs && this.timers.delete(timer)) {
        timer.callback();
      }
    }
  }

  advanceBy(durationMs: number): void {
    this.setNowMs(this.nowMs + durationMs);
  }
}
