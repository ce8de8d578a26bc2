import { useImperativeHandle, useState } from 'react';
import { View } from 'react-native';
import type { DateTimePickerProps } from '../../src/platform/dateTimePicker/DateTimePickerProps';
import type { MapViewProps } from '../../src/platform/map/MapViewProps';

/** Exposes its props and its current `region`, so a test can read them and fire their events. */
export function FakeMapView({ ref, ...props }: MapViewProps) {
  const [region, setRegion] = useState(props.initialRegion);
  useImperativeHandle(ref, () => ({
    moveToRegion(nextRegion) {
      setRegion(nextRegion);
      props.onRegionChange?.(nextRegion);
    },
  }));
  return <View testID="map" {...{ ...props, region }} />;
}

export function FakeDateTimePicker(props: DateTimePickerProps) {
  return <View testID="date-time-picker" {...props} />;
}
