import dayjs from 'dayjs';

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
