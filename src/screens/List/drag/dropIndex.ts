import type { Task } from '../../../domain/task';

export interface RowLayout {
  y: number;
  height: number;
}

/** An open task that is shown at `index`, which is not stored yet. */
export interface PendingMove {
  taskId: string;
  index: number;
}

/**
 * Returns the index for a dragged row whose gap is at `gapIndex` and whose top is at `rowY`. It
 * passes a neighbour when its leading edge crosses that neighbour's centre, so rows of different
 * heights never swap back and forth.
 */
export function findDropIndex(
  getLayout: (index: number) => RowLayout,
  rowCount: number,
  gapIndex: number,
  rowY: number,
): number {
  const getCenterY = (index: number): number => getLayout(index).y + getLayout(index).height / 2;
  const bottomY = rowY + getLayout(gapIndex).height;
  let index = gapIndex;
  while (index > 0 && rowY < getCenterY(index - 1)) {
    index--;
  }
  if (index < gapIndex) {
    return index;
  }
  while (index < rowCount - 1 && bottomY > getCenterY(index + 1)) {
    index++;
  }
  return index;
}

export function applyPendingMove(tasks: Task[], move: PendingMove | null): Task[] {
  const movedTask = move && tasks.find(task => task.id === move.taskId);
  if (!movedTask) {
    return tasks;
  }
  const orderedTasks = tasks.filter(task => task !== movedTask);
  orderedTasks.splice(move.index, 0, movedTask);
  return orderedTasks;
}
