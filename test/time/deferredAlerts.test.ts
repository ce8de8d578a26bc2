import { MINUTE_MS } from '../../src/domain/duration';
import { buildLocationTask, buildNames, buildTasks, NOW, TODAY } from '../factories';
import { allowLoggedErrors, killProcess, startApp, startProcess } from '../fakeDevice';
import { advanceDeviceTime, deliverTransition, openAppAt } from '../storeActions';

/** The window opens 10 min after `NOW`. */
const locationTasks = [buildLocationTask({ activeStartTime: '10:10', activeEndTime: '17:00' })];

/** Queues the transitions before the window opens, and handles them after it has opened. */
async function handleTransitionsLate(types) {
  const app = await startApp({ locationTasks });
  killProcess(app);
  for (const type of types) {
    await deliverTransition(app, { type });
  }
  await advanceDeviceTime(app, 11 * MINUTE_MS);
  return startProcess(app);
}

describe('an early entry that is handled after the window has opened', () => {
  test('alerts at once', async () => {
    const app = await handleTransitionsLate(['enter']);

    expect(app.notifier.posted).toMatchObject([{ title: 'Post Office' }]);
  });

  test('does not alert again after a dismissal', async () => {
    const app = await handleTransitionsLate(['enter']);
    app.notifier.displayed.clear();

    await openAppAt(await startProcess(app), TODAY, '10:30');

    expect(app.notifier.posted).toHaveLength(1);
  });

  test('is silent if the user left before the window opened', async () => {
    const app = await handleTransitionsLate(['enter', 'exit']);

    expect(app.notifier.posted).toEqual([]);
  });
});

describe('a deferred alert', () => {
  test('that the system posted is not repeated after a dismissal', async () => {
    const app = await startApp({ locationTasks });
    await deliverTransition(app);
    await advanceDeviceTime(app, 10 * MINUTE_MS);
    app.notifier.displayed.clear();

    await openAppAt(await startProcess(app), TODAY, '10:30');

    expect(app.notifier.posted).toHaveLength(1);
  });

  test('that could not be scheduled is posted by the first run after its time', async () => {
    allowLoggedErrors();
    const app = await startApp({ locationTasks });
    jest.spyOn(app.notifier, 'schedule').mockRejectedValue(new Error('Binder died'));
    await deliverTransition(app);
    await advanceDeviceTime(app, 11 * MINUTE_MS);

    await app.backgroundTaskService.startTask('fetch');

    expect(app.notifier.posted).toMatchObject([{ title: 'Post Office' }]);
  });

  test('survives a duplicate entry while its alarm is late', async () => {
    const app = await startApp({ locationTasks });
    await deliverTransition(app);
    app.clock.setNowMs(NOW + 12 * MINUTE_MS);

    await deliverTransition(app);
    await advanceDeviceTime(app, MINUTE_MS);

    expect(app.notifier.posted).toMatchObject([{ title: 'Post Office' }]);
  });

  test('is scheduled ahead of 40 reminders for the same minute', async () => {
    const tasks = buildTasks(buildNames('Task', 40), { dueDate: TODAY, reminderTime: '10:10' });
    const app = await startApp({ locationTasks, tasks });

    await deliverTransition(app);

    const titles = (await app.notifier.listScheduled()).map(({ title }) => title);
    expect(titles).toHaveLength(40);
    expect(titles).toContain('Post Office');
  });
});
