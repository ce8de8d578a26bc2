import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  buildLocationTask,
  buildSchedule,
  buildTask,
  LOCATION_TASK_ID,
  TODAY,
} from '../../../test/factories';
import { allowLoggedErrors, createFakeDevice, type DeviceOptions } from '../../../test/fakeDevice';
import { FRESH_INSTALL_CONDITIONS } from '../../../test/fakes/FakePermissionService';
import {
  enterForeground,
  launchApp,
  openTab,
  performAction,
  pressButton,
  renderApp,
} from '../../../test/renderApp';
import { editLocationTask } from '../../redux/thunks/locationTaskThunks';

async function openDiagnostics() {
  await openTab('Settings');
  await pressButton(/^Alert check/);
}

/** The default has one monitored location task. */
async function renderDiagnostics(options: DeviceOptions = {}) {
  const app = await renderApp({ locationTasks: [buildLocationTask()], ...options });
  await openDiagnostics();
  return app;
}

async function renderFailedRegistration() {
  const device = await createFakeDevice({ locationTasks: [buildLocationTask()] });
  device.geofenceService.registrationError = new Error('GEOFENCE_NOT_AVAILABLE');
  const app = await launchApp(device);
  await openDiagnostics();
  return app;
}

describe('summary', () => {
  test('gives no warning on a fresh install', async () => {
    await renderDiagnostics({ locationTasks: [], conditions: FRESH_INSTALL_CONDITIONS });

    expect(screen.getByText('No reminders are set')).toBeOnTheScreen();
  });

  test('updates on the return from the system settings', async () => {
    const app = await renderDiagnostics({ conditions: { backgroundRestricted: true } });

    app.permissionService.setConditions({ backgroundRestricted: false });
    await enterForeground(app);

    expect(screen.getByText('Alerts are ready')).toBeOnTheScreen();
  });

  test('shows a condition that changed with no event before the screen opened', async () => {
    const app = await renderApp({ locationTasks: [buildLocationTask()] });
    app.permissionService.setConditions({ backgroundRestricted: true });

    await openDiagnostics();

    expect(screen.getByText('Alerts may arrive late')).toBeOnTheScreen();
  });

  test.each([
    ['a task with a reminder', { tasks: [buildTask({ dueDate: TODAY, reminderTime: '18:00' })] }],
    ['a schedule that notifies', { schedules: [buildSchedule({ notify: true })] }],
  ])('warns of inexact alarms for %s', async (_name, data) => {
    await renderDiagnostics({ ...data, conditions: { exactAlarmsAllowed: false } });

    expect(screen.getByText('Alerts may arrive late')).toBeOnTheScreen();
  });
});

describe('fixes', () => {
  test.each([
    ['Phone’s location', 'locationServices', { locationServicesEnabled: false }],
    ['Notifications', 'notifications', { alertChannel: 'blocked' }],
    ['Notifications', 'notifications', { alertChannel: 'silent' }],
    ['Battery', 'app', { backgroundRestricted: true }],
    ['Exact alarms', 'exactAlarms', { exactAlarmsAllowed: false }],
  ] as const)('%s opens the system page %s for %j', async (title, expectedPage, conditions) => {
    const app = await renderDiagnostics({ conditions });

    await pressButton(`Open settings: ${title}`);

    expect(app.permissionService.openedPages).toEqual([expectedPage]);
  });

  test('missing location access leads to the system prompt', async () => {
    const app = await renderDiagnostics({ conditions: { locationAccess: 'whileInUse' } });

    await pressButton('Set up: Location');
    await pressButton('Continue');

    expect(app.permissionService.requestedPermissions).toEqual(['backgroundLocation']);
  });

  test('granting notifications at the prompt makes alerts ready', async () => {
    await renderDiagnostics({ conditions: { notificationsAllowed: false } });

    await pressButton('Turn on: Notifications');

    expect(screen.getByText('Alerts are ready')).toBeOnTheScreen();
  });

  test('a blocked notification prompt gives way to the system settings', async () => {
    const app = await renderDiagnostics({ conditions: { notificationsAllowed: false } });
    app.permissionService.results.notifications = 'blocked';

    await pressButton('Turn on: Notifications');
    await pressButton('Open settings: Notifications');

    expect(app.permissionService.openedPages).toEqual(['notifications']);
  });

  test('Try again registers a region that had failed', async () => {
    const app = await renderFailedRegistration();
    app.geofenceService.registrationError = null;

    await pressButton('Try again: Places');

    expect(screen.getByText('1 of 1 is being watched')).toBeOnTheScreen();
  });

  test('Try again says when the system refuses again', async () => {
    await renderFailedRegistration();

    await pressButton('Try again: Places');

    expect(screen.getByText('That didn’t work')).toBeOnTheScreen();
  });

  test('Try again turns on a switch that a failed registration reverted', async () => {
    const app = await renderDiagnostics({
      locationTasks: [buildLocationTask({ monitoring: false })],
    });
    app.geofenceService.registrationError = new Error('GEOFENCE_NOT_AVAILABLE');
    await performAction(() =>
      app.store.dispatch(editLocationTask(LOCATION_TASK_ID, { monitoring: true })),
    );
    app.geofenceService.registrationError = null;

    await pressButton('Try again: Places');

    expect([...app.geofenceService.regions.keys()]).toEqual([LOCATION_TASK_ID]);
  });
});

describe('test alert', () => {
  test('is posted with the chosen sound', async () => {
    const app = await renderDiagnostics({ settings: { soundId: 'bell' } });

    await pressButton('Send a test alert');

    expect(app.notifier.posted).toMatchObject([{ title: 'Test alert', soundId: 'bell' }]);
  });

  test('is confirmed on the screen', async () => {
    await renderDiagnostics();

    await pressButton('Send a test alert');

    expect(screen.getByText(/^Test alert sent/)).toBeOnTheScreen();
  });

  test('is confirmed to a screen reader', async () => {
    await renderDiagnostics();
    AccessibilityInfo.announceForAccessibility.mockClear();

    await pressButton('Send a test alert');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      expect.stringMatching(/^Test alert sent/),
    );
  });

  test('explains a blocked channel', async () => {
    await renderDiagnostics({ conditions: { alertChannel: 'blocked' } });

    await pressButton('Send a test alert');

    expect(screen.getByText('Alert notifications are off')).toBeOnTheScreen();
  });

  test('reports a notification that the system rejects', async () => {
    allowLoggedErrors();
    const app = await renderDiagnostics();
    jest.spyOn(app.notifier, 'display').mockRejectedValue(new Error('No channel'));

    await pressButton('Send a test alert');

    expect(screen.getByText('The alert wasn’t sent')).toBeOnTheScreen();
  });
});
