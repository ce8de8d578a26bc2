import { getInstantMs, getLocalDate, getLocalTime } from '../../domain/localTime';
import type { DateTimePickerProps } from './DateTimePickerProps';

type PickerMode = DateTimePickerProps['mode'];

/** Converts the props to the `Date` values that the native pickers take. */
export function getPickerDates({
  mode,
  value,
  minimumDate,
}: Pick<DateTimePickerProps, 'mode' | 'value' | 'minimumDate'>): {
  value: Date;
  minimumDate?: Date;
} {
  if (mode === 'time') {
    // Daylight saving could skip the time today, but not in mid-January.
    return { value: new Date(getInstantMs(`${new Date().getFullYear() + 1}-01-15`, value)) };
  }
  const date = minimumDate && value < minimumDate ? minimumDate : value;
  return {
    value: new Date(getInstantMs(date, '12:00')),
    minimumDate: minimumDate ? new Date(getInstantMs(minimumDate, '00:00')) : undefined,
  };
}

export function formatPickerValue(mode: PickerMode, date: Date): string {
  return mode === 'date' ? getLocalDate(date.getTime()) : getLocalTime(date.getTime());
}
