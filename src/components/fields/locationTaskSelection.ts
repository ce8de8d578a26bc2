import { MAX_MONITORED_COUNT, type LocationTask } from '../../domain/locationTask';
import { sortByPlaceName } from '../../domain/locationTaskOrder';
import { canAlert, isMonitoringFailure } from '../../domain/monitoringStatus';
import type { Task } from '../../domain/task';
import { selectMonitoredCount, selectMonitoringStatus } from '../../redux/monitoringSelectors';
import { selectLocationTask, selectLocationTasks } from '../../redux/slices/locationTasksSlice';
import type { RootState } from '../../redux/store';
import type { Tone } from '../../theme/tones';
import type { Option } from '../dialogs/OptionDialog';
import { MONITORING_MESSAGES } from '../feedback/monitoringMessages';

interface LocationTaskRowContent {
  title: string;
  subtitle: string;
  tone?: Tone;
}

/** The first line of the details tells apart two location tasks with one name. */
export function listLocationTaskOptions(locationTasks: LocationTask[]): Option<string | null>[] {
  const options = sortByPlaceName(locationTasks).map(({ id, placeName, details }) => ({
    value: id,
    label: placeName,
    description: details === '' ? undefined : details.split('\n')[0],
  }));
  return [{ value: null, label: 'No place' }, ...options];
}

/** Names the location task that the draft of `task` refers to, and says whether it will alert. */
export function selectLocationTaskRowContent(
  state: RootState,
  task: Pick<Task, 'done' | 'locationTaskId'>,
  locationTaskId: string | null,
): LocationTaskRowContent {
  const locationTask = selectLocationTask(state, locationTaskId);
  if (!locationTask) {
    return selectLocationTasks(state).length === 0
      ? { title: 'No saved places yet', subtitle: 'Add one on the Map tab, then choose it here.' }
      : { title: 'Choose a place', subtitle: 'Be reminded when you’re there' };
  }

  const title = locationTask.placeName;
  const status = selectMonitoringStatus(state, locationTask.id);
  if (canAlert(status)) {
    const verb = locationTask.alertOn === 'enter' ? 'arrive' : 'leave';
    return { title, subtitle: `Alerts you when you ${verb}`, tone: 'primary' };
  }
  if (isMonitoringFailure(status)) {
    return { title, subtitle: MONITORING_MESSAGES[status].title, tone: 'warning' };
  }
  if (task.done || locationTask.id === task.locationTaskId) {
    return { title, subtitle: 'Alerts are off' };
  }
  return selectMonitoredCount(state) < MAX_MONITORED_COUNT
    ? { title, subtitle: 'Alerts turn on when you save' }
    : { title, subtitle: MONITORING_MESSAGES['limit-reached'].title, tone: 'warning' };
}
