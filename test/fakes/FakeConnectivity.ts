import type { Connectivity } from '../../src/platform/connectivity/Connectivity';
import { Emitter } from './Emitter';

export class FakeConnectivity implements Connectivity {
  readonly emitter = new Emitter<boolean>();
  isOnline = true;

  onChange(listener: (isOnline: boolean) => void): void {
    this.emitter.subscribe(listener);
    listener(this.isOnline);
  }

  setOnline(isOnline: boolean): Promise<void> {
    this.isOnline = isOnline;
    return this.emitter.emit(isOnline);
  }
}
