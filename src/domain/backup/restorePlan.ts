import { getLinkedTaskText } from '../linkedTaskText';
import { INITIAL_ALERT_STATE, MAX_MONITORED_COUNT, type LocationTask } from '../locationTask';
import type { Settings } from '../settings';
import type { Task } from '../task';
import {
  countItems,
  getOccurrenceKey,
  hasItems,
  type Backup,
  type BackupItems,
  type BackupLocationTask,
  type ItemCounts,
} from './backup';
import { listMissingOccurrences } from './restoredOccurrences';

/** The location tasks that are monitored in the backup and not after the restore, by cause. */
export interface UnmonitoredCounts {
  overLimitCount: number;
  noOpenTaskCount: number;
  /** Stored with monitoring off, which they keep although they get an open task back. */
  storedOffCount: number;
}

export interface RestoreSummary extends UnmonitoredCounts {
  addedCounts: ItemCounts;
  includesSettings: boolean;
}

/** The rows to insert. */
export interface RestorePlan extends BackupItems {
  locationTasks: LocationTask[];
  /** Null unless the app is empty. */
  settings: Settings | null;
  summary: RestoreSummary;
}

/** `stored` is the content of the database. The plan changes none of its items. */
export function planRestore(backup: Backup, stored: Backup): RestorePlan {
  const tasks = planTasks(backup, stored);
  const { locationTasks, ...unmonitoredCounts } = planLocationTasks(backup, stored, tasks);
  const schedules = listMissingItems(backup.schedules, stored.schedules);
  const occurrences = listMissingOccurrences(backup, stored, schedules);
  const items = { tasks, locationTasks, schedules, occurrences };

  const includesSettings = !hasItems(countItems(stored));
  const analyticsEnabled = backup.settings.analyticsEnabled && stored.settings.analyticsEnabled;
  return {
    ...items,
    settings: includesSettings ? { ...backup.settings, analyticsEnabled } : null,
    summary: { addedCounts: countItems(items), includesSettings, ...unmonitoredCounts },
  };
}

function listMissingItems<Item extends { id: string }>(items: Item[], storedItems: Item[]): Item[] {
  const storedIds = new Set(storedItems.map(item => item.id));
  return items.filter(item => !storedIds.has(item.id));
}

function planTasks(backup: Backup, stored: Backup): Task[] {
  const storedKeys = new Set(stored.tasks.map(getOccurrenceKey).filter(Boolean));
  const storedLocationTasks = new Map<string | null, BackupLocationTask>(
    stored.locationTasks.map(locationTask => [locationTask.id, locationTask]),
  );
  const idsWithLinkedTask = new Set(
    stored.tasks.filter(task => task.source === 'location').map(task => task.locationTaskId),
  );

  /** A location task has at most one linked task, which mirrors its current details. */
  function resolveLink(task: Task): Task {
    const locationTask = storedLocationTasks.get(task.locationTaskId);
    if (task.source !== 'location' || !locationTask) {
      return task;
    }
    return idsWithLinkedTask.has(locationTask.id)
      ? { ...task, source: 'manual' }
      : { ...task, ...getLinkedTaskText(locationTask) };
  }

  // Two phones that share a schedule generate the same occurrence under different task ids.
  return listMissingItems(backup.tasks, stored.tasks)
    .filter(task => !storedKeys.has(getOccurrenceKey(task)))
    .map(resolveLink);
}

function planLocationTasks(
  backup: Backup,
  stored: Backup,
  addedTasks: Task[],
): UnmonitoredCounts & { locationTasks: LocationTask[] } {
  const idsWithOpenTask = new Set(
    addedTasks.filter(task => !task.done).map(task => task.locationTaskId),
  );
  const idsToMonitor = new Set(
    backup.locationTasks
      .filter(({ id, monitoring }) => monitoring && idsWithOpenTask.has(id))
      .map(({ id }) => id),
  );
  const missing = listMissingItems(backup.locationTasks, stored.locationTasks);
  const freeSlotCount =
    MAX_MONITORED_COUNT - stored.locationTasks.filter(({ monitoring }) => monitoring).length;
  const overLimit = new Set(missing.filter(({ id }) => idsToMonitor.has(id)).slice(freeSlotCount));
  const withoutOpenTask = new Set(
    missing.filter(({ id, monitoring }) => monitoring && !idsWithOpenTask.has(id)),
  );
  const storedOff = stored.locationTasks.filter(
    ({ id, monitoring }) => !monitoring && idsToMonitor.has(id),
  );

  return {
    locationTasks: missing.map(locationTask => ({
      ...locationTask,
      ...INITIAL_ALERT_STATE,
      ...(overLimit.has(locationTask) && { monitoring: false, monitoringAutoStopped: false }),
      ...(withoutOpenTask.has(locationTask) && { monitoring: false, monitoringAutoStopped: true }),
    })),
    overLimitCount: overLimit.size,
    noOpenTaskCount: withoutOpenTask.size,
    storedOffCount: storedOff.length,
  };
}
