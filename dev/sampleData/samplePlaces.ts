import type { GeoPoint } from '../../src/domain/geo';
import type { PlaceResult } from '../../src/platform/placeLookup/PlaceLookup';
import { POST_OFFICE_POINT } from '../../test/factories';

/** The position of a fresh install, near the middle of the street map. */
export const HOME_POINT: GeoPoint = { latitude: 37.7675, longitude: -122.4494 };

/** Invented shops inside the street map. */
export const SHOP_POINTS = {
  'Post Office': { latitude: 37.77, longitude: -122.447 },
  Pharmacy: { latitude: 37.7726, longitude: -122.4446 },
  'Hardware Store': { latitude: 37.7723, longitude: -122.4514 },
  Supermarket: { latitude: 37.7648, longitude: -122.4499 },
  Bakery: { latitude: 37.7688, longitude: -122.453 },
} satisfies Record<string, GeoPoint>;

export const FIXED_PLACE_RESULTS: PlaceResult[] = [
  ...Object.entries(SHOP_POINTS).map(([displayName, point]) => ({
    displayName,
    areaName: 'San Francisco, United States',
    ...point,
  })),
  { displayName: 'Post Office', areaName: 'London, United Kingdom', ...POST_OFFICE_POINT },
];
