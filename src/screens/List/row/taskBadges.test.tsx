import { screen } from '@testing-library/react-native';
import {
  buildLocationTask,
  buildSchedule,
  buildTask,
  OUTSIDE_POSITION,
  POST_OFFICE_POINT,
  TODAY,
} from '../../../../test/factories';
import { getRow } from '../../../../test/listScreen';
import { advanceClock, renderApp, setClock } from '../../../../test/renderApp';
import { POSITION_MAX_AGE_MS } from '../../../redux/monitoringSelectors';

describe('the place badge', () => {
  test.each([
    ['3.3 km', {}, {}],
    ['From Thu 14 Jan', { activeFromDate: '2027-01-14' }, {}],
    ['3.3 km', { activeFromDate: TODAY }, {}],
    ['Alerts off', { monitoring: false }, {}],
    ['Alerts not working', {}, { locationServicesEnabled: false }],
    ['Alerts may be late', {}, { backgroundRestricted: true }],
  ])('says "%s" for location task %j and conditions %j', async (detail, fields, conditions) => {
    await renderApp({
      locationTasks: [buildLocationTask(fields)],
      conditions,
      position: OUTSIDE_POSITION,
    });

    expect(getRow('Collect parcel')).toHaveAccessibleName(
      `Collect parcel, Bring photo ID, Post Office, ${detail}`,
    );
  });

  test('says "Right here" at the pin', async () => {
    await renderApp({
      locationTasks: [buildLocationTask()],
      position: { ...POST_OFFICE_POINT, accuracyM: 10 },
    });

    expect(getRow('Collect parcel')).toHaveAccessibleName(/Post Office, Right here$/);
  });

  test('drops the distance when the position is no longer recent', async () => {
    const app = await renderApp({
      locationTasks: [buildLocationTask()],
      position: OUTSIDE_POSITION,
    });

    await advanceClock(app, POSITION_MAX_AGE_MS);

    expect(getRow('Collect parcel')).toHaveAccessibleName(/Post Office$/);
  });

  test('comes with a banner that names the cause of a failure', async () => {
    await renderApp({
      locationTasks: [buildLocationTask()],
      conditions: { preciseLocation: false },
    });

    expect(screen.getByText('Precise location is off')).toBeOnTheScreen();
  });
});

test.each([
  ['schedule-1', 'Every Sat'],
  [null, 'Schedule'],
])('the badge of a generated task with scheduleId %s says "%s"', async (scheduleId, label) => {
  await renderApp({
    schedules: [buildSchedule()],
    tasks: [buildTask({ source: 'schedule', scheduleId, occurrenceDate: '2027-01-02' })],
  });

  expect(getRow('Buy milk')).toHaveAccessibleName(`Buy milk, ${label}`);
});

describe('the due badge', () => {
  test('changes from "Today" to "Yesterday" at midnight', async () => {
    const app = await renderApp({ tasks: [buildTask({ dueDate: TODAY })] });

    await setClock(app, '2027-01-09', '00:00');

    expect(screen.getByText('Yesterday')).toBeOnTheScreen();
  });

  test('shows the reminder time in the clock format of the phone', async () => {
    await renderApp({
      tasks: [buildTask({ dueDate: TODAY, reminderTime: '17:30' })],
      deviceInfo: { getRegionalFormat: () => ({ uses24HourClock: false, firstWeekday: 0 }) },
    });

    expect(screen.getByText('· 5:30 PM')).toBeOnTheScreen();
  });
});
