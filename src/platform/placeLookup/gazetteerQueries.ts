import { getDistanceM, getLongitudeScale, type GeoPoint } from '../../domain/geo';
import type { SqlDriver } from '../sql/SqlDriver';
import type { PlaceResult } from './PlaceLookup';

/** The gazetteer stores coordinates as integers, which take half the space of reals. */
export const UNITS_PER_DEGREE = 100_000;
const METERS_PER_UNIT = 111_194 / UNITS_PER_DEGREE;

/** A token is a whole alias, a whole name, or a word after the first in a name. */
export const TOKEN_TYPES = { alias: 0, name: 1, word: 2 };

const MAX_RESULT_COUNT = 20;
/** Within this distance a partial match competes with exact names; beyond it, it follows them. */
const LOCAL_DISTANCE_M = 30_000;
/** Below this distance and above the next, population alone decides the order. */
const MIN_RANKING_DISTANCE_M = 3_000;
const MAX_RANKING_DISTANCE_M = 2_000_000;
const EXACT_NAME_WEIGHT = 100;
const EXACT_ALIAS_WEIGHT = 10;
const NAME_PREFIX_WEIGHT = 5;
const MIN_ALIAS_PREFIX_LENGTH = 4;

export const RESULT_COLUMNS = `
  entry.name AS displayName, area.name AS areaName, entry.kind AS kind,
  entry.latitude * 1.0 / ${UNITS_PER_DEGREE} AS latitude,
  entry.longitude * 1.0 / ${UNITS_PER_DEGREE} AS longitude`;

// The distance from the origin in parameters 1 to 3. It uses an equirectangular projection, because
// Android's SQLite has no trigonometric functions.
const NORTH_OFFSET = '(entry.latitude - CAST(?1 AS REAL))';
const LONGITUDE_DELTA = 'abs(entry.longitude - CAST(?2 AS REAL))';
const WRAPPED_DELTA = `min(${LONGITUDE_DELTA}, ${360 * UNITS_PER_DEGREE} - ${LONGITUDE_DELTA})`;
const EAST_OFFSET = `${WRAPPED_DELTA} * CAST(?3 AS REAL)`;
const SQUARED_DISTANCE = `${NORTH_OFFSET} * ${NORTH_OFFSET} + ${EAST_OFFSET} * ${EAST_OFFSET}`;

function getOriginParameters({ latitude, longitude }: GeoPoint): number[] {
  return [latitude * UNITS_PER_DEGREE, longitude * UNITS_PER_DEGREE, getLongitudeScale(latitude)];
}

function convertToSquaredUnits(distanceM: number): number {
  return Math.round((distanceM / METERS_PER_UNIT) ** 2);
}

/**
 * Returns the entries for which each of `words` is a prefix of a word of the name or the area, and
 * at least one is of the name. Aliases are not displayed, so an alias matches only once two thirds
 * of it are typed. The score is population over squared distance, weighted by the kind of match.
 */
export function findMatchingEntries(
  sqlDriver: SqlDriver,
  words: string[],
  origin: GeoPoint,
): Promise<PlaceResult[]> {
  const paddedQuery = ` ${words.join(' ')} `;
  const distinctWords = [...new Set(words)];
  const wordRows = distinctWords.map((_, index) => `(?${5 + index})`).join(', ');
  const aliasPrefixLength = `max(${MIN_ALIAS_PREFIX_LENGTH}, length(token) * 2 / 3)`;
  return sqlDriver.execute<PlaceResult>(
    `WITH query_word (word) AS (VALUES ${wordRows}),
     candidate AS (
       SELECT gazetteer_entry_id, group_concat(token, ' ') AS matched_text,
         max(CASE
           WHEN type = ${TOKEN_TYPES.name} AND instr(?4, ' ' || token || ' ')
             THEN ${EXACT_NAME_WEIGHT}
           WHEN type = ${TOKEN_TYPES.alias} AND instr(?4, ' ' || token || ' ')
             THEN ${EXACT_ALIAS_WEIGHT}
           WHEN type = ${TOKEN_TYPES.name} AND instr(token, trim(?4)) = 1
             THEN ${NAME_PREFIX_WEIGHT}
           ELSE 1
         END) AS weight
       FROM query_word
       CROSS JOIN gazetteer_token ON token BETWEEN word AND word || char(0x10FFFF)
       WHERE type <> ${TOKEN_TYPES.alias} OR instr(?4, ' ' || substr(token, 1, ${aliasPrefixLength}))
       GROUP BY gazetteer_entry_id
     )
     SELECT ${RESULT_COLUMNS}
     FROM candidate
     CROSS JOIN gazetteer_entry entry ON entry.id = gazetteer_entry_id
     JOIN gazetteer_area area ON area.id = gazetteer_area_id
     WHERE NOT EXISTS (
       SELECT 1 FROM query_word
       WHERE NOT instr(' ' || matched_text || ' ' || area.search_text, ' ' || word)
     )
     ORDER BY
       weight >= ${EXACT_ALIAS_WEIGHT}
         OR ${SQUARED_DISTANCE} < ${convertToSquaredUnits(LOCAL_DISTANCE_M)} DESC,
       1.0 * weight * population / max(
         ${convertToSquaredUnits(MIN_RANKING_DISTANCE_M)},
         min(${convertToSquaredUnits(MAX_RANKING_DISTANCE_M)}, ${SQUARED_DISTANCE})
       ) DESC,
       entry.id
     LIMIT ${MAX_RESULT_COUNT}`,
    [...getOriginParameters(origin), paddedQuery, ...distinctWords],
  );
}

export async function findNearestEntry(
  sqlDriver: SqlDriver,
  origin: GeoPoint,
  maxDistanceM: number,
): Promise<PlaceResult | null> {
  const [entry] = await sqlDriver.execute<PlaceResult>(
    `SELECT ${RESULT_COLUMNS}
     FROM gazetteer_entry entry
     JOIN gazetteer_area area ON area.id = gazetteer_area_id
     WHERE entry.latitude BETWEEN CAST(?1 AS REAL) - CAST(?4 AS REAL)
       AND CAST(?1 AS REAL) + CAST(?4 AS REAL)
     ORDER BY ${SQUARED_DISTANCE}, population DESC
     LIMIT 1`,
    [...getOriginParameters(origin), maxDistanceM / METERS_PER_UNIT],
  );
  return entry && getDistanceM(origin, entry) <= maxDistanceM ? entry : null;
}
