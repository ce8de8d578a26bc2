import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { formatShortDate } from '../../domain/dateFormat';
import { getLocalTime } from '../../domain/localTime';
import { listOccurrences } from '../../domain/recurrence';
import { describeRule } from '../../domain/recurrenceSummary';
import type { RecurrenceRule } from '../../domain/schedule';
import { getCursorAfterEdit } from '../../domain/scheduleGenerator';
import { useAppSelector } from '../../hooks/useAppStore';
import { useDependencies } from '../../hooks/useDependencies';
import { selectToday } from '../../redux/slices/appSlice';
import { selectSchedule } from '../../redux/slices/schedulesSlice';
import { useStyles } from './SummaryCard.styles';

const NEXT_DATE_COUNT = 3;
const NO_BREAK_SPACE = '\u00a0';

interface SummaryCardProps {
  /** Null for a new schedule. */
  scheduleId: string | null;
  rule: RecurrenceRule;
  addTime: string;
  isActive: boolean;
}

/** The rule in words, and the dates that the generator will add after Save. */
export function SummaryCard({ scheduleId, rule, addTime, isActive }: SummaryCardProps): ReactNode {
  const styles = useStyles();
  const { clock } = useDependencies();
  const today = useAppSelector(selectToday);
  // From the store, because the generator can run while the editor is open.
  const lastGeneratedDate = useAppSelector(
    state => selectSchedule(state, scheduleId)?.lastGeneratedDate ?? null,
  );
  const nextDates = listOccurrences(
    rule,
    getCursorAfterEdit(lastGeneratedDate, today),
    NEXT_DATE_COUNT,
  );
  const dateLabels = nextDates.map(date =>
    formatShortDate(date, today).replaceAll(' ', NO_BREAK_SPACE),
  );
  const isDueNow = nextDates[0] === today && addTime <= getLocalTime(clock.getNowMs());

  return (
    <View accessible aria-live="polite" style={styles.card}>
      <AppText variant="button" color="onScheduleContainer">
        {describeRule(rule)}
      </AppText>
      <AppText variant="secondary" color="onScheduleContainer" style={styles.detail}>
        {isActive ? `Next: ${dateLabels.join(' · ')}` : 'Adds nothing while paused'}
      </AppText>
      {isActive && isDueNow && (
        <AppText variant="secondary" color="onScheduleContainer">
          Today’s task is added when you save.
        </AppText>
      )}
    </View>
  );
}
