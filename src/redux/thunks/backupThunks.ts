import type { Backup } from '../../domain/backup/backup';
import { planRestore, type RestoreSummary } from '../../domain/backup/restorePlan';
import type { Snapshot } from '../../domain/backup/snapshot';
import * as backupFileService from '../../services/backup/backupFileService';
import { insertMissingItems, type ProgressListener } from '../../services/backup/restoreService';
import * as snapshotService from '../../services/backup/snapshotService';
import { logRejection } from '../../utils/errors';
import type { AppThunk } from '../store';
import { commitChange } from './syncThunks';

export interface BackupHistory {
  lastBackupAt: number | null;
  snapshots: Snapshot[];
}

/** Resolves to false if the user cancels the dialog. */
export function saveBackupFile(): AppThunk<boolean> {
  return (_dispatch, _getState, context) => backupFileService.saveBackupFile(context);
}

/** Resolves to null if the user cancels the dialog. */
export function pickBackupFile(): AppThunk<Backup | null> {
  return (_dispatch, _getState, context) => backupFileService.pickBackupFile(context);
}

export function readSnapshot(fileName: string): AppThunk<Backup> {
  return (_dispatch, _getState, context) => snapshotService.readSnapshot(context, fileName);
}

export function readLatestSnapshot(): AppThunk<Backup | null> {
  return (_dispatch, _getState, context) => snapshotService.readLatestSnapshot(context);
}

/** A snapshot that is due is saved first, so that it cannot evict one that is listed. */
export function loadBackupHistory(): AppThunk<BackupHistory> {
  return async (dispatch, _getState, context) => {
    await dispatch(saveDailySnapshot());
    return {
      lastBackupAt: await backupFileService.getLastBackupAt(context),
      snapshots: await snapshotService.listSnapshots(context),
    };
  };
}

/** Resolves to what `restoreBackup` would do now. */
export function previewRestore(backup: Backup): AppThunk<RestoreSummary> {
  return async (_dispatch, _getState, context) =>
    planRestore(backup, await backupFileService.createBackup(context)).summary;
}

export function restoreBackup(
  backup: Backup,
  onProgress?: ProgressListener,
): AppThunk<RestoreSummary> {
  return async dispatch => {
    const { summary } = await dispatch(
      commitChange((sql, nowMs) => insertMissingItems(sql, backup, nowMs, onProgress)),
    );
    return summary;
  };
}

/** Does nothing if no snapshot is due. Never rejects. */
export function saveDailySnapshot(): AppThunk {
  return (_dispatch, _getState, context) =>
    logRejection(
      'saveDailySnapshot',
      context.mutexes.snapshots.runExclusive(() => snapshotService.saveSnapshotIfDue(context)),
    );
}
