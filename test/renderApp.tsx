import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { App } from '../src/App';
import type { GeofenceTransition } from '../src/domain/geofenceTransition';
import { getInstantMs } from '../src/domain/localTime';
import {
  createFakeDevice,
  killProcess,
  setDeviceTime,
  startProcess,
  waitUntilIdle,
  type DeviceOptions,
  type FakeDevice,
  type TestApp,
} from './fakeDevice';
import { advanceDeviceTime, deliverTransition } from './storeActions';

type Name = string | RegExp;
type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

/** Longer than any animation or debounce. Jest's timers drive those; `FakeClock` drives the rest. */
const ANIMATION_MS = 500;

let backListeners: BackListener[] = [];

/** Runs `action`, then waits until the app has finished its work and its animations. */
export async function performAction(action: () => unknown): Promise<void> {
  await act(async () => {
    await action();
    await waitUntilIdle();
  });
  await act(async () => {
    jest.advanceTimersByTime(ANIMATION_MS);
    await waitUntilIdle();
  });
}

/** Cold-starts the app on `device`. */
export async function launchApp(device: FakeDevice): Promise<TestApp> {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    backListeners.unshift(listener);
    return { remove: () => (backListeners = backListeners.filter(other => other !== listener)) };
  });
  const app = await startProcess(device);
  render(<App store={app.store} dependencies={device} />);
  await performAction(() => {});
  return app;
}

export async function renderApp(options?: DeviceOptions): Promise<TestApp> {
  return launchApp(await createFakeDevice(options));
}

export function closeApp(app: TestApp): void {
  screen.unmount();
  killProcess(app);
}

export function pressControl(role: string, name: Name): Promise<void> {
  const control = screen.getByRole(role, { name });
  return performAction(() => {
    fireEvent.press(control);
  });
}

export function pressButton(name: Name): Promise<void> {
  return pressControl('button', name);
}

export function openTab(name: 'List' | 'Map' | 'Schedule' | 'Settings'): Promise<void> {
  return pressControl('tab', name);
}

export function pressAndroidBack(): Promise<void> {
  return performAction(() =>
    backListeners.some(listener => listener({ type: 'hardwareBackPress', timeStamp: 0 })),
  );
}

export function typeText(label: Name, text: string): Promise<void> {
  const input = screen.getByLabelText(label);
  return performAction(() => fireEvent.changeText(input, text));
}

/** Types into quick add and presses Enter. */
export async function submitQuickAdd(text: string): Promise<void> {
  await typeText('Add a task', text);
  await performAction(() =>
    fireEvent(screen.getByLabelText('Add a task'), 'submitEditing', { nativeEvent: { text } }),
  );
}

/** Confirms the open date or time picker with `value`. */
export function confirmPicker(value: string): Promise<void> {
  return performAction(() => fireEvent(screen.getByTestId('date-time-picker'), 'confirm', value));
}

export function advanceClock(app: TestApp, durationMs: number): Promise<void> {
  return performAction(() => advanceDeviceTime(app, durationMs));
}

export function setClock(app: TestApp, date: string, time: string): Promise<void> {
  return performAction(() => setDeviceTime(app, getInstantMs(date, time)));
}

export function enterForeground(app: TestApp): Promise<void> {
  return performAction(() => app.appLifecycle.enterForeground());
}

/** The default is an entry, now, into the default location task. */
export function emitTransition(
  app: TestApp,
  overrides: Partial<GeofenceTransition> = {},
): Promise<void> {
  return performAction(() => deliverTransition(app, overrides));
}
