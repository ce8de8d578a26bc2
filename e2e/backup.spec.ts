import { buildTasks } from '../test/factories';
import { chooseFile, openBackupPage } from './support/backupPage';
import { expect, test } from './support/fixtures';

const TITLE = 'Café vouchers 🥐';
const data = { tasks: buildTasks([TITLE]) };

test('carries a task to a fresh install in a saved file', async ({ page, preview, phone }) => {
  await preview.open({ data });
  await openBackupPage(preview);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    phone.getByRole('button', { name: 'Back up now' }).click(),
  ]);

  await preview.reinstallApp();
  await openBackupPage(preview);
  await chooseFile(preview, await download.path());
  for (const name of ['Restore', 'Done', 'Back']) {
    await phone.getByRole('button', { name, exact: true }).click();
  }
  await preview.openTab('List');

  await expect(phone.getByText(TITLE)).toBeVisible();
});

test('recovers a corrupt database from the automatic snapshot', async ({ preview, phone }) => {
  await preview.open({ data });
  await preview.corruptDatabase();

  await phone.getByRole('button', { name: 'Restore this snapshot' }).click();

  await expect(phone.getByText(TITLE)).toBeVisible();
});
