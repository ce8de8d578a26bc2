import { formatInlineDate } from './dateFormat';
import { SECOND_MS } from './duration';
import { formatCount } from './numberFormat';
import type { Task } from './task';

export const UNDO_WINDOW_MS = 5 * SECOND_MS;

export type UndoableChange =
  | { type: 'deletedTasks'; tasks: Task[] }
  | { type: 'addedTasks'; taskIds: string[] }
  | { type: 'addedSchedule'; scheduleId: string; firstDate: string };

export function describeUndoableChange(change: UndoableChange, today: string): string {
  switch (change.type) {
    case 'deletedTasks':
      return change.tasks.length === 1
        ? `Deleted “${change.tasks[0].title}”`
        : `Deleted ${formatCount(change.tasks.length, 'task')}`;
    case 'addedTasks':
      return `Added ${formatCount(change.taskIds.length, 'task')}`;
    case 'addedSchedule':
      return `Scheduled, starting ${formatInlineDate(change.firstDate, today)}`;
  }
}
