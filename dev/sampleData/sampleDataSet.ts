import { addDays, getWeekday } from '../../src/domain/calendarDate';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/duration';
import { getLocalDate } from '../../src/domain/localTime';
import type { LocationTask } from '../../src/domain/locationTask';
import type { Schedule } from '../../src/domain/schedule';
import type { Task } from '../../src/domain/task';
import type { TransitionLogEntry } from '../../src/domain/transitionLog';
import { buildLocationTask, buildSchedule, buildTask } from '../../test/factories';
import type { DataSet } from './DataSet';
import { SHOP_POINTS } from './samplePlaces';

const LOCATION_TASKS: (Partial<LocationTask> & { placeName: keyof typeof SHOP_POINTS })[] = [
  {
    id: 'post-office',
    placeName: 'Post Office',
    details: 'Collect parcel\nBring photo ID',
    radiusM: 200,
  },
  {
    id: 'pharmacy',
    placeName: 'Pharmacy',
    details: 'Pick up prescription',
    monitoring: false,
    monitoringAutoStopped: true,
  },
  { id: 'hardware', placeName: 'Hardware Store', details: 'Buy light bulbs', monitoring: false },
];

function listSchedules(today: string): Partial<Schedule>[] {
  return [
    { id: 'bins', title: 'Take the bins out', weekdays: [getWeekday(today)] },
    { id: 'plants', title: 'Water the plants', weekdays: [getWeekday(addDays(today, 1))] },
    { id: 'rent', title: 'Pay rent', frequency: 'monthly', dayOfMonth: 25 },
    { id: 'insurance', title: 'Renew car insurance', frequency: 'yearly', month: 4, dayOfMonth: 1 },
    { id: 'lawn', title: 'Mow the lawn', weekdays: [0], interval: 2, active: false },
  ];
}

function listTasks(today: string): Partial<Task>[] {
  return [
    { title: 'Buy milk' },
    {
      title: 'Collect parcel',
      note: 'Bring photo ID',
      source: 'location',
      locationTaskId: 'post-office',
    },
    {
      title: 'Take the bins out',
      source: 'schedule',
      scheduleId: 'bins',
      occurrenceDate: today,
      dueDate: today,
    },
    { title: 'Renew passport', note: 'Photos are in the desk drawer', dueDate: addDays(today, -1) },
    { title: 'Book the dentist', dueDate: addDays(today, 4) },
    { title: 'Pick up prescription', done: true, source: 'location', locationTaskId: 'pharmacy' },
    { title: 'Buy light bulbs', done: true, source: 'location', locationTaskId: 'hardware' },
  ];
}

function buildLogEntries(alertAt: number): TransitionLogEntry[] {
  const entries = [
    { type: 'enter', outcome: 'alerted', relatedAt: null },
    { type: 'exit', outcome: 'opposite-direction', relatedAt: null },
    { type: 'enter', outcome: 'cooldown', relatedAt: alertAt },
    { type: 'exit', outcome: 'opposite-direction', relatedAt: null },
  ] as const;
  return entries.map((entry, index) => ({
    ...entry,
    id: `transition-${index}`,
    locationTaskId: 'post-office',
    occurredAt: alertAt + index * 3 * MINUTE_MS,
  }));
}

export function buildSampleDataSet(nowMs: number): DataSet {
  const today = getLocalDate(nowMs);
  const createdAt = nowMs - 4 * DAY_MS;
  const timestamps = { createdAt, updatedAt: createdAt };
  return {
    locationTasks: LOCATION_TASKS.map(fields =>
      buildLocationTask({
        ...timestamps,
        ...SHOP_POINTS[fields.placeName],
        radiusM: 100,
        ...fields,
      }),
    ),
    schedules: listSchedules(today).map(fields =>
      buildSchedule({
        createdAt,
        startDate: addDays(today, -28),
        lastGeneratedDate: today,
        ...fields,
      }),
    ),
    tasks: listTasks(today).map((fields, index) =>
      buildTask({
        ...timestamps,
        id: `task-${index}`,
        sortOrder: index,
        doneAt: fields.done ? nowMs - HOUR_MS : null,
        ...fields,
      }),
    ),
    logEntries: buildLogEntries(nowMs - 48 * MINUTE_MS),
  };
}
