import { insertLocationTasks } from '../../src/db/repositories/locationTaskRepository';
import { insertSchedules } from '../../src/db/repositories/scheduleRepository';
import { insertTasks, listOpenTasks } from '../../src/db/repositories/taskRepository';
import { HOUR_MS } from '../../src/domain/duration';
import { getInstantMs } from '../../src/domain/localTime';
import {
  buildLinkedTask,
  buildLocationTasks,
  buildSchedule,
  buildTask,
  NOW,
  TODAY,
} from '../factories';
import { createFakeAndroidDevice } from './FakeAndroidDevice';

const SATURDAY = '2027-01-09';

let device;

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW, doNotFake: ['nextTick', 'setImmediate'] });
  device = await createFakeAndroidDevice();
});

function runBackgroundFetch() {
  return device
    .startProcess()
    .runHeadlessTask('BackgroundFetch', { taskId: 'fetch', timeout: false });
}

test('background fetch generates a due task once', async () => {
  await insertSchedules(device.sql, [buildSchedule({ title: 'Water the plants', weekdays: [6] })]);
  await runBackgroundFetch();
  jest.setSystemTime(getInstantMs(SATURDAY, '00:10'));

  await runBackgroundFetch();
  await runBackgroundFetch();

  expect(await listOpenTasks(device.sql)).toMatchObject([
    { title: 'Water the plants', occurrenceDate: SATURDAY },
  ]);
});

test('geofencesLost registers every region again', async () => {
  const locationTasks = buildLocationTasks(3);
  await insertLocationTasks(device.sql, locationTasks);
  await insertTasks(
    device.sql,
    locationTasks.map(({ id }) => buildLinkedTask({ id, locationTaskId: id })),
  );
  await runBackgroundFetch();
  device.geofence.regionIds.clear();

  await device.runBackgroundTask('geofencesLost');

  expect([...device.geofence.regionIds].sort()).toEqual(['Place 1', 'Place 2', 'Place 3']);
});

test('timeChange moves a reminder to its time on the local clock', async () => {
  await insertTasks(device.sql, [buildTask({ dueDate: TODAY, reminderTime: '14:00' })]);
  await runBackgroundFetch();
  // Jest cannot change the time zone, so the alarm is shifted to where another zone would put it.
  device.notifee.triggers.get('task:task-1').trigger.timestamp += 5 * HOUR_MS;

  await device.runBackgroundTask('timeChange');

  expect([...device.notifee.triggers.values()]).toMatchObject([
    { trigger: { timestamp: getInstantMs(TODAY, '14:00') } },
  ]);
});
