import { UnfinishedRecoveryError } from '../../db/databaseFailure';
import { hasStoredItems } from '../../db/repositories/backupRepository';
import { serializeBackup, type Backup } from '../../domain/backup/backup';
import type { ProgressListener } from '../../services/backup/restoreService';
import { readSnapshot } from '../../services/backup/snapshotService';
import { unregisterAllRegions } from '../../services/syncGeofences';
import { getErrorMessage, logError, logRejection } from '../../utils/errors';
import { selectIsLoaded } from '../slices/appSlice';
import { selectSettings } from '../slices/settingsSlice';
import type { AppThunk } from '../store';
import { restoreBackup } from './backupThunks';

/** Holds the chosen backup, beside the snapshots, for as long as a recovery is unfinished. */
const RECOVERY_FILE_NAME = 'recovery.json';

/** Archives the corrupt database and restores `backup` into a new one. */
export function recoverDatabase(backup: Backup, onProgress?: ProgressListener): AppThunk {
  return (dispatch, getState, { database, mutexes, snapshotDirectory }) =>
    mutexes.snapshots.runExclusive(async () => {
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

/** Runs before the list loads or a transition is handled, so that neither finds it empty. */
export function finishInterruptedRecovery(): AppThunk {
  return (dispatch, _getState, context) =>
    context.mutexes.snapshots.runExclusive(async () => {
      const { database, snapshotDirectory } = context;
      const fileNames = await snapshotDirectory
        .listFileNames()
        .catch(error => logError('listFileNames', error));
      if (!fileNames?.includes(RECOVERY_FILE_NAME)) {
        return;
      }
      if (!(await database.read(hasStoredItems))) {
        try {
          await dispatch(restoreIntoNewDatabase(await readSnapshot(context, RECOVERY_FILE_NAME)));
        } catch (error) {
          throw new UnfinishedRecoveryError(getErrorMessage(error));
        }
      }
      await logRejection('deleteFile', snapshotDirectory.deleteFile(RECOVERY_FILE_NAME));
    });
}

/** The record of the registered regions went with the old database, so they are removed first. */
function restoreIntoNewDatabase(backup: Backup, onProgress?: ProgressListener): AppThunk {
  return async (dispatch, _getState, context) => {
    await logRejection('unregisterAllRegions', unregisterAllRegions(context));
    await dispatch(restoreBackup(backup, onProgress));
  };
}
