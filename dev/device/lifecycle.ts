import { clear as deleteAllFiles } from 'idb-keyval';
import { FakeAppLifecycle } from '../../test/fakes/FakeAppLifecycle';
import { FakeBackgroundTaskService } from '../../test/fakes/FakeBackgroundTaskService';
import { FakeLinkService } from '../../test/fakes/FakeLinkService';
import type { DeviceState } from './deviceState';
import { useDeviceStore } from './deviceStore';
import { useSessionStore } from './sessionStore';

export const appLifecycle = new FakeAppLifecycle();
export const backgroundTaskService = new FakeBackgroundTaskService();
export const linkService = new FakeLinkService();

export function leaveApp(foregroundScreen: 'home' | 'systemSettings'): void {
  appLifecycle.isForeground = false;
  useSessionStore.setState({ foregroundScreen });
}

export async function enterForeground(): Promise<void> {
  useSessionStore.setState({ foregroundScreen: 'app' });
  await appLifecycle.enterForeground();
}

export async function openLink(url: string): Promise<void> {
  await Promise.all([enterForeground(), linkService.openUrl(url)]);
}

export function restartApp(changes: Partial<DeviceState> = {}): void {
  useDeviceStore.setState(changes);
  window.parent.location.reload();
}

/** Deletes the app's data and permissions. The kind of phone and its clock stay. */
export async function reinstallApp(changes: Partial<DeviceState> = {}): Promise<void> {
  const { phoneSize, platform, clockOffsetMs } = useDeviceStore.getState();
  await deleteAllFiles();
  restartApp({
    ...useDeviceStore.getInitialState(),
    phoneSize,
    platform,
    clockOffsetMs,
    ...changes,
  });
}
