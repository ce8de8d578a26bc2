import { useCallback, useMemo, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { Task } from '../../domain/task';
import { useCommit } from '../../hooks/useCommit';
import { useDependencies } from '../../hooks/useDependencies';
import { setTaskDone } from '../../redux/thunks/taskThunks';
import { DURATIONS_MS } from '../../theme/tokens';
import { applyPendingToggles, type PendingToggle } from './listItems';

/** Long enough for the check to draw and the struck title to be seen. */
const TOGGLE_DURATION_MS = DURATIONS_MS.fast + DURATIONS_MS.slow;

export type ToggleHandler = (task: Task, isChecked: boolean) => void;

interface TaskToggles {
  openTasks: Task[];
  doneTasks: Task[];
  toggles: PendingToggle[];
  toggleTask: ToggleHandler;
}

/** Commits a toggle at once, and keeps its row in the returned group until it has animated. */
export function useTaskToggles(storedOpenTasks: Task[], storedDoneTasks: Task[]): TaskToggles {
  const commit = useCommit();
  const { haptics } = useDependencies();
  const durationMs = useReducedMotion() ? 0 : TOGGLE_DURATION_MS;
  const [toggles, setToggles] = useState<PendingToggle[]>([]);
  const activeToggleCount = useRef(0);

  const toggleTask = useCallback(
    (task: Task, isChecked: boolean) => {
      const isOtherToggle = (toggle: PendingToggle): boolean => toggle.task.id !== task.id;
      haptics.trigger('lightImpact');
      setToggles(previous => [...previous.filter(isOtherToggle), { task, isChecked }]);
      activeToggleCount.current++;

      const animation = new Promise<void>(resolve => setTimeout(resolve, durationMs));
      const write = commit(setTaskDone(task.id, isChecked)).then(({ isSaved }) => {
        if (!isSaved) {
          setToggles(previous => previous.filter(isOtherToggle));
        }
      });

      // Rows move only after the last of several quick toggles, so none shifts under the finger.
      Promise.all([animation, write]).then(() => {
        activeToggleCount.current--;
        if (activeToggleCount.current === 0) {
          setToggles([]);
        }
      });
    },
    [commit, durationMs, haptics],
  );

  return useMemo(
    () => ({
      openTasks: applyPendingToggles(storedOpenTasks, false, toggles),
      doneTasks: applyPendingToggles(storedDoneTasks, true, toggles),
      toggles,
      toggleTask,
    }),
    [storedDoneTasks, storedOpenTasks, toggleTask, toggles],
  );
}
