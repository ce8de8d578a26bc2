import { splitTitle } from './linkedTaskText';
import { countCharacters } from './text';
import { NOTE_RULE } from './textLimits';

export const MAX_PASTED_LINE_COUNT = 500;

const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
/** NUL, zero-width space, word joiner, byte-order mark and the placeholder of an attachment. */
const INVISIBLE_CHARACTERS = /[\0\u200b\u2060\ufeff\ufffc]/g;
/** A blank line, a horizontal rule or a code fence. */
const EMPTY_LINE = /^[-–—_=*` ]*$/;
/** Chat apps put a text direction mark before a line. */
const DIRECTION_MARK = /^[\u200e\u200f]/;

// U+F000 to U+F0FF are the Symbol and Wingdings bullets of Word, which also uses "o" and "§".
const BULLET = /^(?:[•◦‣⁃∙·▪▫■●○◆◇►▶▸➢➤→\uf000-\uf0ff]\ufe0f?|[-–—*+>](?=\s|$)|[o§](?=\t))/;
/** "-milk" has a bullet. "-5 degrees", "-£5" and "*urgent*" do not. */
const UNSPACED_BULLET = /^(?:[-–](?=[\p{L}[])|\*(?=\p{L}[^*]*$))/u;
/** "1. Milk", "1.Milk", "1.2. Milk" and "(1) Milk", but not "1.5 kg" or "(020) 7946 0958". */
const LIST_NUMBER = /^(?:\d{1,3}\)|\([1-9]\d?\)|(?:\d{1,3}\.)+(?!\d)\)?)/;
/** "a) Milk" and "iv. Milk", but not "J. Smith". */
const LIST_LETTER = /^(?:\(?(?:[a-z]|[ivx]{2,4})[.)]\s|[A-Z]\)\s|(?:[A-Z]|[IVX]{2,4})\.\t)/;
const OPEN_CHECKBOX = /^(?:\[\s?\](?!\()|[☐□◻⬜❏❑]\ufe0f?|🔲|FALSE\t)|\tFALSE$/;
const DONE_CHECKBOX = /^(?:\[\s?[xX✓✔]\s?\](?!\()|[☑☒✓✔✅]\ufe0f?|TRUE\t)|\tTRUE$|\s[✓✔✅]\ufe0f?$/;

export interface PastedItem {
  title: string;
  note: string;
  done: boolean;
}

export type PastedListResult =
  | { items: PastedItem[] }
  /** `lineCount` does not include blank lines. */
  | { error: 'too-many-lines'; lineCount: number }
  /** `lineNumber` starts at 1 and includes blank lines, as in the user's editor. */
  | { error: 'line-too-long'; lineNumber: number };

function removeMarkers(text: string, markers: RegExp[]): string {
  return markers.reduce((remainder, marker) => remainder.replace(marker, '').trim(), text.trim());
}

function parseLine(line: string): { text: string; done: boolean } {
  const content = removeMarkers(line, [
    DIRECTION_MARK,
    BULLET,
    UNSPACED_BULLET,
    LIST_NUMBER,
    LIST_LETTER,
  ]);
  // Tabs separate the cells of a spreadsheet row.
  const text = removeMarkers(content, [OPEN_CHECKBOX, DONE_CHECKBOX]).replace(/\s+/g, ' ');
  return { text, done: DONE_CHECKBOX.test(content) };
}

/** Makes one item of each line that is not blank, without its bullet, number or checkbox. */
export function parsePastedList(text: string): PastedListResult {
  const lines = text
    .replace(INVISIBLE_CHARACTERS, '')
    .split(LINE_BREAK)
    .map((line, index) => ({ ...parseLine(line), lineNumber: index + 1 }))
    .filter(line => !EMPTY_LINE.test(line.text));
  if (lines.length > MAX_PASTED_LINE_COUNT) {
    return { error: 'too-many-lines', lineCount: lines.length };
  }

  const items = lines.map(line => ({ ...splitTitle(line.text), done: line.done }));
  const tooLongIndex = items.findIndex(item => countCharacters(item.note) > NOTE_RULE.maxLength);
  return tooLongIndex === -1
    ? { items }
    : { error: 'line-too-long', lineNumber: lines[tooLongIndex].lineNumber };
}
