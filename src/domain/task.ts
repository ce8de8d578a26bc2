export const TASK_SOURCES = ['manual', 'schedule', 'location'] as const;
export type TaskSource = (typeof TASK_SOURCES)[number];

/** A search returns at most this many open tasks, and as many done ones. */
export const SEARCH_RESULT_LIMIT = 200;

/** The fields that the user edits. */
export interface TaskDraft {
  title: string;
  note: string;
  /** Local calendar date, `YYYY-MM-DD`. */
  dueDate: string | null;
  /** Local wall-clock time on `dueDate`, `HH:mm`. Null whenever `dueDate` is null. */
  reminderTime: string | null;
  /**
   * With source `location` this is the location task's linked task, whose text mirrors its
   * details. With any other source the task is attached and keeps its own text.
   */
  locationTaskId: string | null;
}

/** Fields whose names end in `At` or `Until` are epoch milliseconds, in every entity. */
export interface Task extends TaskDraft {
  id: string;
  done: boolean;
  doneAt: number | null;
  /** Replaces the reminder's time after "Snooze 1 h". */
  reminderSnoozedUntil: number | null;
  sortOrder: number;
  source: TaskSource;
  scheduleId: string | null;
  occurrenceDate: string | null;
  createdAt: number;
  updatedAt: number;
}

/** Matches `ORDER BY sort_order, id`. */
export function compareOpenTasks(left: Task, right: Task): number {
  return left.sortOrder - right.sortOrder || (left.id < right.id ? -1 : 1);
}

/** Matches `ORDER BY done_at DESC, id DESC`. */
export function compareDoneTasks(left: Task, right: Task): number {
  return (right.doneAt ?? 0) - (left.doneAt ?? 0) || (left.id > right.id ? -1 : 1);
}
