import { screen } from '@testing-library/react-native';
import { buildLocationTask } from '../../../test/factories';
import type { DeviceOptions } from '../../../test/fakeDevice';
import { FRESH_INSTALL_CONDITIONS } from '../../../test/fakes/FakePermissionService';
import { longPressMap, renderCard, renderMap } from '../../../test/mapActions';
import { enterForeground, pressButton, pressControl } from '../../../test/renderApp';

const FOREGROUND_ONLY = { locationAccess: 'whileInUse' } as const;

async function renderPermissions(options: DeviceOptions) {
  const app = await renderCard({
    locationTasks: [buildLocationTask({ monitoring: false })],
    ...options,
  });
  await pressControl('switch', 'Monitoring');
  return app;
}

test('explains before it prompts', async () => {
  const app = await renderPermissions({ conditions: FRESH_INSTALL_CONDITIONS });

  expect(screen.getByText('Step 1 of 3')).toBeOnTheScreen();
  expect(app.permissionService.requestedPermissions).toEqual([]);
});

test('starts at the first missing permission', async () => {
  await renderPermissions({ conditions: { notificationsAllowed: false } });

  expect(screen.getByText('Step 3 of 3')).toBeOnTheScreen();
});

test('requests the three permissions in order for a first saved place', async () => {
  const app = await renderMap({ conditions: FRESH_INSTALL_CONDITIONS });
  await longPressMap();
  await pressButton('Save');

  await pressButton('Continue');
  await pressButton('Continue');
  await pressButton('Continue');

  expect(app.permissionService.requestedPermissions).toEqual([
    'foregroundLocation',
    'backgroundLocation',
    'notifications',
  ]);
});

test('leads from a first saved place to its monitored card', async () => {
  await renderMap({ conditions: FRESH_INSTALL_CONDITIONS });
  await longPressMap();
  await pressButton('Save');

  await pressButton('Continue');
  await pressButton('Continue');
  await pressButton('Continue');

  expect(screen.getByText('Alerts you when you arrive')).toBeOnTheScreen();
});

test.each([
  ['android', /choose “Allow all the time”/],
  ['ios', /choose “Change to Always Allow”/],
] as const)('names the choice in the %s prompt', async (platform, expected) => {
  await renderPermissions({ conditions: FOREGROUND_ONLY, deviceInfo: { platform } });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test.each([
  ['android', 'Continue'],
  ['ios', 'Open settings'],
] as const)('fixes approximate location on %s with "%s"', async (platform, buttonName) => {
  await renderPermissions({ conditions: { preciseLocation: false }, deviceInfo: { platform } });

  expect(screen.getByText('Turn on precise location')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: buttonName })).toBeOnTheScreen();
});

test('prompts again after a denial', async () => {
  const app = await renderPermissions({ conditions: FOREGROUND_ONLY });
  app.permissionService.results.backgroundLocation = 'denied';
  await pressButton('Continue');
  app.permissionService.results.backgroundLocation = 'granted';

  await pressButton('Try again');

  expect(screen.getByRole('switch', { name: 'Monitoring' })).toBeChecked();
});

test.each(['denied', 'blocked'] as const)(
  'opens the settings for a %s permission',
  async result => {
    const app = await renderPermissions({ conditions: { notificationsAllowed: false } });
    app.permissionService.results.notifications = result;
    await pressButton('Continue');

    await pressButton('Open settings');

    expect(app.permissionService.openedPages).toEqual(['notifications']);
  },
);

test('offers no second prompt for a blocked permission', async () => {
  const app = await renderPermissions({ conditions: FOREGROUND_ONLY });
  app.permissionService.results.backgroundLocation = 'blocked';

  await pressButton('Continue');

  expect(screen.queryByRole('button', { name: /Continue|Try again/ })).toBeNull();
});

test('moves on when the user returns from the settings with the permission', async () => {
  const app = await renderPermissions({
    conditions: { ...FOREGROUND_ONLY, notificationsAllowed: false },
  });
  app.permissionService.results.backgroundLocation = 'blocked';
  await pressButton('Continue');

  app.permissionService.setConditions({ locationAccess: 'always' });
  await enterForeground(app);

  expect(screen.getByText('Hear it when you arrive')).toBeOnTheScreen();
});

test('"Not now" leaves the switch off', async () => {
  await renderPermissions({ conditions: FOREGROUND_ONLY });

  await pressButton('Not now');

  expect(screen.getByRole('switch', { name: 'Monitoring' })).not.toBeChecked();
});

test('"Not now" shows a banner that names the permission', async () => {
  await renderPermissions({ conditions: FOREGROUND_ONLY });

  await pressButton('Not now');

  expect(screen.getByText('Background location is off')).toBeOnTheScreen();
});

test('"Not now" shows a banner that offers the settings', async () => {
  await renderPermissions({ conditions: FOREGROUND_ONLY });

  await pressButton('Not now');

  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});
