import { screen } from '@testing-library/react-native';
import { getInstantMs } from '../../src/domain/localTime';
import { buildSchedule } from '../factories';
import { readStoredData, setDeviceTime } from '../fakeDevice';
import {
  closeApp,
  launchApp,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../renderApp';

async function reopenAppOn(app, date) {
  closeApp(app);
  await setDeviceTime(app, getInstantMs(date, '09:00'));
  await launchApp(app);
}

test('7. a Saturday schedule created on Friday adds exactly one task on Saturday', async () => {
  const app = await renderApp();
  await openTab('Schedule');
  await pressButton('Add a recurring task');
  await typeText('Title', 'Water the plants');
  await pressControl('checkbox', 'Saturday');
  await pressControl('checkbox', 'Friday');
  await pressButton('Save');

  await reopenAppOn(app, '2027-01-09');
  await reopenAppOn(app, '2027-01-09');

  expect(screen.getByRole('checkbox')).toHaveAccessibleName('Water the plants');
  expect((await readStoredData(app)).openTasks).toMatchObject([{ dueDate: '2027-01-09' }]);
});

test('8. a schedule for the 31st generates a task dated 30 April', async () => {
  const schedule = buildSchedule({
    title: 'Pay rent',
    frequency: 'monthly',
    dayOfMonth: 31,
    lastGeneratedDate: '2027-03-31',
  });
  const app = await renderApp({
    schedules: [schedule],
    nowMs: getInstantMs('2027-03-31', '12:00'),
  });

  await reopenAppOn(app, '2027-04-30');

  expect(screen.getByRole('checkbox')).toHaveAccessibleName('Pay rent');
  expect((await readStoredData(app)).openTasks).toMatchObject([{ dueDate: '2027-04-30' }]);
});

test('9. a yearly schedule for 1 April adds a task on 1 April', async () => {
  const schedule = buildSchedule({
    title: 'Renew insurance',
    frequency: 'yearly',
    month: 4,
    dayOfMonth: 1,
  });
  const app = await renderApp({ schedules: [schedule] });

  await reopenAppOn(app, '2027-04-01');

  expect(screen.getByRole('checkbox')).toHaveAccessibleName('Renew insurance');
});
