import isDeepEqual from 'fast-deep-equal';
import { useCallback, useState } from 'react';

interface DraftState<Draft> {
  draft: Draft;
  /** The fields that differ from the initial draft. Saving only these keeps concurrent changes. */
  changes: Partial<Draft>;
  isDirty: boolean;
  updateDraft(fields: Partial<Draft>): void;
}

/** Holds an editor's edits. A field that the user has not edited follows `initialDraft`. */
export function useDraft<Draft extends object>(initialDraft: Draft): DraftState<Draft> {
  const [edits, setEdits] = useState<Partial<Draft>>({});
  const updateDraft = useCallback(
    (fields: Partial<Draft>) => setEdits(previous => ({ ...previous, ...fields })),
    [],
  );

  const changedEntries = Object.entries(edits).filter(
    ([field, value]) => !isDeepEqual(value, initialDraft[field as keyof Draft]),
  );
  return {
    draft: { ...initialDraft, ...edits },
    changes: Object.fromEntries(changedEntries) as Partial<Draft>,
    isDirty: changedEntries.length > 0,
    updateDraft,
  };
}
