import type { LucideIcon } from 'lucide-react-native';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Clock from 'lucide-react-native/icons/clock';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { CardRow } from '../../components/cards/CardRow';
import { formatTime } from '../../domain/dateFormat';
import { getLocalTime } from '../../domain/localTime';
import type { TransitionLogEntry } from '../../domain/transitionLog';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectUses24HourClock } from '../../redux/slices/deviceSlice';
import { selectLocationTask } from '../../redux/slices/locationTasksSlice';
import type { Tone } from '../../theme/tones';
import { describeLogEntry } from './activityText';

function getAppearance({ outcome, type }: TransitionLogEntry): { icon: LucideIcon; tone?: Tone } {
  switch (outcome) {
    case 'alerted':
      return { icon: BellRing, tone: 'primary' };
    case 'opposite-direction':
      return { icon: type === 'enter' ? LogIn : LogOut };
    case 'outside-window':
      return { icon: Clock };
    case 'notifications-off':
      return { icon: BellOff, tone: 'warning' };
    default:
      return { icon: BellOff };
  }
}

export function ActivityRow({ entry }: { entry: TransitionLogEntry }): ReactNode {
  const uses24HourClock = useAppSelector(selectUses24HourClock);
  const locationTask = useAppSelector(state => selectLocationTask(state, entry.locationTaskId));
  return (
    <View accessible>
      <CardRow
        {...getAppearance(entry)}
        title={locationTask?.placeName ?? ''}
        subtitle={describeLogEntry(entry, uses24HourClock)}
        minTextWidth={128}
      >
        <AppText variant="secondary" color="textSecondary">
          {formatTime(getLocalTime(entry.occurredAt), uses24HourClock)}
        </AppText>
      </CardRow>
    </View>
  );
}
