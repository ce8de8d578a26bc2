import { buildLocationTask, buildNames, buildTask, buildTasks } from '../../../test/factories';
import {
  allowLoggedErrors,
  readOpenTitles,
  readStoredData,
  startApp,
} from '../../../test/fakeDevice';
import { selectDoneTasks, selectOpenTasks } from '../slices/tasksSlice';
import {
  addTask,
  addTasksWithUndo,
  clearDoneTasks,
  deleteTask,
  editTask,
  loadDonePage,
  moveTask,
  searchTasks,
  setTaskDone,
} from './taskThunks';
import { undoChange } from './undoThunks';

const TASKS = buildTasks(['A', 'B', 'C']);

function getTitles(tasks) {
  return tasks.map(task => task.title);
}

describe('adding', () => {
  test('puts a trimmed task at the top', async () => {
    const app = await startApp({ tasks: TASKS });

    await app.store.dispatch(addTask({ title: '  New ' }));

    expect(await readOpenTitles(app)).toEqual(['New', 'A', 'B', 'C']);
  });

  test.each([
    '🥛 👨‍👩‍👧',
    'O\'Brien said "hi"); DROP TABLE task; --',
    '100% <b>bold</b>',
    'חלב וביצים',
  ])('stores %s as typed', async title => {
    const app = await startApp();

    await app.store.dispatch(addTask({ title }));

    expect(await readOpenTitles(app)).toEqual([title]);
  });

  test('keeps the order of 500 tasks that are added together', async () => {
    const titles = buildNames('Item', 500);
    const app = await startApp({ tasks: TASKS });

    await app.store.dispatch(addTasksWithUndo(titles.map(title => ({ title }))));

    expect(getTitles(selectOpenTasks(app.store.getState()))).toEqual([...titles, 'A', 'B', 'C']);
  });
});

describe('ordering', () => {
  test.each([
    ['C', null, ['C', 'A', 'B']],
    ['A', 'B', ['B', 'A', 'C']],
    ['A', 'C', ['B', 'C', 'A']],
  ])('moves %s below %s', async (taskId, previousTaskId, expectedTitles) => {
    const app = await startApp({ tasks: TASKS });

    await app.store.dispatch(moveTask(taskId, previousTaskId));

    expect(await readOpenTitles(app)).toEqual(expectedTitles);
  });

  test('moves a task between two that have the same sort order', async () => {
    const app = await startApp({ tasks: buildTasks(['A', 'B', 'C'], { sortOrder: 0 }) });

    await app.store.dispatch(moveTask('C', 'A'));

    expect(await readOpenTitles(app)).toEqual(['A', 'C', 'B']);
  });

  test('stays exact through 2,000 moves into the same gap', async () => {
    const app = await startApp({ tasks: buildTasks(['A', 'B', 'C', 'D']) });

    for (let moveIndex = 0; moveIndex < 2000; moveIndex++) {
      const [, second, third] = getTitles(selectOpenTasks(app.store.getState()));
      await app.store.dispatch(moveTask(third, 'A'));
      expect(getTitles(selectOpenTasks(app.store.getState()))).toEqual(['A', third, second, 'D']);
    }
  });

  test('a reopened task returns to its old order', async () => {
    const app = await startApp({ tasks: TASKS });
    await app.store.dispatch(setTaskDone('A', true));
    await app.store.dispatch(addTask({ title: 'New' }));

    await app.store.dispatch(setTaskDone('A', false));

    expect(await readOpenTitles(app)).toEqual(['New', 'A', 'B', 'C']);
  });
});

describe('deleting', () => {
  test('removes the row from the database at once', async () => {
    const app = await startApp({ tasks: TASKS });

    await app.store.dispatch(deleteTask('B'));

    expect(await readOpenTitles(app)).toEqual(['A', 'C']);
  });

  test('undo restores every quickly deleted task whole', async () => {
    const tasks = buildTasks(['A', 'B', 'C'], {
      note: 'Note',
      dueDate: '2027-02-01',
      reminderTime: '09:00',
    });
    const app = await startApp({ tasks });
    await app.store.dispatch(deleteTask('A'));
    app.clock.advanceBy(4000);
    await app.store.dispatch(deleteTask('C'));
    app.clock.advanceBy(4000);

    await app.store.dispatch(undoChange());

    expect((await readStoredData(app)).openTasks).toEqual(tasks);
  });

  test('undo keeps a task that was added in between at the top', async () => {
    const app = await startApp({ tasks: buildTasks(['!', 'B']) });
    await app.store.dispatch(deleteTask('!'));
    await app.store.dispatch(addTask({ title: 'New' }));

    await app.store.dispatch(undoChange());

    expect(await readOpenTitles(app)).toEqual(['New', '!', 'B']);
  });

  test('undo does nothing after 5 s, even if no timer has fired', async () => {
    const app = await startApp({ tasks: TASKS });
    await app.store.dispatch(deleteTask('B'));
    app.clock.advanceBy(5000);

    await app.store.dispatch(undoChange());

    expect(await readOpenTitles(app)).toEqual(['A', 'C']);
  });

  test('a failed undo can be repeated', async () => {
    allowLoggedErrors();
    const app = await startApp({ tasks: TASKS });
    await app.store.dispatch(deleteTask('B'));
    app.sqlDriver.setWritesFailing(true);
    await expect(app.store.dispatch(undoChange())).rejects.toThrow('disk is full');
    app.sqlDriver.setWritesFailing(false);

    await app.store.dispatch(undoChange());

    expect(await readOpenTitles(app)).toEqual(['A', 'B', 'C']);
  });

  test('clearing removes only the done tasks', async () => {
    const app = await startApp({ tasks: [...TASKS, buildTask({ done: true })] });

    await app.store.dispatch(clearDoneTasks());

    expect(await readStoredData(app)).toMatchObject({ openTasks: TASKS, doneCount: 0 });
  });
});

test('an edit of a done task that is not loaded makes the next page skip no row', async () => {
  const tasks = buildNames('Task', 60).map((id, index) =>
    buildTask({ id, done: true, doneAt: 60 - index }),
  );
  const { store } = await startApp({ tasks });
  await store.dispatch(loadDonePage());
  await store.dispatch(editTask('Task 60', { title: 'Edited' }));

  await store.dispatch(loadDonePage());

  expect(selectDoneTasks(store.getState()).map(({ id }) => id)).toEqual(buildNames('Task', 60));
});

test('done tasks load 50 at a time', async () => {
  const { store } = await startApp({ tasks: buildTasks(buildNames('Done', 120), { done: true }) });

  await store.dispatch(loadDonePage());
  await store.dispatch(loadDonePage());

  expect(selectDoneTasks(store.getState())).toHaveLength(100);
});

describe('searching', () => {
  test.each([
    ['CREME', ['Crème fraîche']],
    ['fraîche crè', ['Crème fraîche']],
    ['strasse', ['Große Straße']],
    ['joes', ['Trader Joe’s']],
    ['%', ['100% juice']],
    ['_', ['file_name']],
    ['photo', ['Collect parcel']],
    ['parcel office', ['Collect parcel']],
    ['milk', ['Buy milk']],
    ['  ', []],
  ])('"%s" finds %j', async (query, expectedTitles) => {
    const tasks = [
      ...buildTasks(['Crème fraîche', 'Große Straße', '100% juice', 'file_name', 'Trader Joe’s']),
      buildTask({ done: true }),
    ];
    const { store } = await startApp({ tasks, locationTasks: [buildLocationTask()] });

    expect(getTitles(await store.dispatch(searchTasks(query)))).toEqual(expectedTitles);
  });

  test('finds a task by its title and its edited note', async () => {
    const { store } = await startApp({ tasks: buildTasks(['Passport']) });
    await store.dispatch(editTask('Passport', { note: 'Desk drawer' }));

    expect(getTitles(await store.dispatch(searchTasks('passport drawer')))).toEqual(['Passport']);
  });
});
