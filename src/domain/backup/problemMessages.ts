import type { z } from 'zod/v3';
import { formatCount, formatNumber } from '../numberFormat';
import { countCharacters } from '../text';
import type { BackupItems } from './backup';
import { FIELD_LABELS } from './fieldLabels';

const MAX_QUOTED_LENGTH = 40;

const ITEM_LABELS: Record<keyof BackupItems, { noun: string; nameField: string }> = {
  tasks: { noun: 'task', nameField: 'title' },
  locationTasks: { noun: 'place', nameField: 'placeName' },
  schedules: { noun: 'recurring task', nameField: 'title' },
  occurrences: { noun: 'past repeat', nameField: 'occurrenceDate' },
};

export function getProperty(value: unknown, key: string | number): unknown {
  return (value as Record<string, unknown> | null | undefined)?.[key];
}

function quoteText(text: string): string {
  const characters = Array.from(text);
  const ellipsis = characters.length > MAX_QUOTED_LENGTH ? '…' : '';
  return `“${characters.slice(0, MAX_QUOTED_LENGTH).join('')}${ellipsis}”`;
}

function describeValue(value: unknown): string {
  const text = typeof value === 'string' ? value : JSON.stringify(value);
  if (value === null || text.trim() === '' || text === '[]') {
    return 'empty';
  }
  if (typeof value === 'number' || typeof value === 'boolean') {
    return String(value);
  }
  const length = countCharacters(text);
  return length > MAX_QUOTED_LENGTH ? `${formatCount(length, 'character')} long` : quoteText(text);
}

/** "task 3 (“Buy milk”)" for index 2. `item` may be invalid. */
export function describeItem(listName: keyof BackupItems, index: number, item: unknown): string {
  const { noun, nameField } = ITEM_LABELS[listName];
  const name = getProperty(item, nameField);
  const suffix = typeof name === 'string' && name.trim() !== '' ? ` (${quoteText(name)})` : '';
  return `${noun} ${formatNumber(index + 1)}${suffix}`;
}

/** "the radius must be between 50 and 2,000, but it is 12" */
export function describeIssue({ path, message }: z.ZodIssue, input: unknown): string {
  const fieldName = path.filter(key => typeof key === 'string').pop();
  const value = path.reduce(getProperty, input);
  const requirement = `the ${fieldName ? FIELD_LABELS[fieldName] : 'entry'} ${message}`;
  return value === undefined ? requirement : `${requirement}, but it is ${describeValue(value)}`;
}
