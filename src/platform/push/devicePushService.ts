import type { PushService } from './PushService';

/** The app has no push vendor, so nothing is registered and no message arrives. */
export const devicePushService: PushService = {
  async register() {},
  onMessage() {},
};
