import { useEffect, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectDataRevision } from '../../redux/slices/appSlice';
import { loadBackupHistory, type BackupHistory } from '../../redux/thunks/backupThunks';
import { logError } from '../../utils/errors';

/** `history` is null until it is loaded. It loads again when the data or `isSaved` changes. */
export function useBackupHistory(isSaved: boolean): {
  history: BackupHistory | null;
  hasFailed: boolean;
} {
  const dispatch = useAppDispatch();
  const dataRevision = useAppSelector(selectDataRevision);
  const [history, setHistory] = useState<BackupHistory | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    dispatch(loadBackupHistory()).then(setHistory, error => {
      logError('loadBackupHistory', error);
      setHasFailed(true);
    });
  }, [dataRevision, dispatch, isSaved]);

  return { history, hasFailed: hasFailed && history === null };
}
