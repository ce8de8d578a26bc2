import fc from 'fast-check';
import { openGazetteer } from '../../../test/openGazetteer';
import { createGazetteerPlaceLookup } from './gazetteerPlaceLookup';

const SAN_FRANCISCO = { latitude: 37.766, longitude: -122.448 };
const DALLAS = { latitude: 32.78, longitude: -96.8 };
const LONDON = { latitude: 51.5, longitude: -0.12 };
const SYDNEY = { latitude: -33.87, longitude: 151.2 };

let sqlDriver;
let placeLookup;

beforeEach(async () => {
  sqlDriver = await openGazetteer();
  placeLookup = createGazetteerPlaceLookup(sqlDriver);
});

async function searchLabels(query, origin) {
  const results = await placeLookup.search(query, origin);
  return results.map(({ displayName, areaName }) => `${displayName}, ${areaName}`);
}

describe('matching', () => {
  test('returns the name, area, kind and coordinates of an entry', async () => {
    const [result] = await placeLookup.search('Mission District');

    expect(result).toEqual({
      displayName: 'Mission District',
      areaName: 'California, United States',
      kind: 'district',
      latitude: 37.75993,
      longitude: -122.41914,
    });
  });

  test.each([
    ['a prefix', 'edinb', 'Edinburgh'],
    ['a prefix of a later word', 'janei', 'Rio de Janeiro'],
    ['several prefixes in any order', 'air buen', 'Buenos Aires'],
    ['upper case', 'OSLO', 'Oslo'],
    ['a name without its accents', 'sao paulo', 'São Paulo'],
    ['a name with extra accents', 'Lóndön', 'London'],
    ['a letter that has no decomposition', 'lodz', 'Łódź'],
    ['a transliteration', 'koeln', 'Köln'],
    ['a name without its hyphens', 'stoke on trent', 'Stoke-on-Trent'],
    ['a name without its apostrophe', 'kings lynn', "King's Lynn"],
    ['a curly apostrophe', 'King’s Lynn', "King's Lynn"],
    ['the word after an elided article', 'aquila', "L'Aquila"],
    ['an abbreviation', 'ft. worth', 'Fort Worth'],
    ['an expanded abbreviation', 'saint louis', 'St. Louis'],
    ['surrounding punctuation and emoji', ' "Lisbon"! 🇵🇹', 'Lisbon'],
    ['a local name', 'München', 'Munich'],
    ['a local name of several words', 'den haag', 'The Hague'],
    ['most of a Cyrillic name', 'Моск', 'Moscow'],
    ['a Japanese name', '東京', 'Tokyo'],
    ['a Korean name', '서울', 'Seoul'],
    ['an Arabic name', 'القاهرة', 'Cairo'],
    ['an airport code', 'LHR', 'London Heathrow Airport'],
    ['an airport code that its city also uses', 'sfo', 'San Francisco International Airport'],
    ['the city that an airport serves', 'paris gaulle', 'Charles de Gaulle International Airport'],
  ])('matches %s', async (_description, query, expectedName) => {
    const [result] = await placeLookup.search(query);

    expect(result.displayName).toBe(expectedName);
  });

  test.each(['paris texas', 'texas paris', 'Paris, TX', 'paris tex usa'])(
    'narrows "%s" to the named region',
    async query => {
      expect(await searchLabels(query, LONDON)).toEqual(['Paris, Texas, United States']);
    },
  );

  test('narrows a query to the named country', async () => {
    const labels = await searchLabels('Paris, France', DALLAS);

    expect(labels[0]).toBe('Paris, Île-de-France, France');
    expect(labels.filter(label => !label.endsWith('France'))).toEqual([]);
  });

  test.each([
    ['an empty query', ''],
    ['only punctuation', ' ,.-* '],
    ['the middle of a word', 'dinburgh'],
    ['one unmatched word', 'edinburgh bakery'],
    ['an area without a name', 'germany'],
    ['% as a wildcard', 'edin%'],
    ['_ as a wildcard', 'par_s'],
    ['SQL', "zzz' OR 1=1 --"],
  ])('does not match %s', async (_description, query) => {
    expect(await placeLookup.search(query, LONDON)).toEqual([]);
  });

  test('does not match a short prefix of an alias such as "Big Apple"', async () => {
    expect(await searchLabels('big')).not.toContain('New York City, New York, United States');
  });

  test('accepts any text and origin', async () => {
    const origins = fc.record({
      latitude: fc.double({ min: -90, max: 90, noNaN: true }),
      longitude: fc.double({ min: -180, max: 180, noNaN: true }),
    });
    const queries = fc.oneof(fc.string(), fc.string({ unit: 'binary' }));

    await fc.assert(
      fc.asyncProperty(queries, origins, async (query, origin) => {
        expect((await placeLookup.search(query, origin)).length).toBeLessThanOrEqual(20);
      }),
      { seed: 1, numRuns: 60 },
    );
  });
});

describe('ranking', () => {
  test('ranks a nearby town before a distant city of the same name', async () => {
    const labels = await searchLabels('paris', DALLAS);

    expect(labels.slice(0, 2)).toEqual([
      'Paris, Texas, United States',
      'Paris, Île-de-France, France',
    ]);
  });

  test('ranks by population without an origin', async () => {
    const [label] = await searchLabels('london');

    expect(label).toBe('London, England, United Kingdom');
  });

  test('ranks an exact name before a larger, closer prefix match', async () => {
    const labels = await searchLabels('sale', { latitude: 41.9, longitude: 12.5 });

    expect(labels.filter(label => /^(Sale, Victoria|Salerno, Campania)/.test(label))).toEqual([
      'Sale, Victoria, Australia',
      'Salerno, Campania, Italy',
    ]);
  });

  test('ranks a local prefix match before a distant exact name', async () => {
    const labels = await searchLabels('mission', SAN_FRANCISCO);

    expect(labels.slice(0, 2)).toEqual([
      'Mission District, California, United States',
      'Mission, Texas, United States',
    ]);
  });

  test('finds a large city by a prefix from the other side of the world', async () => {
    const labels = await searchLabels('madr', SYDNEY);

    expect(labels.slice(0, 3)).toContain('Madrid, Madrid, Spain');
  });

  test('measures distance across the antimeridian', async () => {
    const [result] = await placeLookup.search('lab', { latitude: -16.8, longitude: -179.9 });

    expect(result.displayName).toBe('Labasa');
  });
});

describe('cost', () => {
  test('returns 20 results for one letter', async () => {
    expect(await placeLookup.search('s', SYDNEY)).toHaveLength(20);
  });

  test('ignores the words after the eighth', async () => {
    const extraWords = Array.from({ length: 5_000 }, (_, index) => `word${index}`);

    const [result] = await placeLookup.search('oslo '.repeat(8) + extraWords.join(' '));

    expect(result.displayName).toBe('Oslo');
  });

  test('reads a range of the token index and scans no table', async () => {
    const execute = jest.spyOn(sqlDriver, 'execute');
    await placeLookup.search('paris texas', DALLAS);
    const [statement, parameters] = execute.mock.calls[0];

    const steps = await sqlDriver.execute(`EXPLAIN QUERY PLAN ${statement}`, parameters);

    const plan = steps.map(step => step.detail).join('\n');
    expect(plan).toContain('SEARCH gazetteer_token USING PRIMARY KEY (token>? AND token<?)');
    expect(plan).not.toMatch(/SCAN (entry|area)/);
  });
});
