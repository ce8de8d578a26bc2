import type { TaskSource } from '../../domain/task';
import {
  DETAILS_RULE,
  getStoredLength,
  NOTE_RULE,
  TITLE_RULE,
  type TextRule,
} from '../../domain/textLimits';

/** A linked task's title, a line break and its note must fit the details of its location task. */
export function getNoteRule(source: TaskSource, title: string): TextRule {
  if (source !== 'location') {
    return NOTE_RULE;
  }
  const titleLength = Math.min(getStoredLength(title), TITLE_RULE.maxLength);
  return { ...NOTE_RULE, maxLength: DETAILS_RULE.maxLength - titleLength - 1 };
}
