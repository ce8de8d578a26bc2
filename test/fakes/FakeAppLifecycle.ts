import type { AppLifecycle } from '../../src/platform/appLifecycle/AppLifecycle';
import { Emitter } from './Emitter';

export class FakeAppLifecycle implements AppLifecycle {
  readonly emitter = new Emitter();
  isForeground = true;

  onForeground = this.emitter.subscribe;

  enterForeground(): Promise<void> {
    this.isForeground = true;
    return this.emitter.emit();
  }
}
