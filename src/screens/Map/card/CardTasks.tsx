import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { AppText } from '../../../components/AppText';
import { AppPressable } from '../../../components/controls/AppPressable';
import { Checkmark } from '../../../components/controls/Checkmark';
import { splitTitle, type TaskText } from '../../../domain/linkedTaskText';
import type { LocationTask } from '../../../domain/locationTask';
import { compareOpenTasks, type Task } from '../../../domain/task';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useCommit } from '../../../hooks/useCommit';
import { useDependencies } from '../../../hooks/useDependencies';
import { selectOpenTasks } from '../../../redux/slices/tasksSlice';
import { setTaskDone } from '../../../redux/thunks/taskThunks';
import { SPACING, TOUCH_TARGET } from '../../../theme/tokens';

function TaskLines({ title, note, done = false }: TaskText & { done?: boolean }): ReactNode {
  return (
    <View style={styles.lines}>
      <AppText color={done ? 'textSecondary' : 'text'} style={done && styles.doneTitle}>
        {title}
      </AppText>
      {note !== '' && <AppText color="textSecondary">{note}</AppText>}
    </View>
  );
}

/** Shows the details, or the open tasks with checkboxes if any task is attached. */
export function CardTasks({ locationTask }: { locationTask: LocationTask }): ReactNode {
  const commit = useCommit();
  const navigation = useNavigation();
  const { haptics } = useDependencies();
  const openTasks = useAppSelector(
    state => selectOpenTasks(state).filter(task => task.locationTaskId === locationTask.id),
    shallowEqual,
  );
  // A task that is completed here leaves the store, but keeps its row so that it can be reopened.
  const [pressedTasks, setPressedTasks] = useState<Record<string, Task>>({});
  const doneTasks = Object.values(pressedTasks)
    .filter(task => !openTasks.some(({ id }) => id === task.id))
    .map(task => ({ ...task, done: true }));
  const tasks = [...openTasks, ...doneTasks].sort(compareOpenTasks);

  // Another screen may delete or detach those tasks.
  useEffect(() => navigation.addListener('blur', () => setPressedTasks({})), [navigation]);

  function toggleDone(task: Task): void {
    haptics.trigger('lightImpact');
    setPressedTasks(previous => ({ ...previous, [task.id]: task }));
    commit(setTaskDone(task.id, !task.done));
  }

  if (tasks.every(task => task.source === 'location')) {
    return locationTask.details !== '' && <TaskLines {...splitTitle(locationTask.details)} />;
  }
  return (
    <View>
      {tasks.map(task => (
        <AppPressable
          key={task.id}
          role="checkbox"
          accessibilityLabel={task.title}
          accessibilityHint={task.note}
          aria-checked={task.done}
          onPress={() => toggleDone(task)}
          style={styles.row}
        >
          <Checkmark isChecked={task.done} />
          <TaskLines title={task.title} note={task.note} done={task.done} />
        </AppPressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    minHeight: TOUCH_TARGET,
    padding: SPACING.xs,
  },
  lines: { flexShrink: 1 },
  doneTitle: { textDecorationLine: 'line-through' },
});
