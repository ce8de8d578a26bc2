import { screen } from '@testing-library/react-native';
import { addSnapshot, buildBackup, buildPickedFile } from '../../../test/backupFactories';
import {
  buildLinkedTask,
  buildLocationTask,
  buildTasks,
  LOCATION_TASK_ID,
} from '../../../test/factories';
import {
  allowLoggedErrors,
  createFakeDevice,
  readOpenTitles,
  readStoredData,
} from '../../../test/fakeDevice';
import { closeApp, enterForeground, launchApp, pressButton } from '../../../test/renderApp';

const DAMAGED_PAGE = Buffer.alloc(4096, 0xff);
const BACKUP = buildBackup({ tasks: buildTasks(['Milk', 'Eggs']) });

/** Overwrites the first page of the task table. */
async function createCorruptDevice(snapshots = [BACKUP]) {
  const device = await createFakeDevice({ tasks: BACKUP.tasks });
  const [{ rootpage }] = await device.sqlDriver.execute<{ rootpage: number }>(
    "SELECT rootpage FROM sqlite_master WHERE name = 'task'",
  );
  const fileBytes = device.sqlDriver.exportFile();
  fileBytes.set(DAMAGED_PAGE, (rootpage - 1) * DAMAGED_PAGE.length);
  device.sqlDriver.replaceFile(fileBytes);
  snapshots.forEach(snapshot => addSnapshot(device, snapshot));
  return device;
}

function hasDamagedPage(fileBytes: Uint8Array) {
  return Buffer.from(fileBytes).includes(DAMAGED_PAGE);
}

function queryListTab() {
  return screen.queryByRole('tab', { name: 'List' });
}

beforeEach(allowLoggedErrors);

describe('a database that does not open', () => {
  async function launchLockedApp() {
    const device = await createFakeDevice({ tasks: BACKUP.tasks });
    device.sqlDriver.onStatement = () => {
      throw new Error('database is locked');
    };
    return launchApp(device);
  }

  test('shows an error instead of the list', async () => {
    await launchLockedApp();

    expect(screen.getByText('Your list didn’t open')).toBeOnTheScreen();
    expect(queryListTab()).toBeNull();
  });

  test('says so when Retry fails too', async () => {
    await launchLockedApp();

    await pressButton('Retry');

    expect(screen.getByText('It still won’t open')).toBeOnTheScreen();
  });

  test('opens on Retry once the fault is gone', async () => {
    const app = await launchLockedApp();
    app.sqlDriver.onStatement = () => {};

    await pressButton('Retry');

    expect(queryListTab()).toBeOnTheScreen();
  });
});

test('a database of a newer version asks for an update', async () => {
  const device = await createFakeDevice();
  await device.sqlDriver.execute('PRAGMA user_version = 99');

  await launchApp(device);

  expect(screen.getByText('Update Waylist to open your list')).toBeOnTheScreen();
});

test('a database of a newer version offers only Retry', async () => {
  const device = await createFakeDevice();
  await device.sqlDriver.execute('PRAGMA user_version = 99');

  await launchApp(device);

  expect(screen.getByRole('button')).toHaveAccessibleName('Retry');
});

describe('a corrupt database', () => {
  test('stays in place after Retry', async () => {
    const app = await launchApp(await createCorruptDevice());

    await pressButton('Retry');

    expect(hasDamagedPage(app.sqlDriver.exportFile())).toBe(true);
  });

  test('is replaced by the latest snapshot', async () => {
    const older = buildBackup({ tasks: buildTasks(['Tea']) });
    const app = await launchApp(await createCorruptDevice([older, BACKUP]));

    await pressButton('Restore this snapshot');

    expect(queryListTab()).toBeOnTheScreen();
    expect(await readOpenTitles(app)).toEqual(['Milk', 'Eggs']);
  });

  test('is kept after a recovery', async () => {
    const app = await launchApp(await createCorruptDevice());

    await pressButton('Restore this snapshot');

    expect(app.sqlDriver.archivedFiles.map(hasDamagedPage)).toEqual([true]);
  });

  test('is replaced by an older snapshot when the latest is damaged', async () => {
    const device = await createCorruptDevice();
    const fileName = addSnapshot(device, buildBackup({ tasks: buildTasks(['Tea']) }));
    device.snapshotDirectory.files.set(fileName, '{"app": "Way');
    await launchApp(device);

    await pressButton('Restore this snapshot');

    expect(await readOpenTitles(device)).toEqual(['Milk', 'Eggs']);
  });

  test('is replaced by a backup file', async () => {
    const app = await launchApp(await createCorruptDevice([]));
    app.fileDialogs.pickedFile = buildPickedFile(BACKUP);

    await pressButton('Choose a backup file');
    await pressButton('Restore');

    expect(await readOpenTitles(app)).toEqual(['Milk', 'Eggs']);
  });

  test('says why a chosen file is invalid', async () => {
    const app = await launchApp(await createCorruptDevice([]));
    app.fileDialogs.pickedFile = buildPickedFile(buildBackup({ tasks: buildTasks(['A', 'A']) }));

    await pressButton('Choose a backup file');

    expect(screen.getByText(/have the same ID/)).toBeOnTheScreen();
  });

  test('is not replaced by an invalid file', async () => {
    const app = await launchApp(await createCorruptDevice([]));
    app.fileDialogs.pickedFile = buildPickedFile(buildBackup({ tasks: buildTasks(['A', 'A']) }));

    await pressButton('Choose a backup file');

    expect(app.sqlDriver.archivedFiles).toEqual([]);
  });

  test('is followed by the list after starting empty', async () => {
    await launchApp(await createCorruptDevice());

    await pressButton('Start empty');
    await pressButton('Start again');

    expect(queryListTab()).toBeOnTheScreen();
  });

  test('is kept after starting empty', async () => {
    const app = await launchApp(await createCorruptDevice());

    await pressButton('Start empty');
    await pressButton('Start again');

    expect(app.sqlDriver.archivedFiles.map(hasDamagedPage)).toEqual([true]);
  });

  test('leaves only the recovered regions registered', async () => {
    const backup = buildBackup({
      locationTasks: [buildLocationTask()],
      tasks: [buildLinkedTask()],
    });
    const app = await launchApp(await createCorruptDevice([backup]));
    await app.geofenceService.register(buildLocationTask({ id: 'lost' }));

    await pressButton('Restore this snapshot');

    expect([...app.geofenceService.regions.keys()]).toEqual([LOCATION_TASK_ID]);
  });

  test('leaves performance data off, since its setting cannot be read', async () => {
    const app = await launchApp(await createCorruptDevice());

    await pressButton('Restore this snapshot');

    expect((await readStoredData(app)).settings.analyticsEnabled).toBe(false);
  });

  test('reports a recovery for which the disk has no room', async () => {
    const app = await launchApp(await createCorruptDevice());
    jest.spyOn(app.snapshotDirectory, 'writeTextFile').mockRejectedValue(new Error('ENOSPC'));

    await pressButton('Restore this snapshot');

    expect(screen.getByText('That didn’t work')).toBeOnTheScreen();
  });

  test('stays in place when the disk has no room for the recovery', async () => {
    const app = await launchApp(await createCorruptDevice());
    jest.spyOn(app.snapshotDirectory, 'writeTextFile').mockRejectedValue(new Error('ENOSPC'));

    await pressButton('Restore this snapshot');

    expect(hasDamagedPage(app.sqlDriver.exportFile())).toBe(true);
  });

  test('is recovered once, so that a list emptied later stays empty', async () => {
    const app = await launchApp(await createCorruptDevice());
    await pressButton('Restore this snapshot');
    await app.sqlDriver.execute('DELETE FROM task');

    await enterForeground(app);

    expect(await readOpenTitles(app)).toEqual([]);
  });
});

describe('a recovery that stops after archiving the file', () => {
  async function startFailingRecovery() {
    const app = await launchApp(await createCorruptDevice());
    app.sqlDriver.onStatement = statement => {
      if (statement.startsWith('INSERT INTO task ')) {
        throw new Error('database or disk is full');
      }
    };
    await pressButton('Restore this snapshot');
    await pressButton('OK');
    return app;
  }

  test('can be repeated', async () => {
    const app = await startFailingRecovery();
    app.sqlDriver.setWritesFailing(false);

    await pressButton('Restore this snapshot');

    expect(await readOpenTitles(app)).toEqual(['Milk', 'Eggs']);
  });

  test('finishes at the next start', async () => {
    const app = await startFailingRecovery();
    closeApp(app);
    app.sqlDriver.setWritesFailing(false);

    await launchApp(app);

    expect(await readOpenTitles(app)).toEqual(['Milk', 'Eggs']);
  });

  test('returns to the error screen while it cannot finish', async () => {
    const app = await startFailingRecovery();
    closeApp(app);

    await launchApp(app);

    expect(screen.getByRole('button', { name: 'Restore this snapshot' })).toBeOnTheScreen();
  });
});
