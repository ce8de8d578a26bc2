/** `HH:mm` at which to notify if the user has chosen a day but no time. */
export const DEFAULT_REMINDER_TIME = '09:00';
