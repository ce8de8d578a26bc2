const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f'‘’]/g;

/** Letters that Unicode does not decompose into a base letter and a mark. */
const LETTER_FOLDINGS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ł: 'l',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
};
const FOLDED_LETTERS = new RegExp(`[${Object.keys(LETTER_FOLDINGS).join('')}]`, 'g');

/** Counts code points, as SQLite's `length()` does. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Prepares typed text for storage. U+0000 is removed because iOS truncates a string at it. */
export function sanitizeText(text: string): string {
  return text.replaceAll('\0', '').replace(/\r\n?/g, '\n').trim();
}

/** As `sanitizeText`, for a field that holds one line. */
export function sanitizeLine(text: string): string {
  return sanitizeText(text).replace(/\n+/g, ' ');
}

/** Ignores case, accents and apostrophes. Apply it to both the stored text and the query. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS_AND_APOSTROPHES, '')
    .replace(FOLDED_LETTERS, letter => LETTER_FOLDINGS[letter]);
}
