import type { LocationTask } from '../locationTask';
import { normalizeSearchText } from '../text';

const PREPOSITION = /(?<=^| )(?:at |@ ?)/gi;

function normalizePlaceName(placeName: string): string {
  return normalizeSearchText(placeName)
    .replace(/[.!]/g, '')
    .replace(/\s+/g, ' ')
    .replace(/^the /, '');
}

function getTypedName(phrase: string): string {
  return normalizePlaceName(phrase.replace(/^(?:at|@) ?/i, ''));
}

/** Finds a trailing "at <saved place>". The name may itself contain "at". */
export function findPlacePhrase(text: string, locationTasks: LocationTask[]): string | undefined {
  const phrases = Array.from(text.matchAll(PREPOSITION), match => text.slice(match.index));
  if (phrases.length === 0) {
    return undefined;
  }
  const savedNames = locationTasks.map(({ placeName }) => normalizePlaceName(placeName));
  return phrases.find(phrase => savedNames.includes(getTypedName(phrase)));
}

/** Returns null unless exactly one location task has the name in `phrase`. */
export function resolveLocationTaskId(
  phrase: string,
  locationTasks: LocationTask[],
): string | null {
  const typedName = getTypedName(phrase);
  const matches = locationTasks.filter(
    ({ placeName }) => normalizePlaceName(placeName) === typedName,
  );
  return matches.length === 1 ? matches[0].id : null;
}
