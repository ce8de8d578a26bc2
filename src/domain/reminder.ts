/** `HH:mm` at which a task or a schedule notifies until the user chooses a time. */
export const DEFAULT_REMINDER_TIME = '09:00';
