import { hasStoredItems } from '../../db/repositories/backupRepository';
import { serializeBackup, type Backup } from '../../domain/backup/backup';
import { parseBackup } from '../../domain/backup/parseBackup';
import {
  getSnapshotFileName,
  MAX_SNAPSHOT_COUNT,
  parseSnapshotFileNames,
  type Snapshot,
} from '../../domain/backup/snapshot';
import { getLocalDate } from '../../domain/localTime';
import { logError } from '../../utils/errors';
import type { ServiceContext } from '../ServiceContext';
import { createBackup } from './backupFileService';

/** An empty file, named with a date on which the data equalled the latest snapshot. */
const UNCHANGED_MARKER_PREFIX = 'unchanged-';

/**
 * Reads the data at most once a day. An empty database gets neither a snapshot nor a marker, so
 * it evicts nothing, and data entered later that day is still saved.
 */
export async function saveSnapshotIfDue(context: ServiceContext): Promise<void> {
  const { snapshotDirectory, database, clock } = context;
  const fileNames = await snapshotDirectory.listFileNames();
  const today = getLocalDate(clock.getNowMs());
  const markerFileName = UNCHANGED_MARKER_PREFIX + today;
  const snapshots = parseSnapshotFileNames(fileNames);
  const latest = snapshots.at(0);
  const isDoneToday =
    fileNames.includes(markerFileName) || (latest && getLocalDate(latest.createdAt) === today);
  if (isDoneToday || !(await database.read(hasStoredItems))) {
    return;
  }

  const backup = await createBackup(context);
  const staleFileNames = fileNames.filter(name => name.startsWith(UNCHANGED_MARKER_PREFIX));
  if (latest && (await hasSameData(context, latest, backup))) {
    await snapshotDirectory.writeTextFile(markerFileName, '');
  } else {
    const fileName = getSnapshotFileName((latest?.sequenceNumber ?? 0) + 1, backup);
    await snapshotDirectory.writeTextFile(fileName, serializeBackup(backup));
    staleFileNames.push(...snapshots.slice(MAX_SNAPSHOT_COUNT - 1).map(stale => stale.fileName));
  }
  for (const fileName of staleFileNames) {
    await snapshotDirectory.deleteFile(fileName);
  }
}

/** False for a snapshot that cannot be read, so that a new one supersedes it. */
async function hasSameData(
  { snapshotDirectory }: ServiceContext,
  { fileName, createdAt }: Snapshot,
  backup: Backup,
): Promise<boolean> {
  const text = await snapshotDirectory
    .readTextFile(fileName)
    .catch(error => logError(`Reading ${fileName}`, error));
  return text === serializeBackup({ ...backup, createdAt });
}

/** The latest first. */
export async function listSnapshots({ snapshotDirectory }: ServiceContext): Promise<Snapshot[]> {
  return parseSnapshotFileNames(await snapshotDirectory.listFileNames());
}

export async function readSnapshot(
  { snapshotDirectory }: ServiceContext,
  fileName: string,
): Promise<Backup> {
  return parseBackup(await snapshotDirectory.readTextFile(fileName));
}

/** Returns the latest snapshot that is valid, or null. */
export async function readLatestSnapshot(context: ServiceContext): Promise<Backup | null> {
  for (const { fileName } of await listSnapshots(context)) {
    try {
      return await readSnapshot(context, fileName);
    } catch (error) {
      logError(`Reading ${fileName}`, error);
    }
  }
  return null;
}
