import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Separator } from '../../components/cards/Card';
import { LinkRow } from '../../components/cards/CardRow';
import { Section } from '../../components/cards/Section';
import { Choice } from '../../components/controls/Choice';
import { ReminderAccessBanner } from '../../components/feedback/ReminderAccessBanner';
import { formatLongDate } from '../../domain/dateFormat';
import type { Task, TaskDraft } from '../../domain/task';
import { useAppSelector } from '../../hooks/useAppStore';
import { useDependencies } from '../../hooks/useDependencies';
import { selectToday } from '../../redux/slices/appSlice';
import { SPACING } from '../../theme/tokens';
import { listDueDateChoices } from './dueDateChoices';
import { ReminderRow } from './ReminderRow';

interface DueDateSectionProps {
  task: Task;
  draft: TaskDraft;
  onChange(fields: Partial<TaskDraft>): void;
}

export function DueDateSection({ task, draft, onChange }: DueDateSectionProps): ReactNode {
  const { DateTimePicker } = useDependencies();
  const today = useAppSelector(selectToday);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function changeDueDate(dueDate: string | null): void {
    setIsPickerOpen(false);
    onChange({ dueDate, reminderTime: dueDate === null ? null : draft.reminderTime });
  }

  return (
    <Section label="Due date">
      <Card>
        <View role="radiogroup" aria-label="Due date" style={styles.chips}>
          {listDueDateChoices(today).map(({ dueDate, ...labels }) => (
            <Choice
              key={labels.label}
              {...labels}
              isSelected={dueDate === draft.dueDate}
              onPress={() => changeDueDate(dueDate)}
              style={styles.chip}
            />
          ))}
        </View>
        <LinkRow
          icon={Calendar}
          title={draft.dueDate === null ? 'Pick a date' : formatLongDate(draft.dueDate, today)}
          value={draft.dueDate === null ? undefined : 'Change'}
          onPress={() => setIsPickerOpen(true)}
        />
        {draft.dueDate !== null && (
          <>
            <Separator isInset />
            <ReminderRow
              task={task}
              dueDate={draft.dueDate}
              reminderTime={draft.reminderTime}
              onChange={reminderTime => onChange({ reminderTime })}
            />
          </>
        )}
      </Card>
      {draft.reminderTime !== null && <ReminderAccessBanner />}
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          title="Due date"
          value={draft.dueDate ?? today}
          onConfirm={changeDueDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    padding: SPACING.gutter,
    paddingBottom: 6,
  },
  chip: { flexGrow: 1, paddingHorizontal: 6 },
});
