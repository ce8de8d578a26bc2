import { formatDayAndMonth } from '../../domain/dateFormat';
import { getLocalDate } from '../../domain/localTime';
import type { Task, TaskSource } from '../../domain/task';

const SOURCE_PHRASES: Record<TaskSource, string> = {
  manual: 'Added by you',
  schedule: 'Added by its schedule',
  location: 'Added with its place',
};

/** "Added by you on 4 January · Done on 8 January" */
export function describeTaskHistory({ source, createdAt, doneAt }: Task, today: string): string {
  const addedText = `${SOURCE_PHRASES[source]} on ${formatDayAndMonth(getLocalDate(createdAt), today)}`;
  return doneAt === null
    ? addedText
    : `${addedText} · Done on ${formatDayAndMonth(getLocalDate(doneAt), today)}`;
}
