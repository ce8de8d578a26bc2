import type { ReactNode } from 'react';
import { listWeekdaysFrom, WEEKDAY_NAMES } from '../../domain/dateFormat';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectFirstWeekday } from '../../redux/slices/deviceSlice';
import { Choice } from './Choice';
import { ChoiceGrid } from './ChoiceGrid';

interface WeekdayPickerProps {
  /** In ascending order, where 0 is Sunday. */
  weekdays: number[];
  onChange(weekdays: number[]): void;
}

export function WeekdayPicker({ weekdays, onChange }: WeekdayPickerProps): ReactNode {
  const firstWeekday = useAppSelector(selectFirstWeekday);

  function toggleWeekday(weekday: number): void {
    onChange(
      weekdays.includes(weekday)
        ? weekdays.filter(other => other !== weekday)
        : [...weekdays, weekday].sort(),
    );
  }

  return (
    <ChoiceGrid
      role="group"
      accessibilityLabel="Days of the week"
      maxColumnCount={7}
      labelWidth={22}
    >
      {listWeekdaysFrom(firstWeekday).map(weekday => (
        <Choice
          key={weekday}
          role="checkbox"
          shape="circle"
          label={WEEKDAY_NAMES[weekday].slice(0, 2)}
          accessibilityLabel={WEEKDAY_NAMES[weekday]}
          isSelected={weekdays.includes(weekday)}
          onPress={() => toggleWeekday(weekday)}
        />
      ))}
    </ChoiceGrid>
  );
}
