import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import type { DragHandlers } from './useTaskDrag';

const LONG_PRESS_MS = 350;

/** The long press and drag of one row. It is disabled without `handlers`. */
export function useDragGesture(taskId: string, handlers?: DragHandlers): PanGesture {
  return usePanGesture({
    enabled: handlers !== undefined,
    activateAfterLongPress: LONG_PRESS_MS,
    onActivate: () => {
      // A second finger on another row must not start a second drag.
      if (handlers?.activeTaskId.get() === null) {
        handlers.activeTaskId.set(taskId);
        handlers.translationY.set(0);
        scheduleOnRN(handlers.onStart, taskId);
      }
    },
    onUpdate: ({ translationY }) => {
      if (handlers?.activeTaskId.get() === taskId) {
        handlers.translationY.set(translationY);
      }
    },
    onDeactivate: () => {
      if (handlers?.activeTaskId.get() === taskId) {
        handlers.activeTaskId.set(null);
        scheduleOnRN(handlers.onRelease);
      }
    },
  });
}
