import {
  getCoordinateInputHint,
  getGeoQueryText,
  getMapLinkName,
  parseCoordinates,
  type CoordinateError,
  type CoordinateInputHint,
} from '../../../domain/coordinates';
import { getDistanceM, type GeoPoint } from '../../../domain/geo';
import type { LocationTask } from '../../../domain/locationTask';
import { normalizeSearchText } from '../../../domain/text';

const MAX_SAVED_MATCH_COUNT = 20;

/** Where the editor starts. Without `placeName` it looks a name up. */
export interface NewLocationTask {
  point: GeoPoint;
  placeName?: string;
}

export type QueryProblem = Exclude<CoordinateError, 'no-coordinates'> | CoordinateInputHint;

type SearchQuery =
  | { type: 'point'; newLocationTask: NewLocationTask }
  | { type: 'name'; name: string }
  | { type: 'unusable'; problem: QueryProblem };

export function parseSearchQuery(text: string): SearchQuery {
  const result = parseCoordinates(text);
  const geoQueryText = getGeoQueryText(text) ?? undefined;
  if (!('error' in result)) {
    const placeName = geoQueryText ?? getMapLinkName(text) ?? undefined;
    return { type: 'point', newLocationTask: { point: result, placeName } };
  }
  if (result.error !== 'no-coordinates') {
    return { type: 'unusable', problem: result.error };
  }
  if (geoQueryText) {
    return { type: 'name', name: geoQueryText };
  }
  const hint = getCoordinateInputHint(text);
  return hint ? { type: 'unusable', problem: hint } : { type: 'name', name: text.trim() };
}

/** Returns those whose name or details hold every word of `text`, nearest to `origin` first. */
export function findSavedMatches(
  locationTasks: LocationTask[],
  text: string,
  origin: GeoPoint,
): LocationTask[] {
  const words = normalizeSearchText(text).trim().split(/\s+/);
  return locationTasks
    .filter(({ placeName, details }) => {
      const searchText = normalizeSearchText(`${placeName} ${details}`);
      return words.every(word => searchText.includes(word));
    })
    .sort((left, right) => getDistanceM(origin, left) - getDistanceM(origin, right))
    .slice(0, MAX_SAVED_MATCH_COUNT);
}
