import { fireEvent, screen } from '@testing-library/react-native';
import Slider from '@react-native-community/slider';
import type { GeoPoint, MapRegion } from '../src/domain/geo';
import type { MapViewProps } from '../src/platform/map/MapViewProps';
import { RADIUS_STEPS_M } from '../src/screens/LocationTaskEdit/radiusSteps';
import { buildLocationTask, LOCATION_TASK_ID, POST_OFFICE_POINT } from './factories';
import type { DeviceOptions, TestApp } from './fakeDevice';
import { openTab, performAction, pressButton, renderApp } from './renderApp';

/** The props of the visible map, which is the mini-map while the editor is open. */
export function getMapProps(): MapViewProps & { region: MapRegion } {
  return screen.getByTestId('map').props as MapViewProps & { region: MapRegion };
}

export function fireMapEvent(eventName: string, value?: unknown): Promise<void> {
  const map = screen.getByTestId('map');
  return performAction(() => fireEvent(map, eventName, value));
}

export function longPressMap(point: GeoPoint = POST_OFFICE_POINT): Promise<void> {
  return fireMapEvent('longPress', point);
}

/** `radiusM` must be one of the slider's steps. */
export function setRadius(radiusM: number): Promise<void> {
  const slider = screen.UNSAFE_getByType(Slider);
  return performAction(() => fireEvent(slider, 'valueChange', RADIUS_STEPS_M.indexOf(radiusM)));
}

export async function renderMap(options?: DeviceOptions): Promise<TestApp> {
  const app = await renderApp(options);
  await openTab('Map');
  return app;
}

/** Opens the card of the default location task. */
export async function renderCard(options?: DeviceOptions): Promise<TestApp> {
  const app = await renderMap({ locationTasks: [buildLocationTask()], ...options });
  await fireMapEvent('pinPress', LOCATION_TASK_ID);
  return app;
}

/** Opens the editor of the default location task. */
export async function renderLocationTaskEditor(options?: DeviceOptions): Promise<TestApp> {
  const app = await renderCard(options);
  await pressButton('Edit');
  return app;
}

/** Makes the next call of a spied method wait, and returns the function that answers it. */
export function deferNextResponse(spy: jest.SpyInstance): (response: unknown) => Promise<void> {
  let resolveResponse: (response: unknown) => void;
  spy.mockReturnValueOnce(new Promise(resolve => (resolveResponse = resolve)));
  return response => performAction(() => resolveResponse(response));
}
