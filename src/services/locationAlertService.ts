import {
  listMonitoredLocationTasks,
  updateLocationTask,
} from '../db/repositories/locationTaskRepository';
import { getSettings } from '../db/repositories/settingsRepository';
import { ALERT_COOLDOWN_MS } from '../domain/geofenceTransition';
import type { LocationTask } from '../domain/locationTask';
import { getLocationTaskNotificationId } from '../domain/notification';
import { applyAlertStyle } from '../domain/notificationContent';
import type { QueuedTransition } from '../platform/geofence/GeofenceService';
import { displayOnce } from './messageService';
import { readLocationAlertContent } from './notificationQueries';
import type { ServiceContext } from './ServiceContext';
import { previewTransitions } from './transitionService';

export async function postPendingAlerts(context: ServiceContext): Promise<void> {
  const { database } = context;
  for (const locationTask of await database.read(listMonitoredLocationTasks)) {
    const { id, pendingAlertAt } = locationTask;
    if (pendingAlertAt !== null) {
      await postAlert(context, locationTask, pendingAlertAt);
      await database.write(sql => updateLocationTask(sql, id, { pendingAlertAt: null }));
    }
  }
}

/** Records the deferred alerts that the system holds, and posts the due ones that it never got. */
export async function confirmDeferredAlerts(context: ServiceContext): Promise<void> {
  const { database, notifier, clock } = context;
  for (const locationTask of await database.read(listMonitoredLocationTasks)) {
    const { id, deferredAlertAt, scheduledAlertAt } = locationTask;
    if (deferredAlertAt === null || deferredAlertAt === scheduledAlertAt) {
      continue;
    }
    const isScheduled = (await notifier.listScheduled()).some(
      other => other.id === getLocationTaskNotificationId(id) && other.fireAt === deferredAlertAt,
    );
    const isMissed = !isScheduled && deferredAlertAt <= clock.getNowMs();
    if (isMissed) {
      await postAlert(context, locationTask, deferredAlertAt);
    }
    if (isScheduled || isMissed) {
      await database.write(sql =>
        updateLocationTask(sql, id, { scheduledAlertAt: deferredAlertAt }),
      );
    }
  }
}

/**
 * Posts the alerts of transitions that cannot be committed, as on a full disk. They stay queued
 * and every later process finds them again, so only recent alerts are posted.
 */
export function postUncommittedAlerts(
  context: ServiceContext,
  transitions: QueuedTransition[],
): Promise<void> {
  const { database, clock, mutexes } = context;
  return mutexes.notifications.runExclusive(async () => {
    for (const locationTask of await database.read(sql => previewTransitions(sql, transitions))) {
      const { pendingAlertAt } = locationTask;
      if (pendingAlertAt !== null && clock.getNowMs() - pendingAlertAt < ALERT_COOLDOWN_MS) {
        await postAlert(context, locationTask, pendingAlertAt);
      }
    }
  });
}

async function postAlert(
  context: ServiceContext,
  locationTask: LocationTask,
  fireAt: number,
): Promise<void> {
  const { database } = context;
  const content = await database.read(sql => readLocationAlertContent(sql, locationTask, fireAt));
  await displayOnce(context, applyAlertStyle(content, await database.read(getSettings)));
}
