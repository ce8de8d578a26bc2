import { HOUR_MS } from '../src/domain/duration';
import { buildTask } from '../test/factories';
import { FRESH_INSTALL_CONDITIONS } from '../test/fakes/FakePermissionService';
import { expect, test } from './support/fixtures';

test.beforeEach('set a reminder for 12:00 and wait for it', async ({ preview, phone }) => {
  await preview.open({ data: { tasks: [buildTask()] }, conditions: FRESH_INSTALL_CONDITIONS });
  await phone.getByRole('button', { name: 'Buy milk' }).click();
  await phone.getByRole('radio', { name: 'Today' }).click();
  await phone.getByRole('switch', { name: 'Remind me' }).click();
  await preview.answerPermissionPrompt('allow');
  await phone.getByRole('button', { name: 'Not now' }).click();
  await phone.getByRole('button', { name: 'Reminder time' }).click();
  await preview.confirmPicker('12:00');
  await phone.getByRole('button', { name: 'Save' }).click();
  await preview.advanceClock(2 * HOUR_MS);
});

test('shows the notification at the reminder time', async ({ preview }) => {
  await expect(preview.notifications).toContainText('Buy milk');
});

test('shows the notification again an hour after Snooze', async ({ preview }) => {
  await preview.notifications.getByRole('button', { name: 'Snooze 1 h' }).click();
  await expect(preview.notifications).toBeHidden();

  await preview.advanceClock(HOUR_MS);

  await expect(preview.notifications).toContainText('Buy milk');
});

test('marks the task done from the notification', async ({ preview, phone }) => {
  await preview.notifications.getByRole('button', { name: 'Done' }).click();

  await expect(phone.getByText('Done (1)')).toBeVisible();
});
