import { addDays } from '../../src/domain/calendarDate';
import { HOUR_MS } from '../../src/domain/duration';
import { getInstantMs, getLocalDateTime } from '../../src/domain/localTime';
import { editSchedule } from '../../src/redux/thunks/scheduleThunks';
import { editSettings } from '../../src/redux/thunks/settingsThunks';
import { addTask, deleteTask, editTask, setTaskDone } from '../../src/redux/thunks/taskThunks';
import { buildNames, buildSchedule, buildTask, TODAY } from '../factories';
import { killProcess, readStoredData, setDeviceTime, startApp, startProcess } from '../fakeDevice';
import { advanceDeviceTime, openAppAt, respondToNotification } from '../storeActions';

const DENTIST = buildTask({ title: 'Dentist', dueDate: TODAY, reminderTime: '14:00' });
const SATURDAY_SCHEDULE = buildSchedule({ addTime: '08:00', notify: true });

async function listScheduledTimes(app) {
  return (await app.notifier.listScheduled()).map(({ fireAt }) => getLocalDateTime(fireAt)).sort();
}

/** Lets the time pass with the process dead, then starts one with no screen. */
async function startProcessAt(app, date, time) {
  killProcess(app);
  await setDeviceTime(app, getInstantMs(date, time));
  return startProcess(app);
}

describe('the reminder of a task', () => {
  test('fires once with the app closed', async () => {
    const app = await startProcessAt(await startApp({ tasks: [DENTIST] }), TODAY, '14:00');

    await openAppAt(app, TODAY, '14:05');

    expect(app.notifier.posted).toMatchObject([
      { title: 'Dentist', fireAt: getInstantMs(TODAY, '14:00') },
    ]);
  });

  test.each([
    ['completing', setTaskDone(DENTIST.id, true), []],
    ['deleting', deleteTask(DENTIST.id), []],
    ['removing the time', editTask(DENTIST.id, { reminderTime: null }), []],
    ['choosing a past time', editTask(DENTIST.id, { reminderTime: '09:00' }), []],
    [
      'choosing another date',
      editTask(DENTIST.id, { dueDate: '2027-02-03' }),
      ['2027-02-03 14:00'],
    ],
  ])('follows %s', async (_description, thunk, expectedTimes) => {
    const app = await startApp({ tasks: [DENTIST] });

    await app.store.dispatch(thunk);

    expect(await listScheduledTimes(app)).toEqual(expectedTimes);
  });

  test('takes a sound that is chosen after it was scheduled', async () => {
    const app = await startApp({ tasks: [DENTIST] });

    await app.store.dispatch(editSettings({ soundId: 'harp' }));

    expect(await app.notifier.listScheduled()).toMatchObject([{ soundId: 'harp' }]);
  });

  test('is not scheduled again by an unrelated commit', async () => {
    const app = await startApp({ tasks: [DENTIST] });
    const scheduleSpy = jest.spyOn(app.notifier, 'schedule');

    await app.store.dispatch(addTask({ title: 'Buy milk' }));

    expect(scheduleSpy).not.toHaveBeenCalled();
  });

  test('completes the task on Done', async () => {
    const app = await startProcessAt(await startApp({ tasks: [DENTIST] }), TODAY, '14:00');

    await respondToNotification(app, 'done');

    expect(await readStoredData(app)).toMatchObject({ openTasks: [], doneCount: 1 });
  });

  test('fires again an hour after Snooze', async () => {
    const app = await startProcessAt(await startApp({ tasks: [DENTIST] }), TODAY, '14:10');

    await respondToNotification(app, 'snooze');

    expect(await listScheduledTimes(app)).toEqual([`${TODAY} 15:10`]);
  });

  test('drops its snooze when its time is edited', async () => {
    const app = await startProcessAt(await startApp({ tasks: [DENTIST] }), TODAY, '14:10');
    await respondToNotification(app, 'snooze');

    await app.store.dispatch(editTask(DENTIST.id, { reminderTime: '18:00' }));

    expect(await listScheduledTimes(app)).toEqual([`${TODAY} 18:00`]);
  });

  test('is removed from the display when it is moved to a later date', async () => {
    const app = await startProcessAt(await startApp({ tasks: [DENTIST] }), TODAY, '14:10');

    await app.store.dispatch(editTask(DENTIST.id, { dueDate: '2027-02-03' }));

    expect(await app.notifier.listDisplayed()).toEqual([]);
  });

  test('is posted by background fetch if the system has dropped its alarm', async () => {
    const app = await startApp({ tasks: [DENTIST] });
    app.clock.setNowMs(getInstantMs(TODAY, '14:20'));

    await app.backgroundTaskService.startTask('fetch');

    expect(app.notifier.posted).toMatchObject([{ title: 'Dentist' }]);
  });

  test('comes back after a device restart', async () => {
    const app = await startProcess(await startApp({ tasks: [DENTIST] }));
    app.notifier.scheduled.clear();

    await app.backgroundTaskService.startTask('geofencesLost');

    expect(await listScheduledTimes(app)).toEqual([`${TODAY} 14:00`]);
  });

  test('survives a commit made while its alarm is late', async () => {
    const app = await startApp({ tasks: [DENTIST] });
    app.clock.setNowMs(getInstantMs(TODAY, '14:03'));

    await app.store.dispatch(addTask({ title: 'Buy milk' }));

    expect(await listScheduledTimes(app)).toEqual([`${TODAY} 14:00`]);
  });

  test('is posted once if a change of the clock jumps over it', async () => {
    const app = await startApp({ tasks: [DENTIST] });
    app.clock.setNowMs(getInstantMs(TODAY, '16:00'));

    await app.backgroundTaskService.startTask('timeChange');

    expect(app.notifier.posted).toHaveLength(1);
    expect(await listScheduledTimes(app)).toEqual([]);
  });
});

describe('with more than 40 reminders', () => {
  const tasks = buildNames('Task', 45).map((id, index) =>
    buildTask({ id, dueDate: addDays(TODAY, index), reminderTime: '14:00' }),
  );
  const times = tasks.map(({ dueDate }) => `${dueDate} 14:00`);

  test('the nearest 40 are scheduled', async () => {
    const app = await startApp({ tasks });

    expect(await listScheduledTimes(app)).toEqual(times.slice(0, 40));
  });

  test('background fetch schedules the next one after one has fired', async () => {
    const app = await startApp({ tasks });
    await advanceDeviceTime(app, 5 * HOUR_MS);

    await app.backgroundTaskService.startTask('fetch');

    expect(await listScheduledTimes(app)).toEqual(times.slice(1, 41));
  });
});

describe('a schedule that notifies', () => {
  test('fires once, though its task is generated later', async () => {
    const app = await startProcessAt(
      await startApp({ schedules: [SATURDAY_SCHEDULE] }),
      '2027-01-09',
      '08:00',
    );

    await openAppAt(app, '2027-01-09', '08:30');

    expect(app.notifier.posted).toMatchObject([{ title: 'Water the plants' }]);
  });

  test('gives exactly one done task on Done', async () => {
    const app = await startProcessAt(
      await startApp({ schedules: [SATURDAY_SCHEDULE] }),
      '2027-01-09',
      '08:00',
    );

    await respondToNotification(app, 'done');
    await openAppAt(app, '2027-01-09');

    expect(await readStoredData(app)).toMatchObject({ openTasks: [], doneCount: 1 });
  });

  test('fires again an hour after Snooze', async () => {
    const app = await startProcessAt(
      await startApp({ schedules: [SATURDAY_SCHEDULE] }),
      '2027-01-09',
      '08:00',
    );

    await respondToNotification(app, 'snooze');

    expect((await listScheduledTimes(app))[0]).toBe('2027-01-09 09:00');
  });

  test('is silent while paused', async () => {
    const app = await startApp({ schedules: [SATURDAY_SCHEDULE] });

    await app.store.dispatch(editSchedule(SATURDAY_SCHEDULE.id, { active: false }));

    expect(await listScheduledTimes(app)).toEqual([]);
  });
});
