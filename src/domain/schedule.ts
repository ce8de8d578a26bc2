export const FREQUENCIES = ['weekly', 'monthly', 'yearly'] as const;
export type Frequency = (typeof FREQUENCIES)[number];

export const LAST_DAY_OF_MONTH = -1;
export const MAX_INTERVAL = 99;

export interface RecurrenceRule {
  frequency: Frequency;
  /** Used by weekly rules. 0 is Sunday. */
  weekdays: number[];
  /** Used by monthly and yearly rules: 1 to 31, or `LAST_DAY_OF_MONTH`. */
  dayOfMonth: number;
  /** Used by yearly rules: 1 to 12. */
  month: number | null;
  /** Counted from the week (starting Monday), month or year of `startDate`. */
  interval: number;
  /** `YYYY-MM-DD`. No occurrence is earlier. */
  startDate: string;
}

/** The fields that the user edits. */
export interface ScheduleDraft extends RecurrenceRule {
  title: string;
  note: string;
  /** Local wall-clock time at which an occurrence is added, `HH:mm`. */
  addTime: string;
  active: boolean;
  /** Whether a notification announces each added task. */
  notify: boolean;
}

export interface Schedule extends ScheduleDraft {
  id: string;
  /** Every occurrence up to this date has been generated or skipped. */
  lastGeneratedDate: string | null;
  createdAt: number;
}

export interface ScheduleWithNextDate extends Schedule {
  /** Date of the first occurrence that is not generated yet. Null while paused. */
  nextDate: string | null;
}

export interface PlannedOccurrence {
  occurrenceDate: string;
  /** Local `YYYY-MM-DD HH:mm` at which the occurrence is due. */
  visibleFrom: string;
  /** Local `YYYY-MM-DD HH:mm` at which the catch-up cap skips it: the third later one is due. */
  visibleUntil: string;
}

/**
 * A pending occurrence lets widgets and notifications show a task while no JavaScript runs.
 * A generated one outlives its task, so that a deleted task is never generated again.
 */
export interface Occurrence extends PlannedOccurrence {
  scheduleId: string;
  taskId: string;
  /** Null while pending. */
  generatedAt: number | null;
}
