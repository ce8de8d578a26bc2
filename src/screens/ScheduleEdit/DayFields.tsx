import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Separator } from '../../components/cards/Card';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { WeekdayPicker } from '../../components/controls/WeekdayPicker';
import { InlineNote } from '../../components/feedback/InlineNote';
import { getMaxDayOfMonth } from '../../domain/calendarDate';
import type { Frequency } from '../../domain/schedule';
import { SPACING } from '../../theme/tokens';
import { DayGrid, MonthGrid } from './CalendarGrids';
import { getYearlyDay, type RuleFieldProps } from './ruleForm';

const FREQUENCY_LABELS: Record<Frequency, string> = {
  weekly: 'Weekly',
  monthly: 'Monthly',
  yearly: 'Yearly',
};
const FEBRUARY = 2;
const SHORTEST_MONTH_DAYS = 28;
const LONGEST_MONTH_DAYS = 31;

/** The frequency, and the choice of days that it needs. */
export function DayFields(props: RuleFieldProps): ReactNode {
  const { ruleForm, onChange } = props;
  return (
    <View style={styles.fields}>
      <SegmentedControl
        accessibilityLabel="Frequency"
        labels={FREQUENCY_LABELS}
        value={ruleForm.frequency}
        onChange={frequency => onChange({ frequency })}
      />
      {ruleForm.frequency === 'weekly' && <WeeklyFields {...props} />}
      {ruleForm.frequency === 'monthly' && <MonthlyFields {...props} />}
      {ruleForm.frequency === 'yearly' && <YearlyFields {...props} />}
    </View>
  );
}

function WeeklyFields({ ruleForm, onChange }: RuleFieldProps): ReactNode {
  return (
    <>
      <WeekdayPicker weekdays={ruleForm.weekdays} onChange={weekdays => onChange({ weekdays })} />
      {ruleForm.weekdays.length === 0 && (
        <InlineNote icon={CircleAlert} tone="error" text="Choose at least one day." />
      )}
    </>
  );
}

function MonthlyFields({ ruleForm, onChange }: RuleFieldProps): ReactNode {
  return (
    <>
      <DayGrid
        hasLastDay
        dayCount={LONGEST_MONTH_DAYS}
        dayOfMonth={ruleForm.dayOfMonth}
        onChange={dayOfMonth => onChange({ dayOfMonth })}
      />
      {ruleForm.dayOfMonth > SHORTEST_MONTH_DAYS && (
        <InlineNote icon={Info} text="Shorter months use their last day." />
      )}
    </>
  );
}

function YearlyFields({ ruleForm, onChange }: RuleFieldProps): ReactNode {
  const day = getYearlyDay(ruleForm);
  return (
    <>
      <MonthGrid month={ruleForm.month} onChange={month => onChange({ month })} />
      <Separator />
      <DayGrid
        dayCount={getMaxDayOfMonth(ruleForm.month)}
        dayOfMonth={day}
        onChange={dayOfMonth => onChange({ dayOfMonth })}
      />
      {ruleForm.month === FEBRUARY && day > SHORTEST_MONTH_DAYS && (
        <InlineNote icon={Info} text="Years with no 29 Feb use 28 Feb." />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 14, padding: SPACING.gutter, paddingBottom: 6 },
});
