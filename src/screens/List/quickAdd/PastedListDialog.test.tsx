import { screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { buildLocationTask, LOCATION_TASK_ID } from '../../../../test/factories';
import { readOpenTitles, readStoredData, type DeviceOptions } from '../../../../test/fakeDevice';
import { getRow } from '../../../../test/listScreen';
import { pressButton, pressControl, renderApp, typeText } from '../../../../test/renderApp';

const LIST_TEXT = '- Stamps\n- [x] Tape\n- Envelopes';

async function pasteList(options?: DeviceOptions) {
  const app = await renderApp({
    locationTasks: [buildLocationTask({ monitoring: false })],
    ...options,
  });
  await typeText('Add a task', LIST_TEXT);
  return app;
}

async function addListAtPlace(options?: DeviceOptions) {
  const app = await pasteList(options);
  await pressButton(/^Choose a place/);
  await pressControl('radio', /^Post Office/);
  await pressButton('Add 3 tasks');
  return app;
}

function listVisibleModals() {
  return screen.UNSAFE_getAllByType(Modal).filter(modal => modal.props.visible);
}

test('has no place row when no place is saved', async () => {
  await pasteList({ locationTasks: [] });

  expect(screen.queryByRole('button', { name: /Choose a place|No saved places/ })).toBeNull();
});

test('lists the places in the modal that is already open', async () => {
  await pasteList();
  const [previewModal] = listVisibleModals();

  await pressButton(/^Choose a place/);

  expect(listVisibleModals().map(modal => modal === previewModal)).toEqual([true]);
});

describe('a list that is added at a place', () => {
  test.each(['Stamps', 'Envelopes'])('attaches the open line %s', async title => {
    await addListAtPlace();

    expect(getRow(title)).toHaveAccessibleName(`${title}, Post Office`);
  });

  test('does not attach a done line', async () => {
    const app = await addListAtPlace();

    expect((await readStoredData(app)).doneTasks).toMatchObject([{ locationTaskId: null }]);
  });

  test('turns monitoring on', async () => {
    const app = await addListAtPlace();

    expect([...app.geofenceService.regions.keys()]).toEqual([LOCATION_TASK_ID]);
  });

  test('opens Permissions when a permission refuses monitoring', async () => {
    await addListAtPlace({ conditions: { locationAccess: 'whileInUse' } });

    expect(screen.getByText('Step 2 of 3')).toBeOnTheScreen();
  });

  test('is removed by one Undo', async () => {
    const app = await addListAtPlace();

    await pressButton('Undo');

    expect(await readOpenTitles(app)).toEqual(['Collect parcel']);
  });
});
