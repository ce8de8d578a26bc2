import { MAX_MONITORED_COUNT } from '../../src/domain/locationTask';
import { buildLocationTasks, buildNames, buildTasks } from '../../test/factories';
import { offsetPoint } from '../map/circles';
import type { DataSet } from './DataSet';
import { HOME_POINT } from './samplePlaces';

const TASK_COUNT = 10_000;
const LOCATION_TASK_COUNT = 200;
const GRID_COLUMN_COUNT = 15;
const GRID_SPACING_M = 180;
const GRID_ORIGIN = offsetPoint(HOME_POINT, -1170, 1170);

export function buildLargeDataSet(): DataSet {
  const locationTasks = buildLocationTasks(LOCATION_TASK_COUNT).map((locationTask, index) => ({
    ...locationTask,
    ...offsetPoint(
      GRID_ORIGIN,
      (index % GRID_COLUMN_COUNT) * GRID_SPACING_M,
      -Math.floor(index / GRID_COLUMN_COUNT) * GRID_SPACING_M,
    ),
    radiusM: 60,
    monitoring: index < MAX_MONITORED_COUNT,
  }));
  // Seeding adds the linked task of each location task.
  return { locationTasks, tasks: buildTasks(buildNames('Task', TASK_COUNT - LOCATION_TASK_COUNT)) };
}
