import { getLongitudeScale, type GeoPoint, type MapRegion } from './geo';
import type { CircularRegion } from './locationTask';

/** The equator's length divided by the world's width of 256 dp. */
const METERS_PER_DP_AT_ZOOM_ZERO = 156_543;
/** Web Mercator ends here. */
const MAX_LATITUDE = 85;

export const STREET_ZOOM = 16;

/** Western Europe, for a first start without a position. */
export const DEFAULT_MAP_REGION: MapRegion = { lat: 51.5074, lon: -0.1278, zoom: 4 };

export function createMapRegion({ latitude, longitude }: GeoPoint, zoom = STREET_ZOOM): MapRegion {
  return { lat: latitude, lon: longitude, zoom };
}

export function getRegionCenter({ lat, lon }: MapRegion): GeoPoint {
  return { latitude: lat, longitude: lon };
}

/** Returns the zoom at which `circle` is `diameterDp` wide. */
export function getCircleZoom(circle: CircularRegion, diameterDp: number): number {
  const longitudeScale = getLongitudeScale(Math.min(Math.abs(circle.latitude), MAX_LATITUDE));
  const metersPerDp = (2 * circle.radiusM) / diameterDp;
  return Math.log2((METERS_PER_DP_AT_ZOOM_ZERO * longitudeScale) / metersPerDp);
}

/** Throws if `json` does not hold a region. */
export function parseMapRegion(json: string): MapRegion {
  const { lat, lon, zoom } = JSON.parse(json);
  if (![lat, lon, zoom].every(Number.isFinite) || Math.abs(lat) > 90 || Math.abs(lon) > 180) {
    throw new RangeError(`json must hold a valid lat, lon and zoom, received ${json}`);
  }
  return { lat, lon, zoom };
}
