import type { Region } from 'react-native-maps';
import { getLongitudeScale, type MapRegion } from '../../domain/geo';

const WORLD_WIDTH_AT_ZOOM_ZERO_DP = 256;
const FULL_CIRCLE_DEGREES = 360;
/** Bounds of 360° have the same east and west edge on Android. */
const MAX_LONGITUDE_DELTA = 359;

/**
 * The map fits the result into its view. The result is at most 1 dp high, so that `widthDp` alone
 * determines the zoom, whatever the view's height and padding.
 */
export function convertToDeltaRegion({ lat, lon, zoom }: MapRegion, widthDp: number): Region {
  const degreesPerDp = FULL_CIRCLE_DEGREES / (WORLD_WIDTH_AT_ZOOM_ZERO_DP * 2 ** zoom);
  return {
    latitude: lat,
    longitude: lon,
    latitudeDelta: degreesPerDp * getLongitudeScale(lat),
    longitudeDelta: Math.min(degreesPerDp * widthDp, MAX_LONGITUDE_DELTA),
  };
}

/** Returns null for a region of zero width, which has no zoom. */
export function convertToZoomRegion(region: Region, widthDp: number): MapRegion | null {
  const { latitude, longitude, longitudeDelta } = region;
  // Android reports a negative delta when the viewport crosses the antimeridian.
  const widthDegrees = longitudeDelta < 0 ? longitudeDelta + FULL_CIRCLE_DEGREES : longitudeDelta;
  const worldWidthDp = (widthDp * FULL_CIRCLE_DEGREES) / widthDegrees;
  const zoom = Math.log2(worldWidthDp / WORLD_WIDTH_AT_ZOOM_ZERO_DP);
  return Number.isFinite(zoom) ? { lat: latitude, lon: longitude, zoom } : null;
}
