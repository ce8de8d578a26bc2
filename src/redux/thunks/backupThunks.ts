import { Mutex } from 'async-mutex';
import { hasStoredItems } from '../../db/repositories/backupRepository';
import { serializeBackup, type Backup } from '../../domain/backup/backup';
import { planRestore, type RestoreSummary } from '../../domain/backup/restorePlan';
import type { Snapshot } from '../../domain/backup/snapshot';
import * as backupFileService from '../../services/backup/backupFileService';
import { insertMissingItems, type ProgressListener } from '../../services/backup/restoreService';
import * as snapshotService from '../../services/backup/snapshotService';
import { logRejection } from '../../utils/errors';
import { databaseFailed, selectIsLoaded } from '../slices/appSlice';
import { selectSettings } from '../slices/settingsSlice';
import type { AppThunk } from '../store';
import { commitChange } from './syncThunks';

/** Holds the chosen backup, beside the snapshots, for as long as a recovery is unfinished. */
const RECOVERY_FILE_NAME = 'recovery.json';

const snapshotDirectoryMutex = new Mutex();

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
    await dispatch(maintainSnapshots());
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

/** Finishes an interrupted recovery, and saves the daily snapshot if it is due. Never rejects. */
export function maintainSnapshots(): AppThunk {
  return (dispatch, _getState, context) =>
    logRejection(
      'maintainSnapshots',
      snapshotDirectoryMutex.runExclusive(async () => {
        const fileNames = await context.snapshotDirectory.listFileNames();
        if (fileNames.includes(RECOVERY_FILE_NAME)) {
          await dispatch(resumeRecovery());
        }
        await snapshotService.saveSnapshotIfDue(context, fileNames);
      }),
    );
}

/** Archives the corrupt database and restores `backup` into a new one. */
export function recoverDatabase(backup: Backup, onProgress?: ProgressListener): AppThunk {
  return (dispatch, getState, { database, snapshotDirectory }) =>
    snapshotDirectoryMutex.runExclusive(async () => {
      // The user may have opted out since the backup, so a setting that was never read is off.
      const analyticsEnabled =
        backup.settings.analyticsEnabled &&
        selectIsLoaded(getState()) &&
        selectSettings(getState()).analyticsEnabled;
      const recovery = { ...backup, settings: { ...backup.settings, analyticsEnabled } };

      await snapshotDirectory.writeTextFile(RECOVERY_FILE_NAME, serializeBackup(recovery));
      await database.archiveFile();
      await dispatch(restoreIntoNewDatabase(recovery, onProgress));
      await logRejection('deleteFile', snapshotDirectory.deleteFile(RECOVERY_FILE_NAME));
    });
}

function resumeRecovery(): AppThunk {
  return async (dispatch, _getState, context) => {
    if (!(await context.database.read(hasStoredItems))) {
      try {
        const backup = await snapshotService.readSnapshot(context, RECOVERY_FILE_NAME);
        await dispatch(restoreIntoNewDatabase(backup));
      } catch (error) {
        // The new database opens, but its empty list is not the user's.
        dispatch(databaseFailed('corrupt'));
        throw error;
      }
    }
    await context.snapshotDirectory.deleteFile(RECOVERY_FILE_NAME);
  };
}

/** The record of the registered regions went with the old database, so they are removed first. */
function restoreIntoNewDatabase(backup: Backup, onProgress?: ProgressListener): AppThunk {
  return async (dispatch, _getState, { geofenceService }) => {
    await logRejection('unregisterAll', geofenceService.unregisterAll());
    await dispatch(restoreBackup(backup, onProgress));
  };
}
