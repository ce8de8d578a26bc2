import {
  listMonitoredLocationTasks,
  updateLocationTask,
} from '../db/repositories/locationTaskRepository';
import { getSettings } from '../db/repositories/settingsRepository';
import { ALERT_COOLDOWN_MS } from '../domain/geofenceTransition';
import type { LocationTask } from '../domain/locationTask';
import { getLocationTaskNotificationId } from '../domain/notification';
import { applyAlertStyle, type NotificationContent } from '../domain/notificationContent';
import { DEFAULT_SETTINGS } from '../domain/settings';
import { logError } from '../utils/errors';
import type { QueuedTransition } from '../platform/geofence/GeofenceService';
import { displayOnce } from './messageService';
import { readLocationAlertContent } from './notificationQueries';
import type { ServiceContext } from './ServiceContext';
import { previewTransitions } from './transitionService';

const UNREADABLE_DATABASE_NOTICE: Omit<NotificationContent, 'fireAt'> = {
  id: 'unreadable-database',
  title: 'You may have a reminder here',
  body: 'Waylist can’t read its data. Open it to fix that.',
  target: { type: 'none' },
};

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
  const isRecent = (instantMs: number): boolean => clock.getNowMs() - instantMs < ALERT_COOLDOWN_MS;

  return mutexes.notifications.runExclusive(async () => {
    const locationTasks = await database
      .read(sql => previewTransitions(sql, transitions))
      .catch(error => logError('previewTransitions', error));
    const { occurredAt } = transitions[transitions.length - 1];
    if (!locationTasks && isRecent(occurredAt)) {
      await displayOnce(
        context,
        applyAlertStyle({ ...UNREADABLE_DATABASE_NOTICE, fireAt: occurredAt }, DEFAULT_SETTINGS),
      );
    }
    for (const locationTask of locationTasks ?? []) {
      const { pendingAlertAt } = locationTask;
      if (pendingAlertAt !== null && isRecent(pendingAlertAt)) {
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
