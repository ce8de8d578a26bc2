import { Marker, type Map as MapLibreMap, type PositionAnchor } from 'maplibre-gl';
import { useEffect, useState, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import type { GeoPoint } from '../../src/domain/geo';
import { toGeoPoint } from './pressGestures';

interface MapMarkerProps {
  map: MapLibreMap;
  point: GeoPoint;
  anchor: PositionAnchor;
  onDragEnd?(point: GeoPoint): void;
  children: ReactNode;
}

export function MapMarker({ map, point, anchor, onDragEnd, children }: MapMarkerProps): ReactNode {
  const [marker] = useState(() => new Marker({ element: document.createElement('div'), anchor }));

  useEffect(() => {
    marker.setLngLat([point.longitude, point.latitude]);
  }, [marker, point.longitude, point.latitude]);

  useEffect(() => {
    marker.addTo(map);
    return () => {
      marker.remove();
    };
  }, [marker, map]);

  useEffect(() => {
    marker.setDraggable(onDragEnd !== undefined);
    return marker.on('dragend', () => onDragEnd?.(toGeoPoint(marker.getLngLat().wrap())))
      .unsubscribe;
  }, [marker, onDragEnd]);

  return createPortal(children, marker.getElement());
}
