import type { ExpressionSpecification, LayerSpecification, StyleSpecification } from 'maplibre-gl';
import type { MapPin } from '../../src/platform/map/MapViewProps';
import type { Theme } from '../../src/theme/theme';
import { buildCircles } from './circles';
import { TILE_BOUNDS, TILE_ZOOM } from './streetTiles';

const LIGHT_PALETTE = {
  land: '#EDEFE9',
  building: '#E3E6DE',
  park: '#CFE8CB',
  water: '#B7DAF0',
  street: '#FFFFFF',
  mainRoad: '#FDE9B4',
  label: '#5F6875',
};
const DARK_PALETTE: typeof LIGHT_PALETTE = {
  land: '#151D18',
  building: '#1B251F',
  park: '#183524',
  water: '#12293B',
  street: '#2A3830',
  mainRoad: '#4A452C',
  label: '#9CA9A2',
};

function matchLayer(layerName: string, classNames?: string[]): ExpressionSpecification {
  const isInClass: ExpressionSpecification = ['in', ['get', 'class'], ['literal', classNames]];
  return ['all', ['==', ['get', 'layer'], layerName], classNames ? isInClass : true];
}

function buildRoadLayer(classNames: string[], color: string, width: number): LayerSpecification {
  return {
    id: `road-${classNames[0]}`,
    type: 'line',
    source: 'streets',
    filter: matchLayer('road', classNames),
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': color,
      'line-width': ['interpolate', ['exponential', 1.5], ['zoom'], 11, width / 8, 18, width * 6],
    },
  };
}

export function buildMapStyle({ colorScheme, colors }: Theme, pins: MapPin[]): StyleSpecification {
  const palette = colorScheme === 'dark' ? DARK_PALETTE : LIGHT_PALETTE;
  const labelPaint = {
    'text-color': palette.label,
    'text-halo-color': palette.land,
    'text-halo-width': 1,
  };
  return {
    version: 8,
    sources: {
      streets: { type: 'geojson', data: 'streets://all' },
      tiles: {
        type: 'vector',
        tiles: ['tile://{z}-{x}-{y}.mvt'],
        bounds: TILE_BOUNDS,
        minzoom: TILE_ZOOM,
        maxzoom: TILE_ZOOM,
      },
      circles: { type: 'geojson', data: buildCircles(pins), tolerance: 0 },
    },
    layers: [
      { id: 'land', type: 'background', paint: { 'background-color': palette.land } },
      {
        id: 'park',
        type: 'fill',
        source: 'streets',
        filter: matchLayer('landuse', ['park', 'grass', 'wood', 'pitch']),
        paint: { 'fill-color': palette.park },
      },
      {
        id: 'water',
        type: 'fill',
        source: 'streets',
        filter: matchLayer('water'),
        paint: { 'fill-color': palette.water },
      },
      {
        id: 'building',
        type: 'fill',
        source: 'tiles',
        'source-layer': 'building',
        paint: { 'fill-color': palette.building },
      },
      buildRoadLayer(['street', 'street_limited', 'link'], palette.street, 4),
      buildRoadLayer(['secondary', 'tertiary'], palette.street, 6),
      buildRoadLayer(['primary'], palette.mainRoad, 7),
      {
        id: 'road-label',
        type: 'symbol',
        source: 'streets',
        minzoom: 13.5,
        filter: matchLayer('road_label'),
        layout: {
          'symbol-placement': 'line',
          'text-field': ['get', 'name'],
          'text-font': ['Figtree-Medium'],
          'text-size': 10,
          'text-padding': 10,
        },
        paint: labelPaint,
      },
      {
        id: 'place-label',
        type: 'symbol',
        source: 'streets',
        minzoom: 11,
        maxzoom: 13.5,
        filter: matchLayer('place_label'),
        layout: { 'text-field': ['get', 'name'], 'text-font': ['Figtree-Medium'], 'text-size': 12 },
        paint: labelPaint,
      },
      {
        id: 'circle-fill',
        type: 'fill',
        source: 'circles',
        filter: ['get', 'isFilled'],
        paint: { 'fill-color': colors.primary, 'fill-opacity': 0.2 },
      },
      {
        id: 'circle-outline',
        type: 'line',
        source: 'circles',
        paint: {
          'line-color': ['case', ['get', 'isFilled'], colors.primary, palette.label],
          'line-width': 2,
        },
      },
    ],
  };
}
