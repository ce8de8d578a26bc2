import type { ReactNode } from 'react';
import type { DateTimePickerProps } from './dateTimePicker/DateTimePickerProps';
import type { MapViewProps } from './map/MapViewProps';

// Each view is required on its first render, so that a headless start evaluates no UI module.

export function LazyDateTimePicker(props: DateTimePickerProps): ReactNode {
  const { DeviceDateTimePicker } = require('./dateTimePicker/DeviceDateTimePicker');
  return <DeviceDateTimePicker {...props} />;
}

export function LazyMapView(props: MapViewProps): ReactNode {
  const { DeviceMapView } = require('./map/DeviceMapView');
  return <DeviceMapView {...props} />;
}
