import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { InlineNote } from '../../components/feedback/InlineNote';
import { formatInstant } from '../../domain/dateFormat';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectToday } from '../../redux/slices/appSlice';
import { selectUses24HourClock } from '../../redux/slices/deviceSlice';
import { SPACING } from '../../theme/tokens';
import type { ReminderState } from './reminderTime';

/** Says why a reminder will not fire at the time shown. */
export function ReminderNote({ state }: { state: ReminderState }): ReactNode {
  const today = useAppSelector(selectToday);
  const uses24HourClock = useAppSelector(selectUses24HourClock);
  if (state.type === 'upcoming') {
    return null;
  }

  return (
    <View style={styles.note}>
      {state.type === 'passed' && (
        <InlineNote
          icon={BellOff}
          tone="warning"
          text="That time has passed. Choose a later date or time to be reminded."
        />
      )}
      {state.type === 'done' && (
        <InlineNote icon={BellOff} text="This task is done, so it won’t ring." />
      )}
      {state.type === 'snoozed' && (
        <InlineNote
          icon={AlarmClock}
          text={`Snoozed until ${formatInstant(state.snoozedUntil, today, uses24HourClock)}`}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ note: { padding: SPACING.gutter, paddingTop: 0 } });
