import { useEffect, useMemo, useRef, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import type { GeoPoint } from '../../domain/geo';
import type { CircularRegion } from '../../domain/locationTask';
import { createMapRegion, getCircleZoom } from '../../domain/mapRegion';
import { useDependencies } from '../../hooks/useDependencies';
import type { MapViewHandle } from '../../platform/map/MapViewProps';
import { CHROME_MAX_FONT_SCALE } from '../../theme/tokens';
import { useStyles } from './MiniMap.styles';
import { useThrottledValue } from './useThrottledValue';

const MAX_HEIGHT = 230;
const MAX_WINDOW_SHARE = 0.32;
const HINT_CLEARANCE = 34;
/** iOS recreates the circle's overlay for each radius. */
const REDRAW_INTERVAL_MS = 100;

interface MiniMapProps {
  circle: CircularRegion;
  isFilled: boolean;
  onMovePin(point: GeoPoint): void;
}

export function MiniMap({ circle, isFilled, onMovePin }: MiniMapProps): ReactNode {
  const styles = useStyles();
  const { MapView } = useDependencies();
  const mapRef = useRef<MapViewHandle>(null);
  const height = Math.min(MAX_HEIGHT, useWindowDimensions().height * MAX_WINDOW_SHARE);
  const { latitude, longitude } = circle;
  const radiusM = useThrottledValue(circle.radiusM, REDRAW_INTERVAL_MS);

  const pins = useMemo(
    () => [{ id: 'draft', label: 'Pin', latitude, longitude, radiusM, isFilled, isSelected: true }],
    [isFilled, latitude, longitude, radiusM],
  );
  // Whole zoom levels let the circle grow visibly before the map zooms out.
  const zoom = Math.floor(getCircleZoom(pins[0], height - 2 * HINT_CLEARANCE));
  const region = useMemo(
    () => createMapRegion({ latitude, longitude }, zoom),
    [latitude, longitude, zoom],
  );

  useEffect(() => mapRef.current?.moveToRegion(region), [region]);

  return (
    <View style={[styles.frame, { height }]}>
      <MapView
        ref={mapRef}
        accessibilityLabel="Map of this place"
        initialRegion={region}
        pins={pins}
        showsUserLocation={false}
        onPress={onMovePin}
        onPinDragEnd={onMovePin}
      />
      <View style={styles.hint}>
        <AppText
          variant="badge"
          color="textSecondary"
          maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
        >
          Hold and drag the pin, or tap to move it
        </AppText>
      </View>
    </View>
  );
}
