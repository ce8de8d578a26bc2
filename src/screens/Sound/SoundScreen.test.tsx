import { screen } from '@testing-library/react-native';
import { allowLoggedErrors, type DeviceOptions } from '../../../test/fakeDevice';
import { openTab, pressButton, pressControl, renderApp } from '../../../test/renderApp';

async function renderSoundList(options?: DeviceOptions) {
  const app = await renderApp(options);
  await openTab('Settings');
  await pressButton('Sound, Marimba');
  return app;
}

async function renderWithBlockedNotifications() {
  const app = await renderSoundList({ conditions: { notificationsAllowed: false } });
  app.permissionService.results.notifications = 'blocked';
  return app;
}

test('previews the chosen sound', async () => {
  const app = await renderSoundList();

  await pressControl('radio', 'Beacon');

  expect(app.notifier.posted).toMatchObject([{ soundId: 'beacon' }]);
});

test('previews the sound that is already selected', async () => {
  const app = await renderSoundList();

  await pressControl('radio', 'Marimba');

  expect(app.notifier.posted).toMatchObject([{ soundId: 'marimba' }]);
});

test('Settings shows the chosen sound', async () => {
  await renderSoundList();

  await pressControl('radio', 'Droplet');
  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Sound, Droplet' })).toBeOnTheScreen();
});

test('saves the choice although its preview is denied', async () => {
  await renderWithBlockedNotifications();

  await pressControl('radio', 'Bell');

  expect(screen.getByRole('radio', { name: 'Bell' })).toBeChecked();
});

test('a denied preview offers the notification settings', async () => {
  const app = await renderWithBlockedNotifications();

  await pressControl('radio', 'Bell');
  await pressButton('Open settings');

  expect(app.permissionService.openedPages).toEqual(['notifications']);
});

test('explains a preview that the system silenced', async () => {
  await renderSoundList({ conditions: { alertChannel: 'silent' } });

  await pressControl('radio', 'Bell');

  expect(screen.getByText('Alert sounds are off')).toBeOnTheScreen();
});

test('previews nothing when the choice is not saved', async () => {
  allowLoggedErrors();
  const app = await renderSoundList();
  app.sqlDriver.setWritesFailing(true);

  await pressControl('radio', 'Bell');

  expect(app.notifier.posted).toEqual([]);
});
