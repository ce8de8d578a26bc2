import dayjs from 'dayjs';
import { HOUR_MS, MINUTE_MS } from './duration';

// Conversions between instants and the wall clock of the device's current time zone.

export function getLocalDate(instantMs: number): string {
  return dayjs(instantMs).format('YYYY-MM-DD');
}

export function getLocalTime(instantMs: number): string {
  return dayjs(instantMs).format('HH:mm');
}

export function getLocalDateTime(instantMs: number): string {
  return dayjs(instantMs).format('YYYY-MM-DD HH:mm');
}

/** A time that daylight saving skips moves forward; one that it repeats is the first of the two. */
export function getInstantMs(date: string, time: string): number {
  return dayjs(`${date} ${time}`).valueOf();
}

/**
 * The local `YYYY-MM-DD HH:mm` up to which every time has passed. It lags behind the clock for an
 * hour after daylight saving starts, because `getInstantMs` puts the skipped times in that hour.
 */
export function getElapsedLocalDateTime(nowMs: number): string {
  const offsetMinutes = Math.min(dayjs(nowMs).utcOffset(), dayjs(nowMs - HOUR_MS).utcOffset());
  return new Date(nowMs + offsetMinutes * MINUTE_MS).toISOString().slice(0, 16).replace('T', ' ');
}
