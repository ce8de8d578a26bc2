import type { LocationTaskDraft } from './locationTask';
import type { TaskDraft } from './task';
import { TITLE_RULE } from './textLimits';

export type TaskText = Pick<TaskDraft, 'title' | 'note'>;

/** Makes the first line of `text` a title. What is over the title's limit continues in the note. */
export function splitTitle(text: string): TaskText {
  const [firstLine] = text.split('\n', 1);
  let title = Array.from(firstLine).slice(0, TITLE_RULE.maxLength).join('');
  const endsInsideWord = title.length < firstLine.length && firstLine[title.length] !== ' ';
  if (endsInsideWord && title.includes(' ')) {
    title = title.slice(0, title.lastIndexOf(' '));
  }
  return { title: title.trim(), note: text.slice(title.length).trim() };
}

export function getLinkedTaskText({
  placeName,
  details,
}: Pick<LocationTaskDraft, 'placeName' | 'details'>): TaskText {
  return details === '' ? { title: placeName, note: '' } : splitTitle(details);
}

/** The details of the location task whose linked task has this text. */
export function joinTaskText({ title, note }: TaskText): string {
  return note === '' ? title : `${title}\n${note}`;
}
