import { convertToDeltaRegion, convertToZoomRegion } from './regionConversion';

const CENTER = { latitude: 0, longitude: 180, latitudeDelta: 1 };

test('shows a quarter of the world in 256 dp at zoom 2', () => {
  expect(convertToDeltaRegion({ lat: 0, lon: 0, zoom: 2 }, 256).longitudeDelta).toBe(90);
});

test.each([1, 10, 15.5, 20])('keeps zoom %d through a round trip', zoom => {
  const deltaRegion = convertToDeltaRegion({ lat: 51.5, lon: -0.12, zoom }, 390);

  expect(convertToZoomRegion(deltaRegion, 390)).toEqual({
    lat: 51.5,
    lon: -0.12,
    zoom: expect.closeTo(zoom),
  });
});

test('keeps a world view narrower than 360°', () => {
  expect(convertToDeltaRegion({ lat: 0, lon: 0, zoom: 0 }, 800).longitudeDelta).toBe(359);
});

test('reads a negative delta as a viewport across the antimeridian', () => {
  expect(convertToZoomRegion({ ...CENTER, longitudeDelta: -270 }, 256).zoom).toBe(2);
});

test('returns null for a region of zero width', () => {
  expect(convertToZoomRegion({ ...CENTER, longitudeDelta: 0 }, 256)).toBeNull();
});
