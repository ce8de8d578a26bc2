import type { Feature, FeatureCollection } from 'geojson';
import type { GeoPoint } from '../../src/domain/geo';
import type { MapPin } from '../../src/platform/map/MapViewProps';

const METRES_PER_DEGREE = 111_195;
const SEGMENT_COUNT = 96;

export function offsetPoint(origin: GeoPoint, eastM: number, northM: number): GeoPoint {
  const longitudeScale = Math.cos((origin.latitude * Math.PI) / 180);
  return {
    latitude: origin.latitude + northM / METRES_PER_DEGREE,
    longitude: origin.longitude + eastM / (METRES_PER_DEGREE * longitudeScale),
  };
}

function buildCircle(pin: MapPin): Feature {
  const ring = Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) => {
    const angle = (2 * Math.PI * index) / SEGMENT_COUNT;
    const point = offsetPoint(pin, pin.radiusM * Math.cos(angle), pin.radiusM * Math.sin(angle));
    return [point.longitude, point.latitude];
  });
  return {
    type: 'Feature',
    geometry: { type: 'Polygon', coordinates: [ring] },
    properties: { isFilled: pin.isFilled },
  };
}

export function buildCircles(pins: MapPin[]): FeatureCollection {
  return { type: 'FeatureCollection', features: pins.map(buildCircle) };
}
