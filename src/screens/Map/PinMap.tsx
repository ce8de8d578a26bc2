import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { canAlert } from '../../domain/monitoringStatus';
import { useAppSelector } from '../../hooks/useAppStore';
import { useDependencies } from '../../hooks/useDependencies';
import type { MapPin, MapViewProps } from '../../platform/map/MapViewProps';
import { selectMonitoringStatuses } from '../../redux/monitoringSelectors';
import { selectLocationTasks } from '../../redux/slices/locationTasksSlice';
import type { MapCamera } from './useMapCamera';

interface PinMapProps extends Pick<
  MapViewProps,
  'padding' | 'showsUserLocation' | 'onPress' | 'onLongPress' | 'onPinPress'
> {
  camera: MapCamera;
  selectedId: string | undefined;
}

/** The map, with a pin and a circle for each location task. */
export function PinMap({ camera, selectedId, ...mapProps }: PinMapProps): ReactNode {
  const { MapView } = useDependencies();
  const locationTasks = useAppSelector(selectLocationTasks);
  const statuses = useAppSelector(selectMonitoringStatuses);

  const pins = useMemo(
    () =>
      locationTasks.map(({ id, placeName, latitude, longitude, radiusM }): MapPin => {
        const isFilled = canAlert(statuses.get(id) ?? 'off');
        const label = `${placeName}, ${isFilled ? 'monitored' : 'not monitored'}`;
        return { id, label, latitude, longitude, radiusM, isFilled, isSelected: id === selectedId };
      }),
    [locationTasks, selectedId, statuses],
  );

  // Only a touch proves a move by the user: layout and padding also change the region.
  function observeTouch(): boolean {
    camera.stopFollowingUser();
    return false;
  }

  return (
    <View onStartShouldSetResponderCapture={observeTouch} style={StyleSheet.absoluteFill}>
      {camera.region && (
        <MapView
          ref={camera.mapRef}
          accessibilityLabel="Map of your places"
          initialRegion={camera.region}
          pins={pins}
          onRegionChange={camera.saveRegion}
          {...mapProps}
        />
      )}
    </View>
  );
}
