import { selectOpenTasks } from '../slices/tasksSlice';
import type { AppThunk } from '../store';
import { moveTask } from './taskThunks';

/** Moves an open task by `offset` rows. Resolves to its new index, or null if there is no such row. */
export function moveTaskByOffset(taskId: string, offset: number): AppThunk<number | null> {
  return async (dispatch, getState) => {
    const tasks = selectOpenTasks(getState());
    const index = tasks.findIndex(task => task.id === taskId);
    const newIndex = index + offset;
    if (index === -1 || !tasks[newIndex]) {
      return null;
    }
    const previousTask = tasks[offset > 0 ? newIndex : newIndex - 1];
    await dispatch(moveTask(taskId, previousTask?.id ?? null));
    return newIndex;
  };
}
