import { normalizeSearchText } from '../../domain/text';

/** As in Hawaiʻi. `normalizeSearchText` removes the ordinary apostrophes. */
const GLOTTAL_MARKS = /[`ʻʼ]/g;

/**
 * Digits and the Unicode blocks that hold letters, without the Arabic comma (U+060C). `%` and `_`
 * are part of a word, because as separators they would behave like wildcards.
 */
const WORD = /[a-z0-9%_\u00c0-\u060b\u060d-\u1fff\u3040-\ud7ff]+/g;

/** Splits both indexed names and queries. Run `npm run build:gazetteer` after changing it. */
export function splitSearchWords(text: string): string[] {
  return normalizeSearchText(text).replace(GLOTTAL_MARKS, '').match(WORD) ?? [];
}
