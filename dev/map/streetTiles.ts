import { VectorTile } from '@mapbox/vector-tile';
import type { Feature, FeatureCollection } from 'geojson';
import { PbfReader } from 'pbf';

/** Nine zoom-15 tiles of San Francisco, named `<zoom>-<x>-<y>.mvt`. */
const TILE_URLS = import.meta.glob<string>('./*.mvt', {
  base: '../../node_modules/@mapbox/mvt-fixtures/real-world/sanfrancisco',
  query: '?url',
  import: 'default',
  eager: true,
});
const STREET_LAYER_NAMES = ['landuse', 'water', 'road', 'road_label', 'place_label'];

export const TILE_ZOOM = 15;
/** West, south, east, north. */
export const TILE_BOUNDS: [number, number, number, number] = [
  -122.4645, 37.7534, -122.4317, 37.7793,
];

export async function fetchTile(tilePath: string): Promise<ArrayBuffer> {
  const response = await fetch(TILE_URLS[tilePath]);
  return response.arrayBuffer();
}

async function loadTileFeatures(tilePath: string): Promise<Feature[]> {
  const [, x, y] = tilePath.split('-').map(part => parseInt(part, 10));
  const { layers } = new VectorTile(new PbfReader(await fetchTile(tilePath)));
  return Object.values(layers)
    .filter(layer => STREET_LAYER_NAMES.includes(layer.name))
    .flatMap(layer =>
      Array.from({ length: layer.length }, (_, index): Feature => {
        const { geometry, properties } = layer.feature(index).toGeoJSON(x, y, TILE_ZOOM);
        return {
          type: 'Feature',
          geometry,
          properties: { layer: layer.name, class: properties?.class, name: properties?.name },
        };
      }),
    );
}

/** MapLibre draws a vector tile only from its own zoom level upwards, but GeoJSON at every level. */
export async function loadStreets(): Promise<FeatureCollection> {
  const featuresByTile = await Promise.all(Object.keys(TILE_URLS).map(loadTileFeatures));
  return { type: 'FeatureCollection', features: featuresByTile.flat() };
}
