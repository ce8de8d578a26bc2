const EARTH_RADIUS_M = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;

export interface GeoPoint {
  latitude: number;
  longitude: number;
}

export interface Position extends GeoPoint {
  /** Radius of uncertainty in metres. */
  accuracyM: number;
}

export interface PositionFix extends Position {
  measuredAt: number;
}

/** A map viewport. `zoom` is the Web Mercator level at which the world is 256 × 2^zoom dp wide. */
export interface MapRegion {
  lat: number;
  lon: number;
  zoom: number;
}

/** The length of a degree of longitude at `latitude`, relative to its length at the equator. */
export function getLongitudeScale(latitude: number): number {
  return Math.cos(latitude * RADIANS_PER_DEGREE);
}

/** Great-circle distance by the haversine formula. */
export function getDistanceM(from: GeoPoint, to: GeoPoint): number {
  const latitudeDelta = (to.latitude - from.latitude) * RADIANS_PER_DEGREE;
  const longitudeDelta = (to.longitude - from.longitude) * RADIANS_PER_DEGREE;
  const haversine =
    Math.sin(latitudeDelta / 2) ** 2 +
    getLongitudeScale(from.latitude) *
      getLongitudeScale(to.latitude) *
      Math.sin(longitudeDelta / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}
