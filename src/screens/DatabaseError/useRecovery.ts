import { useEffect, useState } from 'react';
import type { Backup } from '../../domain/backup/backup';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useDependencies } from '../../hooks/useDependencies';
import { useExclusiveAction, type ActionStatus } from '../../hooks/useExclusiveAction';
import { selectSettings } from '../../redux/slices/settingsSlice';
import { pickBackupFile, readLatestSnapshot } from '../../redux/thunks/backupThunks';
import { openApp } from '../../redux/thunks/lifecycleThunks';
import { recoverDatabase } from '../../redux/thunks/recoveryThunks';
import { logError } from '../../utils/errors';

const NO_ITEMS = { tasks: [], locationTasks: [], schedules: [], occurrences: [] };

type RecoveryActionName = 'openFile' | 'recoverDatabase';

interface Recovery extends ActionStatus<RecoveryActionName> {
  /** Undefined while it is being read, and null if no snapshot is valid. */
  snapshot: Backup | null | undefined;
  /** The backup that waits for the user's confirmation. */
  selectedBackup: Backup | null;
  progress: number;
  selectFile(): void;
  selectEmptyBackup(): void;
  clearSelection(): void;
  startRecovery(backup: Backup): void;
}

export function useRecovery(): Recovery {
  const dispatch = useAppDispatch();
  const { clock } = useDependencies();
  const settings = useAppSelector(selectSettings);
  const { runAction, ...status } = useExclusiveAction<RecoveryActionName>();
  const [snapshot, setSnapshot] = useState<Backup | null>();
  const [selectedBackup, setSelectedBackup] = useState<Backup | null>(null);
  const [progress, setProgress] = useState(0);

  useEffect(() => {
    dispatch(readLatestSnapshot()).then(setSnapshot, error => {
      logError('readLatestSnapshot', error);
      setSnapshot(null);
    });
  }, [dispatch]);

  return {
    ...status,
    snapshot,
    selectedBackup,
    progress,
    selectFile: () =>
      runAction('openFile', async () => setSelectedBackup(await dispatch(pickBackupFile()))),
    selectEmptyBackup: () =>
      setSelectedBackup({ ...NO_ITEMS, settings, createdAt: clock.getNowMs() }),
    clearSelection: () => setSelectedBackup(null),
    startRecovery: backup =>
      runAction('recoverDatabase', async () => {
        setSelectedBackup(null);
        setProgress(0);
        await dispatch(recoverDatabase(backup, setProgress));
        await dispatch(openApp());
      }),
  };
}
