import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildLocationTask,
  LOCATION_TASK_ID,
  NOW,
  OUTSIDE_POSITION,
} from '../../../test/factories';
import { allowLoggedErrors } from '../../../test/fakeDevice';
import { FRESH_INSTALL_CONDITIONS } from '../../../test/fakes/FakePermissionService';
import {
  deferNextResponse,
  fireMapEvent,
  getMapProps,
  longPressMap,
  renderMap,
} from '../../../test/mapActions';
import { closeApp, launchApp, openTab, pressButton, renderApp } from '../../../test/renderApp';
import { DEFAULT_MAP_REGION } from '../../domain/mapRegion';

const VIENNA_REGION = { lat: 48.2, lon: 16.4, zoom: 12 };
const USER_REGION = { lat: 51.53, lon: -0.12, zoom: 16 };

function touchMap() {
  return fireMapEvent('startShouldSetResponderCapture');
}

function countMountedMaps() {
  return screen.queryAllByTestId('map', { includeHiddenElements: true }).length;
}

/** Opens Map while its position request is pending, and returns the function that answers it. */
async function renderMapBeforeFix() {
  const app = await renderApp({ locationTasks: [buildLocationTask()] });
  const sendResponse = deferNextResponse(jest.spyOn(app.locationProvider, 'getCurrentPosition'));
  await openTab('Map');
  return () => sendResponse({ ...OUTSIDE_POSITION, measuredAt: NOW });
}

describe('the region', () => {
  test('is the default on a fresh install', async () => {
    await renderMap({ conditions: FRESH_INSTALL_CONDITIONS });

    expect(getMapProps()).toMatchObject({ region: DEFAULT_MAP_REGION, showsUserLocation: false });
  });

  test('is centred on the position when that arrives', async () => {
    const sendFix = await renderMapBeforeFix();

    await sendFix();

    expect(getMapProps().region).toEqual(USER_REGION);
  });

  test('is the last one after a restart without a position', async () => {
    const app = await renderMap();
    await fireMapEvent('regionChange', VIENNA_REGION);
    closeApp(app);

    await launchApp(app);
    await openTab('Map');

    expect(getMapProps().region).toEqual(VIENNA_REGION);
  });

  test('is the default if the stored one is damaged', async () => {
    allowLoggedErrors();
    const app = await renderApp();
    app.keyValueStorage.items.set('lastMapRegion', '{"lat":');

    await openTab('Map');

    expect(getMapProps().region).toEqual(DEFAULT_MAP_REGION);
  });

  test('ignores a late position after the user has touched the map', async () => {
    const sendFix = await renderMapBeforeFix();
    await touchMap();

    await sendFix();

    expect(getMapProps().region).toEqual(DEFAULT_MAP_REGION);
  });

  test('ignores a late position while a card is open', async () => {
    const sendFix = await renderMapBeforeFix();
    await fireMapEvent('pinPress', LOCATION_TASK_ID);

    await sendFix();

    expect(getMapProps().region).toMatchObject({ lat: 51.5, lon: -0.12 });
  });
});

describe('the map view', () => {
  test('is unmounted while another tab is shown', async () => {
    await renderMap();

    await openTab('List');

    expect(countMountedMaps()).toBe(0);
  });

  test('stays mounted behind an iOS sheet', async () => {
    await renderMap({ deviceInfo: { platform: 'ios' } });

    await longPressMap();

    expect(countMountedMaps()).toBe(2);
  });

  test('opens without a permission prompt', async () => {
    const app = await renderMap({ conditions: FRESH_INSTALL_CONDITIONS });

    expect(app.permissionService.requestedPermissions).toEqual([]);
  });
});

describe('the locate button', () => {
  test('asks for foreground permission only', async () => {
    const app = await renderMap({
      conditions: FRESH_INSTALL_CONDITIONS,
      position: OUTSIDE_POSITION,
    });
    await touchMap();

    await pressButton('Show my position');

    expect(app.permissionService.requestedPermissions).toEqual(['foregroundLocation']);
  });

  test('centres on the user once permission is granted', async () => {
    await renderMap({
      conditions: FRESH_INSTALL_CONDITIONS,
      position: OUTSIDE_POSITION,
    });
    await touchMap();

    await pressButton('Show my position');

    expect(getMapProps().region).toEqual(USER_REGION);
  });

  test('offers the app’s settings after a denial', async () => {
    const app = await renderMap({ conditions: FRESH_INSTALL_CONDITIONS });
    app.permissionService.results.foregroundLocation = 'blocked';

    await pressButton('Show my position');
    await pressButton('Open settings');

    expect(app.permissionService.openedPages).toEqual(['app']);
  });

  test('offers the location settings while the phone’s location is off', async () => {
    const app = await renderMap({ conditions: { locationServicesEnabled: false } });

    await pressButton('Show my position');
    await pressButton('Open settings');

    expect(app.permissionService.openedPages).toEqual(['locationServices']);
  });

  test('says so if there is no position', async () => {
    await renderMap();

    await pressButton('Show my position');

    expect(screen.getByText('Your position wasn’t found')).toBeOnTheScreen();
  });
});

describe('the add button', () => {
  test('starts a place at the current position', async () => {
    await renderMap({ position: OUTSIDE_POSITION });
    await fireMapEvent('regionChange', VIENNA_REGION);

    await pressButton('Add a place reminder');

    expect(getMapProps().pins).toMatchObject([{ latitude: 51.53, longitude: -0.12 }]);
  });

  test('starts a place at the map’s centre if there is no position', async () => {
    await renderMap();
    await fireMapEvent('regionChange', VIENNA_REGION);

    await pressButton('Add a place reminder');

    expect(getMapProps().pins).toMatchObject([{ latitude: 48.2, longitude: 16.4 }]);
  });

  test('opens no editor if the user has left before the position arrives', async () => {
    const app = await renderMap();
    const sendResponse = deferNextResponse(jest.spyOn(app.locationProvider, 'getCurrentPosition'));
    // Not `pressButton`, which would wait for the pending position.
    fireEvent.press(screen.getByRole('button', { name: 'Add a place reminder' }));
    await openTab('List');

    await sendResponse(null);

    expect(screen.queryByLabelText('Place name')).toBeNull();
  });
});
