import { buildBackup } from '../../test/backupFactories';
import { buildNames, buildTasks } from '../../test/factories';
import { chooseBackup } from '../support/backupPage';
import type { Preview } from '../support/Preview';
import type { ScreenState } from '../support/screenStates';

async function openCorruptApp(preview: Preview, data?: 'sample'): Promise<void> {
  await preview.open({ data });
  await preview.corruptDatabase();
}

export const states: ScreenState[] = [
  {
    name: 'database-error-unavailable',
    arrange: preview => preview.open({ faults: { writeFailure: true } }),
  },
  {
    name: 'database-error-newer-version',
    async arrange(preview) {
      await preview.open();
      await preview.raiseDatabaseVersion();
    },
  },
  { name: 'database-error-corrupt', arrange: preview => openCorruptApp(preview, 'sample') },
  { name: 'database-error-no-snapshot', arrange: preview => openCorruptApp(preview) },
  {
    name: 'database-error-file-confirmation',
    async arrange(preview) {
      await openCorruptApp(preview);
      await chooseBackup(preview, buildBackup({ tasks: buildTasks(buildNames('Task', 12)) }));
      await preview.phone.getByRole('dialog').waitFor();
    },
  },
  {
    name: 'database-error-empty-confirmation',
    async arrange(preview) {
      await openCorruptApp(preview);
      await preview.phone.getByRole('button', { name: 'Start empty' }).click();
    },
  },
  {
    name: 'database-error-recovering',
    async arrange(preview) {
      await openCorruptApp(preview, 'sample');
      await preview.setFault('databaseStall', true);
      await preview.phone.getByRole('button', { name: 'Restore this snapshot' }).click();
      await preview.phone.getByRole('progressbar').waitFor();
    },
  },
  {
    name: 'database-error-recovery-failed',
    async arrange(preview) {
      await openCorruptApp(preview, 'sample');
      await preview.setFault('writeFailure', true);
      await preview.phone.getByRole('button', { name: 'Restore this snapshot' }).click();
      await preview.phone.getByRole('dialog').waitFor();
    },
  },
];
