import type { Ref } from 'react';
import type { GeoPoint, MapRegion } from '../../domain/geo';
import type { CircularRegion } from '../../domain/locationTask';

export interface MapPin extends CircularRegion {
  id: string;
  /** The accessibility label. */
  label: string;
  /** Draws the pin and its circle filled with the accent colour; otherwise outlined in grey. */
  isFilled: boolean;
  /** Draws the larger pin. */
  isSelected: boolean;
}

export interface MapViewHandle {
  moveToRegion(region: MapRegion): void;
}

/** The view fills its parent and takes its colours from the theme. */
export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  accessibilityLabel: string;
  initialRegion: MapRegion;
  pins: MapPin[];
  /** Pass true only after location permission is granted, because iOS prompts otherwise. */
  showsUserLocation: boolean;
  /**
   * For a full-screen map: the space in dp that the safe area and overlays cover. The centre and
   * the legal notice stay clear of it.
   */
  padding?: { top: number; bottom: number };
  /** Called when the viewport stops moving. */
  onRegionChange?(region: MapRegion): void;
  /** Not called for a press on a pin. */
  onPress?(point: GeoPoint): void;
  onLongPress?(point: GeoPoint): void;
  onPinPress?(pinId: string): void;
  /** Passing this makes the pins draggable. */
  onPinDragEnd?(point: GeoPoint): void;
}
