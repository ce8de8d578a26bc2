import { getCircleZoom, parseMapRegion } from './mapRegion';

const EQUATOR = { latitude: 0, longitude: 0 };

test('fits a circle as wide as the equator into 256 dp at zoom 0', () => {
  expect(getCircleZoom({ ...EQUATOR, radiusM: 40_075_017 / 2 }, 256)).toBeCloseTo(0);
});

test('zooms out one level for the same circle at latitude 60', () => {
  const equatorZoom = getCircleZoom({ ...EQUATOR, radiusM: 150 }, 200);

  expect(getCircleZoom({ latitude: -60, longitude: 0, radiusM: 150 }, 200)).toBeCloseTo(
    equatorZoom - 1,
  );
});

test('gives a usable zoom at a pole', () => {
  expect(getCircleZoom({ latitude: 90, longitude: 0, radiusM: 150 }, 200)).toBeCloseTo(13.15, 1);
});

test('parses a stored region', () => {
  expect(parseMapRegion('{"lat":48.2,"lon":16.4,"zoom":12}')).toEqual({
    lat: 48.2,
    lon: 16.4,
    zoom: 12,
  });
});

test.each(['{}', '{"lat":91,"lon":0,"zoom":3}', '{"lat":"1","lon":0,"zoom":3}'])(
  'rejects %s',
  json => {
    expect(() => parseMapRegion(json)).toThrow('json must hold a valid lat, lon and zoom');
  },
);
