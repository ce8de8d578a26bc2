import { getLocalDate } from './localTime';
import type { LocationTask } from './locationTask';
import { mentionsDate } from './quickAdd/ambiguity';
import { resolveDueDate } from './quickAdd/dueDate';
import { resolveLocationTaskId } from './quickAdd/placePhrase';
import { resolveRule } from './quickAdd/rulePhrase';
import { getDayPeriodTime, resolveTime } from './quickAdd/timePhrase';
import { listTextSplits, type TextSplit } from './quickAdd/textSplits';
import type { RecurrenceRule } from './schedule';

/** Longer text is over the title's limit with or without a phrase. */
const MAX_PARSED_LENGTH = 600;

export interface QuickAddContext {
  nowMs: number;
  locationTasks: LocationTask[];
}

export interface QuickAddResult {
  title: string;
  dueDate?: string;
  /** `HH:mm` on `dueDate`, or on each occurrence of `rule`. */
  reminderTime?: string;
  /** Never set together with `dueDate` or `locationTaskId`. */
  rule?: RecurrenceRule;
  locationTaskId?: string;
}

function resolveSchedule(
  { title, phrases }: TextSplit,
  rulePhrase: string,
  nowMs: number,
): QuickAddResult | null {
  const rule = resolveRule(rulePhrase, getLocalDate(nowMs));
  if (!rule || phrases.date || phrases.place || mentionsDate(title)) {
    return null;
  }
  if (!phrases.time) {
    const reminderTime = getDayPeriodTime(rulePhrase);
    return reminderTime ? { title, rule, reminderTime } : { title, rule };
  }
  const reminder = resolveTime(phrases.time, rulePhrase, title);
  return reminder && { title, rule, reminderTime: reminder.time };
}

function resolveTask(split: TextSplit, context: QuickAddContext): QuickAddResult | null {
  const { title, phrases } = split;
  const due = phrases.date || phrases.time ? resolveDueDate(split, context.nowMs) : {};
  if (!due) {
    return null;
  }
  if (!phrases.place) {
    return { title, ...due };
  }
  const locationTaskId = resolveLocationTaskId(phrases.place, context.locationTasks);
  return locationTaskId === null ? null : { title, ...due, locationTaskId };
}

/**
 * Reads a date, a time, a recurrence rule or a saved place from the end of `text`. Words that
 * could mean something else stay in the title, because a wrong guess is worse than none.
 */
export function parseQuickAdd(text: string, context: QuickAddContext): QuickAddResult {
  const trimmedText = text.trim();
  if (trimmedText.length > MAX_PARSED_LENGTH) {
    return { title: trimmedText };
  }
  for (const split of listTextSplits(trimmedText, context.locationTasks)) {
    const result = split.phrases.rule
      ? resolveSchedule(split, split.phrases.rule, context.nowMs)
      : resolveTask(split, context);
    if (result) {
      return result;
    }
  }
  return { title: trimmedText };
}
