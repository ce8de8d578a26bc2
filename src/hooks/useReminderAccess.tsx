import { useCallback, useState, type ReactNode } from 'react';
import { ConfirmDialog } from '../components/dialogs/ConfirmDialog';
import { requestReminderPermission } from '../redux/thunks/reminderThunks';
import { logError } from '../utils/errors';
import { useAppDispatch } from './useAppStore';
import { useSystemSettings } from './useSystemSettings';

interface ReminderAccess {
  /** Call it when the user sets a timed reminder. Never rejects. */
  requestReminderAccess(): Promise<void>;
  /** The caller renders it. */
  reminderAccessDialog: ReactNode;
}

/** Asks for what a timed reminder needs: notifications and, on Android, exact alarms. */
export function useReminderAccess(): ReminderAccess {
  const dispatch = useAppDispatch();
  const openSystemSettings = useSystemSettings();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  const requestReminderAccess = useCallback(async () => {
    try {
      const { isExactAlarmPromptDue } = await dispatch(requestReminderPermission());
      if (isExactAlarmPromptDue) {
        setIsDialogOpen(true);
      }
    } catch (error) {
      logError('requestReminderAccess', error);
    }
  }, [dispatch]);

  function handleConfirm(): void {
    setIsDialogOpen(false);
    openSystemSettings('exactAlarms');
  }

  const reminderAccessDialog = isDialogOpen && (
    <ConfirmDialog
      title="Get reminders on time"
      message="Android may hold a reminder back to save battery. Allow “Alarms & reminders” for Waylist, and it will ring at the minute you chose."
      confirmLabel="Open settings"
      confirmVariant="filled"
      cancelLabel="Not now"
      onConfirm={handleConfirm}
      onCancel={() => setIsDialogOpen(false)}
    />
  );
  return { requestReminderAccess, reminderAccessDialog };
}
