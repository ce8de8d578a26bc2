import { useRef, useState } from 'react';
import type { PastedListResult } from '../../../domain/pastedList';
import { parseQuickAdd, type QuickAddResult } from '../../../domain/quickAdd';
import { TITLE_RULE, validateText } from '../../../domain/textLimits';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useDependencies } from '../../../hooks/useDependencies';
import { selectLocationTasks } from '../../../redux/slices/locationTasksSlice';
import { classifyTextChange } from './textChange';

interface Draft {
  text: string;
  /** True from a press on the chip until the field is empty again. */
  isPlainText: boolean;
}

const EMPTY_DRAFT: Draft = { text: '', isPlainText: false };

interface DraftOptions {
  /** Resolves to false if the entry was not stored. */
  onSubmit(entry: QuickAddResult): Promise<boolean>;
  onPasteList(list: PastedListResult): void;
}

interface QuickAddDraft {
  text: string;
  entry: QuickAddResult;
  changeText(text: string): void;
  keepPlainText(): void;
  submitDraft(): void;
}

export function useQuickAddDraft({ onSubmit, onPasteList }: DraftOptions): QuickAddDraft {
  const { clock } = useDependencies();
  const locationTasks = useAppSelector(selectLocationTasks);
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  // The handlers read this, because several key events can arrive before the next render.
  const latestDraft = useRef(EMPTY_DRAFT);

  function updateDraft(newDraft: Draft): void {
    latestDraft.current = newDraft;
    setDraft(newDraft);
  }

  // Metro's inline requires load the parser at its first call, so an empty field must not call it.
  function parseDraft({ text, isPlainText }: Draft): QuickAddResult {
    return text === '' || isPlainText
      ? { title: text }
      : parseQuickAdd(text, { nowMs: clock.getNowMs(), locationTasks });
  }

  async function submitDraft(): Promise<void> {
    const submittedDraft = latestDraft.current;
    const entry = parseDraft(submittedDraft);
    if (validateText(entry.title, TITLE_RULE) !== null) {
      return;
    }
    // The field is cleared before the write, so that the next task can be typed at once.
    updateDraft(EMPTY_DRAFT);
    if (!(await onSubmit(entry))) {
      const text = `${submittedDraft.text} ${latestDraft.current.text}`.trimEnd();
      updateDraft({ ...submittedDraft, text });
    }
  }

  function changeText(text: string): void {
    const { text: previousText, isPlainText } = latestDraft.current;
    const change = classifyTextChange(previousText, text);
    if (change.type === 'edit') {
      updateDraft({ text: change.text, isPlainText: isPlainText && change.text !== '' });
    } else if (change.type === 'pasteList') {
      onPasteList(change.list);
    } else {
      submitDraft();
    }
  }

  return {
    text: draft.text,
    entry: parseDraft(draft),
    changeText,
    keepPlainText: () => updateDraft({ ...latestDraft.current, isPlainText: true }),
    submitDraft,
  };
}
