import Bell from 'lucide-react-native/icons/bell';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { Separator } from '../../components/cards/Card';
import { CardRow, SwitchRow } from '../../components/cards/CardRow';
import { PickerButton } from '../../components/controls/PickerButton';
import type { Task } from '../../domain/task';
import { useDependencies } from '../../hooks/useDependencies';
import { useReminderAccess } from '../../hooks/useReminderAccess';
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
      <SwitchRow
        icon={Bell}
        title="Remind me"
        isOn={reminderTime !== null}
        onChange={toggleReminder}
      />
      {reminderTime !== null && (
        <>
          <Separator isInset />
          <CardRow icon={Clock} title="Time">
            <PickerButton
              mode="time"
              title="Reminder time"
              value={reminderTime}
              onChange={onChange}
            />
          </CardRow>
          <ReminderNote state={getReminderState(task, dueDate, reminderTime, clock.getNowMs())} />
        </>
      )}
      {reminderAccessDialog}
    </>
  );
}
