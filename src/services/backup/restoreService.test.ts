import { buildBackup, buildGeneratedTask, buildOccurrence } from '../../../test/backupFactories';
import {
  buildLinkedTask,
  buildLocationTask,
  buildLocationTasks,
  buildNames,
  buildSchedule,
  buildTask,
  buildTasks,
  LINKED_TASK_ID,
  LOCATION_TASK_ID,
} from '../../../test/factories';
import { readStoredData, startApp, type DeviceOptions } from '../../../test/fakeDevice';
import { expectAtomicity } from '../../../test/statementFailures';
import type { Backup } from '../../domain/backup/backup';
import { DEFAULT_SETTINGS } from '../../domain/settings';
import { restoreBackup } from '../../redux/thunks/backupThunks';

const LAST_SATURDAY = '2027-01-02';
const NEXT_SATURDAY = '2027-01-09';

const LOCATION_TASK_ITEMS = { locationTasks: [buildLocationTask()], tasks: [buildLinkedTask()] };
const ATTACHED_TASK = buildTask({ locationTaskId: LOCATION_TASK_ID });
const OVERDUE_SCHEDULE = buildSchedule({
  startDate: '2026-12-26',
  lastGeneratedDate: '2026-12-26',
});

async function restoreInto(options: DeviceOptions, backup: Partial<Backup>) {
  const app = await startApp(options);
  const summary = await app.store.dispatch(restoreBackup(buildBackup(backup)));
  return { summary, ...(await readStoredData(app)) };
}

test('adds the 4 missing tasks of 10, and none the second time', async () => {
  const tasks = buildTasks(buildNames('Task', 10));
  const { store } = await startApp({ tasks: tasks.slice(4) });

  const first = await store.dispatch(restoreBackup(buildBackup({ tasks })));
  const second = await store.dispatch(restoreBackup(buildBackup({ tasks })));

  expect([first.addedCounts.taskCount, second.addedCounts.taskCount]).toEqual([4, 0]);
});

test('leaves a task that has changed since the backup', async () => {
  const changedTask = buildTask({ title: 'Buy oat milk', done: true });

  const { doneTasks } = await restoreInto({ tasks: [changedTask] }, { tasks: [buildTask()] });

  expect(doneTasks).toEqual([changedTask]);
});

test('reports progress between the statements', async () => {
  const { store } = await startApp();
  const backup = buildBackup({ tasks: buildTasks(buildNames('Task', 1000)) });
  const onProgress = jest.fn();

  await store.dispatch(restoreBackup(backup, onProgress));

  expect(onProgress.mock.calls.flat()).toEqual([0.25, 0.5, 0.75, 1]);
});

test.each([
  ['an empty app', {}],
  ['an app with a conflicting occurrence', { schedules: [buildSchedule()] }],
])('writes all or nothing into %s, whichever statement fails', async (_name, options) => {
  const backup = buildBackup({
    settings: { ...DEFAULT_SETTINGS, accent: 'pink' },
    tasks: [
      ...buildTasks(buildNames('Task', 70)),
      buildLinkedTask(),
      buildGeneratedTask('early', NEXT_SATURDAY),
    ],
    locationTasks: [buildLocationTask()],
    schedules: [OVERDUE_SCHEDULE],
    occurrences: [buildOccurrence('early', NEXT_SATURDAY)],
  });

  await expectAtomicity(
    () => startApp(options),
    app => app.store.dispatch(restoreBackup(backup)),
  );
});

describe('settings', () => {
  const backup = { settings: { ...DEFAULT_SETTINGS, accent: 'pink' as const } };

  test('are restored into an empty app', async () => {
    expect((await restoreInto({}, backup)).settings.accent).toBe('pink');
  });

  test('are kept in an app that has a task', async () => {
    expect((await restoreInto({ tasks: [buildTask()] }, backup)).settings.accent).toBe('emerald');
  });

  test('never turn performance data on', async () => {
    const { settings } = await restoreInto({ settings: { analyticsEnabled: false } }, backup);

    expect(settings.analyticsEnabled).toBe(false);
  });
});

describe('a location task', () => {
  test('is registered', async () => {
    const { registrations } = await restoreInto({}, LOCATION_TASK_ITEMS);

    expect(registrations).toMatchObject([{ locationTaskId: LOCATION_TASK_ID, errorMessage: null }]);
  });

  test('keeps its switch on without the permission', async () => {
    const conditions = { notificationsAllowed: false };

    const { locationTasks } = await restoreInto({ conditions }, LOCATION_TASK_ITEMS);

    expect(locationTasks).toMatchObject([{ monitoring: true }]);
  });

  test.each([
    [19, true, 0],
    [20, false, 1],
  ])('beside %i monitored ones has monitoring %s', async (count, monitoring, overLimitCount) => {
    const result = await restoreInto(
      { locationTasks: buildLocationTasks(count) },
      LOCATION_TASK_ITEMS,
    );

    const restored = result.locationTasks.find(({ id }) => id === LOCATION_TASK_ID);
    expect(restored).toMatchObject({ monitoring });
    expect(result.summary).toMatchObject({ overLimitCount });
  });

  test('stops monitoring when its only open task stays detached', async () => {
    const { locationTasks, summary } = await restoreInto(
      { tasks: [buildTask()] },
      { ...LOCATION_TASK_ITEMS, tasks: [ATTACHED_TASK] },
    );

    expect(locationTasks).toMatchObject([{ monitoring: false, monitoringAutoStopped: true }]);
    expect(summary.noOpenTaskCount).toBe(1);
  });

  test('that is stored stays off when its task comes back', async () => {
    const stopped = buildLocationTask({ monitoring: false, monitoringAutoStopped: true });
    const doneTask = buildTask({ locationTaskId: LOCATION_TASK_ID, done: true });

    const result = await restoreInto(
      { locationTasks: [stopped], tasks: [doneTask] },
      LOCATION_TASK_ITEMS,
    );

    expect(result.locationTasks).toEqual([stopped]);
    expect(result.summary.storedOffCount).toBe(1);
  });

  test('that has a new linked task gets the old one as an attached task', async () => {
    const tasks = [buildLinkedTask({ id: 'new', sortOrder: 0 })];

    const { openTasks } = await restoreInto({ ...LOCATION_TASK_ITEMS, tasks }, LOCATION_TASK_ITEMS);

    expect(openTasks).toMatchObject([
      { id: LINKED_TASK_ID, source: 'manual', locationTaskId: LOCATION_TASK_ID },
      { id: 'new', source: 'location' },
    ]);
  });

  test('that was edited gives its linked task the new text', async () => {
    const locationTasks = [buildLocationTask({ details: 'Buy stamps' })];

    const { openTasks } = await restoreInto(
      { locationTasks, tasks: [ATTACHED_TASK] },
      LOCATION_TASK_ITEMS,
    );

    expect(openTasks[0]).toMatchObject({ id: LINKED_TASK_ID, title: 'Buy stamps', note: '' });
  });
});

describe('a schedule', () => {
  const schedules = [buildSchedule()];

  test('gets the task of its missed occurrence', async () => {
    const result = await restoreInto({}, { schedules: [OVERDUE_SCHEDULE] });

    expect(result.openTasks).toMatchObject([{ occurrenceDate: LAST_SATURDAY }]);
  });

  test('gets its next date', async () => {
    const result = await restoreInto({}, { schedules: [OVERDUE_SCHEDULE] });

    expect(result.schedules).toMatchObject([{ nextDate: NEXT_SATURDAY }]);
  });

  test('does not generate a task that was deleted before the backup', async () => {
    const occurrences = [buildOccurrence('deleted', LAST_SATURDAY)];

    const { openTasks } = await restoreInto({}, { schedules: [OVERDUE_SCHEDULE], occurrences });

    expect(openTasks).toEqual([]);
  });

  test('does not repeat a task that it generated between the backup and its deletion', async () => {
    const orphan = { ...buildGeneratedTask('orphan', LAST_SATURDAY), scheduleId: null };

    const { openTasks } = await restoreInto({ tasks: [orphan] }, { schedules: [OVERDUE_SCHEDULE] });

    expect(openTasks).toEqual([orphan]);
  });

  test('keeps one task for a date that both phones generated', async () => {
    const { openTasks } = await restoreInto(
      { schedules, tasks: [buildGeneratedTask('stored', LAST_SATURDAY)] },
      { schedules, tasks: [buildGeneratedTask('other', LAST_SATURDAY)] },
    );

    expect(openTasks).toMatchObject([{ id: 'stored' }]);
  });

  test('drops a pending occurrence whose date the backup has generated', async () => {
    const occurrences = [buildOccurrence('early', NEXT_SATURDAY)];

    const result = await restoreInto({ schedules }, { schedules, occurrences });

    expect(result.schedules).toMatchObject([{ nextDate: '2027-01-16' }]);
  });

  test('gives a pending occurrence a new task id when the backup uses its own', async () => {
    const { store, sqlDriver } = await startApp({ schedules });
    const query = `SELECT task_id AS id FROM occurrence WHERE occurrence_date = '${NEXT_SATURDAY}'`;
    const [{ id }] = await sqlDriver.execute<{ id: string }>(query);

    await store.dispatch(restoreBackup(buildBackup({ tasks: [buildTask({ id })] })));

    expect(await sqlDriver.execute(query)).toEqual([{ id: expect.not.stringMatching(id) }]);
  });
});
