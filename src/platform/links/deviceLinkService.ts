import { Linking } from 'react-native';
import type { Spec as SystemModule } from '../../specs/NativeWaylistSystem';
import type { LinkService } from './LinkService';

export function createDeviceLinkService(
  systemModule: Pick<SystemModule, 'consumeSceneUrl'>,
): LinkService {
  return {
    async getInitialUrl() {
      return (await systemModule.consumeSceneUrl()) ?? Linking.getInitialURL();
    },

    onUrl(listener) {
      const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
      return () => subscription.remove();
    },
  };
}
