import { formatCount, formatNumber } from './numberFormat';
import { countCharacters, sanitizeText } from './text';

export interface TextRule {
  /** The field as the user knows it. */
  label: string;
  maxLength: number;
  isRequired: boolean;
}

export const TITLE_RULE: TextRule = { label: 'title', maxLength: 200, isRequired: true };
export const NOTE_RULE: TextRule = { label: 'note', maxLength: 1000, isRequired: false };
export const PLACE_NAME_RULE: TextRule = { label: 'place name', maxLength: 100, isRequired: true };
export const DETAILS_RULE: TextRule = { label: 'details', maxLength: 1000, isRequired: false };

/** The length of `text` as it would be stored. */
export function getStoredLength(text: string): number {
  return countCharacters(sanitizeText(text));
}

/** Returns a message for the user, or null if `text` can be saved. */
export function validateText(text: string, rule: TextRule): string | null {
  const length = getStoredLength(text);
  if (length === 0 && rule.isRequired) {
    return `Enter a ${rule.label}.`;
  }
  if (length > rule.maxLength) {
    const excess = formatCount(length - rule.maxLength, 'character');
    return `Shorten the ${rule.label} by ${excess}. The limit is ${formatNumber(rule.maxLength)}.`;
  }
  return null;
}
