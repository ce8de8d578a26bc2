import type { UndoableChange } from '../../domain/undo';
import { revertAddedSchedule } from '../../services/scheduleService';
import { deleteTasks, restoreTasks } from '../../services/taskDeletionService';
import { selectUndoOffer, undoClosed, undoOffered } from '../slices/undoSlice';
import type { AppThunk } from '../store';
import type { WriteOperation } from './dataThunks';
import { commitChange } from './syncThunks';

function getReverseOperation(change: UndoableChange): WriteOperation {
  switch (change.type) {
    case 'deletedTasks':
      return sql => restoreTasks(sql, change.tasks);
    case 'addedTasks':
      return sql => deleteTasks(sql, change.taskIds);
    case 'addedSchedule':
      return sql => revertAddedSchedule(sql, change.scheduleId);
  }
}

export function undoChange(): AppThunk {
  return async (dispatch, getState, { clock }) => {
    const offer = selectUndoOffer(getState());
    dispatch(undoClosed());
    if (!offer || offer.expiresAt <= clock.getNowMs()) {
      return;
    }
    try {
      await dispatch(commitChange(getReverseOperation(offer.change)));
    } catch (error) {
      // The offer holds the only copy of deleted tasks, so the user must be able to try again.
      dispatch(undoOffered({ change: offer.change, nowMs: clock.getNowMs() }));
      throw error;
    }
  };
}
