import { formatRelativeDate, formatTime } from '../dateFormat';
import { getLocalDate, getLocalTime } from '../localTime';
import { formatCount } from '../numberFormat';
import type { ItemCounts } from './backup';

const NOUNS: [keyof ItemCounts, string][] = [
  ['taskCount', 'task'],
  ['locationTaskCount', 'place'],
  ['scheduleCount', 'recurring task'],
];

/** "12 tasks, 1 place and 2 recurring tasks", without the counts that are 0. */
export function formatItemCounts(counts: ItemCounts): string {
  const phrases = NOUNS.filter(([key]) => counts[key] > 0).map(([key, noun]) =>
    formatCount(counts[key], noun),
  );
  const lastPhrase = phrases.pop() ?? 'no tasks';
  return phrases.length > 0 ? `${phrases.join(', ')} and ${lastPhrase}` : lastPhrase;
}

/** "Yesterday, 18:40" or "Tue 5 Jan, 09:00" */
export function formatBackupTime(
  createdAt: number,
  today: string,
  uses24HourClock: boolean,
): string {
  const date = formatRelativeDate(getLocalDate(createdAt), today);
  return `${date}, ${formatTime(getLocalTime(createdAt), uses24HourClock)}`;
}
