import { compareDoneTasks, compareOpenTasks, type Task } from '../../domain/task';

export interface TaskItem {
  type: 'openTask' | 'doneTask';
  key: string;
  task: Task;
  /** Differs from `task.done` while a toggle is animating. */
  isChecked: boolean;
  /** The rows of a group form one card, whose first and last rows have round corners. */
  isFirst: boolean;
  isLast: boolean;
}

export interface DoneHeaderItem {
  type: 'doneHeader';
  key: string;
  doneCount: number;
  /** Absent if the group cannot be collapsed. */
  isExpanded?: boolean;
}

export type ListItem = TaskItem | DoneHeaderItem;

/** A toggled task, whose row stays in its previous group until its animation has finished. */
export interface PendingToggle {
  /** As it was before the toggle. */
  task: Task;
  isChecked: boolean;
}

/** Returns the rows of the group `done`, with each toggled task still in its previous position. */
export function applyPendingToggles(
  tasks: Task[],
  done: boolean,
  toggles: PendingToggle[],
): Task[] {
  if (toggles.length === 0) {
    return tasks;
  }
  const toggledTasks = toggles.map(toggle => toggle.task);
  const toggledIds = new Set(toggledTasks.map(task => task.id));
  return [
    ...toggledTasks.filter(task => task.done === done),
    ...tasks.filter(task => !toggledIds.has(task.id)),
  ].sort(done ? compareDoneTasks : compareOpenTasks);
}

function buildTaskItems(tasks: Task[], toggles: PendingToggle[]): TaskItem[] {
  const checkedById = new Map(toggles.map(({ task, isChecked }) => [task.id, isChecked]));
  return tasks.map((task, index) => ({
    type: task.done ? 'doneTask' : 'openTask',
    // A key per group, so that a toggled row does not slide across the rows in between.
    key: task.done ? `done:${task.id}` : task.id,
    task,
    isChecked: checkedById.get(task.id) ?? task.done,
    isFirst: index === 0,
    isLast: index === tasks.length - 1,
  }));
}

interface ListContent extends Pick<DoneHeaderItem, 'doneCount' | 'isExpanded'> {
  openTasks: Task[];
  doneTasks: Task[];
  toggles: PendingToggle[];
}

/** The open tasks come first, so an open task's index is also the index of its item. */
export function buildListItems(content: ListContent): ListItem[] {
  const { openTasks, doneTasks, toggles, isExpanded } = content;
  // `content.doneCount` already excludes a reopened task whose row is still in the group.
  const doneCount = Math.max(content.doneCount, doneTasks.length);
  const doneHeader: ListItem = { type: 'doneHeader', key: 'doneHeader', doneCount, isExpanded };
  return [
    ...buildTaskItems(openTasks, toggles),
    ...(doneCount > 0 ? [doneHeader] : []),
    ...buildTaskItems(doneTasks, toggles),
  ];
}
