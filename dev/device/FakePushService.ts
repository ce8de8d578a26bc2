import type { PushMessage, PushService } from '../../src/platform/push/PushService';
import { Emitter } from '../../test/fakes/Emitter';

export class FakePushService implements PushService {
  readonly emitter = new Emitter<PushMessage>();
  isRegistered = false;

  onMessage = this.emitter.subscribe;

  async register(): Promise<void> {
    this.isRegistered = true;
  }

  /** A message reaches only an app that has registered. */
  async deliverMessage(message: PushMessage): Promise<void> {
    if (this.isRegistered) {
      await this.emitter.emit(message);
    }
  }
}
