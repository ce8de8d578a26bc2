import { buildLocationTask } from '../factories';
import { startApp, startProcess, waitUntilIdle } from '../fakeDevice';
import { deliverTransition } from '../storeActions';

/** Every call with which handling a transition changes something outside the process. */
const STEP_METHODS = [
  ['sqlDriver', 'execute'],
  ['notifier', 'display'],
  ['geofenceService', 'acknowledgeTransition'],
];

/** Delivers an entry and halts the process before step `fatalStepIndex`. False if it finished first. */
async function deliverInterruptedTransition(app, fatalStepIndex) {
  let stepCount = 0;
  const spies = STEP_METHODS.map(([dependencyName, methodName]) => {
    const dependency = app[dependencyName];
    const runStep = dependency[methodName].bind(dependency);
    return jest
      .spyOn(dependency, methodName)
      .mockImplementation((...parameters) =>
        stepCount++ < fatalStepIndex ? runStep(...parameters) : new Promise(() => {}),
      );
  });
  deliverTransition(app);
  await waitUntilIdle();

  spies.forEach(spy => spy.mockRestore());
  // SQLite discards the open transaction of a dead process. ROLLBACK fails if there is none.
  await app.sqlDriver.execute('ROLLBACK').catch(() => {});
  return stepCount > fatalStepIndex;
}

test('an entry alerts exactly once, at whichever step the process dies', async () => {
  let isInterrupted = true;
  for (let fatalStepIndex = 0; isInterrupted; fatalStepIndex++) {
    const app = await startApp({ locationTasks: [buildLocationTask()] });
    isInterrupted = await deliverInterruptedTransition(app, fatalStepIndex);

    await startProcess(app);

    expect({
      fatalStepIndex,
      alertCount: app.notifier.posted.length,
      queue: app.geofenceService.queue,
    }).toEqual({ fatalStepIndex, alertCount: 1, queue: [] });
  }
});
