import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { isPermissionRefusal } from '../../../domain/monitoringStatus';
import type { QuickAddResult } from '../../../domain/quickAdd';
import type { RecurrenceRule } from '../../../domain/schedule';
import { useCommit } from '../../../hooks/useCommit';
import { useReminderAccess } from '../../../hooks/useReminderAccess';
import { addScheduleWithUndo } from '../../../redux/thunks/scheduleThunks';
import { addTask } from '../../../redux/thunks/taskThunks';

interface AddEntry {
  /** Stores a task or a schedule, then asks for any access it needs. False if the write failed. */
  addEntry(entry: QuickAddResult): Promise<boolean>;
  reminderAccessDialog: ReactNode;
}

export function useAddEntry(): AddEntry {
  const commit = useCommit();
  const navigation = useNavigation();
  const { requestReminderAccess, reminderAccessDialog } = useReminderAccess();

  async function saveSchedule(
    { title, reminderTime }: QuickAddResult,
    rule: RecurrenceRule,
  ): Promise<boolean> {
    const notify = reminderTime !== undefined;
    const addTime = reminderTime ?? '00:00';
    const { isSaved } = await commit(
      addScheduleWithUndo({ ...rule, title, note: '', addTime, active: true, notify }),
    );
    if (isSaved && notify) {
      await requestReminderAccess();
    }
    return isSaved;
  }

  async function saveTask(entry: QuickAddResult): Promise<boolean> {
    const result = await commit(addTask(entry));
    if (!result.isSaved) {
      return false;
    }
    AccessibilityInfo.announceForAccessibility(`Added ${entry.title}`);
    if (entry.reminderTime !== undefined) {
      await requestReminderAccess();
    }
    if (result.value && isPermissionRefusal(result.value.refusal)) {
      navigation.navigate('Permissions');
    }
    return true;
  }

  return {
    addEntry: entry => (entry.rule ? saveSchedule(entry, entry.rule) : saveTask(entry)),
    reminderAccessDialog,
  };
}
