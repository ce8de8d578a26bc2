import { useMemo, useRef, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import type { Task } from '../../../domain/task';
import { useCommit } from '../../../hooks/useCommit';
import { useDependencies } from '../../../hooks/useDependencies';
import { moveTask } from '../../../redux/thunks/taskThunks';
import { applyPendingMove, type PendingMove } from './dropIndex';

/** What a row's gesture reports to. It never changes, so a drag renders no row again. */
export interface DragHandlers {
  /** The task under the finger, or null. */
  activeTaskId: SharedValue<string | null>;
  translationY: SharedValue<number>;
  onStart(taskId: string): void;
  onRelease(): void;
}

export interface ActiveDrag {
  task: Task;
  /** Where the row lands if it is released now. */
  index: number;
  rowCount: number;
  startScrollOffset: number;
  isReleased: boolean;
  translationY: SharedValue<number>;
  onChangeIndex(index: number): void;
  /** Called when the released row has reached its gap. */
  onDrop(): void;
}

interface TaskDrag {
  /** `tasks`, with the dragged one at its current index until the move is stored. */
  orderedTasks: Task[];
  dragHandlers: DragHandlers;
  activeDrag: ActiveDrag | null;
  /** FlashList's own record of the offset is wrong after its header has changed height. */
  trackScroll(offset: number): void;
}

/**
 * The dragged task moves through the list's data, not only on screen. Its cell therefore stays
 * among the rendered ones however far the list scrolls, and a drop changes no position.
 */
export function useTaskDrag(tasks: Task[]): TaskDrag {
  const commit = useCommit();
  const { haptics } = useDependencies();
  const activeTaskId = useSharedValue<string | null>(null);
  const translationY = useSharedValue(0);
  const scrollOffset = useRef(0);
  const [startScrollOffset, setStartScrollOffset] = useState(0);
  const [liftedTaskId, setLiftedTaskId] = useState<string | null>(null);
  const [isReleased, setIsReleased] = useState(false);
  const [move, setMove] = useState<PendingMove | null>(null);
  const orderedTasks = useMemo(() => applyPendingMove(tasks, move), [move, tasks]);

  const dragHandlers = useMemo(
    (): DragHandlers => ({
      activeTaskId,
      translationY,
      onStart(taskId) {
        haptics.trigger('mediumImpact');
        setLiftedTaskId(taskId);
        setStartScrollOffset(scrollOffset.current);
        setIsReleased(false);
      },
      onRelease: () => setIsReleased(true),
    }),
    [activeTaskId, haptics, translationY],
  );

  function trackScroll(offset: number): void {
    scrollOffset.current = offset;
  }

  const index =
    liftedTaskId === null ? -1 : orderedTasks.findIndex(({ id }) => id === liftedTaskId);
  if (index === -1) {
    // A notification's Done action can remove the task during its drag.
    if (liftedTaskId !== null) {
      setLiftedTaskId(null);
      setMove(null);
    }
    return { orderedTasks, dragHandlers, activeDrag: null, trackScroll };
  }

  const task = orderedTasks[index];
  const activeDrag: ActiveDrag = {
    task,
    index,
    rowCount: orderedTasks.length,
    startScrollOffset,
    isReleased,
    translationY,
    onChangeIndex(newIndex) {
      haptics.trigger('selection');
      setMove({ taskId: task.id, index: newIndex });
    },
    async onDrop() {
      setLiftedTaskId(null);
      if (tasks[index] !== task) {
        await commit(moveTask(task.id, orderedTasks[index - 1]?.id ?? null));
      }
      // A later drag may have replaced the move in the meantime.
      setMove(currentMove => (currentMove === move ? null : currentMove));
    },
  };
  return { orderedTasks, dragHandlers, activeDrag, trackScroll };
}
