import type { LinkService } from '../../src/platform/links/LinkService';
import { Emitter } from './Emitter';

export class FakeLinkService implements LinkService {
  readonly emitter = new Emitter<string>();
  initialUrl: string | null = null;

  onUrl = this.emitter.subscribe;

  async getInitialUrl(): Promise<string | null> {
    return this.initialUrl;
  }

  openUrl(url: string): Promise<void> {
    return this.emitter.emit(url);
  }
}
