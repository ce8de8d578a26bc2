import type { EditorDeletion } from '../../components/layout/EditorLayout';
import type { LocationTask } from '../../domain/locationTask';
import { formatNumber } from '../../domain/numberFormat';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectOpenTasks } from '../../redux/slices/tasksSlice';
import { deleteLocationTask } from '../../redux/thunks/locationTaskThunks';

function describeDeletion(placeName: string, attachedCount: number): string {
  const warning = `“${placeName}” and its own task will be deleted. This can’t be undone.`;
  if (attachedCount === 0) {
    return warning;
  }
  const subject =
    attachedCount === 1
      ? 'The attached task stays'
      : `The ${formatNumber(attachedCount)} attached tasks stay`;
  return `${warning} ${subject} in your list, without a place.`;
}

/** Returns the editor's delete action, or undefined for a place that is not saved yet. */
export function useDeletion(locationTask: LocationTask | undefined): EditorDeletion | undefined {
  const dispatch = useAppDispatch();
  const openTasks = useAppSelector(selectOpenTasks);
  if (!locationTask) {
    return undefined;
  }

  const { id, placeName } = locationTask;
  const attachedTasks = openTasks.filter(
    task => task.locationTaskId === id && task.source !== 'location',
  );
  return {
    label: 'Delete place reminder',
    confirmation: {
      title: 'Delete this place reminder?',
      message: describeDeletion(placeName, attachedTasks.length),
    },
    async onDelete() {
      await dispatch(deleteLocationTask(id));
    },
  };
}
