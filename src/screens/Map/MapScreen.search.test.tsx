import { fireEvent, screen } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  DeviceEventEmitter,
  KeyboardAvoidingView,
  StyleSheet,
} from 'react-native';
import { buildLocationTask } from '../../../test/factories';
import { allowLoggedErrors, type DeviceOptions } from '../../../test/fakeDevice';
import {
  deferNextResponse,
  fireMapEvent,
  getMapProps,
  renderCard,
  renderMap,
} from '../../../test/mapActions';
import {
  performAction,
  pressAndroidBack,
  pressButton,
  renderApp,
  typeText,
} from '../../../test/renderApp';
import { MapScreen } from './MapScreen';

const GRAZ = {
  displayName: 'Graz',
  areaName: 'Styria, Austria',
  latitude: 47.07,
  longitude: 15.44,
};
const LINZ = { displayName: 'Linz', latitude: 48.3, longitude: 14.29 };

async function renderSearch(options?: DeviceOptions) {
  const app = await renderMap(options);
  app.placeLookup.records = [GRAZ, LINZ];
  return app;
}

function searchPlaces(text: string) {
  return typeText('Search places', text);
}

test('keeps the results above a keyboard that opened before the first letter', async () => {
  await renderSearch();
  await performAction(() =>
    DeviceEventEmitter.emit('keyboardWillShow', { endCoordinates: { screenY: 500 } }),
  );

  await searchPlaces('graz');
  const [searchArea] = screen.UNSAFE_getByType(MapScreen).findByType(KeyboardAvoidingView).children;
  await performAction(() =>
    fireEvent(searchArea, 'layout', {
      persist() {},
      nativeEvent: { layout: { y: 100, height: 600 } },
    }),
  );

  expect(StyleSheet.flatten(searchArea.props.style).paddingBottom).toBe(208);
});

describe('a name', () => {
  test('with no match is reported to a screen reader', async () => {
    await renderSearch();
    AccessibilityInfo.announceForAccessibility.mockClear();

    await searchPlaces('corner shop');

    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['No places found']]);
  });

  test('opens the editor for the result that is pressed', async () => {
    await renderSearch();
    await searchPlaces('graz');

    await pressButton('Graz, Styria, Austria');

    expect(screen.getByLabelText('Place name')).toHaveDisplayValue('Graz');
  });

  test('leaves the map at the result after Cancel', async () => {
    await renderSearch({ position: { ...LINZ, accuracyM: 10 } });
    await searchPlaces('graz');
    await pressButton('Graz, Styria, Austria');

    await pressButton('Cancel');

    expect(getMapProps().region).toMatchObject({ lat: 47.07, lon: 15.44 });
  });

  test('is ranked from the map’s centre', async () => {
    const app = await renderSearch();
    const search = jest.spyOn(app.placeLookup, 'search');
    await fireMapEvent('regionChange', { lat: 48.2, lon: 16.4, zoom: 12 });

    await searchPlaces(' graz ');

    expect(search).toHaveBeenCalledWith('graz', { latitude: 48.2, longitude: 16.4 });
  });

  test('ignores the late response to an earlier query', async () => {
    const app = await renderSearch();
    const sendResponse = deferNextResponse(jest.spyOn(app.placeLookup, 'search'));
    await searchPlaces('graz');
    await searchPlaces('linz');

    await sendResponse([GRAZ]);

    expect(screen.getByRole('button', { name: /Graz|Linz/ })).toHaveAccessibleName('Linz');
  });

  test('without a match tells the user to long-press the shop', async () => {
    await renderSearch();

    await searchPlaces('corner shop');

    expect(screen.getByText(/go to its area and long-press it/)).toBeOnTheScreen();
  });

  test('opens the card of a saved place, ignoring case and accents', async () => {
    await renderSearch({ locationTasks: [buildLocationTask({ placeName: 'Café Müller' })] });
    await searchPlaces('MULLER cafe');

    await pressButton(/^Café Müller, Saved place/);

    expect(screen.getByRole('heading', { name: 'Café Müller' })).toBeOnTheScreen();
  });

  test('is cleared by Android Back before the card closes', async () => {
    await renderCard();
    await searchPlaces('graz');

    await pressAndroidBack();

    expect(screen.getByLabelText('Search places')).toHaveDisplayValue('');
    expect(screen.getByRole('heading', { name: 'Post Office' })).toBeOnTheScreen();
  });
});

test('a pasted link names the place', async () => {
  await renderSearch();
  await searchPlaces('https://www.google.com/maps/place/Clock+Tower/@47.07,15.44,17z');

  await pressButton(/^Clock Tower/);

  expect(screen.getByLabelText('Place name')).toHaveDisplayValue('Clock Tower');
});

describe('the Search key', () => {
  function pressSearchKey() {
    return performAction(() => fireEvent(screen.getByLabelText('Search places'), 'submitEditing'));
  }

  test.each(['graz', '47.07, 15.44'])('opens the only result for "%s"', async text => {
    await renderSearch();
    await searchPlaces(text);

    await pressSearchKey();

    expect(getMapProps().pins).toMatchObject([{ latitude: 47.07, longitude: 15.44 }]);
  });

  test('leaves several results on screen', async () => {
    await renderSearch({ locationTasks: [buildLocationTask({ placeName: 'Graz station' })] });
    await searchPlaces('graz');

    await pressSearchKey();

    expect(screen.getByText('Styria, Austria')).toBeOnTheScreen();
  });

  test('waits for the response to the latest query', async () => {
    const app = await renderSearch();
    await searchPlaces('graz');
    const sendResponse = deferNextResponse(jest.spyOn(app.placeLookup, 'search'));
    await searchPlaces('linz');

    await pressSearchKey();
    await sendResponse([LINZ]);

    expect(screen.getByLabelText('Place name')).toHaveDisplayValue('Linz');
  });
});

describe('without a connection', () => {
  test('a message says that search needs one', async () => {
    const app = await renderSearch({
      locationTasks: [buildLocationTask({ placeName: 'Graz station' })],
    });
    await performAction(() => app.connectivity.setOnline(false));

    await searchPlaces('graz');

    expect(screen.getByText('Search needs a connection')).toBeOnTheScreen();
  });

  test('only saved places are found', async () => {
    const app = await renderSearch({
      locationTasks: [buildLocationTask({ placeName: 'Graz station' })],
    });
    await performAction(() => app.connectivity.setOnline(false));

    await searchPlaces('graz');

    expect(screen.getByRole('button', { name: /Graz/ })).toHaveAccessibleName(/^Graz station/);
  });

  test('the results appear when it returns', async () => {
    const app = await renderSearch();
    await performAction(() => app.connectivity.setOnline(false));
    await searchPlaces('graz');

    await performAction(() => app.connectivity.setOnline(true));

    expect(screen.getByText('Styria, Austria')).toBeOnTheScreen();
  });

  test('pasted coordinates still start a place', async () => {
    const app = await renderSearch();
    await performAction(() => app.connectivity.setOnline(false));
    await searchPlaces('47.0707, 15.4395');

    await pressButton(/^Add a reminder at this spot/);

    expect(getMapProps().pins).toMatchObject([{ latitude: 47.0707, longitude: 15.4395 }]);
  });
});

test('a failed lookup reads as a missing connection', async () => {
  allowLoggedErrors();
  const app = await renderSearch();
  jest.spyOn(app.placeLookup, 'search').mockRejectedValue(new Error('Refused'));

  await searchPlaces('graz');

  expect(screen.getByText('Search needs a connection')).toBeOnTheScreen();
});

test.each([
  ['A short link doesn’t hold the location', 'https://maps.app.goo.gl/x7Yz'],
  ['That link has no coordinates', 'https://www.google.com/maps/search/bakery'],
  ['Those coordinates are out of range', '97.0707, 15.4395'],
  ['That plus code is the short form', '3CCQ+7R Graz'],
  ['That text is too long to search', 'a'.repeat(2001)],
])('unusable text gets the message "%s"', async (expected, text) => {
  await renderSearch();

  await searchPlaces(text);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

describe('a geo link', () => {
  test('with a label names the place', async () => {
    const app = await renderApp();

    await performAction(() => app.linkService.openUrl('geo:0,0?q=47.07,15.44(Clock+Tower)'));

    expect(screen.getByLabelText('Place name')).toHaveDisplayValue('Clock Tower');
  });

  test('with a point opens the editor there', async () => {
    const app = await renderApp();

    await performAction(() => app.linkService.openUrl('geo:0,0?q=47.07,15.44(Clock+Tower)'));

    expect(getMapProps().pins).toMatchObject([{ latitude: 47.07, longitude: 15.44 }]);
  });

  test('with only a name searches for that name', async () => {
    const app = await renderSearch();

    await performAction(() => app.linkService.openUrl('geo:0,0?q=Graz'));

    expect(screen.getByText('Styria, Austria')).toBeOnTheScreen();
  });

  test('that is out of range says so', async () => {
    const app = await renderApp();

    await performAction(() => app.linkService.openUrl('geo:97.07,15.44'));

    expect(screen.getByText('Those coordinates are out of range')).toBeOnTheScreen();
  });
});
