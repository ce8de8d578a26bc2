import { FakeBackgroundFetchModule } from '../../../test/headless/nativeModules/FakeBackgroundFetchModule';
import { flushPromises, startRuntime } from '../../../test/headless/nativeModules/runtime';

let fetchModule, handler, runningTaskKeys, runtime, service;

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation();
  fetchModule = new FakeBackgroundFetchModule();
  handler = jest.fn(async () => {});
  runningTaskKeys = new Set();
  runtime = startRuntime('android', { RNBackgroundFetch: fetchModule });
  runtime.reactNative.AppState.currentState = 'active';
  service = require('./deviceBackgroundTaskService').createDeviceBackgroundTaskService({
    beginBackgroundTask: taskKey => runningTaskKeys.add(taskKey),
    endBackgroundTask: taskKey => runningTaskKeys.delete(taskKey),
  });
});

afterEach(() => jest.restoreAllMocks());

describe('onTask', () => {
  test('passes the reason of a headless task to the handler', async () => {
    service.onTask(handler);

    await runtime.runHeadlessTask('WaylistBackgroundTask', { reason: 'widget' });

    expect(handler.mock.calls).toEqual([['widget']]);
  });

  test('finishes a headless task whose handler rejects', async () => {
    service.onTask(handler.mockRejectedValue(new Error('disk is full')));

    await runtime.runHeadlessTask('WaylistBackgroundTask', { reason: 'widget' });

    expect(console.warn).toHaveBeenCalledWith('Background task widget failed: disk is full');
  });

  test('keeps background fetch running after termination and boot', () => {
    service.onTask(handler);

    expect(fetchModule.config).toEqual({
      minimumFetchInterval: 15,
      stopOnTerminate: false,
      startOnBoot: true,
      enableHeadless: true,
    });
  });

  test('configures background fetch only after the fetch that started the process', async () => {
    runtime.reactNative.AppState.currentState = 'background';
    const finishSpy = jest.spyOn(fetchModule, 'finish');
    const configureSpy = jest.spyOn(fetchModule, 'configure');
    service.onTask(handler);

    await runtime.runHeadlessTask('BackgroundFetch', { taskId: 'fetch-1', timeout: false });

    expect(configureSpy.mock.invocationCallOrder[0]).toBeGreaterThan(
      finishSpy.mock.invocationCallOrder[0],
    );
  });

  test('passes a fetch event to the handler', async () => {
    service.onTask(handler);

    runtime.reactNative.DeviceEventEmitter.emit('fetch', { taskId: 'fetch-1', timeout: false });
    await flushPromises();

    expect(handler.mock.calls).toEqual([['fetch']]);
  });

  test('finishes a fetch event', async () => {
    service.onTask(handler);

    runtime.reactNative.DeviceEventEmitter.emit('fetch', { taskId: 'fetch-1', timeout: false });
    await flushPromises();

    expect(fetchModule.finishedTaskIds).toEqual(['fetch-1']);
  });

  test('finishes a headless fetch whose handler rejects', async () => {
    service.onTask(handler.mockRejectedValue(new Error('disk is full')));

    await runtime.runHeadlessTask('BackgroundFetch', { taskId: 'fetch-1', timeout: false });

    expect(fetchModule.finishedTaskIds).toEqual(['fetch-1']);
  });

  test('finishes a fetch that timed out without starting more work', () => {
    service.onTask(handler);

    runtime.reactNative.DeviceEventEmitter.emit('fetch', { taskId: 'fetch-1', timeout: true });

    expect(fetchModule.finishedTaskIds).toEqual(['fetch-1']);
    expect(handler).not.toHaveBeenCalled();
  });

  test('logs the refusal of background fetch', async () => {
    jest.spyOn(fetchModule, 'configure').mockRejectedValue(new Error('1'));

    service.onTask(handler);
    await flushPromises();

    expect(console.warn).toHaveBeenCalledWith('Configuring background fetch failed: 1');
  });
});

describe('runWithoutSuspension', () => {
  test('holds a separate background task for each running operation', async () => {
    const runningCount = await service.runWithoutSuspension(() =>
      service.runWithoutSuspension(async () => runningTaskKeys.size),
    );

    expect(runningCount).toBe(2);
  });

  test('ends the background task of an operation that rejects', async () => {
    const result = service.runWithoutSuspension(() => Promise.reject(new Error('disk is full')));

    await expect(result).rejects.toThrow('disk is full');
    expect(runningTaskKeys.size).toBe(0);
  });
});
