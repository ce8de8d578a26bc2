import { addProtocol, Map as MapLibreMap, setWorkerUrl, type CameraOptions } from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?url';
import type { MapRegion } from '../../src/domain/geo';
import { fetchTile, loadStreets } from './streetTiles';

/** MapLibre's world is 512 dp wide at zoom 0, and that of a MapRegion is 256 dp. */
const ZOOM_OFFSET = 1;

const streetsPromise = loadStreets();

setWorkerUrl(workerUrl);
addProtocol('streets', async () => ({ data: await streetsPromise }));
addProtocol('tile', async ({ url }) => ({ data: await fetchTile(url.replace('tile://', './')) }));

export function toCamera({ lat, lon, zoom }: MapRegion): CameraOptions {
  return { center: [lon, lat], zoom: zoom - ZOOM_OFFSET };
}

export function getRegion(map: MapLibreMap): MapRegion {
  const { lat, lng } = map.getCenter().wrap();
  return { lat, lon: lng, zoom: map.getZoom() + ZOOM_OFFSET };
}

export function createMap(container: HTMLElement, region: MapRegion, label: string): MapLibreMap {
  const map = new MapLibreMap({
    ...toCamera(region),
    container,
    locale: { 'Map.Title': label },
    attributionControl: false,
    dragRotate: false,
    maxPitch: 0,
    fadeDuration: 0,
  });
  map.touchZoomRotate.disableRotation();
  // Tests wait until no element has this attribute.
  container.toggleAttribute('data-busy', true);
  map.on('render', () => container.toggleAttribute('data-busy', true));
  map.on('idle', () => container.toggleAttribute('data-busy', false));
  return map;
}
