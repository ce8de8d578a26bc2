import { fireEvent, screen } from '@testing-library/react-native';
import {
  openNewScheduleEditor,
  openScheduleEditor,
  readEditedSchedule,
  US_REGION_OPTIONS,
} from '../../../test/editorActions';
import { allowLoggedErrors, readStoredData } from '../../../test/fakeDevice';
import {
  confirmPicker,
  performAction,
  pressAndroidBack,
  pressButton,
  pressControl,
} from '../../../test/renderApp';

describe('a new schedule', () => {
  test('defaults to weekly on today’s weekday at 00:00, without a notification', async () => {
    const app = await openNewScheduleEditor('Bins');

    await pressButton('Save');

    expect(await readEditedSchedule(app)).toMatchObject({
      title: 'Bins',
      frequency: 'weekly',
      weekdays: [5],
      interval: 1,
      addTime: '00:00',
      active: true,
      notify: false,
    });
  });

  test('cannot be saved without a title', async () => {
    await openNewScheduleEditor('');

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('asks for a missing title', async () => {
    await openNewScheduleEditor('');

    expect(screen.getByText('Give it a title to save it.')).toBeOnTheScreen();
  });

  test('is created once for a double tap on Save', async () => {
    const app = await openNewScheduleEditor('Bins');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await performAction(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect((await readStoredData(app)).schedules).toHaveLength(1);
  });

  test('reports a failed write', async () => {
    allowLoggedErrors();
    const app = await openNewScheduleEditor('Bins');
    app.sqlDriver.setWritesFailing(true);

    await pressButton('Save');

    expect(screen.getByText('That didn’t save')).toBeOnTheScreen();
  });

  test('keeps its text after a failed write', async () => {
    allowLoggedErrors();
    const app = await openNewScheduleEditor('Bins');
    app.sqlDriver.setWritesFailing(true);

    await pressButton('Save');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Bins');
  });

  test('adds no task if it is saved paused', async () => {
    const app = await openNewScheduleEditor('Bins');

    await pressControl('switch', 'Active');
    await pressButton('Save');

    expect(await readStoredData(app)).toMatchObject({
      schedules: [{ active: false }],
      openTasks: [],
    });
  });
});

test.each([
  ['Cancel', () => pressButton('Cancel')],
  ['Android Back', pressAndroidBack],
])('asks before %s discards an edited rule', async (_name, leaveEditor) => {
  await openScheduleEditor();
  await pressControl('checkbox', 'Monday');

  await leaveEditor();

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

describe('addTime', () => {
  test('is set by the picker', async () => {
    const app = await openScheduleEditor();

    await pressButton('Add to the list at, 00:00');
    await confirmPicker('18:30');
    await pressButton('Save');

    expect((await readEditedSchedule(app))?.addTime).toBe('18:30');
  });

  test('follows a 12-hour clock', async () => {
    await openScheduleEditor({}, US_REGION_OPTIONS);

    expect(screen.getByRole('button', { name: 'Add to the list at, 12:00 AM' })).toBeOnTheScreen();
  });

  test('moves from the default midnight to 09:00 when `notify` is turned on', async () => {
    const app = await openScheduleEditor();

    await pressControl('switch', 'Notify me');
    await pressButton('Save');

    expect(await readEditedSchedule(app)).toMatchObject({ notify: true, addTime: '09:00' });
  });

  test('keeps a chosen time when `notify` is turned on', async () => {
    await openScheduleEditor({ addTime: '18:30' });

    await pressControl('switch', 'Notify me');

    expect(screen.getByText('Rings at 18:30')).toBeOnTheScreen();
  });

  test('can be midnight with `notify` on if the user picks it', async () => {
    const app = await openScheduleEditor();
    await pressControl('switch', 'Notify me');

    await pressButton(/Add to the list at/);
    await confirmPicker('00:00');
    await pressButton('Save');

    expect(await readEditedSchedule(app)).toMatchObject({ notify: true, addTime: '00:00' });
  });
});

test('requests notification permission when `notify` is turned on', async () => {
  const app = await openScheduleEditor({}, { conditions: { notificationsAllowed: false } });

  await pressControl('switch', 'Notify me');

  expect(app.permissionService.requestedPermissions).toEqual(['notifications']);
});

describe('deleting', () => {
  test('first says that generated tasks stay', async () => {
    await openScheduleEditor();

    await pressButton('Delete recurring task');

    expect(screen.getByText(/already added stay in your list/)).toBeOnTheScreen();
  });

  test('does nothing after Keep it', async () => {
    const app = await openScheduleEditor();
    await pressButton('Delete recurring task');

    await pressButton('Keep it');

    expect((await readStoredData(app)).schedules).toHaveLength(1);
  });

  test('removes the schedule and keeps its generated task', async () => {
    const app = await openScheduleEditor({ weekdays: [5] });
    await pressButton('Delete recurring task');

    await pressButton('Delete');

    expect(await readStoredData(app)).toMatchObject({
      schedules: [],
      openTasks: [{ title: 'Water the plants' }],
    });
  });
});
