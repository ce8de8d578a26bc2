import {
  ALARM_TYPES,
  EVENT_TYPES,
  FakeNotifeeModule,
  NOTIFEE_EVENT_NAME,
} from '../../../test/headless/nativeModules/FakeNotifeeModule';
import { startRuntime } from '../../../test/headless/nativeModules/runtime';
import { HOUR_MS } from '../../domain/duration';
import { deviceClock } from '../clock/deviceClock';

// Notifee compares a trigger with the real time.
const REMINDER = {
  id: 'task:1',
  title: 'Dentist',
  body: 'Bring the form',
  target: { type: 'task', taskId: '1' },
  fireAt: Date.now() + HOUR_MS,
  soundId: 'harp',
  vibrationPattern: 'pulse',
};
const SEVERAL_TASKS_TARGET = { type: 'locationTask', locationTaskId: 'shop', taskIds: ['1', '2'] };

let notifeeModule, reactNative, service;

function setUpService(platform) {
  notifeeModule = new FakeNotifeeModule();
  ({ reactNative } = startRuntime(platform, { NotifeeApiModule: notifeeModule }));
  service = require('./deviceNotifier').createDeviceNotifier(deviceClock);
}

async function displayPayload(overrides = {}) {
  await service.display({ ...REMINDER, ...overrides });
  return notifeeModule.displayHistory.at(-1);
}

function listChannelSounds() {
  return [...notifeeModule.channels.values()].map(({ sound }) => sound);
}

afterEach(() => jest.restoreAllMocks());

describe('on Android', () => {
  beforeEach(() => setUpService('android'));

  test('posts on a high-importance channel with the sound and the pattern', async () => {
    const { android } = await displayPayload();

    expect(notifeeModule.channels.get(android.channelId)).toMatchObject({
      importance: 4,
      sound: 'harp',
      vibrationPattern: [1, 150, 120, 150, 120, 150],
    });
  });

  test('turns vibration off for the pattern none', async () => {
    const { android } = await displayPayload({ vibrationPattern: 'none' });

    expect(notifeeModule.channels.get(android.channelId).vibration).toBe(false);
  });

  test('escapes HTML and keeps line breaks', async () => {
    const payload = await displayPayload({ title: 'M&S', body: '<b>Eggs</b>\nMilk' });

    const body = '&lt;b&gt;Eggs&lt;/b&gt;<br>Milk';
    expect(payload).toMatchObject({ title: 'M&amp;S', body, android: { style: { text: body } } });
  });

  test('posts an empty body without the big text style', async () => {
    const { android } = await displayPayload({ body: '' });

    expect(android.style).toBeUndefined();
  });

  test('opens the app on a tap', async () => {
    const { android } = await displayPayload();

    expect(android.pressAction.launchActivity).toBe('default');
  });

  test('offers actions that launch no activity', async () => {
    const { android } = await displayPayload({ target: SEVERAL_TASKS_TARGET });

    expect(android.actions).toEqual([
      { title: 'All done', pressAction: { id: 'done' } },
      { title: 'Snooze 1 h', pressAction: { id: 'snooze' } },
    ]);
  });

  test('lists a displayed notification as it was passed', async () => {
    await displayPayload({ title: 'M&S' });

    expect(await service.listDisplayed()).toEqual([{ ...REMINDER, title: 'M&S' }]);
  });

  test('omits a displayed notification that the system added', async () => {
    notifeeModule.displayed.set('summary', { id: 'summary' });

    expect(await service.listDisplayed()).toEqual([]);
  });

  test('keeps the scheduled notification when the displayed one is cancelled', async () => {
    await service.display(REMINDER);
    await service.schedule(REMINDER);

    await service.cancelDisplayed(REMINDER.id);

    expect(await service.listDisplayed()).toEqual([]);
    expect(await service.listScheduled()).toEqual([REMINDER]);
  });

  test('deletes a channel that nothing uses', async () => {
    await service.schedule(REMINDER);
    await service.cancelScheduled(REMINDER.id);

    await displayPayload({ id: 'preview', soundId: 'bell' });

    expect(listChannelSounds()).toEqual(['bell']);
  });

  test.each(['display', 'schedule'])('keeps a channel that is in use after %s', async method => {
    await service[method](REMINDER);

    await displayPayload({ id: 'preview', soundId: 'bell' });

    expect(listChannelSounds()).toEqual(['harp', 'bell']);
  });

  test('reports a posted notification as posted when deleting channels fails', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    jest.spyOn(notifeeModule, 'getChannels').mockRejectedValue(new Error('Binder failure'));

    await expect(service.display(REMINDER)).resolves.toBeUndefined();
  });

  test('rejects when Notifee cannot post', async () => {
    jest.spyOn(notifeeModule, 'displayNotification').mockRejectedValue(new Error('Invalid icon'));

    await expect(service.display(REMINDER)).rejects.toThrow('Invalid icon');
  });

  test.each([
    ['exact', 1],
    ['inexact', 0],
  ])('sets an %s alarm when the alarm setting is %d', async (alarmName, setting) => {
    notifeeModule.settings.android.alarm = setting;

    await service.schedule(REMINDER);

    expect(notifeeModule.triggers.get(REMINDER.id).trigger).toMatchObject({
      timestamp: REMINDER.fireAt,
      alarmManager: { type: ALARM_TYPES[alarmName] },
    });
  });

  test('schedules a notification whose time has just passed', async () => {
    const overdueReminder = { ...REMINDER, fireAt: Date.now() - 1 };

    await service.schedule(overdueReminder);

    expect(await service.listScheduled()).toEqual([overdueReminder]);
  });
});

describe('on iOS', () => {
  beforeEach(() => setUpService('ios'));

  async function deliverInForeground(overrides) {
    const notification = await displayPayload(overrides);
    const event = { type: EVENT_TYPES.delivered, detail: { notification } };
    reactNative.DeviceEventEmitter.emit(NOTIFEE_EVENT_NAME, event);
  }

  test('posts a time-sensitive banner with the sound file', async () => {
    const { ios } = await displayPayload();

    expect(ios).toMatchObject({
      sound: 'harp.wav',
      interruptionLevel: 'timeSensitive',
      foregroundPresentationOptions: { banner: true, sound: true },
    });
  });

  test('leaves the text as typed', async () => {
    const text = { title: 'M&S', body: '<b>Eggs</b>\nMilk' };

    expect(await displayPayload(text)).toMatchObject(text);
  });

  test.each([
    [[], { type: 'none' }],
    [['Done', 'Snooze 1 h'], { ...SEVERAL_TASKS_TARGET, taskIds: ['1'] }],
    [['All done', 'Snooze 1 h'], SEVERAL_TASKS_TARGET],
  ])('uses a registered category with the actions %j', async (expectedTitles, target) => {
    const { ios } = await displayPayload({ target });

    const category = notifeeModule.categories.find(({ id }) => id === ios.categoryId);
    expect(category.actions.map(({ title }) => title)).toEqual(expectedTitles);
  });

  test('plays the pattern of a notification that is delivered in the foreground', async () => {
    await deliverInForeground({ vibrationPattern: 'pulse' });

    expect(reactNative.Vibration.vibrate.mock.calls).toEqual([[[0, 750, 750]]]);
  });

  test('does not vibrate for the pattern none', async () => {
    await deliverInForeground({ vibrationPattern: 'none' });

    expect(reactNative.Vibration.vibrate).not.toHaveBeenCalled();
  });
});
