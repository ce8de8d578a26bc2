import { parsePastedList, type PastedListResult } from '../../../domain/pastedList';

const LINE_BREAKS = /[\r\n\u2028\u2029]+/g;

type TextChange =
  | { type: 'edit'; text: string }
  | { type: 'submit' }
  | { type: 'pasteList'; list: PastedListResult };

/** Any change other than an insertion at either end counts as a replacement of the whole text. */
function getInsertedText(previousText: string, text: string): string {
  if (text.startsWith(previousText)) {
    return text.slice(previousText.length);
  }
  return text.endsWith(previousText) ? text.slice(0, -previousText.length) : text;
}

/** A text field reports only its new text, so a paste is recognised by its line breaks. */
export function classifyTextChange(previousText: string, text: string): TextChange {
  if (text.search(LINE_BREAKS) === -1) {
    return { type: 'edit', text };
  }
  // An input method can send Enter as text instead of as an editor action.
  if (text.replace('\n', '') === previousText) {
    return { type: 'submit' };
  }
  const list = parsePastedList(getInsertedText(previousText, text));
  return 'items' in list && list.items.length < 2
    ? { type: 'edit', text: text.replace(LINE_BREAKS, ' ').trim() }
    : { type: 'pasteList', list };
}
