import { screen } from '@testing-library/react-native';
import { US_REGION_OPTIONS } from '../../../test/editorActions';
import { buildNames, buildSchedule, TODAY } from '../../../test/factories';
import { allowLoggedErrors, readOpenTitles, type DeviceOptions } from '../../../test/fakeDevice';
import { openTab, pressButton, pressControl, renderApp, setClock } from '../../../test/renderApp';
import type { Schedule } from '../../domain/schedule';

const PLANTS = buildSchedule();
const RENT = buildSchedule({ id: 'rent', title: 'Pay rent', frequency: 'monthly', dayOfMonth: 25 });
const LAWN = buildSchedule({ id: 'lawn', title: 'Mow the lawn', weekdays: [0], active: false });

async function showSchedules(schedules: Schedule[], options?: DeviceOptions) {
  const app = await renderApp({ ...options, schedules });
  await openTab('Schedule');
  return app;
}

test('shows the empty state', async () => {
  await showSchedules([]);

  expect(screen.getByText('No recurring tasks.')).toBeOnTheScreen();
});

test('opens the editor from the empty state', async () => {
  await showSchedules([]);

  await pressButton('Set one up');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
});

test('lists the active schedules by next date, then the paused ones', async () => {
  await showSchedules([LAWN, RENT, PLANTS]);

  const rows = screen.getAllByRole('button', { name: /Next|paused/ });

  expect(rows.map(row => row.props.accessibilityLabel)).toEqual([
    'Water the plants, Every Sat, Next: tomorrow',
    'Pay rent, Monthly on the 25th, Next: Mon 25 Jan',
    'Mow the lawn, Every Sun, Adds nothing while paused',
  ]);
});

test.each([
  ['2 active · next one tomorrow', [LAWN, RENT, PLANTS]],
  ['1 paused', [LAWN]],
])('shows "%s" in the header', async (expectedText, schedules) => {
  await showSchedules(schedules);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('shows the time of a schedule that notifies, in the phone’s clock format', async () => {
  await showSchedules([buildSchedule({ notify: true, addTime: '18:30' })], US_REGION_OPTIONS);

  expect(screen.getByText('Next: tomorrow at 6:30 PM')).toBeOnTheScreen();
});

test('advances the next date when addTime passes', async () => {
  const app = await showSchedules([buildSchedule({ weekdays: [5], addTime: '18:00' })]);

  await setClock(app, TODAY, '18:00');

  expect(screen.getByText('Next: Fri 15 Jan')).toBeOnTheScreen();
});

test('moves a schedule from Coming up to Paused when its switch is turned off', async () => {
  await showSchedules([PLANTS]);

  await pressControl('switch', 'Repeat Water the plants');

  expect(screen.getByText('Paused')).toBeOnTheScreen();
  expect(screen.queryByText('Coming up')).toBeNull();
});

test('adds none of the occurrences that a resumed schedule missed', async () => {
  const app = await showSchedules([LAWN]);
  await setClock(app, '2027-01-27', '10:00');

  await pressControl('switch', 'Repeat Mow the lawn');

  expect(screen.getByText('Next: Sun 31 Jan')).toBeOnTheScreen();
  expect(await readOpenTitles(app)).toEqual([]);
});

test('leaves the switch on after a failed write', async () => {
  allowLoggedErrors();
  const app = await showSchedules([PLANTS]);
  app.sqlDriver.setWritesFailing(true);

  await pressControl('switch', 'Repeat Water the plants');

  expect(screen.getByRole('switch')).toBeChecked();
});

test('reports a failed write', async () => {
  allowLoggedErrors();
  const app = await showSchedules([PLANTS]);
  app.sqlDriver.setWritesFailing(true);

  await pressControl('switch', 'Repeat Water the plants');

  expect(screen.getByText('That didn’t save')).toBeOnTheScreen();
});

test('mounts only the rows near the screen of 200 schedules', async () => {
  await showSchedules(buildNames('Chore', 200).map(title => buildSchedule({ id: title, title })));

  expect(screen.getAllByRole('switch').length).toBeLessThan(30);
});
