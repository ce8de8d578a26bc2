import { useCallback } from 'react';
import { showErrorToast } from '../components/feedback/ErrorToast';
import type { AppThunk } from '../redux/store';
import { logError } from '../utils/errors';
import { useAppDispatch } from './useAppStore';

export const WRITE_ERROR = {
  title: 'That didn’t save',
  message: 'Nothing was lost. Check that your phone has free space, then try again.',
};

type CommitResult<Value> = { isSaved: true; value: Value } | { isSaved: false };

/**
 * Returns a function that dispatches a write and shows a toast if it fails. A modal screen hides
 * the toast on iOS, so editors show the error through `EditorLayout` instead.
 */
export function useCommit(): <Value>(thunk: AppThunk<Value>) => Promise<CommitResult<Value>> {
  const dispatch = useAppDispatch();
  return useCallback(
    async thunk => {
      try {
        return { isSaved: true, value: await dispatch(thunk) };
      } catch (error) {
        logError('commit', error);
        showErrorToast(WRITE_ERROR);
        return { isSaved: false };
      }
    },
    [dispatch],
  );
}
