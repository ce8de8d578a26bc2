import Building from 'lucide-react-native/icons/building-2';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plane from 'lucide-react-native/icons/plane';
import Search from 'lucide-react-native/icons/search';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactNode } from 'react';
import { CardRow, LinkRow } from '../../../components/cards/CardRow';
import type { GeoPoint } from '../../../domain/geo';
import { STREET_ZOOM } from '../../../domain/mapRegion';
import { SearchMessage } from './SearchMessage';
import type { NewPlace } from './searchQuery';
import { usePlaceSearch } from './usePlaceSearch';

const PLACE_KINDS = {
  town: { icon: Building, zoom: 14 },
  district: { icon: Signpost, zoom: 15 },
  airport: { icon: Plane, zoom: 14 },
  other: { icon: MapPin, zoom: STREET_ZOOM },
};

interface LookupResultsProps {
  name: string;
  origin: GeoPoint;
  noMatchMessage: ReactNode;
  onAdd(newPlace: NewPlace, zoom: number): void;
}

export function LookupResults({
  name,
  origin,
  noMatchMessage,
  onAdd,
}: LookupResultsProps): ReactNode {
  const reply = usePlaceSearch(name, origin);
  if (reply === 'pending') {
    return <CardRow icon={Search} title="Searching…" />;
  }
  if (reply === 'unreachable') {
    return <SearchMessage problem="offline" />;
  }
  if (reply.length === 0) {
    return noMatchMessage;
  }
  return reply.map(({ displayName, areaName, kind, ...point }, index) => {
    const { icon, zoom } = PLACE_KINDS[kind ?? 'other'];
    return (
      <LinkRow
        key={index}
        icon={icon}
        title={displayName}
        subtitle={areaName}
        onPress={() => onAdd({ point, placeName: displayName }, zoom)}
      />
    );
  });
}
