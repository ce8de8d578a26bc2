import { listMonitoredLocationTasks } from '../db/repositories/locationTaskRepository';
import {
  deleteRegistration,
  listRegistrations,
  saveRegistration,
} from '../db/repositories/registrationRepository';
import { canRegisterRegions, type AlertConditions } from '../domain/alertConditions';
import { DAY_MS, SECOND_MS } from '../domain/duration';
import type { LocationTask } from '../domain/locationTask';
import { isSameRegion, type GeofenceRegistration } from '../domain/monitoringStatus';
import type { SqlDriver } from '../platform/sql/SqlDriver';
import { getErrorMessage, logRejection } from '../utils/errors';
import { applyTimeout } from '../utils/timeout';
import type { DataChange } from './appData';
import { readConditions } from './monitoringService';
import type { ServiceContext } from './ServiceContext';
import { invalidateInsideState } from './transitionService';

/** Android can drop geofences without notice, such as when Play services' data is cleared. */
const MAX_REGISTRATION_AGE_MS = DAY_MS;
/** Play services sets no timeout, and a request that hung would block every later one. */
const REQUEST_TIMEOUT_MS = 12 * SECOND_MS;

/** `changed` trusts what was registered or scheduled before. `all` assumes that it was lost. */
export type SyncScope = 'changed' | 'all';

export interface GeofenceSyncResult {
  conditions: AlertConditions;
  registrations: GeofenceRegistration[];
  /** The location tasks whose region is registered now and was not before. */
  addedIds: string[];
}

/** Makes the registered regions equal the monitored location tasks that can be registered. */
export function syncGeofences(
  context: ServiceContext,
  scope: SyncScope,
): Promise<GeofenceSyncResult> {
  const { database, mutexes } = context;
  return mutexes.geofences.runExclusive(async () => {
    const conditions = await readConditions(context);
    const previousRegistrations = await database.read(listRegistrations);
    const registrable = canRegisterRegions(conditions)
      ? await database.read(listMonitoredLocationTasks)
      : [];

    // Removals come first, because iOS refuses a 21st region.
    for (const registration of previousRegistrations) {
      if (!registrable.some(({ id }) => id === registration.locationTaskId)) {
        await logRejection('unregisterRegion', unregisterRegion(context, registration));
      }
    }

    const unregistered = registrable.filter(
      locationTask => !isRegistered(locationTask, previousRegistrations),
    );
    for (const locationTask of scope === 'all' ? registrable : unregistered) {
      await logRejection('registerRegion', registerRegion(context, locationTask));
    }

    const registrations = await database.read(listRegistrations);
    const added = unregistered.filter(locationTask => isRegistered(locationTask, registrations));
    return { conditions, registrations, addedIds: added.map(({ id }) => id) };
  });
}

/** Records that the system has dropped every region, so that any later sync registers them. */
export async function invalidateRegistrations(sql: SqlDriver): Promise<DataChange> {
  const registrations = await listRegistrations(sql);
  for (const registration of registrations) {
    await invalidateRegistration(sql, registration);
  }
  return { locationTaskIds: registrations.map(({ locationTaskId }) => locationTaskId) };
}

export function unregisterAllRegions({ geofenceService, clock }: ServiceContext): Promise<void> {
  return applyTimeout(geofenceService.unregisterAll(), REQUEST_TIMEOUT_MS, clock);
}

export async function hasExpiredRegistration({
  database,
  clock,
}: ServiceContext): Promise<boolean> {
  const registrations = await database.read(listRegistrations);
  return registrations.some(
    ({ attemptedAt }) => clock.getNowMs() - attemptedAt > MAX_REGISTRATION_AGE_MS,
  );
}

function isRegistered(locationTask: LocationTask, registrations: GeofenceRegistration[]): boolean {
  const registration = registrations.find(
    ({ locationTaskId }) => locationTaskId === locationTask.id,
  );
  return registration?.errorMessage === null && isSameRegion(registration, locationTask);
}

/** Records the attempt, whether or not the system accepts the region. */
async function registerRegion(
  { geofenceService, database, clock }: ServiceContext,
  locationTask: LocationTask,
): Promise<void> {
  const { id: locationTaskId, latitude, longitude, radiusM } = locationTask;
  const attempt = applyTimeout(geofenceService.register(locationTask), REQUEST_TIMEOUT_MS, clock);
  const errorMessage = await attempt.then(() => null, getErrorMessage);
  await database.write(sql =>
    saveRegistration(sql, {
      locationTaskId,
      latitude,
      longitude,
      radiusM,
      attemptedAt: clock.getNowMs(),
      errorMessage,
    }),
  );
}

async function unregisterRegion(
  { geofenceService, database, clock, widgetBridge }: ServiceContext,
  registration: GeofenceRegistration,
): Promise<void> {
  const { locationTaskId } = registration;
  // Written first, because the removal can take effect even if its result never arrives.
  await database.write(sql => invalidateRegistration(sql, registration));
  await applyTimeout(geofenceService.unregister(locationTaskId), REQUEST_TIMEOUT_MS, clock);
  await database.write(sql => deleteRegistration(sql, locationTaskId));
  // Reopening a task of this location task in the iOS widget must now open the app.
  widgetBridge.refresh();
}

async function invalidateRegistration(
  sql: SqlDriver,
  registration: GeofenceRegistration,
): Promise<void> {
  await saveRegistration(sql, { ...registration, errorMessage: 'The region was removed' });
  await invalidateInsideState(sql, registration.locationTaskId);
}
