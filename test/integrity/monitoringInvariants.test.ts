import fc from 'fast-check';
import { MINUTE_MS } from '../../src/domain/duration';
import { selectLocationTasks } from '../../src/redux/slices/locationTasksSlice';
import { selectOpenTasks } from '../../src/redux/slices/tasksSlice';
import { openApp } from '../../src/redux/thunks/lifecycleThunks';
import { deleteLocationTask, editLocationTask } from '../../src/redux/thunks/locationTaskThunks';
import { addTask, deleteTask, setTaskDone } from '../../src/redux/thunks/taskThunks';
import { readTransitionLog } from '../../src/redux/thunks/transitionThunks';
import { undoChange } from '../../src/redux/thunks/undoThunks';
import { buildConditions, buildLocationTasks } from '../factories';
import { readStoredData, startApp, startProcess, waitUntilIdle } from '../fakeDevice';
import {
  advanceDeviceTime,
  deliverTransition,
  listRegionIds,
  readLocationTask,
} from '../storeActions';

/** The first 20 are monitored. The steps work on numbers 18 to 23, on both sides of the limit. */
const LOCATION_TASKS = buildLocationTasks(23).map((locationTask, index) => ({
  ...locationTask,
  monitoring: index < 20,
}));

function createConditionsStep(overrides) {
  return app => {
    app.permissionService.conditions = buildConditions(overrides);
    return app.permissionService.emitter.emit();
  };
}

/** Each takes the app, the id of an existing location task and a random boolean. */
const STEPS = {
  transition: (app, id, isEntry) =>
    deliverTransition(app, { locationTaskId: id, type: isEntry ? 'enter' : 'exit' }),
  setDone: (app, id, done) => app.store.dispatch(setTaskDone(`linked:${id}`, done)),
  setMonitoring: (app, id, monitoring) => app.store.dispatch(editLocationTask(id, { monitoring })),
  resizeCircle: (app, id, isLarge) =>
    app.store.dispatch(editLocationTask(id, { radiusM: isLarge ? 500 : 100 })),
  attachTask: (app, id) => app.store.dispatch(addTask({ title: 'Stamps', locationTaskId: id })),
  deleteTask: (app, id) => app.store.dispatch(deleteTask(`linked:${id}`)),
  deleteLocationTask: (app, id) => app.store.dispatch(deleteLocationTask(id)),
  undoChange: app => app.store.dispatch(undoChange()),
  advanceClock: app => advanceDeviceTime(app, 11 * MINUTE_MS),
  resetConditions: createConditionsStep({}),
  denyNotifications: createConditionsStep({ notificationsAllowed: false }),
  denyBackgroundLocation: createConditionsStep({ locationAccess: 'whileInUse' }),
  disableLocationServices: createConditionsStep({ locationServicesEnabled: false }),
  async restartDevice(app) {
    app.geofenceService.regions.clear();
    app.store = (await startProcess(app)).store;
    await app.backgroundTaskService.startTask('geofencesLost');
  },
};

const stepsArbitrary = fc.array(
  fc.record({
    name: fc.constantFrom(
      ...Object.keys(STEPS),
      'transition',
      'setDone',
      'setMonitoring',
      'resetConditions',
    ),
    id: fc.constantFrom(...LOCATION_TASKS.slice(17).map(({ id }) => id)),
    flag: fc.boolean(),
  }),
  { maxLength: 30, size: 'max' },
);

/** Plays random steps, and calls `checkInvariant(app, playedSteps)` after each one. */
function assertAfterEachStep(checkInvariant) {
  const property = fc.asyncProperty(stepsArbitrary, async steps => {
    const app = await startApp({ locationTasks: LOCATION_TASKS });
    const playedSteps = [];
    for (const step of steps) {
      if (await readLocationTask(app, step.id)) {
        await STEPS[step.name](app, step.id, step.flag);
        await waitUntilIdle();
        playedSteps.push(step);
        await checkInvariant(app, playedSteps);
      }
    }
  });
  return fc.assert(property, { seed: 20270108, numRuns: 30 });
}

test('the registered regions equal the monitored location tasks that can be registered', () =>
  assertAfterEachStep(async app => {
    const { locationAccess, locationServicesEnabled } = app.permissionService.conditions;
    const { locationTasks } = await readStoredData(app);
    const monitoredIds = locationTasks.filter(({ monitoring }) => monitoring).map(({ id }) => id);

    expect(monitoredIds.length).toBeLessThanOrEqual(20);
    expect(listRegionIds(app)).toEqual(
      locationAccess === 'always' && locationServicesEnabled ? monitoredIds : [],
    );
  }));

test('each transition for an existing location task has one logged outcome', () =>
  assertAfterEachStep(async (app, playedSteps) => {
    const existingIds = (await readStoredData(app)).locationTasks.map(({ id }) => id);
    const transitions = playedSteps.filter(
      ({ name, id }) => name === 'transition' && existingIds.includes(id),
    );

    const entries = await app.store.dispatch(readTransitionLog());

    expect(entries.map(entry => entry.locationTaskId).reverse()).toEqual(
      transitions.map(({ id }) => id),
    );
  }));

test('every monitored location task has an open task', () =>
  assertAfterEachStep(async app => {
    const { locationTasks, openTasks } = await readStoredData(app);
    const idsWithOpenTask = openTasks.map(task => task.locationTaskId);

    expect(
      locationTasks.filter(({ id, monitoring }) => monitoring && !idsWithOpenTask.includes(id)),
    ).toEqual([]);
  }));

test('the store holds the stored open tasks and switches', () =>
  assertAfterEachStep(async (app, playedSteps) => {
    if (playedSteps.at(-1).name === 'restartDevice') {
      await app.store.dispatch(openApp());
    }
    const { openTasks, locationTasks } = await readStoredData(app);

    expect(selectOpenTasks(app.store.getState())).toEqual(openTasks);
    expect(selectLocationTasks(app.store.getState())).toMatchObject(
      locationTasks.map(({ id, monitoring }) => ({ id, monitoring })),
    );
  }));
