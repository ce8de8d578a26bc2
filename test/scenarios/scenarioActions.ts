import type { TransitionType } from '../../src/domain/locationTask';
import { readStoredData, type TestApp } from '../fakeDevice';
import { longPressMap } from '../mapActions';
import { emitTransition, openTab, pressButton, typeText } from '../renderApp';

/** Saves a monitored location task through Map, and returns to List. */
export async function addLocationTask(placeName: string, details: string): Promise<void> {
  await openTab('Map');
  await longPressMap();
  await typeText('Place name', placeName);
  await typeText('Task details', details);
  await pressButton('Save');
  await openTab('List');
}

/** For a location task whose id the app generated. */
export async function emitTransitionAt(
  app: TestApp,
  placeName: string,
  type: TransitionType,
): Promise<void> {
  const { locationTasks } = await readStoredData(app);
  const { id } = locationTasks.find(locationTask => locationTask.placeName === placeName)!;
  // The system reports transitions only for a registered region.
  if (app.geofenceService.regions.has(id)) {
    await emitTransition(app, { locationTaskId: id, type });
  }
}
