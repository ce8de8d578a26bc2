import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Calendar from 'lucide-react-native/icons/calendar';
import MapPin from 'lucide-react-native/icons/map-pin';
import Repeat from 'lucide-react-native/icons/repeat';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { BadgeProps } from '../../../components/Badge';
import { formatInlineDate, formatRelativeDate, formatTime } from '../../../domain/dateFormat';
import { getDistanceM } from '../../../domain/geo';
import type { LocationTask } from '../../../domain/locationTask';
import { describeShortDistance } from '../../../domain/locationTaskFormat';
import { describeRule } from '../../../domain/recurrenceSummary';
import type { Task } from '../../../domain/task';
import { selectMonitoringStatus, selectRecentPosition } from '../../../redux/monitoringSelectors';
import { selectToday } from '../../../redux/slices/appSlice';
import { selectUses24HourClock } from '../../../redux/slices/deviceSlice';
import { selectLocationTask } from '../../../redux/slices/locationTasksSlice';
import { selectSchedule } from '../../../redux/slices/schedulesSlice';
import type { RootState } from '../../../redux/store';
import type { Tone } from '../../../theme/tones';

/** The date from which the location task alerts, if that is in the future, or else its distance. */
function selectActiveDetail(state: RootState, locationTask: LocationTask): string | undefined {
  const { activeFromDate } = locationTask;
  const today = selectToday(state);
  if (activeFromDate !== null && activeFromDate > today) {
    return `From ${formatInlineDate(activeFromDate, today)}`;
  }
  const position = selectRecentPosition(state);
  return position ? describeShortDistance(getDistanceM(position, locationTask)) : undefined;
}

function selectLocationBadge(state: RootState, task: Task, locationTask: LocationTask): BadgeProps {
  const badge = { label: locationTask.placeName, icon: MapPin };
  if (task.done) {
    return badge;
  }
  switch (selectMonitoringStatus(state, locationTask.id)) {
    case 'active':
      return { ...badge, tone: 'primary', detail: selectActiveDetail(state, locationTask) };
    case 'background-restricted':
      return { ...badge, tone: 'warning', detail: 'Alerts may be late' };
    case 'registering':
      return { ...badge, detail: 'Starting alerts' };
    case 'off':
      return { ...badge, icon: BellOff, detail: 'Alerts off' };
    default:
      return { ...badge, icon: TriangleAlert, tone: 'warning', detail: 'Alerts not working' };
  }
}

function selectSourceBadges(state: RootState, task: Task): BadgeProps[] {
  const badges: BadgeProps[] = [];
  if (task.source === 'schedule') {
    // A generated task outlives its schedule.
    const schedule = selectSchedule(state, task.scheduleId);
    const label = schedule ? describeRule(schedule) : 'Schedule';
    badges.push({ label, icon: Repeat, tone: task.done ? 'neutral' : 'schedule' });
  }
  const locationTask = selectLocationTask(state, task.locationTaskId);
  if (locationTask) {
    badges.push(selectLocationBadge(state, task, locationTask));
  }
  return badges.length > 0 ? badges : [{ label: 'Manual' }];
}

function getDueTone(dueDate: string, today: string): Tone {
  if (dueDate === today) {
    return 'warning';
  }
  return dueDate < today ? 'error' : 'neutral';
}

function selectDueBadges(state: RootState, { dueDate, reminderTime, done }: Task): BadgeProps[] {
  if (dueDate === null) {
    return [];
  }
  const today = selectToday(state);
  return [
    {
      label: formatRelativeDate(dueDate, today),
      detail: reminderTime ? formatTime(reminderTime, selectUses24HourClock(state)) : undefined,
      icon: reminderTime ? Bell : Calendar,
      tone: done ? 'neutral' : getDueTone(dueDate, today),
    },
  ];
}

/** Returns new objects on each call, so compare its results deeply. */
export function selectTaskBadges(state: RootState, task: Task): BadgeProps[] {
  return [...selectSourceBadges(state, task), ...selectDueBadges(state, task)];
}

/** The badges as a screen reader speaks them. */
export function describeBadges(badges: BadgeProps[]): string {
  return badges.flatMap(({ label, detail }) => (detail ? [label, detail] : label)).join(', ');
}
