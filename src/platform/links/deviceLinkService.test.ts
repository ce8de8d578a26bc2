import { Linking } from 'react-native';
import { createDeviceLinkService } from './deviceLinkService';

test.each([
  ['waylist://list', null, 'waylist://list'],
  [null, 'geo:51.5,-0.12', 'geo:51.5,-0.12'],
  [null, null, null],
])('with scene URL %s and launch URL %s, starts at %s', async (sceneUrl, launchUrl, expected) => {
  Linking.getInitialURL.mockResolvedValue(launchUrl);
  const service = createDeviceLinkService({ consumeSceneUrl: async () => sceneUrl });

  expect(await service.getInitialUrl()).toBe(expected);
});

test('passes a URL that is opened later to the listener', () => {
  const listener = jest.fn();
  createDeviceLinkService({}).onUrl(listener);
  const [, emitUrl] = Linking.addEventListener.mock.lastCall;

  emitUrl({ url: 'waylist://list' });

  expect(listener).toHaveBeenCalledWith('waylist://list');
});
