import type {
  BackgroundTaskReason,
  BackgroundTaskService,
} from '../../src/platform/backgroundTasks/BackgroundTaskService';
import { Emitter } from './Emitter';

export class FakeBackgroundTaskService implements BackgroundTaskService {
  readonly emitter = new Emitter<BackgroundTaskReason>();

  onTask = this.emitter.subscribe;

  runWithoutSuspension<Result>(operation: () => Promise<Result>): Promise<Result> {
    return operation();
  }

  startTask(reason: BackgroundTaskReason): Promise<void> {
    return this.emitter.emit(reason);
  }
}
