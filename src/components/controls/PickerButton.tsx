import { useState, type ReactNode } from 'react';
import { formatShortDate, formatTime } from '../../domain/dateFormat';
import { useAppSelector } from '../../hooks/useAppStore';
import { useDependencies } from '../../hooks/useDependencies';
import type { DateTimePickerProps } from '../../platform/dateTimePicker/DateTimePickerProps';
import { selectToday } from '../../redux/slices/appSlice';
import { selectUses24HourClock } from '../../redux/slices/deviceSlice';
import { Button } from './Button';

interface PickerButtonProps extends Omit<DateTimePickerProps, 'onConfirm' | 'onCancel'> {
  onChange(value: string): void;
}

/** Shows a date or a time, and opens the system's picker for it. */
export function PickerButton({ onChange, ...pickerProps }: PickerButtonProps): ReactNode {
  const { DateTimePicker } = useDependencies();
  const today = useAppSelector(selectToday);
  const uses24HourClock = useAppSelector(selectUses24HourClock);
  const [isOpen, setIsOpen] = useState(false);
  const { mode, title, value } = pickerProps;
  const label =
    mode === 'date' ? formatShortDate(value, today) : formatTime(value, uses24HourClock);

  function handleConfirm(pickedValue: string): void {
    setIsOpen(false);
    onChange(pickedValue);
  }

  return (
    <>
      <Button
        variant="neutral"
        label={label}
        accessibilityLabel={`${title}, ${label}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          {...pickerProps}
          onConfirm={handleConfirm}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
