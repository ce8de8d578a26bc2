import type { LucideIcon } from 'lucide-react-native';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import SearchX from 'lucide-react-native/icons/search-x';
import Unlink from 'lucide-react-native/icons/unlink';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CardRow } from '../../../components/cards/CardRow';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import type { QueryProblem } from './searchQuery';

type SearchProblem = QueryProblem | 'offline' | 'no-match' | 'no-match-without-map';

const MESSAGES: Record<SearchProblem, { icon: LucideIcon; title: string; subtitle: string }> = {
  offline: {
    icon: WifiOff,
    title: 'Search needs a connection',
    subtitle: 'Your saved places, coordinates, full map links and plus codes still work.',
  },
  'no-match': {
    icon: SearchX,
    title: 'No places found',
    subtitle:
      'Search knows towns, districts and airports. For a shop, go to its area and long-press it on the map.',
  },
  'no-match-without-map': {
    icon: SearchX,
    title: 'No places found',
    subtitle:
      'Search knows towns, districts and airports. For a shop, paste its coordinates or a full map link.',
  },
  'short-link': {
    icon: Unlink,
    title: 'A short link doesn’t hold the location',
    subtitle: 'Open it in your browser, then paste the full address from the address bar.',
  },
  'link-without-coordinates': {
    icon: Unlink,
    title: 'That link has no coordinates',
    subtitle:
      'Drop a pin on the place in your maps app, then copy its coordinates and paste them here.',
  },
  'out-of-range': {
    icon: MapPinOff,
    title: 'Those coordinates are out of range',
    subtitle: 'Put the latitude (−90 to 90) first, then the longitude (−180 to 180).',
  },
  'short-plus-code': {
    icon: MapPinOff,
    title: 'That plus code is the short form',
    subtitle: 'Paste the full code, which has eight characters before the +, or the coordinates.',
  },
  'too-long': {
    icon: SearchX,
    title: 'That text is too long to search',
    subtitle: 'Paste only the name, the coordinates or the link.',
  },
};

export function SearchMessage({ problem }: { problem: SearchProblem }): ReactNode {
  useAnnouncement(MESSAGES[problem].title);

  return (
    <View accessible>
      <CardRow {...MESSAGES[problem]} />
    </View>
  );
}
