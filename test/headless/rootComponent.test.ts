import { insertTasks } from '../../src/db/repositories/taskRepository';
import { buildTask } from '../factories';
import { createFakeAndroidDevice } from './FakeAndroidDevice';

let view;

afterEach(() => view.unmount());

test('a process that started headless shows the list when an activity opens', async () => {
  const device = await createFakeAndroidDevice();
  await insertTasks(device.sql, [buildTask({ title: 'Buy milk' })]);
  const runtime = device.startProcess();
  await runtime.runHeadlessTask('WaylistBackgroundTask', { reason: 'widget' });
  const { render, waitFor } = require('@testing-library/react-native/pure');
  const getRoot = new Map(runtime.reactNative.AppRegistry.registerComponent.mock.calls).get(
    'Waylist',
  );

  view = render(require('react').createElement(getRoot()));
  await waitFor(() => expect(device.runningTaskKeys.size).toBe(0), { timeout: 30_000 });

  expect(view.getByText('Buy milk')).toBeTruthy();
});
