import { useEffect, useEffectEvent, useState } from 'react';

/** Follows `value`, changing at most once per `intervalMs`. */
export function useThrottledValue(value: number, intervalMs: number): number {
  const [throttledValue, setThrottledValue] = useState(value);
  const applyLatestValue = useEffectEvent(() => setThrottledValue(value));
  const isOutdated = value !== throttledValue;

  useEffect(() => {
    if (isOutdated) {
      const timerId = setInterval(() => applyLatestValue(), intervalMs);
      return () => clearInterval(timerId);
    }
  }, [intervalMs, isOutdated]);

  return throttledValue;
}
