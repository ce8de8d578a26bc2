import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { Backup } from '../../domain/backup/backup';
import type { RestoreSummary } from '../../domain/backup/restorePlan';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useDependencies } from '../../hooks/useDependencies';
import { useExclusiveAction, type ActionStatus } from '../../hooks/useExclusiveAction';
import type { AppThunk } from '../../redux/store';
import {
  pickBackupFile,
  previewRestore,
  readSnapshot,
  saveBackupFile,
} from '../../redux/thunks/backupThunks';
import { SAVED_TEXT, type BackupActionName } from './backupMessages';

export interface RestorePreview {
  backup: Backup;
  summary: RestoreSummary;
}

interface BackupActions extends ActionStatus<BackupActionName> {
  /** True from a saved backup until the next backup or preview. */
  isSaved: boolean;
  /** The file name of the snapshot that is being read. */
  openingFileName: string | null;
  preview: RestorePreview | null;
  saveFile(): void;
  openFile(): void;
  openSnapshot(fileName: string): void;
  closePreview(): void;
}

export function useBackupActions(): BackupActions {
  const dispatch = useAppDispatch();
  const { haptics } = useDependencies();
  const { runAction, ...status } = useExclusiveAction<BackupActionName>();
  const [isSaved, setIsSaved] = useState(false);
  const [snapshotFileName, setSnapshotFileName] = useState<string | null>(null);
  const [preview, setPreview] = useState<RestorePreview | null>(null);

  async function saveFile(): Promise<void> {
    setIsSaved(false);
    if (await dispatch(saveBackupFile())) {
      setIsSaved(true);
      haptics.trigger('lightImpact');
      AccessibilityInfo.announceForAccessibility(SAVED_TEXT.title);
    }
  }

  async function openPreview(readBackup: AppThunk<Backup | null>): Promise<void> {
    const backup = await dispatch(readBackup);
    if (backup) {
      setPreview({ backup, summary: await dispatch(previewRestore(backup)) });
      setIsSaved(false);
    }
  }

  return {
    ...status,
    isSaved,
    openingFileName: status.runningAction === 'openSnapshot' ? snapshotFileName : null,
    preview,
    saveFile: () => runAction('saveFile', saveFile),
    openFile: () => runAction('openFile', () => openPreview(pickBackupFile())),
    openSnapshot: fileName =>
      runAction('openSnapshot', () => {
        setSnapshotFileName(fileName);
        return openPreview(readSnapshot(fileName));
      }),
    closePreview: () => setPreview(null),
  };
}
