import { countItems, type Backup, type ItemCounts } from './backup';

export const MAX_SNAPSHOT_COUNT = 7;

const FILE_NAME_PATTERN = /^snapshot-(\d+)-(\d+)-(\d+)-(\d+)-(\d+)\.json$/;

/** Its file name holds every field, so that listing the snapshots reads no file. */
export interface Snapshot extends ItemCounts {
  fileName: string;
  /** Orders the snapshots. `createdAt` cannot, because the clock may have been wrong. */
  sequenceNumber: number;
  createdAt: number;
}

export function getSnapshotFileName(sequenceNumber: number, backup: Backup): string {
  const { taskCount, locationTaskCount, scheduleCount } = countItems(backup);
  const fields = [sequenceNumber, backup.createdAt, taskCount, locationTaskCount, scheduleCount];
  return `snapshot-${fields.join('-')}.json`;
}

/** Returns the snapshots among `fileNames`, the latest first. */
export function parseSnapshotFileNames(fileNames: string[]): Snapshot[] {
  return fileNames
    .map(fileName => FILE_NAME_PATTERN.exec(fileName))
    .filter(match => match !== null)
    .map(([fileName, ...fields]) => {
      const [sequenceNumber, createdAt, taskCount, locationTaskCount, scheduleCount] =
        fields.map(Number);
      return { fileName, sequenceNumber, createdAt, taskCount, locationTaskCount, scheduleCount };
    })
    .sort((left, right) => right.sequenceNumber - left.sequenceNumber);
}
