import { StackActions, type NavigationAction } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { TitleNoteCard } from '../../components/fields/TitleNoteCard';
import { EditorLayout } from '../../components/layout/EditorLayout';
import { isPermissionRefusal } from '../../domain/monitoringStatus';
import type { TaskDraft } from '../../domain/task';
import { TITLE_RULE, validateText } from '../../domain/textLimits';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useDraft } from '../../hooks/useDraft';
import type { RootScreenProps } from '../../navigation/routes';
import { selectToday } from '../../redux/slices/appSlice';
import { deleteTask, editTask } from '../../redux/thunks/taskThunks';
import { DueDateSection } from './DueDateSection';
import { getNoteRule } from './noteRule';
import { LocationTaskSection } from './LocationTaskSection';
import { ScheduleSection } from './ScheduleSection';
import { describeTaskHistory } from './taskHistory';

export function TaskEditScreen({ route }: RootScreenProps<'TaskEdit'>): ReactNode {
  const { task } = route.params;
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const { draft, changes, isDirty, updateDraft } = useDraft<TaskDraft>(task);
  const noteRule = getNoteRule(task.source, draft.title);
  const textError = validateText(draft.title, TITLE_RULE) ?? validateText(draft.note, noteRule);

  async function handleSave(): Promise<NavigationAction | void> {
    const refused = isDirty ? await dispatch(editTask(task.id, changes)) : null;
    if (refused && isPermissionRefusal(refused.refusal)) {
      return StackActions.replace('Permissions');
    }
  }

  async function handleDelete(): Promise<void> {
    await dispatch(deleteTask(task.id));
  }

  return (
    <EditorLayout
      title="Task"
      isDirty={isDirty}
      canSave={textError === null}
      onSave={handleSave}
      deletion={{ label: 'Delete task', onDelete: handleDelete }}
      footnote={describeTaskHistory(task, today)}
    >
      <TitleNoteCard text={draft} noteRule={noteRule} onChange={updateDraft} />
      <DueDateSection task={task} draft={draft} onChange={updateDraft} />
      <LocationTaskSection
        task={task}
        locationTaskId={draft.locationTaskId}
        onChange={locationTaskId => updateDraft({ locationTaskId })}
      />
      {task.source === 'schedule' && <ScheduleSection scheduleId={task.scheduleId} />}
    </EditorLayout>
  );
}
