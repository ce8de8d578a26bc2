import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';
import MapView, { Circle, Marker } from 'react-native-maps';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { LazyMapView } from '../lazyViews';

jest.mock('react-native-maps', () => {
  class MockMapView extends require('react').Component {
    animateToRegion = jest.fn();

    render() {
      return this.props.children;
    }
  }
  return { __esModule: true, default: MockMapView, Circle: 'Circle', Marker: 'Marker' };
});

const WIDTH_DP = 256;
const POINT = { latitude: 48, longitude: 2 };
const ZOOM_REGION = { lat: 48, lon: 2, zoom: 2 };
const DELTA_REGION = { ...POINT, longitudeDelta: 90 };
const PIN = {
  ...POINT,
  id: 'shop',
  label: 'Shop',
  radiusM: 300,
  isFilled: true,
  isSelected: false,
};

function buildMap(props, themeMode = 'light') {
  return (
    <ThemeProvider themeMode={themeMode} accent="blue">
      <SafeAreaInsetsContext value={{ top: 47, bottom: 34 }}>
        <LazyMapView initialRegion={{ lat: 0, lon: 0, zoom: 10 }} pins={[PIN]} {...props} />
      </SafeAreaInsetsContext>
    </ThemeProvider>
  );
}

function renderMap(props = {}) {
  render(buildMap(props));
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: WIDTH_DP } } });
  return screen.UNSAFE_getByType(MapView);
}

afterEach(() => jest.restoreAllMocks());

test('reports the viewport as a centre and a zoom', () => {
  const onRegionChange = jest.fn();
  const map = renderMap({ onRegionChange });
  map.props.onMapReady();

  map.props.onRegionChangeComplete(DELTA_REGION, {});

  expect(onRegionChange).toHaveBeenCalledWith(ZOOM_REGION);
});

test('ignores the viewport of a map that is not ready', () => {
  const onRegionChange = jest.fn();

  renderMap({ onRegionChange }).props.onRegionChangeComplete(DELTA_REGION, {});

  expect(onRegionChange).not.toHaveBeenCalled();
});

test('holds a move until the map is ready', () => {
  const ref = createRef();
  const map = renderMap({ ref });

  ref.current.moveToRegion(ZOOM_REGION);
  map.props.onMapReady();

  expect(map.instance.animateToRegion.mock.calls).toMatchObject([[DELTA_REGION, 0]]);
});

describe('when the camera stops short of a requested region', () => {
  const INTERIM_REGION = { ...DELTA_REGION, latitude: 20 };

  function startMove(platform) {
    jest.replaceProperty(Platform, 'OS', platform);
    const ref = createRef();
    const map = renderMap({ ref });
    map.props.onMapReady();
    ref.current.moveToRegion(ZOOM_REGION);
    map.instance.animateToRegion.mockClear();
    return map;
  }

  test('repeats the move once on Android', () => {
    const map = startMove('android');

    map.props.onRegionChangeComplete(INTERIM_REGION, { isGesture: false });
    map.props.onRegionChangeComplete(DELTA_REGION, { isGesture: false });

    expect(map.instance.animateToRegion.mock.calls).toMatchObject([[DELTA_REGION, 250]]);
  });

  test.each([
    ['android', true],
    // Apple Maps reports a gesture as `isGesture: false`.
    ['ios', false],
  ])('stays where a gesture left it on %s', (platform, isGesture) => {
    const map = startMove(platform);

    map.props.onRegionChangeComplete(INTERIM_REGION, { isGesture });

    expect(map.instance.animateToRegion).not.toHaveBeenCalled();
  });
});

test.each([
  ['ios', { top: 70, bottom: 266 }],
  ['android', { top: 117, bottom: 300 }],
])('counts the safe area once in the padding on %s', (platform, expectedPadding) => {
  jest.replaceProperty(Platform, 'OS', platform);

  const map = renderMap({ padding: { top: 117, bottom: 300 } });

  expect(map.props.mapPadding).toMatchObject(expectedPadding);
});

test('keeps the viewport when a theme change creates a new map', () => {
  const map = renderMap();
  map.props.onMapReady();
  map.props.onRegionChangeComplete(DELTA_REGION, {});

  screen.rerender(buildMap({}, 'dark'));

  expect(screen.UNSAFE_getByType(MapView).props).toMatchObject({
    userInterfaceStyle: 'dark',
    initialRegion: DELTA_REGION,
  });
});

test('reports the point of a long press', () => {
  const onLongPress = jest.fn();

  renderMap({ onLongPress }).props.onLongPress({ nativeEvent: { coordinate: POINT } });

  expect(onLongPress).toHaveBeenCalledWith(POINT);
});

test('reports the id of a pressed pin', () => {
  const onPinPress = jest.fn();
  renderMap({ onPinPress });

  fireEvent.press(screen.getByRole('button', { name: 'Shop' }));

  expect(onPinPress).toHaveBeenCalledWith('shop');
});

test.each([
  [true, '#1D4ED833'],
  [false, 'transparent'],
])('draws the circle of a pin with isFilled %s in %s', (isFilled, fillColor) => {
  renderMap({ pins: [{ ...PIN, isFilled }] });

  expect(screen.UNSAFE_getByType(Circle).props).toMatchObject({ radius: 300, fillColor });
});

test('draws the pin as a child image on iOS', () => {
  renderMap({ pins: [{ ...PIN, isSelected: true }] });

  expect(screen.getByLabelText('Shop').props.source.testUri).toMatch('blue-light-selected.png');
});

test('draws the pin as the marker image on Android', () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  renderMap({ pins: [{ ...PIN, isFilled: false }] });

  expect(screen.UNSAFE_getByType(Marker).props.image.testUri).toMatch('off-light.png');
});
