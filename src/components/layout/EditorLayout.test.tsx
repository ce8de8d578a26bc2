import { screen } from '@testing-library/react-native';
import { openTaskEditor, pressLocationAlert } from '../../../test/editorActions';
import { buildLocationTask } from '../../../test/factories';
import { allowLoggedErrors } from '../../../test/fakeDevice';
import { performAction, pressButton, pressControl, typeText } from '../../../test/renderApp';

/** Attaches a task to an unmonitored place and saves it. The registration stays pending. */
async function startSlowSave() {
  const locationTasks = [buildLocationTask({ placeName: 'Bakery', monitoring: false })];
  const app = await openTaskEditor({}, { locationTasks });
  let finishRegistration = () => {};
  jest
    .spyOn(app.geofenceService, 'register')
    .mockReturnValueOnce(new Promise(resolve => (finishRegistration = resolve)));
  await pressButton(/Choose a place/);
  await pressControl('radio', /Bakery/);
  await pressButton('Save');
  return { app, finishRegistration };
}

test('Save is busy during a slow write', async () => {
  await startSlowSave();

  expect(screen.getByRole('button', { name: 'Save' })).toBeBusy();
});

test('closes when a slow write ends', async () => {
  const { finishRegistration } = await startSlowSave();

  await performAction(finishRegistration);

  expect(screen.queryByLabelText('Title')).toBeNull();
});

test('follows a notification pressed during a slow write when it ends', async () => {
  const { app, finishRegistration } = await startSlowSave();
  await pressLocationAlert(app);

  await performAction(finishRegistration);

  expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
});

test('the message about a failed write can be dismissed', async () => {
  allowLoggedErrors();
  const app = await openTaskEditor();
  await typeText('Title', 'Buy oat milk');
  app.sqlDriver.setWritesFailing(true);
  await pressButton('Save');

  await pressButton('Dismiss');

  expect(screen.queryByText('That didn’t save')).toBeNull();
});
