import { buildTask, NOW } from '../../../test/factories';
import { allowLoggedErrors, startApp, type TestApp } from '../../../test/fakeDevice';
import { insertTasks } from '../../db/repositories/taskRepository';
import { parseBackup } from '../../domain/backup/parseBackup';
import { parseSnapshotFileNames } from '../../domain/backup/snapshot';
import { DAY_MS } from '../../domain/duration';
import { selectDatabaseFailure } from '../../redux/slices/appSlice';
import { saveDailySnapshot } from '../../redux/thunks/backupThunks';
import { openApp } from '../../redux/thunks/lifecycleThunks';

function startAppWithTask() {
  return startApp({ tasks: [buildTask()] });
}

function addTask(app: TestApp, id = 'added') {
  return insertTasks(app.sqlDriver, [buildTask({ id })]);
}

function openAppOnDay(app: TestApp, dayOffset: number) {
  app.clock.setNowMs(NOW + dayOffset * DAY_MS);
  return app.store.dispatch(openApp());
}

async function addTaskOnDays(app: TestApp, dayOffsets: number[]) {
  for (const dayOffset of dayOffsets) {
    await addTask(app, `day ${dayOffset}`);
    await openAppOnDay(app, dayOffset);
  }
}

/** The task count of each snapshot, the latest first. */
function listTaskCounts({ snapshotDirectory }: TestApp) {
  const snapshots = parseSnapshotFileNames([...snapshotDirectory.files.keys()]);
  return snapshots.map(snapshot => snapshot.taskCount);
}

test('saves a snapshot in the backup format when the app opens', async () => {
  const app = await startAppWithTask();

  const [text] = app.snapshotDirectory.files.values();

  expect(parseBackup(text).tasks).toEqual([buildTask()]);
});

test('saves data entered on the first day at the next background fetch', async () => {
  const app = await startApp();
  await addTask(app);

  await app.backgroundTaskService.startTask('fetch');

  expect(listTaskCounts(app)).toEqual([1]);
});

test('saves one snapshot a day', async () => {
  const app = await startAppWithTask();

  await addTaskOnDays(app, [0, 1]);

  expect(listTaskCounts(app)).toEqual([3, 1]);
});

test('saves none while the data is unchanged', async () => {
  const app = await startAppWithTask();

  await openAppOnDay(app, 1);

  expect(listTaskCounts(app)).toEqual([1]);
});

test('keeps one marker however many days the data is unchanged', async () => {
  const app = await startAppWithTask();

  await openAppOnDay(app, 1);
  await openAppOnDay(app, 2);

  expect([...app.snapshotDirectory.files.keys()].slice(1)).toEqual(['unchanged-2027-01-10']);
});

test.each([
  ['a snapshot', 0],
  ['finding no change', 1],
])('only lists the directory for the rest of the day after %s', async (_name, dayOffset) => {
  const app = await startAppWithTask();
  await openAppOnDay(app, dayOffset);
  const execute = jest.spyOn(app.sqlDriver, 'execute');
  const readTextFile = jest.spyOn(app.snapshotDirectory, 'readTextFile');

  await app.store.dispatch(saveDailySnapshot());

  expect(execute).not.toHaveBeenCalled();
  expect(readTextFile).not.toHaveBeenCalled();
});

test('keeps the last 7', async () => {
  const app = await startAppWithTask();

  await addTaskOnDays(app, [1, 2, 3, 4, 5, 6, 7, 8]);

  expect(listTaskCounts(app)).toEqual([9, 8, 7, 6, 5, 4, 3]);
});

test('saves no snapshot of an emptied app', async () => {
  const app = await startAppWithTask();
  await app.sqlDriver.execute('DELETE FROM task');

  await openAppOnDay(app, 1);

  expect(listTaskCounts(app)).toEqual([1]);
});

test('keeps the latest snapshots after a week with the clock a year ahead', async () => {
  const app = await startAppWithTask();
  await addTaskOnDays(app, [366, 367, 368, 369, 370, 371, 372]);

  await addTaskOnDays(app, [8, 9]);

  expect(listTaskCounts(app)).toEqual([10, 9, 8, 7, 6, 5, 4]);
});

test('saves unchanged data again when the latest snapshot cannot be read', async () => {
  allowLoggedErrors();
  const app = await startAppWithTask();
  jest.spyOn(app.snapshotDirectory, 'readTextFile').mockRejectedValue(new Error('I/O error'));

  await openAppOnDay(app, 1);

  expect(listTaskCounts(app)).toEqual([1, 1]);
});

test('writes once when two runs overlap', async () => {
  const app = await startApp();
  await addTask(app);
  const writeTextFile = jest.spyOn(app.snapshotDirectory, 'writeTextFile');

  await Promise.all([saveDailySnapshot(), saveDailySnapshot()].map(run => app.store.dispatch(run)));

  expect(writeTextFile).toHaveBeenCalledTimes(1);
});

describe('a failed write of the 8th snapshot', () => {
  async function failEighthSnapshot() {
    allowLoggedErrors();
    const app = await startAppWithTask();
    await addTaskOnDays(app, [1, 2, 3, 4, 5, 6]);
    jest.spyOn(app.snapshotDirectory, 'writeTextFile').mockRejectedValue(new Error('Disk full'));
    await addTaskOnDays(app, [7]);
    return app;
  }

  test('keeps all 7 snapshots', async () => {
    const app = await failEighthSnapshot();

    expect(listTaskCounts(app)).toEqual([7, 6, 5, 4, 3, 2, 1]);
  });

  test('is not a database failure', async () => {
    const app = await failEighthSnapshot();

    expect(selectDatabaseFailure(app.store.getState())).toBeNull();
  });
});
