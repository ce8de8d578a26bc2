import type { LucideIcon } from 'lucide-react-native';
import Building from 'lucide-react-native/icons/building-2';
import Crosshair from 'lucide-react-native/icons/crosshair';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check-inside';
import Plane from 'lucide-react-native/icons/plane';
import Signpost from 'lucide-react-native/icons/signpost';
import { splitTitle } from '../../../domain/linkedTaskText';
import type { LocationTask } from '../../../domain/locationTask';
import { formatCoordinates, joinPhrases } from '../../../domain/locationTaskFormat';
import { STREET_ZOOM } from '../../../domain/mapRegion';
import type { PlaceResult } from '../../../platform/placeLookup/PlaceLookup';
import type { Tone } from '../../../theme/tones';
import type { NewLocationTask } from './searchQuery';

const PLACE_KINDS = {
  town: { icon: Building, zoom: 14 },
  district: { icon: Signpost, zoom: 15 },
  airport: { icon: Plane, zoom: 14 },
  other: { icon: MapPin, zoom: STREET_ZOOM },
};

export interface ResultHandlers {
  onSelect(locationTask: LocationTask): void;
  onAdd(newLocationTask: NewLocationTask, zoom?: number): void;
}

interface ResultRow {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  subtitle?: string;
  onPress(): void;
}

export function createSavedRow(
  locationTask: LocationTask,
  { onSelect }: ResultHandlers,
): ResultRow {
  return {
    icon: MapPinCheck,
    tone: 'primary',
    title: locationTask.placeName,
    subtitle: joinPhrases(['Saved place', splitTitle(locationTask.details).title]),
    onPress: () => onSelect(locationTask),
  };
}

export function createPointRow(
  newLocationTask: NewLocationTask,
  { onAdd }: ResultHandlers,
): ResultRow {
  return {
    icon: Crosshair,
    tone: 'primary',
    title: newLocationTask.placeName ?? 'Add a reminder at this spot',
    subtitle: formatCoordinates(newLocationTask.point),
    onPress: () => onAdd(newLocationTask),
  };
}

export function createLookupRow(
  { displayName, areaName, kind, ...point }: PlaceResult,
  { onAdd }: ResultHandlers,
): ResultRow {
  const { icon, zoom } = PLACE_KINDS[kind ?? 'other'];
  return {
    icon,
    title: displayName,
    subtitle: areaName,
    onPress: () => onAdd({ point, placeName: displayName }, zoom),
  };
}
