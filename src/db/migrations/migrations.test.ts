import {
  buildLinkedTask,
  buildLocationTask,
  buildLocationTasks,
  buildSchedule,
  buildTask,
  buildTasks,
  TODAY,
} from '../../../test/factories';
import { createFakeDevice, readStoredData } from '../../../test/fakeDevice';
import { DEFAULT_SETTINGS } from '../../domain/settings';

test('a new database holds the default settings', async () => {
  const device = await createFakeDevice({ tasks: [] });

  expect((await readStoredData(device)).settings).toEqual(DEFAULT_SETTINGS);
});

test.each([
  ['a blank title', { tasks: [buildTask({ title: ' ' })] }],
  ['a title of 201 characters', { tasks: [buildTask({ title: 'a'.repeat(201) })] }],
  ['a note of 1,001 characters', { tasks: [buildTask({ note: 'a'.repeat(1001) })] }],
  ['a done task with no doneAt', { tasks: [buildTask({ done: true, doneAt: null })] }],
  ['a reminder with no due date', { tasks: [buildTask({ reminderTime: '09:00' })] }],
  ['a reference to a missing row', { tasks: [buildTask({ locationTaskId: 'missing' })] }],
  [
    'a place name of 101 characters',
    { locationTasks: [buildLocationTask({ placeName: 'a'.repeat(101) })] },
  ],
  ['a radius of 49 m', { locationTasks: [buildLocationTask({ radiusM: 49 })] }],
  ['a radius of 2,001 m', { locationTasks: [buildLocationTask({ radiusM: 2001 })] }],
  ['a fractional radius', { locationTasks: [buildLocationTask({ radiusM: 150.5 })] }],
  ['a latitude of 91', { locationTasks: [buildLocationTask({ latitude: 91 })] }],
  [
    'a second linked task',
    {
      locationTasks: [buildLocationTask()],
      tasks: [buildLinkedTask(), buildLinkedTask({ id: 'second' })],
    },
  ],
  ['a weekly schedule with no weekday', { schedules: [buildSchedule({ weekdays: [] })] }],
  ['weekday 7', { schedules: [buildSchedule({ weekdays: [7] })] }],
  ['day 32', { schedules: [buildSchedule({ dayOfMonth: 32 })] }],
  [
    'a second task for one occurrence',
    {
      schedules: [buildSchedule()],
      tasks: buildTasks(['First', 'Second'], { scheduleId: 'schedule-1', occurrenceDate: TODAY }),
    },
  ],
])('the schema refuses %s', async (_description, seedData) => {
  await expect(createFakeDevice(seedData)).rejects.toThrow('constraint failed');
});

test('the schema refuses a 21st monitored location task', async () => {
  await expect(createFakeDevice({ locationTasks: buildLocationTasks(21) })).rejects.toThrow(
    'at most 20 rows',
  );
});
