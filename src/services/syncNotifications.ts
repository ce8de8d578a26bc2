import isDeepEqual from 'fast-deep-equal';
import {
  listMonitoredLocationTasks,
  updateLocationTask,
} from '../db/repositories/locationTaskRepository';
import { getSettings } from '../db/repositories/settingsRepository';
import { listOpenTasksAtLocation } from '../db/repositories/taskRepository';
import type { LocalNotification } from '../domain/notification';
import { applyAlertStyle, buildLocationAlertContent } from '../domain/notificationContent';
import type { AlertStyle } from '../domain/settings';
import { logRejection } from '../utils/errors';
import { getDueAt, isTargetClosed, listUpcomingContent } from './notificationQueries';
import type { ServiceContext } from './ServiceContext';
import type { SyncScope } from './syncGeofences';

/** Makes the displayed and scheduled notifications agree with the database. */
export function syncNotifications(context: ServiceContext, scope: SyncScope): Promise<void> {
  return context.mutexes.notifications.runExclusive(async () => {
    const alertStyle = await context.database.read(getSettings);
    await postPendingAlerts(context, alertStyle);
    await cancelClosedNotifications(context);
    await syncScheduledNotifications(context, alertStyle, scope);
  });
}

async function postPendingAlerts(context: ServiceContext, alertStyle: AlertStyle): Promise<void> {
  const { database } = context;
  for (const locationTask of await database.read(listMonitoredLocationTasks)) {
    const { id, pendingAlertAt } = locationTask;
    if (pendingAlertAt !== null) {
      const openTasks = await database.read(sql => listOpenTasksAtLocation(sql, id));
      const content = buildLocationAlertContent(locationTask, openTasks, pendingAlertAt);
      await displayOnce(context, applyAlertStyle(content, alertStyle));
      await database.write(sql => updateLocationTask(sql, id, { pendingAlertAt: null }));
    }
  }
}

/** The process may have died after posting the notification and before recording that it did. */
async function displayOnce(
  { notifier }: ServiceContext,
  notification: LocalNotification,
): Promise<void> {
  const displayed = await notifier.listDisplayed();
  if (
    !displayed.some(({ id, fireAt }) => id === notification.id && fireAt === notification.fireAt)
  ) {
    await notifier.display(notification);
  }
}

async function cancelClosedNotifications({ notifier, database }: ServiceContext): Promise<void> {
  for (const { id, target } of await notifier.listDisplayed()) {
    if (await database.read(sql => isTargetClosed(sql, target))) {
      await notifier.cancelDisplayed(id);
    }
  }
}

async function syncScheduledNotifications(
  context: ServiceContext,
  alertStyle: AlertStyle,
  scope: SyncScope,
): Promise<void> {
  const { notifier, database, clock } = context;
  const scheduled = await notifier.listScheduled();
  const contents = await database.read(sql => listUpcomingContent(sql, clock.getNowMs()));
  const upcoming = contents.map(content => applyAlertStyle(content, alertStyle));

  for (const notification of scheduled) {
    if (!upcoming.some(({ id }) => id === notification.id)) {
      await retireScheduledNotification(context, notification, scope);
    }
  }
  for (const notification of upcoming) {
    if (scope === 'all' || !scheduled.some(other => isDeepEqual(other, notification))) {
      await logRejection(`Scheduling ${notification.id}`, notifier.schedule(notification));
    }
  }
}

/** Handles a notification that is still scheduled but is not among the upcoming ones. */
async function retireScheduledNotification(
  context: ServiceContext,
  notification: LocalNotification,
  scope: SyncScope,
): Promise<void> {
  const { notifier, database, clock } = context;
  const dueAt = await database.read(sql => getDueAt(sql, notification.target));
  const isOverdue = dueAt !== null && dueAt <= clock.getNowMs();

  if (isOverdue && scope === 'changed' && dueAt === notification.fireAt) {
    // An inexact alarm can be minutes late, and will still fire.
    return;
  }
  if (isOverdue && scope === 'all') {
    // A restart, or a clock or time zone that jumped forward, skipped it.
    await displayOnce(context, notification);
  }
  await notifier.cancelScheduled(notification.id);
}
