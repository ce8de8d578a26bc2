import { useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { type Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from '../../theme/ThemeProvider';
import { DURATIONS_MS } from '../../theme/tokens';
import { DeviceMapPin } from './DeviceMapPin';
import type { MapViewProps } from './MapViewProps';
import { convertToDeltaRegion, convertToZoomRegion } from './regionConversion';

export function DeviceMapView({
  ref,
  accessibilityLabel,
  initialRegion,
  pins,
  showsUserLocation,
  padding = { top: 0, bottom: 0 },
  onRegionChange,
  onPress,
  onLongPress,
  onPinPress,
  onPinDragEnd,
}: MapViewProps): ReactNode {
  const { colorScheme } = useTheme();
  const isMotionReduced = useReducedMotion();
  const [widthDp, setWidthDp] = useState(0);
  const mapRef = useRef<MapView>(null);
  const readyMapRef = useRef<MapView>(null);
  const regionRef = useRef(initialRegion);

  // A native map ignores camera commands, and reports its default region, until it is ready.
  const isMapReady = (): boolean => readyMapRef.current === mapRef.current;

  function moveCamera(durationMs: number): void {
    mapRef.current?.animateToRegion(convertToDeltaRegion(regionRef.current, widthDp), durationMs);
  }

  useImperativeHandle(ref, () => ({
    moveToRegion(region) {
      regionRef.current = region;
      if (isMapReady()) {
        moveCamera(isMotionReduced ? 0 : DURATIONS_MS.slow);
      }
    },
  }));

  function handleMapReady(): void {
    readyMapRef.current = mapRef.current;
    moveCamera(0);
  }

  function handleRegionChange(deltaRegion: Region): void {
    const region = convertToZoomRegion(deltaRegion, widthDp);
    if (region && isMapReady()) {
      regionRef.current = region;
      onRegionChange?.(region);
    }
  }

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={event => setWidthDp(event.nativeEvent.layout.width)}
    >
      {widthDp > 0 && (
        <MapView
          // Android applies `userInterfaceStyle` only when it creates the map.
          key={colorScheme}
          ref={mapRef}
          style={StyleSheet.absoluteFill}
          accessibilityLabel={accessibilityLabel}
          userInterfaceStyle={colorScheme}
          initialRegion={convertToDeltaRegion(regionRef.current, widthDp)}
          mapPadding={{ ...padding, left: 0, right: 0 }}
          showsUserLocation={showsUserLocation}
          showsMyLocationButton={false}
          toolbarEnabled={false}
          moveOnMarkerPress={false}
          poiClickEnabled={false}
          // The deltas of a rotated or pitched map do not give its zoom.
          rotateEnabled={false}
          pitchEnabled={false}
          onMapReady={handleMapReady}
          onRegionChangeComplete={handleRegionChange}
          onPress={event => onPress?.(event.nativeEvent.coordinate)}
          onLongPress={event => onLongPress?.(event.nativeEvent.coordinate)}
        >
          {pins.map(pin => (
            <DeviceMapPin
              key={pin.id}
              pin={pin}
              onPinPress={onPinPress}
              onPinDragEnd={onPinDragEnd}
            />
          ))}
        </MapView>
      )}
    </View>
  );
}
