import { screen } from '@testing-library/react-native';
import { buildLocationTask } from '../../../test/factories';
import { allowLoggedErrors, readStoredData, type DeviceOptions } from '../../../test/fakeDevice';
import { FRESH_INSTALL_CONDITIONS } from '../../../test/fakes/FakePermissionService';
import {
  enterForeground,
  openTab,
  pressButton,
  pressControl,
  renderApp,
} from '../../../test/renderApp';
import { createPalette } from '../../theme/palette';

const IOS_VIBRATION_TEXT = 'iOS uses this pattern only while Waylist is open.';

async function renderSettings(options?: DeviceOptions) {
  const app = await renderApp(options);
  await openTab('Settings');
  return app;
}

async function renderDeniedPreview() {
  const app = await renderSettings({ conditions: { notificationsAllowed: false } });
  app.permissionService.results.notifications = 'denied';
  await pressButton('Preview');
  return app;
}

test.each([
  ['All ready', {}],
  ['2 to fix', { backgroundRestricted: true, preciseLocation: false }],
])('the Alert check row reads "%s" for %j', async (expectedValue, conditions) => {
  await renderSettings({ locationTasks: [buildLocationTask()], conditions });

  expect(screen.getByRole('button', { name: `Alert check, ${expectedValue}` })).toBeOnTheScreen();
});

describe('location', () => {
  test.each([
    ['Always allowed', {}],
    ['Only while in use', { locationAccess: 'whileInUse' }],
    ['Approximate only', { preciseLocation: false }],
    ['Not allowed', { locationAccess: 'none' }],
  ] as const)('reads "%s" for %j', async (expectedText, conditions) => {
    await renderSettings({ conditions });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('opens the system settings', async () => {
    const app = await renderSettings();

    await pressButton('Open settings');

    expect(app.permissionService.openedPages).toEqual(['app']);
  });

  test('leads to the system prompt on a fresh iOS install', async () => {
    const app = await renderSettings({
      deviceInfo: { platform: 'ios' },
      conditions: FRESH_INSTALL_CONDITIONS,
    });

    await pressButton('Set up');
    await pressButton('Continue');

    expect(app.permissionService.requestedPermissions).toEqual(['foregroundLocation']);
  });
});

describe('vibration', () => {
  test('Preview plays the chosen pattern with the chosen sound', async () => {
    const app = await renderSettings({ settings: { soundId: 'harp' } });

    await pressControl('radio', 'Long');
    await pressButton('Preview');

    expect(app.notifier.posted).toMatchObject([{ soundId: 'harp', vibrationPattern: 'long' }]);
  });

  test('Preview plays once the notification prompt is granted', async () => {
    const app = await renderSettings({ conditions: { notificationsAllowed: false } });

    await pressButton('Preview');

    expect(app.permissionService.requestedPermissions).toEqual(['notifications']);
    expect(app.notifier.posted).toHaveLength(1);
  });

  test('Preview explains a denial', async () => {
    await renderDeniedPreview();

    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  });

  test('the explanation goes once the system settings allow notifications', async () => {
    const app = await renderDeniedPreview();

    app.permissionService.setConditions({ notificationsAllowed: true });
    await enterForeground(app);

    expect(screen.queryByText('Notifications are off')).toBeNull();
  });

  test.each([
    ['ios', 1],
    ['android', 0],
  ] as const)('%s shows %d line about the limit of iOS', async (platform, expectedCount) => {
    await renderSettings({ deviceInfo: { platform } });

    expect(screen.queryAllByText(IOS_VIBRATION_TEXT)).toHaveLength(expectedCount);
  });
});

describe('appearance', () => {
  test('the dark theme applies at once', async () => {
    await renderSettings();

    await pressButton('Theme, System');
    await pressControl('radio', 'Dark');

    expect(screen.getByText('Theme')).toHaveStyle({ color: createPalette('dark', 'emerald').text });
  });

  test('an accent applies at once', async () => {
    await renderSettings();

    await pressControl('radio', 'Pink');

    expect(screen.getByText('Appearance')).toHaveStyle({
      color: createPalette('light', 'pink').primary,
    });
  });
});

test.each([
  ['Show done tasks on widget', { widgetShowDone: true }],
  ['Share anonymous performance data', { analyticsEnabled: false }],
])('the switch "%s" stores %j', async (name, expectedSettings) => {
  const app = await renderSettings();

  await pressControl('switch', name);

  expect((await readStoredData(app)).settings).toMatchObject(expectedSettings);
});

test('a failed write is reported', async () => {
  allowLoggedErrors();
  const app = await renderSettings();
  app.sqlDriver.setWritesFailing(true);

  await pressControl('radio', 'Pulse');

  expect(screen.getByText('That didn’t save')).toBeOnTheScreen();
});

test('a failed write leaves the previous choice selected', async () => {
  allowLoggedErrors();
  const app = await renderSettings();
  app.sqlDriver.setWritesFailing(true);

  await pressControl('radio', 'Pulse');

  expect(screen.getByRole('radio', { name: 'Short' })).toBeChecked();
});

test('opens the backup page', async () => {
  await renderSettings();

  await pressButton('Back up and restore');

  expect(screen.getByRole('heading', { name: 'Back up and restore' })).toBeOnTheScreen();
});
