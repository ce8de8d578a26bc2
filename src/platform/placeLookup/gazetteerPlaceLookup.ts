import type { GeoPoint } from '../../domain/geo';
import type { SqlDriver } from '../sql/SqlDriver';
import { findMatchingEntries, findNearestEntry } from './gazetteerQueries';
import type { PlaceLookup } from './PlaceLookup';
import { splitSearchWords } from './searchWords';

/** Android copies the file out of the app only once, so new contents need a new version here. */
export const GAZETTEER_FILE_NAME = 'gazetteer-v1.db';

const MAX_REVERSE_DISTANCE_M = 5_000;

// The rest of a longer query is ignored, which bounds the cost of pasted text.
const MAX_QUERY_LENGTH = 200;
const MAX_WORD_COUNT = 8;

/** The South Pole is beyond the ranking distance of every entry, so it favours none. */
const NEUTRAL_ORIGIN: GeoPoint = { latitude: -90, longitude: 0 };

/** `sqlDriver` must be a connection to GAZETTEER_FILE_NAME. */
export function createGazetteerPlaceLookup(sqlDriver: SqlDriver): PlaceLookup {
  return {
    async search(query, origin = NEUTRAL_ORIGIN) {
      const words = splitSearchWords(query.slice(0, MAX_QUERY_LENGTH)).slice(0, MAX_WORD_COUNT);
      return words.length > 0 ? findMatchingEntries(sqlDriver, words, origin) : [];
    },

    async reverse(latitude, longitude) {
      const point = { latitude, longitude };
      const entry = await findNearestEntry(sqlDriver, point, MAX_REVERSE_DISTANCE_M);
      return entry && `Near ${entry.displayName}`;
    },
  };
}
