import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { listWeekdaysFrom, WEEKDAY_NAMES } from '../domain/dateFormat';
import { useAppSelector } from '../hooks/useAppStore';
import { selectFirstWeekday } from '../redux/slices/deviceSlice';
import { SPACING } from '../theme/tokens';
import { Choice } from './Choice';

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
    <View style={styles.row}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: SPACING.sm,
  },
});
