import { screen } from '@testing-library/react-native';
import { buildLocationTasks, OUTSIDE_POSITION, POST_OFFICE_POINT } from '../../../test/factories';
import { allowLoggedErrors, readOpenTitles, readStoredData } from '../../../test/fakeDevice';
import {
  deferNextResponse,
  fireMapEvent,
  longPressMap,
  renderMap,
  setRadius,
} from '../../../test/mapActions';
import {
  advanceClock,
  performAction,
  pressButton,
  pressControl,
  typeText,
} from '../../../test/renderApp';

function getNameField() {
  return screen.getByLabelText('Place name');
}

async function renderPendingLookup() {
  const app = await renderMap();
  const sendName = deferNextResponse(jest.spyOn(app.placeLookup, 'reverse'));
  await longPressMap();
  return { app, sendName };
}

describe('the place name', () => {
  test('shows that it is loading', async () => {
    const { app } = await renderPendingLookup();

    await advanceClock(app, 2999);

    expect(screen.getByPlaceholderText('Finding a name…')).toHaveDisplayValue('');
  });

  test('comes from the reverse lookup', async () => {
    const { sendName } = await renderPendingLookup();

    await sendName('Near Lambeth');

    expect(getNameField()).toHaveDisplayValue('Near Lambeth');
  });

  test('is "Pinned place" if the lookup takes 3 s', async () => {
    const { app, sendName } = await renderPendingLookup();

    await advanceClock(app, 3000);
    await sendName('Near Lambeth');

    expect(getNameField()).toHaveDisplayValue('Pinned place');
  });

  test('is "Pinned place" if the lookup fails', async () => {
    const app = await renderMap();
    jest.spyOn(app.placeLookup, 'reverse').mockRejectedValue(new Error('Refused'));

    await longPressMap();

    expect(getNameField()).toHaveDisplayValue('Pinned place');
  });

  test('is "Pinned place" offline', async () => {
    const app = await renderMap();
    app.placeLookup.reverseName = 'Near Lambeth';
    await performAction(() => app.connectivity.setOnline(false));

    await longPressMap();

    expect(getNameField()).toHaveDisplayValue('Pinned place');
  });

  test('keeps what the user typed when the lookup answers', async () => {
    const { sendName } = await renderPendingLookup();
    await typeText('Place name', 'Library');

    await sendName('Near Lambeth');

    expect(getNameField()).toHaveDisplayValue('Library');
  });

  test('from the lookup is not a change that Cancel asks about', async () => {
    const { sendName } = await renderPendingLookup();
    await sendName('Near Lambeth');

    await pressButton('Cancel');

    expect(screen.getByLabelText('Search places')).toBeOnTheScreen();
  });

  test('follows the pin until the user types one', async () => {
    const app = await renderMap();
    await longPressMap();
    app.placeLookup.reverseName = 'Near Camden';

    await fireMapEvent('pinDragEnd', OUTSIDE_POSITION);

    expect(getNameField()).toHaveDisplayValue('Near Camden');
  });
});

describe('Save', () => {
  test('stores the place with its linked task', async () => {
    const app = await renderMap();
    await longPressMap();
    await typeText('Place name', 'Library');
    await typeText('Task details', 'Return the books');
    await setRadius(300);

    await pressButton('Save');

    expect((await readStoredData(app)).locationTasks).toMatchObject([
      { ...POST_OFFICE_POINT, placeName: 'Library', radiusM: 300, monitoring: true },
    ]);
    expect(await readOpenTitles(app)).toEqual(['Return the books']);
  });

  test('shows the new card on Map', async () => {
    await renderMap();
    await longPressMap();

    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Pinned place' })).toBeOnTheScreen();
  });

  test('asks for no permission with monitoring off', async () => {
    await renderMap({ conditions: { locationAccess: 'none' } });
    await longPressMap();
    await pressControl('switch', 'Monitoring');

    await pressButton('Save');

    expect(screen.getByText('Alerts are off')).toBeOnTheScreen();
  });

  test('stores a 21st place with monitoring off', async () => {
    await renderMap({ locationTasks: buildLocationTasks(20) });
    await longPressMap();

    await pressButton('Save');

    expect(screen.getByText('Alerts are off')).toBeOnTheScreen();
  });

  test('says on Map why a 21st place is not monitored', async () => {
    await renderMap({ locationTasks: buildLocationTasks(20) });
    await longPressMap();

    await pressButton('Save');

    expect(screen.getByText('Up to 20 places can be monitored at once.')).toBeOnTheScreen();
  });

  test('reports a failed write', async () => {
    allowLoggedErrors();
    const app = await renderMap();
    await longPressMap();
    await typeText('Place name', 'Library');
    app.sqlDriver.setWritesFailing(true);

    await pressButton('Save');

    expect(screen.getByText('That didn’t save')).toBeOnTheScreen();
  });

  test('keeps the text if the write fails', async () => {
    allowLoggedErrors();
    const app = await renderMap();
    await longPressMap();
    await typeText('Place name', 'Library');
    app.sqlDriver.setWritesFailing(true);

    await pressButton('Save');

    expect(getNameField()).toHaveDisplayValue('Library');
  });
});
