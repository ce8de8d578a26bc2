/** The native half of react-native-background-fetch. */
export class FakeBackgroundFetchModule {
  readonly finishedTaskIds: string[] = [];
  config: object | null = null;

  addListener(): void {}

  removeListeners(): void {}

  async configure(config: object): Promise<void> {
    this.config = config;
  }

  finish(taskId: string): void {
    this.finishedTaskIds.push(taskId);
  }
}
