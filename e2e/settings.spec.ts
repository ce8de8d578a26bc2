import { expect, test } from './support/fixtures';
import { pressSettingsButton } from './support/settingsActions';

test('previews the chosen sound and vibration after a restart', async ({ preview, phone }) => {
  await preview.open();
  await preview.openTab('Settings');
  await phone.getByRole('radio', { name: 'Pulse' }).click();
  await phone.getByRole('button', { name: 'Sound' }).click();
  await phone.getByRole('radio', { name: 'Harp' }).click();
  await preview.answerPermissionPrompt('allow');
  await phone.getByRole('button', { name: 'Dismiss notification' }).click();

  await preview.restartApp();
  await pressSettingsButton(preview, 'Preview');

  await expect(preview.notifications).toContainText('Sound: harp · Vibration: pulse');
});

test('Alert check follows a fix made in the system settings', async ({ preview, phone }) => {
  await preview.open({ data: 'sample', conditions: { locationServicesEnabled: false } });
  await pressSettingsButton(preview, 'Alert check, 1 to fix');

  await phone.getByRole('button', { name: 'Open settings: Phone’s location' }).click();
  await preview.setConditions({ locationServicesEnabled: true });
  await phone.getByRole('button', { name: 'Back to Waylist' }).click();

  await expect(phone.getByText('1 of 1 is being watched')).toBeVisible();
});

test('keeps the colour swatches inside a screen 320 dp wide', async ({ preview, phone }) => {
  await preview.open({ phoneSize: 'small' });
  await preview.openTab('Settings');

  await phone.getByText('Appearance').evaluate(label => label.scrollIntoView());

  await expect(phone.getByRole('radio', { name: 'Pink' })).toBeInViewport({ ratio: 1 });
});

test('gives a colour swatch a target of 48 by 48 dp', async ({ preview, phone }) => {
  await preview.open();

  await preview.openTab('Settings');

  const swatchBox = await phone.getByRole('radio', { name: 'Pink' }).boundingBox();
  expect(swatchBox).toMatchObject({ width: 48, height: 48 });
});
