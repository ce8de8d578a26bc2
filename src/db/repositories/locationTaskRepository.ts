import type { LocationTask } from '../../domain/locationTask';
import type { SqlDriver, SqlValue } from '../../platform/sql/SqlDriver';
import { insertRows, selectRowsByIds, updateRow } from '../statements';
import {
  SELECT_LOCATION_TASK,
  toLocationTask,
  toLocationTaskColumns,
  type LocationTaskRow,
} from './locationTaskRow';

async function selectLocationTasks(
  sql: SqlDriver,
  clauses: string,
  parameters?: SqlValue[],
): Promise<LocationTask[]> {
  return (await sql.execute<LocationTaskRow>(`${SELECT_LOCATION_TASK} ${clauses}`, parameters)).map(
    toLocationTask,
  );
}

export async function getLocationTask(
  sql: SqlDriver,
  locationTaskId: string,
): Promise<LocationTask | undefined> {
  const [locationTask] = await selectLocationTasks(sql, 'WHERE id = ?', [locationTaskId]);
  return locationTask;
}

export function listLocationTasks(sql: SqlDriver): Promise<LocationTask[]> {
  return selectLocationTasks(sql, 'ORDER BY id');
}

export function listMonitoredLocationTasks(sql: SqlDriver): Promise<LocationTask[]> {
  return selectLocationTasks(sql, 'WHERE monitoring = 1');
}

export async function listLocationTasksByIds(
  sql: SqlDriver,
  locationTaskIds: string[],
): Promise<LocationTask[]> {
  return (await selectRowsByIds<LocationTaskRow>(sql, SELECT_LOCATION_TASK, locationTaskIds)).map(
    toLocationTask,
  );
}

export async function countMonitoredLocationTasks(sql: SqlDriver): Promise<number> {
  const [{ monitoredCount }] = await sql.execute<{ monitoredCount: number }>(
    'SELECT count(*) AS monitoredCount FROM location_task WHERE monitoring = 1',
  );
  return monitoredCount;
}

export function insertLocationTasks(sql: SqlDriver, locationTasks: LocationTask[]): Promise<void> {
  return insertRows(sql, 'location_task', locationTasks.map(toLocationTaskColumns));
}

/** A trigger resets the alert state when the switch, the region or `alertOn` changes. */
export function updateLocationTask(
  sql: SqlDriver,
  locationTaskId: string,
  changes: Partial<LocationTask>,
): Promise<void> {
  return updateRow(sql, 'location_task', locationTaskId, toLocationTaskColumns(changes));
}

/** The schema deletes its linked task and log entries, and detaches its other tasks. */
export async function deleteLocationTask(sql: SqlDriver, locationTaskId: string): Promise<void> {
  await sql.execute('DELETE FROM location_task WHERE id = ?', [locationTaskId]);
}
