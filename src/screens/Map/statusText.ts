import { MONITORING_MESSAGES } from '../../components/feedback/monitoringMessages';
import { getNextActiveMs } from '../../domain/alertWindow';
import { formatInstant } from '../../domain/dateFormat';
import { getLocalDate } from '../../domain/localTime';
import type { LocationTask } from '../../domain/locationTask';
import type { MonitoringStatus } from '../../domain/monitoringStatus';
import type { Tone } from '../../theme/tones';

export interface StatusText {
  /** A few words, for beside the switch. */
  label: string;
  /** A sentence for the card. With the tone `warning` it names the problem. */
  note?: string;
  tone: Tone;
}

interface TimeContext {
  nowMs: number;
  uses24HourClock: boolean;
}

const ACTIVE_LABELS = { enter: 'Alerts you when you arrive', exit: 'Alerts you when you leave' };

const INSIDE_NOTES = {
  enter: 'You’re here now. We’ll alert you next time you arrive.',
  exit: 'You’re here now. We’ll alert you when you leave.',
};

function describeNextAlert(
  locationTask: LocationTask,
  { nowMs, uses24HourClock }: TimeContext,
): Omit<StatusText, 'tone'> {
  const { alertOn, insideState, snoozedUntil, deferredAlertAt } = locationTask;
  const today = getLocalDate(nowMs);
  if (snoozedUntil !== null && snoozedUntil > nowMs) {
    return { label: `Snoozed until ${formatInstant(snoozedUntil, today, uses24HourClock)}` };
  }

  const nextActiveMs = getNextActiveMs(locationTask, nowMs);
  if (nextActiveMs > nowMs) {
    const isAlertDeferred = deferredAlertAt !== null && deferredAlertAt > nowMs;
    return {
      label: `Waiting until ${formatInstant(nextActiveMs, today, uses24HourClock)}`,
      note: isAlertDeferred
        ? 'You’re here early. If you stay, we’ll alert you on time.'
        : undefined,
    };
  }
  return {
    label: ACTIVE_LABELS[alertOn],
    note: insideState === 'inside' ? INSIDE_NOTES[alertOn] : undefined,
  };
}

export function describeStatus(
  locationTask: LocationTask,
  status: MonitoringStatus,
  timeContext: TimeContext,
): StatusText {
  switch (status) {
    case 'off':
      return {
        tone: 'neutral',
        label: locationTask.monitoringAutoStopped ? 'Off: nothing left to do' : 'Alerts are off',
      };
    case 'registering':
      return { tone: 'neutral', label: 'Starting…' };
    case 'active':
      return { tone: 'primary', ...describeNextAlert(locationTask, timeContext) };
    case 'background-restricted':
      return {
        tone: 'warning',
        label: `${describeNextAlert(locationTask, timeContext).label}, but may be late`,
        note: 'Your phone limits Waylist in the background',
      };
    default:
      return { tone: 'warning', label: 'Not working', note: MONITORING_MESSAGES[status].title };
  }
}
