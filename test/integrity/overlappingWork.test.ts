import { openApp } from '../../src/redux/thunks/lifecycleThunks';
import { editLocationTask } from '../../src/redux/thunks/locationTaskThunks';
import { setTaskDone } from '../../src/redux/thunks/taskThunks';
import { buildLocationTask, INSIDE_POSITION, LINKED_TASK_ID, LOCATION_TASK_ID } from '../factories';
import { startApp, waitUntilIdle } from '../fakeDevice';
import { deliverTransition, listRegionIds, respondToNotification } from '../storeActions';

async function startMonitoringApp() {
  const app = await startApp({ locationTasks: [buildLocationTask()] });
  app.locationProvider.position = INSIDE_POSITION;
  return app;
}

async function startAlertedApp() {
  const app = await startMonitoringApp();
  await deliverTransition(app);
  return app;
}

/** Returns one app per SQL statement of `runFirst`, in which `runSecond` began at that statement. */
async function runEachOverlap(createApp, runFirst, runSecond) {
  const apps = [];
  for (let overlapIndex = 0; apps.length === overlapIndex; overlapIndex++) {
    const app = await createApp();
    let statementCount = 0;
    app.sqlDriver.onStatement = () => {
      if (statementCount++ === overlapIndex) {
        apps.push(app);
        runSecond(app);
      }
    };
    await runFirst(app);
    await waitUntilIdle();
  }
  return apps;
}

test.each([
  ['opening the app', app => app.store.dispatch(openApp())],
  ['the task after a restart', app => app.backgroundTaskService.startTask('geofencesLost')],
  ['an edit', app => app.store.dispatch(editLocationTask(LOCATION_TASK_ID, { details: 'Stamps' }))],
])('an entry at any step of %s alerts once', async (_description, runOperation) => {
  const apps = await runEachOverlap(startMonitoringApp, runOperation, deliverTransition);

  expect(new Set(apps.map(app => app.notifier.posted.length))).toEqual(new Set([1]));
});

test('completing the task at any step of Snooze leaves no alert scheduled', async () => {
  const apps = await runEachOverlap(
    startAlertedApp,
    app => respondToNotification(app, 'snooze'),
    app => app.store.dispatch(setTaskDone(LINKED_TASK_ID, true)),
  );

  expect(new Set(apps.map(app => app.notifier.scheduled.size))).toEqual(new Set([0]));
});

test('reopening the task at any step of Done leaves its region registered', async () => {
  const apps = await runEachOverlap(
    startAlertedApp,
    app => respondToNotification(app, 'done'),
    app => app.store.dispatch(setTaskDone(LINKED_TASK_ID, false)),
  );

  expect(new Set(apps.map(app => listRegionIds(app).join()))).toEqual(new Set([LOCATION_TASK_ID]));
});
