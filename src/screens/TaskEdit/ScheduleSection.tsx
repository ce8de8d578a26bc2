import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { Card } from '../../components/cards/Card';
import { CardRow } from '../../components/cards/CardRow';
import { Section } from '../../components/cards/Section';
import { describeRule } from '../../domain/recurrenceSummary';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectSchedule } from '../../redux/slices/schedulesSlice';

/** The schedule that generated a task. `scheduleId` is null after that schedule is deleted. */
export function ScheduleSection({ scheduleId }: { scheduleId: string | null }): ReactNode {
  const schedule = useAppSelector(state => selectSchedule(state, scheduleId));
  return (
    <Section label="From a schedule">
      <Card>
        {schedule ? (
          <CardRow
            icon={Repeat}
            tone="schedule"
            title={schedule.title}
            subtitle={`${describeRule(schedule)}${schedule.active ? '' : ' · Paused'}`}
          />
        ) : (
          <CardRow icon={Repeat} title="No longer repeats" subtitle="Its schedule was deleted." />
        )}
      </Card>
    </Section>
  );
}
