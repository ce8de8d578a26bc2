import { flushPromises } from '../../../test/headless/nativeModules/runtime';
import { createDeviceAnalytics } from './deviceAnalytics';

const ENDPOINT = 'https://metrics.example/events';
const DEVICE_INFO = { appVersion: '1.0.0', deviceModel: 'Pixel 9' };

beforeEach(() => {
  jest.spyOn(globalThis, 'fetch').mockResolvedValue({ ok: true });
});

afterEach(() => jest.restoreAllMocks());

test('posts only the event, its duration, the app version and the device model', () => {
  const analytics = createDeviceAnalytics(ENDPOINT, DEVICE_INFO);

  analytics.track('app_start', { durationMs: 120, title: 'Buy milk' });

  const body = JSON.stringify({ event: 'app_start', durationMs: 120, ...DEVICE_INFO });
  expect(fetch.mock.calls).toMatchObject([
    [ENDPOINT, { method: 'POST', credentials: 'omit', body }],
  ]);
});

test.each(['', 'http://metrics.example/events', 'metrics.example/https://'])(
  'sends nothing to the endpoint "%s"',
  endpoint => {
    createDeviceAnalytics(endpoint, DEVICE_INFO).track('app_start', { durationMs: 120 });

    expect(fetch).not.toHaveBeenCalled();
  },
);

test('drops an event that cannot be sent', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  fetch.mockRejectedValue(new TypeError('Network request failed'));

  createDeviceAnalytics(ENDPOINT, DEVICE_INFO).track('app_start', { durationMs: 120 });
  await flushPromises();

  expect(fetch).toHaveBeenCalledTimes(1);
  expect(warn).toHaveBeenCalledWith('Sending app_start failed: Network request failed');
});
