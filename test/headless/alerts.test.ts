import { insertLocationTasks } from '../../src/db/repositories/locationTaskRepository';
import { insertTasks, listOpenTasks } from '../../src/db/repositories/taskRepository';
import { HOUR_MS } from '../../src/domain/duration';
import { buildLinkedTask, buildLocationTask, buildTransition, NOW } from '../factories';
import { createFakeAndroidDevice } from './FakeAndroidDevice';
import { EVENT_TYPES, NOTIFEE_EVENT_NAME } from './nativeModules/FakeNotifeeModule';

const UI_MODULE_PATH =
  /^src\/(App|screens|navigation|components|hooks|theme)|react-native-maps|@react-navigation/;

let device;

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW, doNotFake: ['nextTick', 'setImmediate'] });
  device = await createFakeAndroidDevice();
  await insertLocationTasks(device.sql, [buildLocationTask()]);
  await insertTasks(device.sql, [buildLinkedTask()]);
  await device.runBackgroundTask('geofencesLost');
  device.geofence.queue.push({ id: 'transition-1', ...buildTransition() });
});

function listLoadedModulePaths() {
  const rootLength = require.resolve('../../index').lastIndexOf('index.js');
  return Object.keys(require.cache).map(path => path.slice(rootLength).replaceAll('\\', '/'));
}

/** Android reports the press as an event and as the initial notification, and dismisses the alert. */
async function pressAlertAction(actionId) {
  const [notification] = device.notifee.displayed.values();
  const detail = { notification, pressAction: { id: actionId } };
  device.notifee.displayed.clear();
  device.notifee.initialNotification = detail;
  await device
    .startProcess()
    .runHeadlessTask(NOTIFEE_EVENT_NAME, { type: EVENT_TYPES.actionPress, detail });
}

describe('a queued transition', () => {
  beforeEach(() => device.runBackgroundTask('transition'));

  test('posts one notification', () => {
    expect(device.notifee.displayHistory).toMatchObject([
      { title: expect.stringContaining('Post Office'), body: 'Collect parcel<br>Bring photo ID' },
    ]);
  });

  test('is acknowledged before the task ends', () => {
    expect(device.geofence.queue).toEqual([]);
  });

  test('loads no screen module', () => {
    const modulePaths = listLoadedModulePaths();

    expect(modulePaths).toContain('src/redux/store.ts');
    expect(modulePaths.filter(path => UI_MODULE_PATH.test(path))).toEqual([]);
  });
});

describe('Done, pressed after the process has died', () => {
  beforeEach(async () => {
    await device.runBackgroundTask('transition');
    device.widget.refreshWidgets.mockClear();
    await pressAlertAction('done');
  });

  test('marks the linked task done', async () => {
    expect(await listOpenTasks(device.sql)).toEqual([]);
  });

  test('unregisters the region', () => {
    expect([...device.geofence.regionIds]).toEqual([]);
  });

  test('refreshes the widgets for the commit and for the unregistered region', () => {
    expect(device.widget.refreshWidgets).toHaveBeenCalledTimes(2);
  });
});

test('Snooze, pressed after the process has died, schedules the alert an hour later', async () => {
  await device.runBackgroundTask('transition');

  await pressAlertAction('snooze');

  expect([...device.notifee.triggers.values()]).toMatchObject([
    {
      notification: { id: 'location-task:location-task-1' },
      trigger: { timestamp: NOW + HOUR_MS },
    },
  ]);
});
