import { listPendingOccurrences, readBackup } from '../../db/repositories/backupRepository';
import { insertLocationTasks } from '../../db/repositories/locationTaskRepository';
import {
  deletePendingOccurrences,
  insertOccurrences,
} from '../../db/repositories/occurrenceRepository';
import { insertSchedules } from '../../db/repositories/scheduleRepository';
import { updateSettings } from '../../db/repositories/settingsRepository';
import { insertTasks } from '../../db/repositories/taskRepository';
import type { Backup } from '../../domain/backup/backup';
import { listScheduleIdsToReplan } from '../../domain/backup/restoredOccurrences';
import {
  planRestore,
  type RestorePlan,
  type RestoreSummary,
} from '../../domain/backup/restorePlan';
import type { SqlDriver } from '../../platform/sql/SqlDriver';
import { splitIntoChunks } from '../../utils/arrays';
import type { DataChange } from '../appData';
import { generateDueTasks } from '../generatorService';

const ROWS_PER_PROGRESS_STEP = 250;

/** Receives the share of the rows that is written, from 0 to 1. */
export type ProgressListener = (progress: number) => void;

/** Inserts the items of `backup` that the database lacks. Run it in a transaction. */
export async function insertMissingItems(
  sql: SqlDriver,
  backup: Backup,
  nowMs: number,
  onProgress?: ProgressListener,
): Promise<DataChange & { summary: RestoreSummary }> {
  const plan = planRestore(backup, await readBackup(sql, nowMs));

  for (const scheduleId of listScheduleIdsToReplan(await listPendingOccurrences(sql), plan)) {
    await deletePendingOccurrences(sql, scheduleId);
  }
  await insertPlannedRows(sql, plan, onProgress);
  if (plan.settings) {
    await updateSettings(sql, plan.settings);
  }
  await generateDueTasks(sql, nowMs);
  return { isBulk: true, summary: plan.summary };
}

/**
 * Each statement runs on a native thread, so React renders the progress while the next one is
 * awaited. Waiting on a timer instead would hold the transaction open in the background.
 */
async function insertPlannedRows(
  sql: SqlDriver,
  { locationTasks, schedules, occurrences, tasks }: RestorePlan,
  onProgress?: ProgressListener,
): Promise<void> {
  const rowCount = locationTasks.length + schedules.length + occurrences.length + tasks.length;
  let insertedCount = 0;

  async function insertInSteps<Row>(
    rows: Row[],
    insertChunk: (driver: SqlDriver, chunk: Row[]) => Promise<void>,
  ): Promise<void> {
    for (const chunk of splitIntoChunks(rows, ROWS_PER_PROGRESS_STEP)) {
      await insertChunk(sql, chunk);
      insertedCount += chunk.length;
      onProgress?.(insertedCount / rowCount);
    }
  }

  await insertInSteps(locationTasks, insertLocationTasks);
  await insertInSteps(schedules, insertSchedules);
  await insertInSteps(occurrences, insertOccurrences);
  await insertInSteps(tasks, insertTasks);
}
