import { expect, test } from './support/fixtures';

test('keeps an added task after a restart', async ({ preview, phone }) => {
  await preview.open();
  const quickAdd = phone.getByRole('textbox', { name: 'Add a task' });

  await quickAdd.fill('Buy milk');
  await quickAdd.press('Enter');
  await preview.restartApp();

  await expect(phone.getByRole('checkbox', { name: 'Buy milk' })).toBeVisible();
});
