import type { AlertConditions } from '../src/domain/alertConditions';
import type { GeofenceTransition } from '../src/domain/geofenceTransition';
import { getInstantMs } from '../src/domain/localTime';
import {
  createLocationTaskDraft,
  INITIAL_ALERT_STATE,
  type LocationTask,
} from '../src/domain/locationTask';
import type { Schedule } from '../src/domain/schedule';
import type { Task } from '../src/domain/task';

/** A Friday. */
export const TODAY = '2027-01-08';
/** 10:00 on `TODAY`, in the time zone of the test run. */
export const NOW = getInstantMs(TODAY, '10:00');

export const LOCATION_TASK_ID = 'location-task-1';
export const LINKED_TASK_ID = `linked:${LOCATION_TASK_ID}`;

export const POST_OFFICE_POINT = { latitude: 51.5, longitude: -0.12 };
export const INSIDE_POSITION = { ...POST_OFFICE_POINT, accuracyM: 10 };
/** 3.3 km north of `POST_OFFICE_POINT`. */
export const OUTSIDE_POSITION = { latitude: 51.53, longitude: -0.12, accuracyM: 10 };

export function buildTask(overrides: Partial<Task> = {}): Task {
  return {
    id: 'task-1',
    title: 'Buy milk',
    note: '',
    done: false,
    doneAt: overrides.done ? NOW : null,
    dueDate: null,
    reminderTime: null,
    reminderSnoozedUntil: null,
    sortOrder: 0,
    source: 'manual',
    scheduleId: null,
    locationTaskId: null,
    occurrenceDate: null,
    createdAt: NOW,
    updatedAt: NOW,
    ...overrides,
  };
}

/** Builds one task per title, in list order. Each title is also its task's id. */
export function buildTasks(titles: string[], overrides: Partial<Task> = {}): Task[] {
  return titles.map((title, index) =>
    buildTask({ id: title, title, sortOrder: index, ...overrides }),
  );
}

/** Returns "<prefix> 1" to "<prefix> <nameCount>". */
export function buildNames(prefix: string, nameCount: number): string[] {
  return Array.from({ length: nameCount }, (_, index) => `${prefix} ${index + 1}`);
}

export function buildLocationTask(overrides: Partial<LocationTask> = {}): LocationTask {
  return {
    ...createLocationTaskDraft(POST_OFFICE_POINT, 'Post Office'),
    ...INITIAL_ALERT_STATE,
    id: LOCATION_TASK_ID,
    details: 'Collect parcel\nBring photo ID',
    insideState: 'outside',
    monitoringAutoStopped: false,
    createdAt: NOW,
    updatedAt: NOW,
    ...overrides,
  };
}

/** Builds "Place 1" to "Place <count>", 1.1 km apart. Each name is also its location task's id. */
export function buildLocationTasks(
  count: number,
  overrides: Partial<LocationTask> = {},
): LocationTask[] {
  return buildNames('Place', count).map((placeName, index) =>
    buildLocationTask({
      id: placeName,
      placeName,
      details: '',
      latitude: 48 + index / 100,
      ...overrides,
    }),
  );
}

/** Builds the linked task of the default location task. */
export function buildLinkedTask(overrides: Partial<Task> = {}): Task {
  return buildTask({
    id: LINKED_TASK_ID,
    title: 'Collect parcel',
    note: 'Bring photo ID',
    source: 'location',
    locationTaskId: LOCATION_TASK_ID,
    sortOrder: -1,
    ...overrides,
  });
}

export function buildSchedule(overrides: Partial<Schedule> = {}): Schedule {
  return {
    id: 'schedule-1',
    title: 'Water the plants',
    note: '',
    frequency: 'weekly',
    weekdays: [6],
    dayOfMonth: 1,
    month: null,
    interval: 1,
    startDate: TODAY,
    addTime: '00:00',
    active: true,
    notify: false,
    lastGeneratedDate: null,
    createdAt: NOW,
    ...overrides,
  };
}

export function buildTransition(overrides: Partial<GeofenceTransition> = {}): GeofenceTransition {
  return { locationTaskId: LOCATION_TASK_ID, type: 'enter', occurredAt: NOW, ...overrides };
}

export function buildConditions(overrides: Partial<AlertConditions> = {}): AlertConditions {
  return {
    locationAccess: 'always',
    preciseLocation: true,
    locationServicesEnabled: true,
    geofencingAvailable: true,
    notificationsAllowed: true,
    alertChannel: 'audible',
    backgroundRestricted: false,
    exactAlarmsAllowed: true,
    ...overrides,
  };
}
