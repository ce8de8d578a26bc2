import { openGazetteer } from '../../../test/openGazetteer';
import { createGazetteerPlaceLookup } from './gazetteerPlaceLookup';
import { UNITS_PER_DEGREE } from './gazetteerQueries';

/** The only entry within hundreds of kilometres. */
const ADAMSTOWN = { latitude: -25.06597, longitude: -130.10147 };

let sqlDriver;
let placeLookup;

beforeEach(async () => {
  sqlDriver = await openGazetteer();
  placeLookup = createGazetteerPlaceLookup(sqlDriver);
});

/** The real data has no entry within 5 km of a pole or the antimeridian. */
function insertEntry(name, latitude, longitude) {
  return sqlDriver.execute(
    `INSERT INTO gazetteer_entry (name, kind, gazetteer_area_id, population, latitude, longitude)
     VALUES (?, 'town', 0, 1000, ?, ?)`,
    [name, latitude * UNITS_PER_DEGREE, longitude * UNITS_PER_DEGREE],
  );
}

test('names the nearest entry, not the largest', async () => {
  expect(await placeLookup.reverse(37.761, -122.418)).toBe('Near Mission District');
});

test.each([
  ['4.9 km north', 0.044, 0, 'Near Adamstown'],
  ['5.1 km north', 0.046, 0, null],
  ['4.9 km east', 0, 0.0487, 'Near Adamstown'],
  ['5.1 km east', 0, 0.0507, null],
  ['4 km south and 4 km west', -0.036, -0.04, null],
])('applies the 5 km limit %s of an entry', async (_offset, north, east, expectedName) => {
  const name = await placeLookup.reverse(ADAMSTOWN.latitude + north, ADAMSTOWN.longitude + east);

  expect(name).toBe(expectedName);
});

test.each([
  [179.99, -179.99],
  [-179.99, 179.99],
])('finds an entry at longitude %d from longitude %d', async (entryLongitude, longitude) => {
  await insertEntry('Waiyevo', -16.79, entryLongitude);

  expect(await placeLookup.reverse(-16.79, longitude)).toBe('Near Waiyevo');
});

test('allows for the short degrees of longitude in the Arctic', async () => {
  expect(await placeLookup.reverse(78.223, 15.85)).toBe('Near Longyearbyen');
});

test('finds an entry on the other side of a pole', async () => {
  await insertEntry('Polar station', -89.99, 170);

  expect(await placeLookup.reverse(-89.98, -10)).toBe('Near Polar station');
});

test.each([
  ['the North Pole', 90, 0],
  ['the South Pole', -90, 0],
  ['the open ocean', 0, 0],
])('returns null for %s', async (_description, latitude, longitude) => {
  expect(await placeLookup.reverse(latitude, longitude)).toBeNull();
});

test('reads a range of the latitude index', async () => {
  const execute = jest.spyOn(sqlDriver, 'execute');
  await placeLookup.reverse(51.5, -0.12);
  const [statement, parameters] = execute.mock.calls[0];

  const [firstStep] = await sqlDriver.execute(`EXPLAIN QUERY PLAN ${statement}`, parameters);

  expect(firstStep.detail).toContain('gazetteer_entry_latitude (latitude>? AND latitude<?)');
});
