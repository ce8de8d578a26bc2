import {
  getLocationTask,
  listMonitoredLocationTasks,
  updateLocationTask,
} from '../db/repositories/locationTaskRepository';
import {
  deleteRegistration,
  listRegistrations,
  saveRegistration,
} from '../db/repositories/registrationRepository';
import { canRegisterRegions, type AlertConditions } from '../domain/alertConditions';
import { DAY_MS, SECOND_MS } from '../domain/duration';
import type { LocationTask } from '../domain/locationTask';
import { isSameRegion, type GeofenceRegistration } from '../domain/monitoringStatus';
import { getErrorMessage, logRejection } from '../utils/errors';
import { applyTimeout } from '../utils/timeout';
import { readConditions } from './monitoringService';
import type { ServiceContext } from './ServiceContext';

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
    for (const { locationTaskId } of previousRegistrations) {
      if (!registrable.some(({ id }) => id === locationTaskId)) {
        await logRejection('unregisterRegion', unregisterRegion(context, locationTaskId));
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
  locationTaskId: string,
): Promise<void> {
  await applyTimeout(geofenceService.unregister(locationTaskId), REQUEST_TIMEOUT_MS, clock);
  await database.write(async sql => {
    await deleteRegistration(sql, locationTaskId);
    // No exit will be reported now, and a stale `inside` would make the next entry a duplicate.
    if ((await getLocationTask(sql, locationTaskId))?.insideState === 'inside') {
      await updateLocationTask(sql, locationTaskId, { insideState: 'unknown' });
    }
  });
  // Unticking this place's task in the iOS widget must now open the app.
  widgetBridge.refresh();
}
