import { fireEvent, screen, within } from '@testing-library/react-native';
import { openTaskEditor, readEditedTask, US_REGION_OPTIONS } from '../../../test/editorActions';
import { NOW, TODAY } from '../../../test/factories';
import { allowLoggedErrors, type TestApp } from '../../../test/fakeDevice';
import {
  confirmPicker,
  performAction,
  pressButton,
  pressControl,
  setClock,
} from '../../../test/renderApp';
import { HOUR_MS } from '../../domain/duration';
import { getLocalDateTime } from '../../domain/localTime';

const TOMORROW = '2027-01-09';
const EXACT_ALARM_TITLE = 'Get reminders on time';

function toggleReminder() {
  return pressControl('switch', 'Remind me');
}

function listScheduledTimes(app: TestApp) {
  return [...app.notifier.scheduled.values()].map(({ fireAt }) => getLocalDateTime(fireAt));
}

describe('due date', () => {
  test('is set by a chip', async () => {
    const app = await openTaskEditor();

    await pressControl('radio', 'Monday 11 January');
    await pressButton('Save');

    expect((await readEditedTask(app))?.dueDate).toBe('2027-01-11');
  });

  test('is set by the picker', async () => {
    const app = await openTaskEditor();

    await pressButton('Pick a date');
    await confirmPicker('2027-02-03');
    await pressButton('Save');

    expect((await readEditedTask(app))?.dueDate).toBe('2027-02-03');
  });

  test('moves from Tomorrow to Today at midnight', async () => {
    const app = await openTaskEditor({ dueDate: TOMORROW });

    await setClock(app, TOMORROW, '00:00');

    expect(screen.getByRole('radio', { name: 'Today' })).toBeChecked();
  });

  test('takes the reminder with it when it is removed', async () => {
    const app = await openTaskEditor({ dueDate: TOMORROW, reminderTime: '14:00' });

    await pressControl('radio', 'None');
    await pressButton('Save');

    expect(await readEditedTask(app)).toMatchObject({ dueDate: null, reminderTime: null });
  });
});

describe('reminder', () => {
  test('is not offered without a due date', async () => {
    await openTaskEditor();

    expect(screen.queryByRole('switch', { name: 'Remind me' })).toBeNull();
  });

  test('is scheduled for the picked time', async () => {
    const app = await openTaskEditor({ dueDate: TOMORROW });

    await toggleReminder();
    await pressButton('Reminder time, 09:00');
    await confirmPicker('14:30');
    await pressButton('Save');

    expect(listScheduledTimes(app)).toEqual(['2027-01-09 14:30']);
  });

  test('moves with the due date', async () => {
    const app = await openTaskEditor({ dueDate: TODAY, reminderTime: '14:00' });

    await pressControl('radio', 'Tomorrow');
    await pressButton('Save');

    expect(listScheduledTimes(app)).toEqual(['2027-01-09 14:00']);
  });

  test('defaults to a future time after the app has been idle for hours', async () => {
    const app = await openTaskEditor({ dueDate: TODAY });
    await setClock(app, TODAY, '15:20');

    await toggleReminder();

    expect(screen.getByRole('button', { name: 'Reminder time, 16:00' })).toBeOnTheScreen();
  });

  test('warns that the picked time has passed', async () => {
    await openTaskEditor({ dueDate: TODAY, reminderTime: '14:00' });

    await pressButton(/Reminder time/);
    await confirmPicker('08:00');

    expect(screen.getByText(/That time has passed/)).toBeOnTheScreen();
  });

  test('shows the end of a snooze', async () => {
    await openTaskEditor({
      dueDate: TODAY,
      reminderTime: '09:55',
      reminderSnoozedUntil: NOW + HOUR_MS,
    });

    expect(screen.getByText('Snoozed until 11:00')).toBeOnTheScreen();
  });

  test('follows a 12-hour clock', async () => {
    await openTaskEditor({ dueDate: TODAY, reminderTime: '14:05' }, US_REGION_OPTIONS);

    expect(screen.getByRole('button', { name: 'Reminder time, 2:05 PM' })).toBeOnTheScreen();
  });
});

describe('notification permission', () => {
  function openWithoutPermission() {
    const conditions = { notificationsAllowed: false, exactAlarmsAllowed: false };
    return openTaskEditor({ dueDate: TOMORROW }, { conditions });
  }

  test('is requested when the reminder is turned on', async () => {
    const app = await openWithoutPermission();

    await toggleReminder();

    expect(app.permissionService.requestedPermissions).toEqual(['notifications']);
  });

  test('is not requested when it is granted', async () => {
    const app = await openTaskEditor({ dueDate: TOMORROW });

    await toggleReminder();

    expect(app.permissionService.requestedPermissions).toEqual([]);
  });

  test('is explained after a denial, in place of the exact-alarm dialog', async () => {
    const app = await openWithoutPermission();
    app.permissionService.results.notifications = 'denied';

    await toggleReminder();

    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
    expect(screen.queryByText(EXACT_ALARM_TITLE)).toBeNull();
  });

  test('leaves the reminder on if the request rejects', async () => {
    allowLoggedErrors();
    const app = await openWithoutPermission();
    jest.spyOn(app.permissionService, 'request').mockRejectedValue(new Error('No activity'));

    await toggleReminder();

    expect(screen.getByRole('switch', { name: 'Remind me' })).toBeChecked();
  });
});

describe('exact-alarm dialog', () => {
  const conditions = { exactAlarmsAllowed: false };

  test('opens the system page', async () => {
    const app = await openTaskEditor({ dueDate: TOMORROW }, { conditions });
    await toggleReminder();

    const dialog = within(screen.getByLabelText(EXACT_ALARM_TITLE));
    await performAction(() =>
      fireEvent.press(dialog.getByRole('button', { name: 'Open settings' })),
    );

    expect(app.permissionService.openedPages).toEqual(['exactAlarms']);
  });

  test('gives way to a banner after the first reminder', async () => {
    await openTaskEditor({ dueDate: TOMORROW }, { conditions });
    await toggleReminder();
    await pressButton('Not now');
    await toggleReminder();

    await toggleReminder();

    expect(screen.queryByText(EXACT_ALARM_TITLE)).toBeNull();
    expect(screen.getByText('Reminders may ring late')).toBeOnTheScreen();
  });

  test('is not shown when exact alarms are allowed', async () => {
    await openTaskEditor({ dueDate: TOMORROW });

    await toggleReminder();

    expect(screen.queryByText(EXACT_ALARM_TITLE)).toBeNull();
  });
});
