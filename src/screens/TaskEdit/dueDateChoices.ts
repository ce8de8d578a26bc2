import { addDays, getWeekday } from '../../domain/calendarDate';
import { formatLongDate } from '../../domain/dateFormat';

interface DueDateChoice {
  dueDate: string | null;
  label: string;
  accessibilityLabel?: string;
}

/** The last choice is the first Monday after tomorrow, so no two choices share a date. */
export function listDueDateChoices(today: string): DueDateChoice[] {
  const daysUntilMonday = 8 - getWeekday(today);
  const monday = addDays(today, daysUntilMonday);
  return [
    { dueDate: null, label: 'None' },
    { dueDate: today, label: 'Today' },
    { dueDate: addDays(today, 1), label: 'Tomorrow' },
    {
      dueDate: monday,
      label: daysUntilMonday < 7 ? 'Mon' : 'Next Mon',
      accessibilityLabel: formatLongDate(monday, today),
    },
  ];
}
