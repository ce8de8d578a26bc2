import Bell from 'lucide-react-native/icons/bell';
import Clock from 'lucide-react-native/icons/clock';
import Power from 'lucide-react-native/icons/power';
import type { ReactNode } from 'react';
import { Separator } from '../../components/cards/Card';
import { CardRow, SwitchRow } from '../../components/cards/CardRow';
import { PickerButton } from '../../components/controls/PickerButton';
import { formatTime } from '../../domain/dateFormat';
import { useAppSelector } from '../../hooks/useAppStore';
import { useReminderAccess } from '../../hooks/useReminderAccess';
import { selectUses24HourClock } from '../../redux/slices/deviceSlice';
import { getAddTime, type ScheduleForm } from './scheduleForm';

const ADD_TIME_TITLE = 'Add to the list at';

interface GenerationRowsProps {
  form: ScheduleForm;
  onChange(fields: Partial<ScheduleForm>): void;
}

/** The rows for `addTime`, `notify` and `active`. */
export function GenerationRows({ form, onChange }: GenerationRowsProps): ReactNode {
  const uses24HourClock = useAppSelector(selectUses24HourClock);
  const { requestReminderAccess, reminderAccessDialog } = useReminderAccess();
  const addTime = getAddTime(form);

  function toggleNotify(notify: boolean): void {
    onChange({ notify });
    if (notify) {
      requestReminderAccess();
    }
  }

  return (
    <>
      <CardRow icon={Clock} title={ADD_TIME_TITLE}>
        <PickerButton
          mode="time"
          title={ADD_TIME_TITLE}
          value={addTime}
          onChange={time => onChange({ addTime: time })}
        />
      </CardRow>
      <Separator isInset />
      <SwitchRow
        icon={Bell}
        title="Notify me"
        subtitle={form.notify ? `Rings at ${formatTime(addTime, uses24HourClock)}` : undefined}
        isOn={form.notify}
        onChange={toggleNotify}
      />
      <Separator isInset />
      <SwitchRow
        icon={Power}
        title="Active"
        isOn={form.active}
        onChange={active => onChange({ active })}
      />
      {reminderAccessDialog}
    </>
  );
}
