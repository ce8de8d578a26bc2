import type { Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import type { MapRegion } from '../../src/domain/geo';
import type { MapPin, MapViewProps } from '../../src/platform/map/MapViewProps';
import type { Theme } from '../../src/theme/theme';
import { useTheme } from '../../src/theme/ThemeProvider';
import { useDeviceStore } from '../device/deviceStore';
import { useSessionStore } from '../device/sessionStore';
import '../styles/map.css';
import { createMap, getRegion, toCamera } from './mapLibre';
import { MapMarker } from './MapMarker';
import { buildMapStyle } from './mapStyle';
import { addPressListeners } from './pressGestures';

interface StreetMapProps extends Omit<MapViewProps, 'ref' | 'initialRegion'> {
  targetRegion: MapRegion;
}

function getPinImageUrl(pin: MapPin, { accent, colorScheme }: Theme): string {
  const name = `${pin.isFilled ? accent : 'off'}-${colorScheme}${pin.isSelected ? '-selected' : ''}`;
  return `/images/pins/${name}@3x.png`;
}

export function StreetMap(props: StreetMapProps): ReactNode {
  const { targetRegion, pins, showsUserLocation, onPinPress, onPinDragEnd } = props;
  const { top, bottom } = props.padding ?? { top: 0, bottom: 0 };
  const theme = useTheme();
  const position = useDeviceStore(state => state.position);
  const [map, setMap] = useState<MapLibreMap>();
  const containerRef = useRef<HTMLDivElement>(null);
  const propsRef = useRef(props);

  useEffect(() => {
    propsRef.current = props;
  });

  useEffect(() => {
    const initialProps = propsRef.current;
    const newMap = createMap(
      containerRef.current!,
      initialProps.targetRegion,
      initialProps.accessibilityLabel,
    );
    addPressListeners(newMap, {
      onPress: point => propsRef.current.onPress?.(point),
      onLongPress: point => propsRef.current.onLongPress?.(point),
    });
    newMap.on('moveend', () => {
      const region = getRegion(newMap);
      useSessionStore.setState({ mapCenter: { latitude: region.lat, longitude: region.lon } });
      propsRef.current.onRegionChange?.(region);
    });
    setMap(newMap);
    return () => newMap.remove();
  }, []);

  // MapLibre applies only the difference from the current style.
  useEffect(() => {
    map?.setStyle(buildMapStyle(theme, pins));
  }, [map, theme, pins]);

  useEffect(() => {
    map?.setPadding({ top, bottom });
  }, [map, top, bottom]);

  // No animation, because a change of padding would stop it halfway.
  useEffect(() => {
    map?.jumpTo(toCamera(targetRegion));
  }, [map, targetRegion]);

  return (
    <div className="street-map">
      <div ref={containerRef} />
      {map && showsUserLocation && (
        <MapMarker map={map} point={position} anchor="center">
          <div className="map-position" role="img" aria-label="Your position" />
        </MapMarker>
      )}
      {map &&
        pins.map(pin => (
          <MapMarker key={pin.id} map={map} point={pin} anchor="bottom" onDragEnd={onPinDragEnd}>
            <button className="map-pin" onClick={() => onPinPress?.(pin.id)}>
              <img srcSet={`${getPinImageUrl(pin, theme)} 3x`} alt={pin.label} />
            </button>
          </MapMarker>
        ))}
      <small
        className="map-attribution"
        style={{ bottom, color: theme.colors.textSecondary, background: theme.colors.background }}
      >
        © Mapbox © OpenStreetMap
      </small>
    </div>
  );
}
