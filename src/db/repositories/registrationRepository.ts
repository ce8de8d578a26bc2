import type { GeofenceRegistration } from '../../domain/monitoringStatus';
import type { SqlDriver } from '../../platform/sql/SqlDriver';

export function listRegistrations(sql: SqlDriver): Promise<GeofenceRegistration[]> {
  return sql.execute<GeofenceRegistration>(
    `SELECT location_task_id AS locationTaskId, latitude, longitude, radius_m AS radiusM,
      attempted_at AS attemptedAt, error_message AS errorMessage
    FROM geofence_registration`,
  );
}

export async function saveRegistration(
  sql: SqlDriver,
  registration: GeofenceRegistration,
): Promise<void> {
  const { locationTaskId, latitude, longitude, radiusM, attemptedAt, errorMessage } = registration;
  await sql.execute(
    `INSERT OR REPLACE INTO geofence_registration
    (location_task_id, latitude, longitude, radius_m, attempted_at, error_message)
    VALUES (?, ?, ?, ?, ?, ?)`,
    [locationTaskId, latitude, longitude, radiusM, attemptedAt, errorMessage],
  );
}

export async function deleteRegistration(sql: SqlDriver, locationTaskId: string): Promise<void> {
  await sql.execute('DELETE FROM geofence_registration WHERE location_task_id = ?', [
    locationTaskId,
  ]);
}
