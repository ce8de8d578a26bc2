import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MonitoringBanner } from '../../components/feedback/MonitoringBanner';
import { useAppSelector } from '../../hooks/useAppStore';
import {
  selectDoneCount,
  selectDoneTasks,
  selectIsDoneExpanded,
  selectOpenTasks,
} from '../../redux/slices/tasksSlice';
import { SPACING } from '../../theme/tokens';
import { LiftedRow } from './drag/LiftedRow';
import type { ListRef } from './drag/listGeometry';
import { useTaskDrag } from './drag/useTaskDrag';
import { AllDoneState, NoTasksState } from './ListEmptyStates';
import { buildListItems } from './listItems';
import { TaskList } from './TaskList';
import { useDonePageLoader } from './useDonePageLoader';
import { useTaskToggles } from './useTaskToggles';

export function AllTasks({ listRef }: { listRef: ListRef }): ReactNode {
  const storedOpenTasks = useAppSelector(selectOpenTasks);
  const storedDoneTasks = useAppSelector(selectDoneTasks);
  const doneCount = useAppSelector(selectDoneCount);
  const isExpanded = useAppSelector(selectIsDoneExpanded);
  const loadNextPage = useDonePageLoader();
  const hasNextPage = isExpanded && storedDoneTasks.length < doneCount;

  const { openTasks, doneTasks, toggles, toggleTask } = useTaskToggles(
    storedOpenTasks,
    storedDoneTasks,
  );
  const { orderedTasks, dragHandlers, activeDrag, trackScroll } = useTaskDrag(openTasks);
  const items = useMemo(
    () => buildListItems({ openTasks: orderedTasks, doneTasks, toggles, doneCount, isExpanded }),
    [doneCount, doneTasks, isExpanded, orderedTasks, toggles],
  );

  return (
    <>
      <TaskList
        ref={listRef}
        items={items}
        header={
          <>
            <MonitoringBanner style={styles.banner} />
            {openTasks.length === 0 && items.length > 0 && <AllDoneState />}
          </>
        }
        emptyState={<NoTasksState />}
        onToggle={toggleTask}
        onEndReached={hasNextPage ? loadNextPage : undefined}
        onScroll={trackScroll}
        dragHandlers={dragHandlers}
        liftedTaskId={activeDrag?.task.id}
      />
      {activeDrag && <LiftedRow key={activeDrag.task.id} drag={activeDrag} listRef={listRef} />}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.gutter, marginBottom: SPACING.gutter },
});
