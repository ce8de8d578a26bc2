import { screen } from '@testing-library/react-native';
import {
  buildLocationTask,
  buildLocationTasks,
  LOCATION_TASK_ID,
  OUTSIDE_POSITION,
} from '../../../test/factories';
import { readStoredData, type DeviceOptions } from '../../../test/fakeDevice';
import { getMapProps, renderMap } from '../../../test/mapActions';
import { pressAndroidBack, pressButton, pressControl } from '../../../test/renderApp';

const NO_MAP: DeviceOptions = { deviceInfo: { getMapAvailability: () => 'no-api-key' } };

async function renderList(options?: DeviceOptions) {
  const app = await renderMap({ locationTasks: [buildLocationTask()], ...options });
  await pressButton('Show list');
  return app;
}

describe('the list view', () => {
  test('shows the true status of a place', async () => {
    await renderList({ conditions: { locationServicesEnabled: false } });

    expect(
      screen.getByRole('button', { name: 'Post Office, 150 m circle, Not working' }),
    ).toBeOnTheScreen();
  });

  test('shows the cause of a failure in a banner', async () => {
    await renderList({ conditions: { locationServicesEnabled: false } });

    expect(screen.getByRole('alert')).toHaveTextContent(/^Your phone’s location is off/);
  });

  test('turns monitoring on from a row', async () => {
    const app = await renderList({ locationTasks: [buildLocationTask({ monitoring: false })] });

    await pressControl('switch', 'Monitor Post Office');

    expect([...app.geofenceService.regions.keys()]).toEqual([LOCATION_TASK_ID]);
  });

  test('shows a pressed row on the map', async () => {
    await renderList();

    await pressButton(/^Post Office/);

    expect(getMapProps().pins).toMatchObject([{ isSelected: true }]);
  });

  test('returns to the map on Android Back', async () => {
    await renderList();

    await pressAndroidBack();

    expect(screen.getByTestId('map')).toBeOnTheScreen();
  });

  test('mounts only the first rows of 200', async () => {
    await renderList({ locationTasks: buildLocationTasks(200, { monitoring: false }) });

    expect(screen.getAllByText('Alerts are off').length).toBeLessThan(30);
  });
});

describe('without a map', () => {
  test.each([
    ['no-api-key', /without a Google Maps key/],
    ['no-play-services', /needs Google Play services/],
  ] as const)('the list view explains %s', async (availability, expected) => {
    await renderMap({ deviceInfo: { getMapAvailability: () => availability } });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('neither the tab nor the editor mounts one', async () => {
    await renderMap({ ...NO_MAP, locationTasks: [buildLocationTask()] });

    await pressButton(/^Post Office/);
    await pressButton('Edit');

    expect(screen.getByLabelText('Radius')).toBeOnTheScreen();
    expect(screen.queryByTestId('map', { includeHiddenElements: true })).toBeNull();
  });

  test('a place can be added at the current position', async () => {
    const app = await renderMap({ ...NO_MAP, position: OUTSIDE_POSITION });

    await pressButton('Add a place reminder');
    await pressButton('Save');

    expect((await readStoredData(app)).locationTasks).toMatchObject([
      { latitude: 51.53, monitoring: true },
    ]);
  });

  test('the add button says so if there is no position', async () => {
    await renderMap(NO_MAP);

    await pressButton('Add a place reminder');

    expect(screen.getByText('Your position wasn’t found')).toBeOnTheScreen();
  });
});
