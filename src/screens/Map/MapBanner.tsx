import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactNode } from 'react';
import { MonitoringBanner, SettingsBanner } from '../../components/feedback/MonitoringBanner';
import type { MonitoringMessage } from '../../components/feedback/monitoringMessages';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectRefusedMonitoring } from '../../redux/slices/locationTasksSlice';
import type { PositionFailure, UserLocator } from './useUserLocator';

const POSITION_MESSAGES: Record<PositionFailure, MonitoringMessage> = {
  'location-denied': {
    title: 'Waylist can’t see where you are',
    message: 'Allow location access in your phone’s settings, or search for the place.',
    settingsPage: 'app',
  },
  'location-services-off': {
    title: 'Waylist can’t see where you are',
    message: 'Turn on your phone’s location, or search for the place.',
    settingsPage: 'locationServices',
  },
  'no-fix': {
    title: 'Your position wasn’t found',
    message: 'Try again near a window or outdoors, or search for the place.',
  },
};

interface MapBannerProps {
  locator: UserLocator;
  isCardOpen: boolean;
}

/** Shows one banner at most, so that the map stays in view. */
export function MapBanner({ locator, isCardOpen }: MapBannerProps): ReactNode {
  const refused = useAppSelector(selectRefusedMonitoring);
  useAnnouncement(locator.failure && POSITION_MESSAGES[locator.failure].title);

  if (refused) {
    return <MonitoringBanner />;
  }
  if (locator.failure) {
    return (
      <SettingsBanner
        {...POSITION_MESSAGES[locator.failure]}
        icon={LocateOff}
        onDismiss={locator.clearFailure}
      />
    );
  }
  // A card explains the failure of its own location task.
  return !isCardOpen && <MonitoringBanner />;
}
