import { useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { type Details, type Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../theme/ThemeProvider';
import { DURATIONS_MS } from '../../theme/tokens';
import { DeviceMapPin } from './DeviceMapPin';
import type { MapViewProps } from './MapViewProps';
import { convertToDeltaRegion, convertToZoomRegion } from './regionConversion';

const NO_PADDING = { top: 0, bottom: 0 };

export function DeviceMapView({
  ref,
  accessibilityLabel,
  initialRegion,
  pins,
  showsUserLocation,
  padding = NO_PADDING,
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
  const isMovePendingRef = useRef(false);
  const safeAreaInsets = useSafeAreaInsets();
  const moveDurationMs = isMotionReduced ? 0 : DURATIONS_MS.slow;
  // On iOS `mapPadding` sets the layout margins, to which UIKit adds the safe area.
  const systemPadding = Platform.OS === 'ios' ? safeAreaInsets : NO_PADDING;

  // A native map ignores camera commands, and reports its default region, until it is ready.
  const isMapReady = (): boolean => readyMapRef.current === mapRef.current;

  function moveCamera(durationMs: number): void {
    mapRef.current?.animateToRegion(convertToDeltaRegion(regionRef.current, widthDp), durationMs);
  }

  useImperativeHandle(ref, () => ({
    moveToRegion(region) {
      regionRef.current = region;
      if (isMapReady()) {
        isMovePendingRef.current = true;
        moveCamera(moveDurationMs);
      }
    },
  }));

  function handleMapReady(): void {
    readyMapRef.current = mapRef.current;
    moveCamera(0);
  }

  function handleRegionChange(deltaRegion: Region, { isGesture }: Details): void {
    // On Android a change of `mapPadding` stops an animation, even one requested later in the same
    // frame. So each move is repeated once, which changes nothing if it had finished.
    const shouldRepeatMove = Platform.OS === 'android' && isMovePendingRef.current && !isGesture;
    isMovePendingRef.current = false;
    if (shouldRepeatMove) {
      moveCamera(moveDurationMs);
      return;
    }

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
          mapPadding={{
            top: Math.max(padding.top - systemPadding.top, 0),
            bottom: Math.max(padding.bottom - systemPadding.bottom, 0),
            left: 0,
            right: 0,
          }}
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
