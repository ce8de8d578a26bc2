import { getDistanceM } from '../../domain/geo';
import type { LocationTask } from '../../domain/locationTask';
import {
  describeAlertWindow,
  describeDistance,
  formatRadius,
  joinPhrases,
  preventTimeRangeBreaks,
} from '../../domain/locationTaskFormat';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectMonitoringStatus, selectRecentPosition } from '../../redux/monitoringSelectors';
import { selectNowMs, selectToday } from '../../redux/slices/appSlice';
import { selectUses24HourClock } from '../../redux/slices/deviceSlice';
import { describeStatus, type StatusText } from './statusText';

interface LocationTaskLabels {
  /** "350 m away · 200 m circle" */
  regionText: string;
  alertWindowText: string;
  statusText: StatusText;
}

export function useLocationTaskLabels(locationTask: LocationTask): LocationTaskLabels {
  const status = useAppSelector(state => selectMonitoringStatus(state, locationTask.id));
  const position = useAppSelector(selectRecentPosition);
  const nowMs = useAppSelector(selectNowMs);
  const today = useAppSelector(selectToday);
  const uses24HourClock = useAppSelector(selectUses24HourClock);

  return {
    regionText: joinPhrases([
      position && describeDistance(getDistanceM(position, locationTask)),
      `${formatRadius(locationTask.radiusM)} circle`,
    ]),
    alertWindowText: preventTimeRangeBreaks(
      describeAlertWindow(locationTask, today, uses24HourClock),
    ),
    statusText: describeStatus(locationTask, status, { nowMs, uses24HourClock }),
  };
}
