import { screen } from '@testing-library/react-native';
import { buildLocationTask } from '../../../test/factories';
import { allowLoggedErrors, type DeviceOptions } from '../../../test/fakeDevice';
import {
  advanceClock,
  emitTransition,
  openTab,
  performAction,
  pressButton,
  renderApp,
} from '../../../test/renderApp';
import { deliverTransition } from '../../../test/storeActions';
import { DAY_MS, MINUTE_MS } from '../../domain/duration';

const ALERTED_TEXT = 'You arrived and were alerted';
const OUTCOME_TEXT = /^(You arrived|You left|No alert)/;

async function renderActivity(options: DeviceOptions = {}) {
  const app = await renderApp({ locationTasks: [buildLocationTask()], ...options });
  await openTab('Settings');
  await pressButton(/^Alert check/);
  return app;
}

test('says what is kept and for how long while it is empty', async () => {
  await renderActivity();

  expect(screen.getByText('No activity yet')).toBeOnTheScreen();
  expect(screen.getByText(/up to 200 arrivals and departures for 14 days/)).toBeOnTheScreen();
});

test('lists transitions as they happen, newest first', async () => {
  const app = await renderActivity();

  await emitTransition(app);
  await emitTransition(app, { type: 'exit' });
  await advanceClock(app, 6 * MINUTE_MS);
  await emitTransition(app);

  expect(screen.getAllByText(OUTCOME_TEXT).map(text => text.props.children)).toEqual([
    'No alert: you had one 6 min earlier',
    'You left',
    ALERTED_TEXT,
  ]);
});

test('names the location task of an entry', async () => {
  const app = await renderActivity();

  await emitTransition(app);

  expect(screen.getByText('Post Office')).toBeOnTheScreen();
});

test('follows the clock format of the device', async () => {
  const getRegionalFormat = () => ({ uses24HourClock: false, firstWeekday: 0 });
  const app = await renderActivity({ deviceInfo: { getRegionalFormat } });

  await emitTransition(app);

  expect(screen.getByText('10:00 AM')).toBeOnTheScreen();
});

test('gives the day of an older entry', async () => {
  const app = await renderActivity();
  await emitTransition(app);

  await advanceClock(app, DAY_MS);

  expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
});

test('drops an entry after 14 days', async () => {
  const app = await renderActivity();
  await emitTransition(app);

  await advanceClock(app, 14 * DAY_MS + MINUTE_MS);

  expect(screen.getByText('No activity yet')).toBeOnTheScreen();
});

test('shows a long log one page at a time', async () => {
  const app = await renderActivity();
  await performAction(() => Promise.all(Array.from({ length: 30 }, () => deliverTransition(app))));
  expect(screen.getAllByText(OUTCOME_TEXT)).toHaveLength(25);

  await pressButton('Show older');

  expect(screen.getAllByText(OUTCOME_TEXT)).toHaveLength(30);
});

test('is cleared after a confirmation', async () => {
  await emitTransition(await renderActivity());

  await pressButton('Clear activity');
  await pressButton('Clear');

  expect(screen.getByText('No activity yet')).toBeOnTheScreen();
});

test('stays when the confirmation is cancelled', async () => {
  await emitTransition(await renderActivity());

  await pressButton('Clear activity');
  await pressButton('Cancel');

  expect(screen.getByText(ALERTED_TEXT)).toBeOnTheScreen();
});

test('shows an error when clearing fails', async () => {
  allowLoggedErrors();
  const app = await renderActivity();
  await emitTransition(app);
  app.sqlDriver.setWritesFailing(true);

  await pressButton('Clear activity');
  await pressButton('Clear');

  expect(screen.getByText('That didn’t save')).toBeOnTheScreen();
});

test('stays when clearing fails', async () => {
  allowLoggedErrors();
  const app = await renderActivity();
  await emitTransition(app);
  app.sqlDriver.setWritesFailing(true);

  await pressButton('Clear activity');
  await pressButton('Clear');

  expect(screen.getByText(ALERTED_TEXT)).toBeOnTheScreen();
});
