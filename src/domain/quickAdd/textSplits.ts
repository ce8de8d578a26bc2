import type { LocationTask } from '../locationTask';
import { isOrdinaryWord, isPartOfTitle, qualifiesDay, takesObjectAfterAt } from './ambiguity';
import { findDatePhrase } from './datePhrase';
import { findPlacePhrase } from './placePhrase';
import { findRulePhrase } from './rulePhrase';
import { findTimePhrase } from './timePhrase';

const TRAILING_SEPARATOR = /(?:[,;:]|(?:^|\s)[-–—])$/;

type PhraseType = 'place' | 'rule' | 'date' | 'time';

/** One way to divide a line into a title and the lower-case phrases that follow it. */
export interface TextSplit {
  title: string;
  phrases: Partial<Record<PhraseType, string>>;
}

interface TrailingPhrase {
  type: PhraseType;
  text: string;
  /** The text before the phrase. */
  prefix: string;
}

/** In order of precedence: "at Ruby Tuesday" and "every Tuesday" also end in a date. */
const PHRASE_FINDERS: [PhraseType, typeof findPlacePhrase][] = [
  ['place', findPlacePhrase],
  ['rule', findRulePhrase],
  ['date', findDatePhrase],
  ['time', findTimePhrase],
];

function findTrailingPhrase(line: string, locationTasks: LocationTask[]): TrailingPhrase | null {
  for (const [type, findPhrase] of PHRASE_FINDERS) {
    const text = findPhrase(line, locationTasks);
    if (text) {
      return { type, text, prefix: line.slice(0, -text.length).trimEnd() };
    }
  }
  return null;
}

function belongsToTitle({ type, text, prefix }: TrailingPhrase, hasTime: boolean): boolean {
  if (type === 'place') {
    return takesObjectAfterAt(prefix);
  }
  if (type !== 'time' && qualifiesDay(prefix)) {
    return true;
  }
  return isPartOfTitle(prefix, text) || (isOrdinaryWord(text) && !hasTime);
}

function removeSeparator(text: string): string {
  return text.trimEnd().replace(TRAILING_SEPARATOR, '').trimEnd();
}

/** Returns the start of `text` with its whitespace as typed. */
function takeWords(text: string, wordCount: number): string {
  return (text.match(/\S+\s*/g) ?? []).slice(0, wordCount).join('');
}

/** Removes one trailing phrase after another, and lists the splits with the most phrases first. */
export function listTextSplits(text: string, locationTasks: LocationTask[]): TextSplit[] {
  const splits: TextSplit[] = [];
  let phrases: TextSplit['phrases'] = {};
  const line = text.replace(/\s+/g, ' ').replace(/ ?[.!]{1,3}$/, '');
  let phrase = findTrailingPhrase(line, locationTasks);

  while (phrase && !belongsToTitle(phrase, phrases.time !== undefined)) {
    const title = removeSeparator(takeWords(text, phrase.prefix.split(' ').length));
    // Two phrases of one type are a range or a list, which one task cannot hold.
    if (phrase.prefix === '' || title === '' || phrases[phrase.type]) {
      return [];
    }
    phrases = { ...phrases, [phrase.type]: phrase.text.toLowerCase() };
    splits.unshift({ title, phrases });
    phrase = findTrailingPhrase(removeSeparator(phrase.prefix), locationTasks);
  }
  return splits;
}
