import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardRow } from '../../components/CardRow';
import { PickerButton } from '../../components/PickerButton';
import { Switch } from '../../components/Switch';
import type { Task } from '../../domain/task';
import { useDependencies } from '../../hooks/useDependencies';
import { useReminderAccess } from '../../hooks/useReminderAccess';
import { SPACING } from '../../theme/tokens';
import { ReminderNote } from './ReminderNote';
import { getDefaultReminderTime, getReminderState } from './reminderTime';

interface ReminderRowProps {
  task: Task;
  dueDate: string;
  reminderTime: string | null;
  onChange(reminderTime: string | null): void;
}

export function ReminderRow({
  task,
  dueDate,
  reminderTime,
  onChange,
}: ReminderRowProps): ReactNode {
  // Not `selectNowMs`, which is the time of the latest data read and can be hours old.
  const { clock } = useDependencies();
  const { requestReminderAccess, reminderAccessDialog } = useReminderAccess();

  function toggleReminder(isOn: boolean): void {
    onChange(isOn ? getDefaultReminderTime(dueDate, clock.getNowMs()) : null);
    if (isOn) {
      requestReminderAccess();
    }
  }

  return (
    <>
      <CardRow icon={Bell} title="Remind me">
        <View style={styles.controls}>
          {reminderTime !== null && (
            <PickerButton
              mode="time"
              title="Reminder time"
              value={reminderTime}
              onChange={onChange}
            />
          )}
          <Switch
            accessibilityLabel="Remind me"
            isOn={reminderTime !== null}
            onChange={toggleReminder}
          />
        </View>
      </CardRow>
      {reminderTime !== null && (
        <ReminderNote state={getReminderState(task, dueDate, reminderTime, clock.getNowMs())} />
      )}
      {reminderAccessDialog}
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    alignContent: 'center',
    gap: SPACING.md,
    minHeight: 40,
  },
});
