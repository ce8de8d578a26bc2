import { createElement, useImperativeHandle, useState, type ReactNode } from 'react';
import type { DateTimePickerProps } from '../../src/platform/dateTimePicker/DateTimePickerProps';
import type { MapViewProps } from '../../src/platform/map/MapViewProps';

// Plain host elements, because the benchmarks load this file where React Native cannot load.

/** Exposes its props and its current `region`, so a test can read them and fire their events. */
export function FakeMapView({ ref, ...props }: MapViewProps): ReactNode {
  const [region, setRegion] = useState(props.initialRegion);
  useImperativeHandle(ref, () => ({
    moveToRegion(nextRegion) {
      setRegion(nextRegion);
      props.onRegionChange?.(nextRegion);
    },
  }));
  return createElement('MapView', { ...props, region, testID: 'map' });
}

export function FakeDateTimePicker(props: DateTimePickerProps): ReactNode {
  return createElement('DateTimePicker', { ...props, testID: 'date-time-picker' });
}
