import { render, screen } from '@testing-library/react-native';
import {
  buildLinkedTask,
  buildLocationTask,
  buildLocationTasks,
  buildTasks,
  INSIDE_POSITION,
  LOCATION_TASK_ID,
  OUTSIDE_POSITION,
} from '../../../test/factories';
import { allowLoggedErrors, readOpenTitles, startProcess } from '../../../test/fakeDevice';
import { fireMapEvent, getMapProps, renderCard, renderMap } from '../../../test/mapActions';
import {
  advanceClock,
  closeApp,
  emitTransition,
  openTab,
  performAction,
  pressAndroidBack,
  pressButton,
  pressControl,
  renderApp,
} from '../../../test/renderApp';
import { App } from '../../App';
import { HOUR_MS } from '../../domain/duration';
import { deleteLocationTask } from '../../redux/thunks/locationTaskThunks';

const UNMONITORED = buildLocationTask({ monitoring: false });
const ATTACHED_TASKS = buildTasks(['Stamps', 'Envelopes'], { locationTaskId: LOCATION_TASK_ID });

function queryCardTitle() {
  return screen.queryByRole('heading', { name: 'Post Office' });
}

function getSwitch() {
  return screen.getByRole('switch', { name: 'Monitoring' });
}

describe('pins', () => {
  test('an empty map says how to add one', async () => {
    await renderMap();

    expect(screen.getByText('Long-press the map to add a place reminder.')).toBeOnTheScreen();
  });

  test('are filled only while monitoring is on', async () => {
    await renderMap({ locationTasks: [UNMONITORED, ...buildLocationTasks(1)] });

    const filledPins = getMapProps().pins.filter(pin => pin.isFilled);
    expect(filledPins.map(pin => pin.label)).toEqual(['Place 1, monitored']);
  });

  test('are outlined while a permission is missing, although the switch is on', async () => {
    await renderCard({ conditions: { locationAccess: 'whileInUse' } });

    expect(getSwitch()).toBeChecked();
    expect(getMapProps().pins).toMatchObject([{ isFilled: false }]);
  });
});

describe('the card', () => {
  test('shows the distance with the radius', async () => {
    await renderCard({ position: OUTSIDE_POSITION });

    expect(screen.getByText('3.3 km away · 150 m circle')).toBeOnTheScreen();
  });

  test('shows the details', async () => {
    await renderCard({ position: OUTSIDE_POSITION });

    expect(screen.getByText('Bring photo ID')).toBeOnTheScreen();
  });

  test('drops the distance when the position is old', async () => {
    const app = await renderCard({ position: OUTSIDE_POSITION });

    await advanceClock(app, HOUR_MS);

    expect(screen.getByText('150 m circle')).toBeOnTheScreen();
  });

  test.each([
    ['its close button', () => pressButton('Close')],
    ['a press on the map', () => fireMapEvent('press', OUTSIDE_POSITION)],
    ['Android Back', pressAndroidBack],
  ])('closes on %s', async (_name, closeCard) => {
    await renderCard();

    await closeCard();

    expect(queryCardTitle()).toBeNull();
    expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
  });

  test('leads from the cause of a failure to Alert check', async () => {
    await renderCard({ conditions: { locationAccess: 'whileInUse' } });

    await pressButton('Background location is off. Fix in Alert check');

    expect(screen.getByRole('heading', { name: 'Alert check' })).toBeOnTheScreen();
  });
});

describe('the switch', () => {
  test('unregisters the region when turned off', async () => {
    const app = await renderCard();

    await pressControl('switch', 'Monitoring');

    expect(app.geofenceService.regions.size).toBe(0);
  });

  test('says that the user is here when turned on inside the circle', async () => {
    await renderCard({ locationTasks: [UNMONITORED], position: INSIDE_POSITION });

    await pressControl('switch', 'Monitoring');

    expect(
      screen.getByText('You’re here now. We’ll alert you next time you arrive.'),
    ).toBeOnTheScreen();
  });

  test('does not alert when turned on inside the circle', async () => {
    const app = await renderCard({ locationTasks: [UNMONITORED], position: INSIDE_POSITION });

    await pressControl('switch', 'Monitoring');

    expect(app.notifier.posted).toEqual([]);
  });

  test('stays off for the 21st place', async () => {
    await renderCard({ locationTasks: [UNMONITORED, ...buildLocationTasks(20)] });

    await pressControl('switch', 'Monitoring');

    expect(getSwitch()).not.toBeChecked();
  });

  test('shows a warning for the 21st place', async () => {
    await renderCard({ locationTasks: [UNMONITORED, ...buildLocationTasks(20)] });

    await pressControl('switch', 'Monitoring');

    expect(screen.getByText('Up to 20 places can be monitored at once.')).toBeOnTheScreen();
  });

  test('reverts if the system refuses the region', async () => {
    allowLoggedErrors();
    const app = await renderCard({ locationTasks: [UNMONITORED] });
    app.geofenceService.registrationError = new Error('GEOFENCE_NOT_AVAILABLE');

    await pressControl('switch', 'Monitoring');

    expect(getSwitch()).not.toBeChecked();
  });

  test('shows a banner if the system refuses the region', async () => {
    allowLoggedErrors();
    const app = await renderCard({ locationTasks: [UNMONITORED] });
    app.geofenceService.registrationError = new Error('GEOFENCE_NOT_AVAILABLE');

    await pressControl('switch', 'Monitoring');

    expect(screen.getByText('Your phone refused to watch a place')).toBeOnTheScreen();
  });

  test('keeps its value if the write fails', async () => {
    allowLoggedErrors();
    const app = await renderCard();
    app.sqlDriver.setWritesFailing(true);

    await pressControl('switch', 'Monitoring');

    expect(getSwitch()).toBeChecked();
  });

  test('reports a failed write', async () => {
    allowLoggedErrors();
    const app = await renderCard();
    app.sqlDriver.setWritesFailing(true);

    await pressControl('switch', 'Monitoring');

    expect(screen.getByText('That didn’t save')).toBeOnTheScreen();
  });
});

describe('attached tasks', () => {
  test('are absent from a card that has only its linked task', async () => {
    await renderCard();

    expect(screen.queryByRole('checkbox')).toBeNull();
  });

  test('stay on the card when they are completed', async () => {
    const app = await renderCard({ tasks: [buildLinkedTask(), ...ATTACHED_TASKS] });

    await pressControl('checkbox', 'Stamps');

    expect(screen.getByRole('checkbox', { name: 'Stamps' })).toBeChecked();
    expect(await readOpenTitles(app)).toEqual(['Collect parcel', 'Envelopes']);
  });

  test('can be reopened from the card', async () => {
    const app = await renderCard({ tasks: ATTACHED_TASKS });
    await pressControl('checkbox', 'Stamps');

    await pressControl('checkbox', 'Stamps');

    expect(await readOpenTitles(app)).toEqual(['Stamps', 'Envelopes']);
  });

  test('turn monitoring off when the last one is completed', async () => {
    await renderCard({ tasks: ATTACHED_TASKS });

    await pressControl('checkbox', 'Stamps');
    await pressControl('checkbox', 'Envelopes');

    expect(getSwitch()).not.toBeChecked();
  });
});

describe('a tap on the alert', () => {
  async function renderAlert() {
    const app = await renderApp({ locationTasks: [buildLocationTask()] });
    await emitTransition(app);
    const [alert] = app.notifier.posted;
    return {
      app,
      tapAlert: () => performAction(() => app.notifier.pressAction(alert, 'open')),
    };
  }

  test('opens the card', async () => {
    const { tapAlert } = await renderAlert();

    await tapAlert();

    expect(queryCardTitle()).toBeOnTheScreen();
  });

  test('centres the map on its place', async () => {
    const { tapAlert } = await renderAlert();

    await tapAlert();

    expect(getMapProps().region).toMatchObject({ lat: 51.5, lon: -0.12 });
  });

  test('opens the card from a cold start', async () => {
    const { app, tapAlert } = await renderAlert();
    closeApp(app);
    const { store } = await startProcess(app);
    await tapAlert();

    render(<App store={store} dependencies={app} />);
    await performAction(() => {});

    expect(queryCardTitle()).toBeOnTheScreen();
  });

  test('opens the same card a second time', async () => {
    const { tapAlert } = await renderAlert();
    await tapAlert();
    await pressButton('Close');
    await openTab('List');

    await tapAlert();

    expect(queryCardTitle()).toBeOnTheScreen();
  });

  test('opens only the map if the place has been deleted', async () => {
    const { app, tapAlert } = await renderAlert();
    await performAction(() => app.store.dispatch(deleteLocationTask(LOCATION_TASK_ID)));

    await tapAlert();

    expect(getMapProps().pins).toEqual([]);
    expect(queryCardTitle()).toBeNull();
  });
});

test('the hours on the card cannot wrap after the dash', async () => {
  const hours = { activeStartTime: '09:00', activeEndTime: '17:00' };

  await renderCard({ locationTasks: [buildLocationTask(hours)] });

  expect(screen.getByText('09:00–\u206017:00')).toBeOnTheScreen();
});
