import { useEffect, useState } from 'react';
import type { TransitionLogEntry } from '../../domain/transitionLog';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectDataRevision } from '../../redux/slices/appSlice';
import { readTransitionLog } from '../../redux/thunks/transitionThunks';
import { logError } from '../../utils/errors';

type TransitionLog = TransitionLogEntry[] | 'loading' | 'failed';

/** Reads the log, newest first, and again after each change to the database. */
export function useTransitionLog(): TransitionLog {
  const dispatch = useAppDispatch();
  const dataRevision = useAppSelector(selectDataRevision);
  const [log, setLog] = useState<TransitionLog>('loading');

  // The database runs reads in order, so an older result cannot replace a newer one.
  useEffect(() => {
    dispatch(readTransitionLog()).then(setLog, error => {
      logError('readTransitionLog', error);
      setLog('failed');
    });
  }, [dataRevision, dispatch]);

  return log;
}
