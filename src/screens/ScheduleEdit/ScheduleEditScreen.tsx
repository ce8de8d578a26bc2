import { useState, type ReactNode } from 'react';
import { Card, Separator } from '../../components/cards/Card';
import { Section } from '../../components/cards/Section';
import { ReminderAccessBanner } from '../../components/feedback/ReminderAccessBanner';
import { TitleNoteCard } from '../../components/fields/TitleNoteCard';
import { EditorLayout, type EditorDeletion } from '../../components/layout/EditorLayout';
import { NOTE_RULE, TITLE_RULE, validateText } from '../../domain/textLimits';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useDraft } from '../../hooks/useDraft';
import type { RootScreenProps } from '../../navigation/routes';
import { selectToday } from '../../redux/slices/appSlice';
import { addSchedule, deleteSchedule, editSchedule } from '../../redux/thunks/scheduleThunks';
import { DayFields } from './DayFields';
import { GenerationRows } from './GenerationRows';
import { IntervalRow } from './IntervalRow';
import { toRecurrenceRule, type RuleForm } from './ruleForm';
import { createScheduleForm, getAddTime, toScheduleForm } from './scheduleForm';
import { StartDateRow } from './StartDateRow';
import { SummaryCard } from './SummaryCard';

export function ScheduleEditScreen({ route }: RootScreenProps<'ScheduleEdit'>): ReactNode {
  const schedule = route.params?.schedule;
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  // Built once, so that its default days do not change at midnight.
  const [initialForm] = useState(() =>
    schedule ? toScheduleForm(schedule, today) : createScheduleForm(today),
  );
  const { draft: form, changes, isDirty, updateDraft } = useDraft(initialForm);
  const { ruleForm, ...fields } = form;
  const { ruleForm: editedRuleForm, ...changedFields } = changes;
  const rule = schedule && !editedRuleForm ? schedule : toRecurrenceRule(ruleForm, today);
  const addTime = getAddTime(form);
  const textError = validateText(form.title, TITLE_RULE) ?? validateText(form.note, NOTE_RULE);

  function updateRuleForm(ruleFields: Partial<RuleForm>): void {
    updateDraft({ ruleForm: { ...ruleForm, ...ruleFields } });
  }

  async function handleSave(): Promise<void> {
    if (schedule) {
      const ruleChanges = editedRuleForm && rule;
      await dispatch(editSchedule(schedule.id, { ...changedFields, ...ruleChanges, addTime }));
    } else if (rule) {
      await dispatch(addSchedule({ ...fields, ...rule, addTime }));
    }
  }

  const deletion: EditorDeletion | undefined = schedule && {
    label: 'Delete recurring task',
    confirmation: {
      title: 'Delete this recurring task?',
      message: 'It won’t repeat again. The tasks it has already added stay in your list.',
    },
    async onDelete() {
      await dispatch(deleteSchedule(schedule.id));
    },
  };

  return (
    <EditorLayout
      title="Recurring task"
      isDirty={isDirty}
      canSave={rule !== null && textError === null}
      onSave={handleSave}
      deletion={deletion}
      footnote={!schedule && form.title === '' ? 'Give it a title to save it.' : undefined}
    >
      <TitleNoteCard isCompact autoFocus={!schedule} text={form} onChange={updateDraft} />
      <Section label="Repeats">
        <Card>
          <DayFields ruleForm={ruleForm} onChange={updateRuleForm} />
          <IntervalRow ruleForm={ruleForm} onChange={updateRuleForm} />
          <Separator isInset />
          {rule && rule.interval > 1 && (
            <>
              <StartDateRow rule={rule} ruleForm={ruleForm} onChange={updateRuleForm} />
              <Separator isInset />
            </>
          )}
          <GenerationRows form={form} onChange={updateDraft} />
        </Card>
      </Section>
      {form.notify && <ReminderAccessBanner />}
      {rule && (
        <SummaryCard
          scheduleId={schedule?.id ?? null}
          rule={rule}
          addTime={addTime}
          isActive={form.active}
        />
      )}
    </EditorLayout>
  );
}
