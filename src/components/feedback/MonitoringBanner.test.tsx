import { screen } from '@testing-library/react-native';
import { openTaskEditor } from '../../../test/editorActions';
import { buildLocationTask, buildTask, TODAY } from '../../../test/factories';
import { FRESH_INSTALL_CONDITIONS } from '../../../test/fakes/FakePermissionService';
import { pressButton, renderApp } from '../../../test/renderApp';

const REMINDER = { dueDate: TODAY, reminderTime: '17:00' };

describe('a permission that was never requested', () => {
  const conditions = FRESH_INSTALL_CONDITIONS;

  test('leads to the location prompt for a monitored place', async () => {
    const app = await renderApp({ conditions, locationTasks: [buildLocationTask()] });

    await pressButton('Set up');
    await pressButton('Continue');

    expect(app.permissionService.requestedPermissions).toEqual(['foregroundLocation']);
  });

  test('leads to the notification prompt alone for a timed reminder', async () => {
    const app = await renderApp({ conditions, tasks: [buildTask(REMINDER)] });

    await pressButton('Turn on');

    expect(app.permissionService.requestedPermissions).toEqual(['notifications']);
  });

  test('leads to the notification prompt from the task editor', async () => {
    const app = await openTaskEditor(REMINDER, { conditions });

    await pressButton('Turn on');

    expect(app.permissionService.requestedPermissions).toEqual(['notifications']);
  });
});

test('leads to the settings once the system no longer prompts', async () => {
  const app = await renderApp({
    conditions: { notificationsAllowed: false },
    tasks: [buildTask(REMINDER)],
  });
  app.permissionService.results.notifications = 'blocked';
  await pressButton('Turn on');

  await pressButton('Open settings');

  expect(app.permissionService.openedPages).toEqual(['notifications']);
});

test('offers the settings for a failure that no prompt can fix', async () => {
  await renderApp({
    conditions: { locationServicesEnabled: false },
    locationTasks: [buildLocationTask()],
  });

  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});
