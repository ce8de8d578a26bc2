import {
  buildLinkedTask,
  buildLocationTask,
  buildLocationTasks,
  buildTask,
  buildTasks,
  LINKED_TASK_ID,
  LOCATION_TASK_ID,
} from '../../../test/factories';
import { readOpenTitles, readStoredData, startApp } from '../../../test/fakeDevice';
import { listRegionIds, readLocationTask } from '../../../test/storeActions';
import { deleteLocationTask, editLocationTask } from './locationTaskThunks';
import { deleteTask, editTask, setTaskDone } from './taskThunks';
import { undoChange } from './undoThunks';

const MONITORED = { locationTasks: [buildLocationTask()] };
const AUTO_STOPPED = buildLocationTask({ monitoring: false, monitoringAutoStopped: true });
const ATTACHED_TASKS = buildTasks(['Stamps', 'Envelopes'], { locationTaskId: LOCATION_TASK_ID });

describe('the linked task', () => {
  test('follows an edit of the details', async () => {
    const app = await startApp(MONITORED);

    await app.store.dispatch(
      editLocationTask(LOCATION_TASK_ID, { details: 'Post letter\r\nFirst class' }),
    );

    expect((await readStoredData(app)).openTasks).toMatchObject([
      { title: 'Post letter', note: 'First class' },
    ]);
  });

  test('follows the place name while the details are blank', async () => {
    const app = await startApp({ locationTasks: [buildLocationTask({ details: '' })] });
    await app.store.dispatch(editTask(LINKED_TASK_ID, { dueDate: '2027-02-01' }));

    await app.store.dispatch(editLocationTask(LOCATION_TASK_ID, { placeName: 'Bakery' }));

    expect(await readOpenTitles(app)).toEqual(['Bakery']);
  });

  test('passes an edit of its text to the details', async () => {
    const app = await startApp(MONITORED);

    await app.store.dispatch(editTask(LINKED_TASK_ID, { title: 'Collect two parcels' }));

    expect(await readLocationTask(app)).toMatchObject({
      details: 'Collect two parcels\nBring photo ID',
    });
  });

  test.each([
    ['done', setTaskDone(LINKED_TASK_ID, true)],
    ['deleted', deleteTask(LINKED_TASK_ID)],
  ])(
    'is open again when monitoring is turned on after it was %s',
    async (_description, closeTask) => {
      const app = await startApp(MONITORED);
      await app.store.dispatch(closeTask);

      await app.store.dispatch(editLocationTask(LOCATION_TASK_ID, { monitoring: true }));

      expect(await readStoredData(app)).toMatchObject({
        openTasks: [{ title: 'Collect parcel', source: 'location' }],
        doneCount: 0,
      });
    },
  );
});

describe('monitoring', () => {
  test.each([
    ['done', setTaskDone('Stamps', true)],
    ['deleted', deleteTask('Stamps')],
    ['detached', editTask('Stamps', { locationTaskId: null })],
  ])('stops when the last open task is %s', async (_description, closeTask) => {
    const app = await startApp({ ...MONITORED, tasks: [ATTACHED_TASKS[0]] });

    await app.store.dispatch(closeTask);

    expect(await readLocationTask(app)).toMatchObject({ monitoring: false });
    expect(listRegionIds(app)).toEqual([]);
  });

  test('continues while another task is open', async () => {
    const app = await startApp({ ...MONITORED, tasks: ATTACHED_TASKS });

    await app.store.dispatch(setTaskDone('Stamps', true));

    expect(listRegionIds(app)).toEqual([LOCATION_TASK_ID]);
  });

  test('resumes when the deletion of the last open task is undone', async () => {
    const app = await startApp(MONITORED);
    await app.store.dispatch(deleteTask(LINKED_TASK_ID));

    await app.store.dispatch(undoChange());

    expect(listRegionIds(app)).toEqual([LOCATION_TASK_ID]);
  });

  test('resumes when the task that stopped it is reopened', async () => {
    const app = await startApp(MONITORED);
    await app.store.dispatch(setTaskDone(LINKED_TASK_ID, true));

    await app.store.dispatch(setTaskDone(LINKED_TASK_ID, false));

    expect(listRegionIds(app)).toEqual([LOCATION_TASK_ID]);
  });

  test('stays off after reopening if the user turned it off', async () => {
    const app = await startApp(MONITORED);
    await app.store.dispatch(editLocationTask(LOCATION_TASK_ID, { monitoring: false }));
    await app.store.dispatch(setTaskDone(LINKED_TASK_ID, true));

    await app.store.dispatch(setTaskDone(LINKED_TASK_ID, false));

    expect(await readLocationTask(app)).toMatchObject({ monitoring: false });
  });

  test('stays off after reopening if 20 others are monitored', async () => {
    const app = await startApp({
      locationTasks: [AUTO_STOPPED, ...buildLocationTasks(20)],
      tasks: [buildLinkedTask({ done: true })],
    });

    await app.store.dispatch(setTaskDone(LINKED_TASK_ID, false));

    expect(await readLocationTask(app)).toMatchObject({ monitoring: false });
  });

  test('follows a circle that changes size', async () => {
    const app = await startApp(MONITORED);

    await app.store.dispatch(editLocationTask(LOCATION_TASK_ID, { radiusM: 400 }));

    expect(app.geofenceService.regions.get(LOCATION_TASK_ID)).toMatchObject({ radiusM: 400 });
  });
});

describe('attaching a task', () => {
  const tasks = [
    buildLinkedTask({ done: true }),
    buildTask({ id: 'open' }),
    buildTask({ id: 'done', done: true }),
  ];

  test('turns monitoring on', async () => {
    const app = await startApp({ locationTasks: [AUTO_STOPPED], tasks });

    await app.store.dispatch(editTask('open', { locationTaskId: LOCATION_TASK_ID }));

    expect(listRegionIds(app)).toEqual([LOCATION_TASK_ID]);
  });

  test('keeps its source and text, and leaves the linked task done', async () => {
    const app = await startApp({ locationTasks: [AUTO_STOPPED], tasks });

    await app.store.dispatch(editTask('open', { locationTaskId: LOCATION_TASK_ID }));

    expect((await readStoredData(app)).openTasks).toMatchObject([
      { title: 'Buy milk', source: 'manual' },
    ]);
  });

  test('that is done leaves monitoring off', async () => {
    const app = await startApp({ locationTasks: [AUTO_STOPPED], tasks });

    await app.store.dispatch(editTask('done', { locationTaskId: LOCATION_TASK_ID }));

    expect(listRegionIds(app)).toEqual([]);
  });
});

describe('deleting a location task', () => {
  test('deletes its linked task and detaches the others', async () => {
    const app = await startApp({ ...MONITORED, tasks: [buildLinkedTask(), ATTACHED_TASKS[0]] });

    await app.store.dispatch(deleteLocationTask(LOCATION_TASK_ID));

    expect((await readStoredData(app)).openTasks).toMatchObject([
      { title: 'Stamps', locationTaskId: null },
    ]);
  });

  test('unregisters its region', async () => {
    const app = await startApp(MONITORED);

    await app.store.dispatch(deleteLocationTask(LOCATION_TASK_ID));

    expect(listRegionIds(app)).toEqual([]);
  });
});
