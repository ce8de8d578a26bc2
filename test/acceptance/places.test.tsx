import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../../src/domain/duration';
import {
  buildLocationTask,
  buildLocationTasks,
  OUTSIDE_POSITION,
  POST_OFFICE_POINT,
} from '../factories';
import { getMapProps, longPressMap, renderCard, renderMap, setRadius } from '../mapActions';
import {
  advanceClock,
  emitTransition,
  openTab,
  performAction,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../renderApp';

const MONITORED = { locationTasks: [buildLocationTask()], position: OUTSIDE_POSITION };
const UNMONITORED = buildLocationTask({ monitoring: false });

describe('4. a location task saved with a radius of 300 m', () => {
  async function saveLocationTask() {
    await renderMap({ position: OUTSIDE_POSITION });
    await longPressMap(POST_OFFICE_POINT);
    await setRadius(300);
    await typeText('Task details', 'Collect parcel');
    await pressButton('Save');
  }

  test('shows a filled circle of that size', async () => {
    await saveLocationTask();

    expect(getMapProps().pins).toMatchObject([
      { ...POST_OFFICE_POINT, radiusM: 300, isFilled: true },
    ]);
  });

  test('has a linked task in the list', async () => {
    await saveLocationTask();

    await openTab('List');

    expect(screen.getByRole('checkbox', { name: 'Collect parcel' })).not.toBeChecked();
  });
});

test('5. entering a monitored circle alerts with the chosen sound and vibration', async () => {
  const settings = { soundId: 'bell', vibrationPattern: 'long' };
  const app = await renderApp({ ...MONITORED, settings });

  await emitTransition(app, { type: 'enter' });

  expect(app.notifier.posted).toMatchObject([
    { title: 'Post Office', body: 'Collect parcel\nBring photo ID', ...settings },
  ]);
});

test('5. leaving and entering again within 10 min gives no second alert', async () => {
  const app = await renderApp(MONITORED);
  await emitTransition(app, { type: 'enter' });

  await emitTransition(app, { type: 'exit' });
  await advanceClock(app, 9 * MINUTE_MS);
  await emitTransition(app, { type: 'enter' });

  expect(app.notifier.posted).toHaveLength(1);
});

describe('6. turning monitoring on with background location denied', () => {
  async function turnMonitoringOn() {
    const app = await renderCard({
      locationTasks: [UNMONITORED],
      conditions: { locationAccess: 'whileInUse' },
    });
    app.permissionService.results.backgroundLocation = 'denied';
    await pressControl('switch', 'Monitoring');
    await pressButton('Continue');
    await pressButton('Not now');
    return app;
  }

  test('reverts the switch', async () => {
    await turnMonitoringOn();

    expect(screen.getByRole('switch', { name: 'Monitoring' })).not.toBeChecked();
  });

  test('shows a banner that opens the settings', async () => {
    const app = await turnMonitoringOn();

    await pressButton('Open settings');

    expect(app.permissionService.openedPages).toEqual(['app']);
  });
});

describe('10. offline', () => {
  async function renderOfflineMap() {
    const app = await renderMap();
    await performAction(() => app.connectivity.setOnline(false));
  }

  test('search says that it needs a connection', async () => {
    await renderOfflineMap();

    await typeText('Search places', 'Bakery');

    expect(screen.getByText('Search needs a connection')).toBeOnTheScreen();
  });

  test('a long press still adds a location task', async () => {
    await renderOfflineMap();

    await longPressMap();
    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Pinned place' })).toBeOnTheScreen();
  });
});

describe('11. after choosing Pulse and another sound', () => {
  const expectedStyle = { soundId: 'harp', vibrationPattern: 'pulse' };

  async function chooseAlertStyle() {
    const app = await renderApp(MONITORED);
    await openTab('Settings');
    await pressControl('radio', 'Pulse');
    await pressButton('Sound, Marimba');
    await pressControl('radio', 'Harp');
    await pressButton('Back');
    app.notifier.posted.length = 0;
    return app;
  }

  test('Preview plays both', async () => {
    const app = await chooseAlertStyle();

    await pressButton('Preview');

    expect(app.notifier.posted).toMatchObject([expectedStyle]);
  });

  test('the next entry alert uses both', async () => {
    const app = await chooseAlertStyle();

    await emitTransition(app, { type: 'enter' });

    expect(app.notifier.posted).toMatchObject([{ title: 'Post Office', ...expectedStyle }]);
  });
});

test('12. a 21st monitored location task is refused with a warning', async () => {
  await renderCard({ locationTasks: [UNMONITORED, ...buildLocationTasks(20)] });

  await pressControl('switch', 'Monitoring');

  expect(screen.getByText('Up to 20 places can be monitored at once.')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Monitoring' })).not.toBeChecked();
});
