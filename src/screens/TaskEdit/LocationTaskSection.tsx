import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { shallowEqual } from 'react-redux';
import { Card } from '../../components/cards/Card';
import { CardRow, LinkRow } from '../../components/cards/CardRow';
import { Section } from '../../components/cards/Section';
import { OptionDialog } from '../../components/dialogs/OptionDialog';
import {
  listLocationTaskOptions,
  selectLocationTaskRowContent,
} from '../../components/fields/locationTaskSelection';
import { formatNumber } from '../../domain/numberFormat';
import type { Task } from '../../domain/task';
import { DETAILS_RULE } from '../../domain/textLimits';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectLocationTasks } from '../../redux/slices/locationTasksSlice';

const LINKED_TASK_FOOTNOTE = `The title and note are this place’s task details, up to ${formatNumber(DETAILS_RULE.maxLength)} characters together.`;

interface LocationTaskSectionProps {
  task: Task;
  locationTaskId: string | null;
  onChange(locationTaskId: string | null): void;
}

export function LocationTaskSection({
  task,
  locationTaskId,
  onChange,
}: LocationTaskSectionProps): ReactNode {
  const locationTasks = useAppSelector(selectLocationTasks);
  const content = useAppSelector(
    state => selectLocationTaskRowContent(state, task, locationTaskId),
    shallowEqual,
  );
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const isLinked = task.source === 'location';

  return (
    <Section label="Place" footnote={isLinked ? LINKED_TASK_FOOTNOTE : undefined}>
      <Card>
        {isLinked || locationTasks.length === 0 ? (
          <CardRow icon={MapPin} {...content} />
        ) : (
          <LinkRow icon={MapPin} {...content} onPress={() => setIsDialogOpen(true)} />
        )}
      </Card>
      {isDialogOpen && (
        <OptionDialog
          title="Remind me at"
          options={listLocationTaskOptions(locationTasks)}
          value={locationTaskId}
          onSelect={onChange}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </Section>
  );
}
