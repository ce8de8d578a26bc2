import { screen } from '@testing-library/react-native';
import { openTaskEditor, readEditedTask } from '../../../test/editorActions';
import {
  buildLinkedTask,
  buildLocationTask,
  buildLocationTasks,
  LOCATION_TASK_ID,
} from '../../../test/factories';
import type { DeviceOptions } from '../../../test/fakeDevice';
import { pressButton, pressControl, typeText } from '../../../test/renderApp';
import { listRegionIds, readLocationTask } from '../../../test/storeActions';

const UNMONITORED_POST_OFFICE = buildLocationTask({ monitoring: false });

async function choosePostOffice(options: DeviceOptions = {}) {
  const app = await openTaskEditor({}, { locationTasks: [UNMONITORED_POST_OFFICE], ...options });
  await pressButton(/Choose a place/);
  await pressControl('radio', /Post Office/);
  return app;
}

describe('attaching', () => {
  test('keeps the source and the text of the task', async () => {
    const app = await choosePostOffice();

    await pressButton('Save');

    expect(await readEditedTask(app)).toMatchObject({
      locationTaskId: LOCATION_TASK_ID,
      source: 'manual',
      title: 'Buy milk',
    });
  });

  test('turns monitoring on', async () => {
    const app = await choosePostOffice();

    await pressButton('Save');

    expect(listRegionIds(app)).toEqual([LOCATION_TASK_ID]);
  });

  test('opens Permissions when a permission refuses monitoring', async () => {
    await choosePostOffice({ conditions: { locationAccess: 'none' } });

    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Not now' })).toBeOnTheScreen();
  });

  test('warns before Save when 20 location tasks are monitored', async () => {
    await choosePostOffice({ locationTasks: [...buildLocationTasks(20), UNMONITORED_POST_OFFICE] });

    expect(screen.getByText('Up to 20 places can be monitored at once.')).toBeOnTheScreen();
  });

  test('says where to add a location task when there is none', async () => {
    await openTaskEditor();

    expect(screen.getByText('Add one on the Map tab, then choose it here.')).toBeOnTheScreen();
  });

  test('searches a long list, ignoring case and accents', async () => {
    const locationTasks = [
      ...buildLocationTasks(200, { monitoring: false }),
      buildLocationTask({ placeName: 'Café Nord', details: '' }),
    ];
    await openTaskEditor({}, { locationTasks });
    await pressButton(/Choose a place/);

    await typeText('Search by name', 'CAFE');

    expect(screen.getByRole('radio', { name: 'Café Nord' })).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'Place 1' })).toBeNull();
  });
});

describe('an attached task', () => {
  function openAttachedTask(options: DeviceOptions = {}) {
    return openTaskEditor(
      { locationTaskId: LOCATION_TASK_ID },
      { locationTasks: [buildLocationTask()], ...options },
    );
  }

  test('is detached by "No place"', async () => {
    const app = await openAttachedTask();

    await pressButton('Post Office, Alerts you when you arrive');
    await pressControl('radio', 'No place');
    await pressButton('Save');

    expect((await readEditedTask(app))?.locationTaskId).toBeNull();
  });

  test('shows why its location task cannot alert', async () => {
    await openAttachedTask({ conditions: { locationAccess: 'whileInUse' } });

    expect(
      screen.getByRole('button', { name: 'Post Office, Background location is off' }),
    ).toBeOnTheScreen();
  });
});

describe('the linked task', () => {
  const MAX_NOTE_LENGTH = 1000 - 'Collect parcel\n'.length;

  function openLinkedTask() {
    return openTaskEditor(buildLinkedTask(), { locationTasks: [buildLocationTask()] });
  }

  test('shows its location task read-only', async () => {
    await openLinkedTask();

    expect(screen.getByText('Post Office')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Post Office/ })).toBeNull();
  });

  test('saves a title and note that exactly fill the details', async () => {
    const app = await openLinkedTask();
    const note = 'a'.repeat(MAX_NOTE_LENGTH);

    await typeText('Note', note);
    await pressButton('Save');

    expect((await readLocationTask(app))?.details).toBe(`Collect parcel\n${note}`);
  });

  test('refuses a title and note that exceed the details', async () => {
    await openLinkedTask();

    await typeText('Note', 'a'.repeat(MAX_NOTE_LENGTH + 1));

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    expect(screen.getByText(/Shorten the note by 1 character/)).toBeOnTheScreen();
  });
});
