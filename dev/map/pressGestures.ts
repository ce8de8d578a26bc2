import type { LngLat, Map as MapLibreMap, MapMouseEvent, MapTouchEvent } from 'maplibre-gl';
import type { GeoPoint } from '../../src/domain/geo';

const LONG_PRESS_DELAY_MS = 500;
const CANCELLING_EVENTS = ['mouseup', 'touchend', 'touchcancel', 'dragstart', 'remove'] as const;

interface PressListeners {
  onPress(point: GeoPoint): void;
  onLongPress(point: GeoPoint): void;
}

export function toGeoPoint({ lat, lng }: LngLat): GeoPoint {
  return { latitude: lat, longitude: lng };
}

/** MapLibre has no long-press event, and it reports a press on a marker as one on the map too. */
export function addPressListeners(map: MapLibreMap, listeners: PressListeners): void {
  let timerId: number | undefined;
  let isLongPress = false;

  function cancelLongPress(): void {
    window.clearTimeout(timerId);
  }

  function startLongPress(event: MapMouseEvent | MapTouchEvent): void {
    cancelLongPress();
    isLongPress = false;
    const isPinch = 'points' in event && event.points.length > 1;
    if (event.originalEvent.target === map.getCanvas() && !isPinch) {
      timerId = window.setTimeout(() => {
        isLongPress = true;
        listeners.onLongPress(toGeoPoint(event.lngLat.wrap()));
      }, LONG_PRESS_DELAY_MS);
    }
  }

  map.on('mousedown', startLongPress);
  map.on('touchstart', startLongPress);
  CANCELLING_EVENTS.forEach(eventName => map.on(eventName, cancelLongPress));
  // Suppresses the mouse events that a browser sends after a touch.
  map.on('touchend', event => isLongPress && event.originalEvent.preventDefault());
  map.on('click', event => {
    if (event.originalEvent.target === map.getCanvas() && !isLongPress) {
      listeners.onPress(toGeoPoint(event.lngLat.wrap()));
    }
  });
}
