import isDeepEqual from 'fast-deep-equal';
import { getSettings } from '../db/repositories/settingsRepository';
import { MINUTE_MS } from '../domain/duration';
import type { LocalNotification } from '../domain/notification';
import { applyAlertStyle } from '../domain/notificationContent';
import { logRejection } from '../utils/errors';
import { confirmDeferredAlerts, postPendingAlerts } from './locationAlertService';
import { displayOnce } from './messageService';
import { getDueAt, isObsolete, listUpcomingContent } from './notificationQueries';
import type { ServiceContext } from './ServiceContext';
import type { SyncScope } from './syncGeofences';

/** An inexact alarm can be minutes late. After this long, Android may have dropped it. */
const MAX_ALARM_DELAY_MS = 15 * MINUTE_MS;

/** Makes the displayed and scheduled notifications agree with the database. */
export function syncNotifications(context: ServiceContext, scope: SyncScope): Promise<void> {
  return context.mutexes.notifications.runExclusive(async () => {
    try {
      await postPendingAlerts(context);
      await cancelObsoleteNotifications(context);
    } finally {
      // An alert that keeps failing must not block the timed reminders.
      await syncScheduledNotifications(context, scope);
      await confirmDeferredAlerts(context);
    }
  });
}

async function cancelObsoleteNotifications({
  notifier,
  database,
  clock,
}: ServiceContext): Promise<void> {
  for (const notification of await notifier.listDisplayed()) {
    if (await database.read(sql => isObsolete(sql, notification, clock.getNowMs()))) {
      await notifier.cancelDisplayed(notification.id);
    }
  }
}

async function syncScheduledNotifications(
  context: ServiceContext,
  scope: SyncScope,
): Promise<void> {
  const { notifier, database, clock } = context;
  const alertStyle = await database.read(getSettings);
  const scheduled = await notifier.listScheduled();
  const contents = await database.read(sql => listUpcomingContent(sql, clock.getNowMs()));
  const upcoming = contents.map(content => applyAlertStyle(content, alertStyle));

  for (const notification of scheduled) {
    if (!upcoming.some(({ id }) => id === notification.id)) {
      await resolveStaleNotification(context, notification, scope);
    }
  }
  for (const notification of upcoming) {
    if (scope === 'all' || !scheduled.some(other => isDeepEqual(other, notification))) {
      await logRejection(`Scheduling ${notification.id}`, notifier.schedule(notification));
    }
  }
}

/** Handles a notification that is still scheduled but is not among the upcoming ones. */
async function resolveStaleNotification(
  context: ServiceContext,
  notification: LocalNotification,
  scope: SyncScope,
): Promise<void> {
  const { notifier, database, clock } = context;
  const dueAt = await database.read(sql => getDueAt(sql, notification));
  const nowMs = clock.getNowMs();

  if (dueAt !== null && dueAt <= nowMs) {
    const isAlarmImminent =
      scope === 'changed' && dueAt === notification.fireAt && nowMs - dueAt < MAX_ALARM_DELAY_MS;
    if (isAlarmImminent) {
      return;
    }
    // The alarm was dropped, or skipped by a restart or a forward change of clock or time zone.
    await displayOnce(context, notification);
  }
  await notifier.cancelScheduled(notification.id);
}
