import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Choice } from '../../components/controls/Choice';
import { ChoiceGrid } from '../../components/controls/ChoiceGrid';
import { formatShortMonth, MONTH_NAMES } from '../../domain/dateFormat';
import { LAST_DAY_OF_MONTH } from '../../domain/schedule';

interface DayGridProps {
  dayCount: number;
  dayOfMonth: number;
  hasLastDay?: boolean;
  onChange(dayOfMonth: number): void;
}

export function DayGrid({
  dayCount,
  dayOfMonth,
  hasLastDay = false,
  onChange,
}: DayGridProps): ReactNode {
  const days = Array.from({ length: dayCount }, (_, index) => index + 1);
  return (
    <ChoiceGrid
      role="radiogroup"
      accessibilityLabel="Day of the month"
      maxColumnCount={7}
      labelWidth={19}
      trailing={
        hasLastDay && (
          <Choice
            label="Last day"
            isSelected={dayOfMonth === LAST_DAY_OF_MONTH}
            onPress={() => onChange(LAST_DAY_OF_MONTH)}
          />
        )
      }
    >
      {days.map(day => (
        <Choice
          key={day}
          shape="circle"
          label={String(day)}
          accessibilityLabel={`Day ${day}`}
          isSelected={day === dayOfMonth}
          onPress={() => onChange(day)}
        />
      ))}
    </ChoiceGrid>
  );
}

interface MonthGridProps {
  /** 1 to 12. */
  month: number;
  onChange(month: number): void;
}

export function MonthGrid({ month, onChange }: MonthGridProps): ReactNode {
  return (
    <ChoiceGrid role="radiogroup" accessibilityLabel="Month" maxColumnCount={6} labelWidth={32}>
      {MONTH_NAMES.map((monthName, index) => (
        <Choice
          key={monthName}
          shape="circle"
          label={formatShortMonth(index + 1)}
          accessibilityLabel={monthName}
          isSelected={index + 1 === month}
          onPress={() => onChange(index + 1)}
          style={styles.month}
        />
      ))}
    </ChoiceGrid>
  );
}

const styles = StyleSheet.create({ month: { alignSelf: 'stretch' } });
