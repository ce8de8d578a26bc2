import { DAY_MS } from '../../src/domain/duration';
import { buildBackup } from '../../test/backupFactories';
import {
  buildLinkedTask,
  buildLocationTask,
  buildLocationTasks,
  buildNames,
  buildSchedule,
  buildTasks,
  NOW,
} from '../../test/factories';
import type { SeedData } from '../../test/seedDatabase';
import { chooseBackup, openBackupPage } from '../support/backupPage';
import type { Preview } from '../support/Preview';
import type { ScreenState } from '../support/screenStates';

const TASKS = buildTasks(buildNames('Task', 127));
const ITEMS = {
  tasks: [buildLinkedTask(), ...TASKS],
  locationTasks: [buildLocationTask()],
  schedules: [buildSchedule()],
};
const BACKUP = buildBackup({ ...ITEMS, createdAt: NOW - 3 * DAY_MS });
const PARTIAL_DATA: SeedData = { tasks: TASKS.slice(3), schedules: ITEMS.schedules };

async function openPreview(preview: Preview, data = PARTIAL_DATA, backup = BACKUP): Promise<void> {
  await preview.open({ data });
  await openBackupPage(preview);
  await chooseBackup(preview, backup);
  await preview.phone.getByRole('dialog').waitFor();
}

async function pressRestore({ phone }: Preview, expectedTitle: string): Promise<void> {
  await phone.getByRole('button', { name: 'Restore', exact: true }).click();
  await phone.getByRole('heading', { name: expectedTitle }).waitFor();
}

export const states: ScreenState[] = [
  {
    name: 'backup-idle-new',
    async arrange(preview) {
      await preview.open();
      await openBackupPage(preview);
    },
  },
  {
    name: 'backup-saved',
    async arrange(preview) {
      const schedules = [buildSchedule({ weekdays: [0, 6] })];
      await preview.open({ data: { ...ITEMS, schedules } });
      for (let dayIndex = 0; dayIndex < 2; dayIndex++) {
        await preview.advanceClock(DAY_MS);
        await preview.restartApp();
      }
      await openBackupPage(preview);
      await preview.phone.getByRole('button', { name: 'Back up now' }).click();
      await preview.phone.getByText('Backup saved').waitFor();
    },
  },
  {
    name: 'backup-saving',
    async arrange(preview) {
      await preview.open({ data: 'sample' });
      await openBackupPage(preview);
      await preview.setFault('databaseStall', true);
      await preview.phone.getByRole('button', { name: 'Back up now' }).click();
    },
  },
  { name: 'backup-preview', arrange: preview => openPreview(preview) },
  { name: 'backup-nothing-to-add', arrange: preview => openPreview(preview, ITEMS) },
  {
    name: 'backup-progress',
    async arrange(preview) {
      await openPreview(preview);
      await preview.setFault('databaseStall', true);
      await pressRestore(preview, 'Restoring');
    },
  },
  {
    name: 'backup-done',
    async arrange(preview) {
      await openPreview(preview, {});
      await pressRestore(preview, 'Restored');
    },
  },
  {
    name: 'backup-done-over-limit',
    async arrange(preview) {
      await openPreview(preview, { locationTasks: buildLocationTasks(20) });
      await pressRestore(preview, 'Restored');
    },
  },
  {
    name: 'backup-write-error',
    async arrange(preview) {
      await openPreview(preview);
      await preview.setFault('writeFailure', true);
      await pressRestore(preview, 'That didn’t restore');
    },
  },
  {
    name: 'backup-bad-file',
    arrange: preview =>
      openPreview(preview, {}, { ...BACKUP, locationTasks: [buildLocationTask({ radiusM: 12 })] }),
  },
];
