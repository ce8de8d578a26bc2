export type PlatformName = 'android' | 'ios';

export interface Runtime {
  reactNative: typeof import('react-native');
  /** Starts a headless task as Android does, and resolves when React Native reports its end. */
  runHeadlessTask(taskName: string, data: object): Promise<void>;
}

/**
 * Starts a new JavaScript runtime, as a new process does. Modules that are required afterwards,
 * libraries included, run on `platform` and over `nativeModules`.
 */
export function startRuntime(platform: PlatformName, nativeModules: object): Runtime {
  jest.resetModules();
  const reactNative = require('react-native');
  const finishCallbacks: (() => void)[] = [];
  reactNative.Platform.OS = platform;
  Object.assign(reactNative.NativeModules, nativeModules, {
    HeadlessJsTaskSupport: { notifyTaskFinished: (taskId: number) => finishCallbacks[taskId]() },
  });

  return {
    reactNative,
    runHeadlessTask: (taskName, data) =>
      new Promise(resolve => {
        const taskId = finishCallbacks.push(resolve) - 1;
        reactNative.AppRegistry.startHeadlessTask(taskId, taskName, data);
      }),
  };
}

/** Resolves after all pending promise callbacks have run. */
export function flushPromises(): Promise<void> {
  return new Promise(resolve => setImmediate(resolve));
}
