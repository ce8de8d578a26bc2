import {
  getCoordinateInputHint,
  getGeoQueryText,
  getMapLinkName,
  parseCoordinates,
} from './coordinates';

const EDINBURGH = { latitude: expect.closeTo(55.9525, 5), longitude: expect.closeTo(-3.19, 5) };

test.each([
  '55.9525, -3.19',
  ' 55.9525 -3.19\n',
  '55.9525\t-3.19',
  '+55.9525;−3.19',
  '[55.9525, -3.19]',
  '\u200e55.9525,\u00a0-3.19',
  '55,9525 -3,19',
  '55,9525,-3,1900',
  '55.9525° -3.19°',
  '55.9525n 3.19w',
  '55.9525N3.19W',
  'N55.9525W3.19',
  '3.19° W, 55.9525° N',
  'Lat: 55.9525, Lng: -3.19',
  '55°57\'09"N 3°11\'24"W',
  '55º57’09”N/3º11’24”W',
  '55° 57′ 9″, -3° 11′ 24″',
  '55 57 09 N 3 11 24 W',
  'N 55° 57.150 W 003° 11.400',
])('reads the typed pair %j', text => {
  expect(parseCoordinates(text)).toEqual(EDINBURGH);
});

test.each([
  ['52.52, 13.41', 52.52, 13.41],
  ['51.4779, 0', 51.4779, 0],
  ["-0°30', 36°15'", -0.5, 36.25],
  ['90°S 180°E', -90, 180],
])('reads %j as %d, %d', (text, latitude, longitude) => {
  expect(parseCoordinates(text)).toEqual({ latitude, longitude });
});

test.each([
  'geo:55.9525,-3.19',
  'GEO:55.9525,-3.19,70;crs=WGS84;u=12',
  'geo:55.9525,-3.19?q=bakery',
  'geo:0,0?q=55.9525,-3.19(Tea%20(East))',
  'geo:50,4?z=3&q=55.9525%2C-3.19',
  'geo:0,0?q=Station@55.9525,-3.19',
  'geo:0,0?q=55.9525,-3.19(100% Pizza)',
  'https://www.google.co.uk/maps/@55.9525,-3.19,3a,75y,90t',
  'google.com/maps/place/Station/@55.9525,-3.19,17.5z',
  'https://www.google.com/maps/place/A/@55.1,-3.1,9z/data=!3d55.2!4d-3.2!3m5!3d55.9525!4d-3.19?entry=ttu',
  "https://www.google.com/maps/place/55%C2%B057'09.0%22N+3%C2%B011'24.0%22W/@55.1,-3.1,9z",
  'https://www.google.com/maps/dir/55.8,-4.2/55.9525,-3.19/@55.9,-3.7,9z',
  'https://www.google.com/maps/dir/?api=1&origin=55.8,-4.2&destination=55.9525,-3.19',
  'http://maps.google.com/?ll=55.1,-3.1&q=loc:55.9525,-3.19',
  'Meet here (https://maps.google.com/?q=55.9525,-3.19).',
  'Station\nhttps://maps.apple.com/?q=Station&ll=55.9525,-3.19',
  'https://maps.apple.com/place?coordinate=55.9525%2C-3.19',
  'https://www.openstreetmap.org/?mlat=55.9525&mlon=-3.19#map=9/55.1/-3.1',
  'https://osm.org/#map=17/55.9525/-3.19&layers=C',
  'https://www.openstreetmap.org/directions?route=55.8%2C-4.2%3B55.9525%2C-3.19#map=9/55.9/-3.7',
])('reads the link %j', text => {
  expect(parseCoordinates(text)).toEqual(EDINBURGH);
});

test('does not read the altitude of a geo: URI as decimals', () => {
  expect(parseCoordinates('geo:46.5371,8,3454')).toEqual({ latitude: 46.5371, longitude: 8 });
});

test.each([
  '9C7RXR26+22',
  '9c7rxr26+22 Edinburgh',
  'https://plus.codes/9C7RXR26+22',
  'https://www.google.com/maps/place/9C7RXR26%2B22',
])('reads the centre of the plus code in %j', text => {
  expect(parseCoordinates(text)).toEqual({
    latitude: expect.closeTo(55.9500625, 5),
    longitude: expect.closeTo(-3.1899375, 5),
  });
});

test.each([
  '',
  'Edinburgh',
  '7 11',
  '10, 20',
  '10, 20 Downing Street',
  'route 66',
  '50 N 100 W',
  'N1 W2',
  'E1 6AN',
  '4.99, 5.99',
  '£4.20, £5.10',
  '12.34 56.78',
  '4,99 5,99',
  '1,000 2,000',
  '9.30, 10.45',
  '4.5/5.0',
  '1.5 2',
  '20° 30°',
  '020 7946 0958',
  '+44 20 7946',
  '555.123.4567',
  '01.23.45.67.89',
  '8.1.2027',
  '08/01/2027',
  '2027-01-08',
  '55.9525',
  '55.9525N 3.19N',
  '-55.9525N 3.19W',
  'C++',
  '2+2',
])('finds no point in the text %j', text => {
  expect(parseCoordinates(text)).toEqual({ error: 'no-coordinates' });
});

test.each([
  'https://example.com/@55.9525,-3.19',
  'https://example.com/maps?ll=55.9525,-3.19',
  'https://google.com.example.org/maps/@55.9525,-3.19,9z',
  'https://example.com/?next=https://maps.google.com/?q=55.9525,-3.19',
  'https://www.google.com/search?q=55.9525,-3.19',
  'https://www.google.com/maps/dir/55.8,-4.2/Edinburgh/@55.9,-3.7,9z',
  'https://maps.apple.com/?daddr=Edinburgh&ll=55.9,-3.7',
  'https://maps.apple.com/?q=bakery&sll=55.9,-3.7',
  'https://www.openstreetmap.org/?mlat=55.9525',
  'https://maps.google.com/?q=%E0%A4%A',
  'geo:0,0',
  'geo:',
  'geo:12.5,40.1;crs=moon-2011',
])('finds no point in the link %j', text => {
  expect(parseCoordinates(text)).toEqual({ error: 'no-coordinates' });
});

test.each([
  '90.0001, 0.5',
  '55.9525, -180.5',
  '55°61\'09"N 3°11\'24"W',
  'geo:-91,3',
  'https://maps.apple.com/?ll=155.9,3.1',
])('reports %j as out of range', text => {
  expect(parseCoordinates(text)).toEqual({ error: 'out-of-range' });
});

test.each([
  'Station https://maps.app.goo.gl/abc123',
  'goo.gl/maps/abc',
  'https://maps.apple/p/abc',
  'https://osm.org/go/evfj',
])('reports %j as a short link', text => {
  expect(parseCoordinates(text)).toEqual({ error: 'short-link' });
});

test('reads 2,000 characters', () => {
  expect(parseCoordinates('55.9525, -3.19'.padEnd(2000))).toEqual(EDINBURGH);
});

test('refuses 2,001 characters', () => {
  expect(parseCoordinates('55.9525, -3.19'.padEnd(2001))).toEqual({ error: 'no-coordinates' });
});

describe('getCoordinateInputHint', () => {
  test.each([
    ['https://www.google.com/maps/place/Edinburgh', 'link-without-coordinates'],
    ['https://example.com', 'link-without-coordinates'],
    ['geo:0,0?q=Edinburgh', 'link-without-coordinates'],
    ['XR26+22 Edinburgh', 'short-plus-code'],
    ['Edinburgh, XR26+22', 'short-plus-code'],
    ['St.Albans', null],
    ['geo:55.9525,-3.19', null],
    ['https://maps.app.goo.gl/abc123', null],
  ])('for %j is %s', (text, expectedHint) => {
    expect(getCoordinateInputHint(text)).toBe(expectedHint);
  });

  test('for 2,001 characters is too-long', () => {
    expect(getCoordinateInputHint('a'.repeat(2001))).toBe('too-long');
  });
});

test.each([
  ['geo:0,0?q=Princes+Street', 'Princes Street'],
  ['geo:0,0?z=4&q=Caf%C3%A9%20Royal', 'Café Royal'],
  ['geo:0,0?q=Leith+(Edinburgh)', 'Leith (Edinburgh)'],
  ['geo:0,0?q=100%+Pizza', '100% Pizza'],
  ['geo:0,0?q=55.9525,-3.19(B%26Q)', 'B&Q'],
  ['geo:55.9525,-3.19 (Station)', 'Station'],
  ['geo:55.9525,-3.19', null],
  ['geo:0,0?q=55.9525,-3.19', null],
  ['https://maps.google.com/?q=Leith', null],
])('getGeoQueryText for %j is %j', (url, expectedText) => {
  expect(getGeoQueryText(url)).toBe(expectedText);
});

test.each([
  ['https://www.google.com/maps/place/Trader+Joe%27s/@55.9525,-3.19,17z', "Trader Joe's"],
  ['https://maps.google.com/?q=Bakery&ll=55.9525,-3.19', 'Bakery'],
  ['https://maps.google.com/?q=55.9525,-3.19(Station)', 'Station'],
  ['https://maps.apple.com/place?coordinate=55.9525,-3.19&name=Caf%C3%A9%20Royal', 'Café Royal'],
  ['https://maps.apple.com/?ll=55.9525,-3.19&q=B%26Q', 'B&Q'],
  ['https://maps.apple.com/?q=55.9525,-3.19', null],
  [
    "https://www.google.com/maps/place/55%C2%B057'09.0%22N+3%C2%B011'24.0%22W/@55.95,-3.19,17z",
    null,
  ],
  ['https://www.google.com/maps/place/@55.9525,-3.19,17z', null],
  ['https://www.google.com/maps/place/data=!3d55.9525!4d-3.19', null],
  ['https://www.google.com/maps/place/?q=place_id:abc123&ll=55.9525,-3.19', null],
  ['https://example.com/?name=Bakery', null],
])('getMapLinkName for %j is %j', (url, expectedName) => {
  expect(getMapLinkName(url)).toBe(expectedName);
});
