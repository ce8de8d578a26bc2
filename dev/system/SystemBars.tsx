import BatteryFull from 'lucide-react-native/icons/battery-full';
import Plane from 'lucide-react-native/icons/plane';
import Signal from 'lucide-react-native/icons/signal';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactNode } from 'react';
import { getLocalTime } from '../../src/domain/localTime';
import { useAppSelector } from '../../src/hooks/useAppStore';
import { selectSettings } from '../../src/redux/slices/settingsSlice';
import { useMinuteStartMs } from '../device/clock';
import { useDeviceStore } from '../device/deviceStore';
import { useSessionStore } from '../device/sessionStore';

export function SystemBars(): ReactNode {
  const nowMs = useMinuteStartMs();
  const isOnline = useDeviceStore(state => state.isOnline);
  const isHomeVisible = useSessionStore(state => state.foregroundScreen === 'home');
  // react-native-web's StatusBar does nothing, so the bars read the app's theme themselves.
  const { themeMode } = useAppSelector(selectSettings);
  const colorScheme = isHomeVisible || themeMode === 'system' ? undefined : themeMode;

  return (
    <div className="system-bars" style={{ colorScheme }} aria-hidden>
      <div className="status-bar">
        <time>{getLocalTime(nowMs)}</time>
        {isOnline && <Signal size={17} strokeWidth={2.5} />}
        {isOnline ? <Wifi size={17} strokeWidth={2.5} /> : <Plane size={17} />}
        <BatteryFull size={22} />
      </div>
      <div className="home-indicator" />
    </div>
  );
}
