import { fireEvent, screen } from '@testing-library/react-native';
import { addSnapshot, buildBackup, buildPickedFile } from '../../../test/backupFactories';
import {
  buildLinkedTask,
  buildLocationTask,
  buildLocationTasks,
  buildNames,
  buildSchedule,
  buildTasks,
  NOW,
} from '../../../test/factories';
import {
  allowLoggedErrors,
  createFakeDevice,
  readOpenTitles,
  type DeviceOptions,
} from '../../../test/fakeDevice';
import { launchApp, openTab, performAction, pressButton } from '../../../test/renderApp';
import { MONITORING_MESSAGES } from '../../components/feedback/monitoringMessages';
import type { Backup } from '../../domain/backup/backup';
import { DAY_MS } from '../../domain/duration';

const TASKS = buildTasks(['Milk', 'Eggs', 'Bread']);
const LOCATION_TASK_ITEMS = { locationTasks: [buildLocationTask()], tasks: [buildLinkedTask()] };

async function openBackupPage(options?: DeviceOptions, snapshots: Backup[] = []) {
  const device = await createFakeDevice(options);
  snapshots.forEach(snapshot => addSnapshot(device, snapshot));
  const app = await launchApp(device);
  await openTab('Settings');
  await pressButton(/^Back up and restore/);
  return app;
}

async function openPreview(options: DeviceOptions, backup: Partial<Backup>) {
  const app = await openBackupPage(options);
  app.fileDialogs.pickedFile = buildPickedFile(buildBackup(backup));
  await pressButton('Choose file');
  return app;
}

describe('backing up', () => {
  test('confirms that the backup was saved', async () => {
    await openBackupPage();

    await pressButton('Back up now');

    expect(screen.getByText('Backup saved')).toBeOnTheScreen();
  });

  test('shows when the last backup was made', async () => {
    await openBackupPage();

    await pressButton('Back up now');

    expect(screen.getByText('Today, 10:00')).toBeOnTheScreen();
  });

  test('records no backup when the dialog is cancelled', async () => {
    const app = await openBackupPage();
    app.fileDialogs.isSaveCancelled = true;

    await pressButton('Back up now');

    expect(screen.getByText('None yet')).toBeOnTheScreen();
    expect(await app.keyValueStorage.getItem('lastBackupAt')).toBeNull();
  });

  test('says so when the file cannot be written', async () => {
    allowLoggedErrors();
    const app = await openBackupPage();
    jest.spyOn(app.fileDialogs, 'saveTextFile').mockRejectedValue(new Error('ENOSPC'));

    await pressButton('Back up now');

    expect(screen.getByText('The backup wasn’t saved')).toBeOnTheScreen();
  });

  test('saves one file after a double tap', async () => {
    const app = await openBackupPage();
    const button = screen.getByRole('button', { name: 'Back up now' });

    await performAction(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(app.fileDialogs.savedFiles).toHaveLength(1);
  });
});

describe('choosing a file', () => {
  test('previews what it holds', async () => {
    await openPreview({ tasks: TASKS.slice(2) }, { tasks: TASKS });

    expect(screen.getByText('3 in the backup')).toBeOnTheScreen();
  });

  test('previews what will be added', async () => {
    await openPreview({ tasks: TASKS.slice(2) }, { tasks: TASKS });

    expect(screen.getByText('2 to add')).toBeOnTheScreen();
  });

  test('offers no restore when there is nothing to add', async () => {
    await openPreview({ tasks: TASKS }, { tasks: TASKS });

    expect(screen.getByText('Nothing to add')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Restore' })).toBeNull();
  });

  test('returns to the page when the dialog is cancelled', async () => {
    await openBackupPage();

    await pressButton('Choose file');

    expect(screen.getByRole('button', { name: 'Choose file' })).toBeEnabled();
    expect(screen.queryByText(/restore this/i)).toBeNull();
  });

  test('names the problem in an invalid one', async () => {
    allowLoggedErrors();

    await openPreview({}, { schedules: [buildSchedule({ addTime: '25:00' })] });

    expect(screen.getByText(/“Water the plants”.*time of day.*“25:00”/)).toBeOnTheScreen();
  });

  test('shows no technical message for one that cannot be read', async () => {
    allowLoggedErrors();
    const app = await openBackupPage();
    jest.spyOn(app.fileDialogs, 'pickFile').mockRejectedValue(new Error('EACCES'));

    await pressButton('Choose file');

    expect(screen.getByText(/^It couldn’t be read/)).toBeOnTheScreen();
  });
});

describe('restoring', () => {
  /** Starts to restore 500 tasks, and stalls the database after half of them. */
  async function startStalledRestore() {
    const { sqlDriver } = await openPreview({}, { tasks: buildTasks(buildNames('Task', 500)) });
    const execute = sqlDriver.execute.bind(sqlDriver);
    sqlDriver.execute = (statement, parameters) =>
      parameters?.includes('Task 251') ? new Promise(() => {}) : execute(statement, parameters);
    await pressButton('Restore');
  }

  test('writes nothing after Cancel', async () => {
    const app = await openPreview({}, { tasks: TASKS });

    await pressButton('Cancel');

    expect(await readOpenTitles(app)).toEqual([]);
  });

  test('says what was added', async () => {
    await openPreview({ tasks: TASKS }, { ...LOCATION_TASK_ITEMS, schedules: [buildSchedule()] });

    await pressButton('Restore');

    expect(screen.getByText('Added 1 task, 1 place and 1 recurring task.')).toBeOnTheScreen();
  });

  test('shows its progress', async () => {
    await startStalledRestore();

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 50 });
  });

  test('cannot be dismissed halfway', async () => {
    await startStalledRestore();

    fireEvent(screen.getByRole('progressbar'), 'requestClose');

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  test('says how many places are over the monitoring limit', async () => {
    await openPreview({ locationTasks: buildLocationTasks(20) }, LOCATION_TASK_ITEMS);

    await pressButton('Restore');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Alerts off for 1 place.*Up to 20/);
  });

  test('shows the banner for a missing permission', async () => {
    await openPreview({ conditions: { notificationsAllowed: false } }, LOCATION_TASK_ITEMS);

    await pressButton('Restore');
    await pressButton('Done');

    expect(screen.getByText(MONITORING_MESSAGES['notifications-denied'].title)).toBeOnTheScreen();
  });

  test('can be tried again after a failed write', async () => {
    allowLoggedErrors();
    const app = await openPreview({}, { tasks: TASKS });
    app.sqlDriver.setWritesFailing(true);
    await pressButton('Restore');
    app.sqlDriver.setWritesFailing(false);

    await pressButton('Try again');

    expect(await readOpenTitles(app)).toEqual(['Milk', 'Eggs', 'Bread']);
  });
});

describe('snapshots', () => {
  const snapshot = buildBackup({ createdAt: NOW - DAY_MS, tasks: TASKS });

  test('are absent from a new app', async () => {
    await openBackupPage();

    expect(screen.getByText('No snapshots yet')).toBeOnTheScreen();
  });

  test('are restored through the preview', async () => {
    const app = await openBackupPage({ tasks: TASKS.slice(2) }, [snapshot]);

    await pressButton('Yesterday, 10:00, 3 tasks');
    await pressButton('Restore');

    expect(await readOpenTitles(app)).toEqual(['Milk', 'Eggs', 'Bread']);
  });

  test('that cannot be read give a message', async () => {
    allowLoggedErrors();
    const app = await openBackupPage({}, [snapshot]);
    app.snapshotDirectory.files.clear();

    await pressButton(/^Yesterday/);

    expect(screen.getByText('Can’t restore this snapshot')).toBeOnTheScreen();
  });
});
