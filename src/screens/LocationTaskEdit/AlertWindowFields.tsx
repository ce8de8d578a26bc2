import Calendar from 'lucide-react-native/icons/calendar';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Separator } from '../../components/cards/Card';
import { CardRow, SwitchRow } from '../../components/cards/CardRow';
import { ROW_TEXT_INSET } from '../../components/cards/CardRow.styles';
import { PickerButton } from '../../components/controls/PickerButton';
import { WeekdayPicker } from '../../components/controls/WeekdayPicker';
import { InlineNote } from '../../components/feedback/InlineNote';
import { addDays } from '../../domain/calendarDate';
import { useAppSelector } from '../../hooks/useAppStore';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { selectToday } from '../../redux/slices/appSlice';
import { SPACING } from '../../theme/tokens';
import { validateAlertWindow } from './draftValidation';
import type { DraftFieldProps } from './useLocationTaskDraft';

const DEFAULT_HOURS = { activeStartTime: '09:00', activeEndTime: '17:00' };
const WHOLE_DAY = { activeStartTime: null, activeEndTime: null };

export function AlertWindowFields({ draft, onChange }: DraftFieldProps): ReactNode {
  const today = useAppSelector(selectToday);
  const { activeFromDate, activeWeekdays, activeStartTime, activeEndTime } = draft;
  const textInset = useHasLargeText() ? SPACING.gutter : ROW_TEXT_INSET;
  const errorMessage = validateAlertWindow(draft);

  return (
    <>
      <SwitchRow
        icon={Calendar}
        title="Only from a date"
        isOn={activeFromDate !== null}
        onChange={isOn => onChange({ activeFromDate: isOn ? addDays(today, 1) : null })}
      />
      {activeFromDate !== null && (
        <View style={[styles.pickers, { paddingLeft: textInset }]}>
          <PickerButton
            mode="date"
            title="First date"
            value={activeFromDate}
            onChange={date => onChange({ activeFromDate: date })}
          />
        </View>
      )}
      <Separator isInset />

      <SwitchRow
        icon={Clock}
        title="Only at certain hours"
        isOn={activeStartTime !== null}
        onChange={isOn => onChange(isOn ? DEFAULT_HOURS : WHOLE_DAY)}
      />
      {activeStartTime !== null && activeEndTime !== null && (
        <View style={[styles.pickers, { paddingLeft: textInset }]}>
          <PickerButton
            mode="time"
            title="Start time"
            value={activeStartTime}
            onChange={time => onChange({ activeStartTime: time })}
          />
          <AppText variant="secondary" color="textSecondary">
            to
          </AppText>
          <PickerButton
            mode="time"
            title="End time"
            value={activeEndTime}
            onChange={time => onChange({ activeEndTime: time })}
          />
          {activeEndTime <= activeStartTime && (
            <AppText variant="secondary" color="textSecondary">
              the next day
            </AppText>
          )}
        </View>
      )}
      <Separator isInset />

      <CardRow icon={CalendarDays} title="On these days" />
      <View style={styles.weekdays}>
        <WeekdayPicker
          weekdays={activeWeekdays}
          onChange={weekdays => onChange({ activeWeekdays: weekdays })}
        />
        {errorMessage !== null && (
          <InlineNote icon={CircleAlert} tone="error" text={errorMessage} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  pickers: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingRight: SPACING.gutter,
    paddingBottom: SPACING.md,
  },
  weekdays: { gap: SPACING.md, padding: SPACING.gutter, paddingTop: 0 },
});
