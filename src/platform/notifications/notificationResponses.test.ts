import {
  EVENT_TYPES,
  FakeNotifeeModule,
  NOTIFEE_EVENT_NAME,
} from '../../../test/headless/nativeModules/FakeNotifeeModule';
import { flushPromises, startRuntime } from '../../../test/headless/nativeModules/runtime';

const TARGET = { type: 'task', taskId: '1' };
const OPEN_RESPONSE = { actionId: 'open', notificationId: 'task:1', target: TARGET };

function buildPress(actionId, fireAt = 1000) {
  const localNotification = JSON.stringify({ id: 'task:1', target: TARGET, fireAt });
  return { notification: { data: { localNotification } }, pressAction: { id: actionId } };
}

async function startListening(platform, initialNotification = null) {
  const notifeeModule = new FakeNotifeeModule();
  notifeeModule.initialNotification = initialNotification;
  const runtime = startRuntime(platform, { NotifeeApiModule: notifeeModule });
  const listener = jest.fn(async () => {});
  require('./notificationResponses').subscribeToResponses(listener);
  await flushPromises();
  return {
    listener,
    emitter: runtime.reactNative.DeviceEventEmitter,
    runBackgroundEvent: (type, detail) =>
      runtime.runHeadlessTask(NOTIFEE_EVENT_NAME, { type, detail }),
  };
}

afterEach(() => jest.restoreAllMocks());

test('delivers a tap in the foreground', async () => {
  const { emitter, listener } = await startListening('android');

  emitter.emit(NOTIFEE_EVENT_NAME, { type: EVENT_TYPES.press, detail: buildPress('default') });

  expect(listener.mock.calls).toEqual([[OPEN_RESPONSE]]);
});

test('delivers a tap that arrives while the runtime has no activity', async () => {
  const { listener, runBackgroundEvent } = await startListening('android');

  await runBackgroundEvent(EVENT_TYPES.press, buildPress('default'));

  expect(listener.mock.calls).toEqual([[OPEN_RESPONSE]]);
});

test('delivers an action in the background on iOS', async () => {
  const { emitter, listener } = await startListening('ios');

  const event = { type: EVENT_TYPES.actionPress, detail: buildPress('snooze') };
  emitter.emit(`${NOTIFEE_EVENT_NAME}-background`, event);

  expect(listener.mock.calls).toEqual([[{ ...OPEN_RESPONSE, actionId: 'snooze' }]]);
});

test('delivers the tap of a cold start whose event is dropped', async () => {
  const { listener } = await startListening('android', buildPress('default'));

  expect(listener.mock.calls).toEqual([[OPEN_RESPONSE]]);
});

test('delivers the tap of a cold start once when its event also arrives', async () => {
  const { listener, runBackgroundEvent } = await startListening('android', buildPress('default'));

  await runBackgroundEvent(EVENT_TYPES.press, buildPress('default'));

  expect(listener).toHaveBeenCalledTimes(1);
});

test('delivers the same action on a later notification with the same id', async () => {
  const { listener, runBackgroundEvent } = await startListening('android');

  await runBackgroundEvent(EVENT_TYPES.actionPress, buildPress('snooze', 1000));
  await runBackgroundEvent(EVENT_TYPES.actionPress, buildPress('snooze', 2000));

  expect(listener).toHaveBeenCalledTimes(2);
});

test('ignores the old intent of an activity that is relaunched from Recents', async () => {
  const { notification } = buildPress('default');

  const { listener } = await startListening('android', { notification });

  expect(listener).not.toHaveBeenCalled();
});

test('ignores a dismissal', async () => {
  const { listener, runBackgroundEvent } = await startListening('android');

  await runBackgroundEvent(EVENT_TYPES.dismissed, buildPress('default'));

  expect(listener).not.toHaveBeenCalled();
});

test('finishes the headless task when the listener rejects', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const { listener, runBackgroundEvent } = await startListening('android');
  listener.mockRejectedValue(new Error('disk is full'));

  await runBackgroundEvent(EVENT_TYPES.actionPress, buildPress('done'));

  expect(warn).toHaveBeenCalledWith('Response listener failed: disk is full');
});
