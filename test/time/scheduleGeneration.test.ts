import { HOUR_MS, MINUTE_MS } from '../../src/domain/duration';
import { getInstantMs } from '../../src/domain/localTime';
import {
  addSchedule,
  addScheduleWithUndo,
  deleteSchedule,
  editSchedule,
} from '../../src/redux/thunks/scheduleThunks';
import { deleteTask } from '../../src/redux/thunks/taskThunks';
import { undoChange } from '../../src/redux/thunks/undoThunks';
import { buildSchedule, buildTasks, TODAY } from '../factories';
import {
  readOpenTitles,
  readStoredData,
  setDeviceTime,
  startApp,
  startProcess,
} from '../fakeDevice';
import { openAppAt } from '../storeActions';

const DAILY = buildSchedule({ weekdays: [0, 1, 2, 3, 4, 5, 6] });

async function readOccurrenceDates(app) {
  return (await readStoredData(app)).openTasks.map(task => task.occurrenceDate);
}

async function deleteFirstTask(app) {
  await app.store.dispatch(deleteTask((await readStoredData(app)).openTasks[0].id));
}

test('a generated task goes to the top, due on its occurrence date', async () => {
  const app = await startApp({
    tasks: buildTasks(['Buy milk']),
    schedules: [buildSchedule({ note: 'Balcony too' })],
  });

  await openAppAt(app, '2027-01-09');

  expect((await readStoredData(app)).openTasks).toMatchObject([
    {
      title: 'Water the plants',
      note: 'Balcony too',
      source: 'schedule',
      dueDate: '2027-01-09',
      occurrenceDate: '2027-01-09',
    },
    { title: 'Buy milk' },
  ]);
});

test.each(['fetch', 'widget'])('the %s background task generates with no screen', async reason => {
  const app = await startProcess(await startApp({ schedules: [buildSchedule()] }));
  await setDeviceTime(app, getInstantMs('2027-01-09', '00:10'));

  await app.backgroundTaskService.startTask(reason);

  expect(await readOccurrenceDates(app)).toEqual(['2027-01-09']);
});

test('a new schedule includes today and no earlier date', async () => {
  const app = await startApp();

  await app.store.dispatch(addSchedule({ ...DAILY, startDate: '2026-12-01' }));

  expect(await readOccurrenceDates(app)).toEqual([TODAY]);
});

test('undoing a new schedule also removes its task for today', async () => {
  const app = await startApp();
  await app.store.dispatch(addScheduleWithUndo(DAILY));

  await app.store.dispatch(undoChange());

  expect(await readStoredData(app)).toMatchObject({ openTasks: [], schedules: [] });
});

test('a resumed schedule does not fill in the dates of its pause', async () => {
  const app = await startApp({ schedules: [{ ...DAILY, active: false }] });
  await openAppAt(app, '2027-01-20');

  await app.store.dispatch(editSchedule(DAILY.id, { active: true }));

  expect(await readOccurrenceDates(app)).toEqual(['2027-01-20']);
});

test('a paused schedule adds nothing', async () => {
  const app = await startApp({ schedules: [buildSchedule()] });
  await app.store.dispatch(editSchedule(DAILY.id, { active: false }));

  await openAppAt(app, '2027-01-20');

  expect(await readOccurrenceDates(app)).toEqual([]);
});

test('an edited rule does not fill in earlier dates', async () => {
  const app = await startApp({ schedules: [buildSchedule({ weekdays: [4] })] });
  await openAppAt(app, '2027-01-12');

  await app.store.dispatch(editSchedule(DAILY.id, { weekdays: [1, 2] }));

  expect(await readOccurrenceDates(app)).toEqual(['2027-01-12']);
});

test('an edit changes only the tasks that are generated after it', async () => {
  const app = await startApp({ schedules: [DAILY] });
  await app.store.dispatch(editSchedule(DAILY.id, { title: 'Feed the plants' }));

  await openAppAt(app, '2027-01-09');

  expect(await readOpenTitles(app)).toEqual(['Feed the plants', 'Water the plants']);
});

test.each([
  ['2027-02-01', '17:59', []],
  ['2027-02-01', '18:00', ['2027-02-01']],
  ['2027-02-03', '08:00', ['2027-02-01']],
])(
  'with addTime 18:00 on the 1st, opening on %s at %s gives %j',
  async (date, time, expectedDates) => {
    const app = await startApp({
      schedules: [buildSchedule({ frequency: 'monthly', dayOfMonth: 1, addTime: '18:00' })],
    });

    await openAppAt(app, date, time);

    expect(await readOccurrenceDates(app)).toEqual(expectedDates);
  },
);

test('only the 3 most recent of many missed occurrences are added', async () => {
  const app = await startApp({ schedules: [buildSchedule()] });

  await openAppAt(app, '2029-01-01');

  expect(await readOccurrenceDates(app)).toEqual(['2028-12-30', '2028-12-23', '2028-12-16']);
});

describe('a deleted generated task does not return', () => {
  test('after an edit of its schedule', async () => {
    const app = await startApp({ schedules: [DAILY] });
    await deleteFirstTask(app);

    await app.store.dispatch(editSchedule(DAILY.id, { addTime: '09:00' }));

    expect(await readOccurrenceDates(app)).toEqual([]);
  });

  test.each([
    ['a flight over the date line', '2027-01-07'],
    ['the clock was set far back', '2026-12-01'],
  ])('after %s', async (_description, earlierDate) => {
    const app = await startApp({ schedules: [DAILY] });
    await deleteFirstTask(app);

    await openAppAt(app, earlierDate);
    await openAppAt(app, TODAY);

    expect(await readOccurrenceDates(app)).toEqual([]);
  });
});

test('generation resumes from today after a clock that was far ahead is corrected', async () => {
  const app = await startApp({ schedules: [buildSchedule()] });
  await openAppAt(app, '2030-06-01');

  await openAppAt(app, '2027-01-09');

  expect((await readOccurrenceDates(app))[0]).toBe('2027-01-09');
});

test.each([
  ['skips in Santiago', '2027-09-05', '00:30'],
  ['repeats in Santiago', '2027-04-03', '23:30'],
  ['skips in Auckland', '2027-09-26', '02:30'],
  ['repeats in Auckland', '2027-04-04', '02:30'],
])('an addTime that daylight saving %s gives one task', async (_description, date, addTime) => {
  const startMs = getInstantMs(date, addTime) - 2 * HOUR_MS;
  const app = await startApp({
    nowMs: startMs,
    schedules: [{ ...DAILY, addTime, startDate: date }],
  });

  for (let quarterHour = 1; quarterHour <= 20; quarterHour++) {
    await setDeviceTime(app, startMs + quarterHour * 15 * MINUTE_MS);
    await app.backgroundTaskService.startTask('fetch');
  }

  expect(await readOccurrenceDates(app)).toEqual([date]);
});

test('deleting a schedule keeps its tasks', async () => {
  const app = await startApp({ schedules: [DAILY] });

  await app.store.dispatch(deleteSchedule(DAILY.id));

  expect(await readStoredData(app)).toMatchObject({
    schedules: [],
    openTasks: [{ title: 'Water the plants', source: 'schedule' }],
  });
});
