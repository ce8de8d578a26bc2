import { setTaskDone } from '../../src/redux/thunks/taskThunks';
import { buildLocationTask, LINKED_TASK_ID, LOCATION_TASK_ID, NOW } from '../factories';
import { startApp } from '../fakeDevice';
import { performAction, renderApp } from '../renderApp';
import { deliverTransition, listRegionIds } from '../storeActions';
import { FakeWidget } from './FakeWidget';
import { readWidgetSql } from './nativeWidgets';

const SEED_DATA = { locationTasks: [buildLocationTask()], settings: { widgetShowDone: true } };
const widgetSql = readWidgetSql('iOS');

test('refreshes the widget after a background task unregisters a region', async () => {
  const app = await startApp(SEED_DATA);
  await new FakeWidget(widgetSql, app.sqlDriver).setTaskDone(LINKED_TASK_ID, true, NOW);
  app.widgetBridge.refreshCount = 0;

  await deliverTransition(app);

  expect(listRegionIds(app)).toEqual([]);
  expect(app.widgetBridge.refreshCount).toBe(1);
});

test('registers the region of a task that the widget reopens after the app is active', async () => {
  const app = await renderApp(SEED_DATA);
  await performAction(() => app.store.dispatch(setTaskDone(LINKED_TASK_ID, true)));
  await new FakeWidget(widgetSql, app.sqlDriver).setTaskDone(LINKED_TASK_ID, false, NOW);

  await performAction(() => app.linkService.openUrl('waylist://list'));

  expect(listRegionIds(app)).toEqual([LOCATION_TASK_ID]);
});
