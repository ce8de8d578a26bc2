import type { TaskText } from '../../domain/linkedTaskText';
import type { Task } from '../../domain/task';
import { normalizeSearchText } from '../../domain/text';
import type { Columns } from '../statements';

export type TaskRow = Omit<Task, 'done'> & { done: number };

export const SELECT_TASK = `SELECT id, title, note, done, done_at AS doneAt, due_date AS dueDate,
  reminder_time AS reminderTime, reminder_snoozed_until AS reminderSnoozedUntil,
  sort_order AS sortOrder, source, schedule_id AS scheduleId, location_task_id AS locationTaskId,
  occurrence_date AS occurrenceDate, created_at AS createdAt, updated_at AS updatedAt
  FROM task`;

export function toTask(row: TaskRow): Task {
  return { ...row, done: row.done === 1 };
}

/** An update that changes `title` or `note` must pass both. */
export function toSearchText({ title, note }: Partial<TaskText>): string | undefined {
  return title === undefined ? undefined : normalizeSearchText(`${title}\n${note}`);
}

export function toTaskColumns(task: Partial<Task>): Columns {
  return {
    id: task.id,
    title: task.title,
    note: task.note,
    done: task.done,
    done_at: task.doneAt,
    due_date: task.dueDate,
    reminder_time: task.reminderTime,
    reminder_snoozed_until: task.reminderSnoozedUntil,
    sort_order: task.sortOrder,
    source: task.source,
    schedule_id: task.scheduleId,
    location_task_id: task.locationTaskId,
    occurrence_date: task.occurrenceDate,
    search_text: toSearchText(task),
    created_at: task.createdAt,
    updated_at: task.updatedAt,
  };
}
