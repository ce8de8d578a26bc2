import { act, fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { buildNames, buildTask, buildTasks, NOW } from '../../../test/factories';
import {
  allowLoggedErrors,
  readOpenTitles,
  readStoredData,
  waitUntilIdle,
} from '../../../test/fakeDevice';
import { getRow, listRowTitles, performRowAction } from '../../../test/listScreen';
import {
  advanceClock,
  performAction,
  pressButton,
  pressControl,
  renderApp,
  submitQuickAdd,
  typeText,
} from '../../../test/renderApp';
import { UNDO_WINDOW_MS } from '../../domain/undo';
import { selectDoneTasks } from '../../redux/slices/tasksSlice';

const tasks = buildTasks(['Milk', 'Bread', 'Eggs']);
const doneTask = buildTask({ title: 'Tea', done: true, sortOrder: 0.5 });

/** Returns after the write, while the row is still animating. */
async function startToggle(title: string) {
  fireEvent.press(screen.getByRole('checkbox', { name: title }));
  await act(waitUntilIdle);
}

describe('header and empty states', () => {
  test('shows the date and the open count', async () => {
    await renderApp({ tasks: [...tasks, doneTask] });

    expect(screen.getByText('Friday 8 January · 3 open')).toBeOnTheScreen();
  });

  test('leads from the empty state to Map', async () => {
    await renderApp();

    await pressButton('At a place');

    expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
  });

  test('says so when every task is done', async () => {
    await renderApp({ tasks: [doneTask] });

    expect(screen.getByText('All done')).toBeOnTheScreen();
  });
});

describe('toggling', () => {
  test('commits before the animation ends', async () => {
    const app = await renderApp({ tasks });

    await startToggle('Bread');

    expect(await readOpenTitles(app)).toEqual(['Milk', 'Eggs']);
  });

  test('strikes the title through before the row moves', async () => {
    await renderApp({ tasks });

    await startToggle('Bread');

    expect(listRowTitles()).toEqual(['Milk', 'Bread', 'Eggs']);
    expect(screen.getByText('Bread')).toHaveStyle({ textDecorationLine: 'line-through' });
  });

  test('moves the row into the collapsed Done group', async () => {
    await renderApp({ tasks });

    await pressControl('checkbox', 'Bread');

    expect(listRowTitles()).toEqual(['Milk', 'Eggs']);
    expect(screen.getByRole('button', { name: 'Done (1)' })).toBeCollapsed();
  });

  test('gives a light haptic', async () => {
    const app = await renderApp({ tasks });

    await pressControl('checkbox', 'Bread');

    expect(app.haptics.effects).toEqual(['lightImpact']);
  });

  test('is reversed by a second press during the animation', async () => {
    await renderApp({ tasks });
    await startToggle('Bread');

    await pressControl('checkbox', 'Bread');

    expect(screen.getByRole('checkbox', { name: 'Bread' })).not.toBeChecked();
  });

  test('puts the row back when the write fails', async () => {
    allowLoggedErrors();
    const app = await renderApp({ tasks });
    app.sqlDriver.setWritesFailing(true);

    await startToggle('Bread');

    expect(screen.getByRole('checkbox', { name: 'Bread' })).not.toBeChecked();
  });

  test('reports a failed write', async () => {
    allowLoggedErrors();
    const app = await renderApp({ tasks });
    app.sqlDriver.setWritesFailing(true);

    await startToggle('Bread');

    expect(screen.getByText('That didn’t save')).toBeOnTheScreen();
  });

  test('returns a reopened task to its old position', async () => {
    await renderApp({ tasks: [...tasks, doneTask] });
    await pressButton('Done (1)');

    await pressControl('checkbox', 'Tea');

    expect(listRowTitles()).toEqual(['Milk', 'Tea', 'Bread', 'Eggs']);
  });
});

describe('done tasks', () => {
  test('load another page when the list nears its end', async () => {
    const app = await renderApp({
      tasks: buildTasks(buildNames('Task', 120), { done: true, doneAt: NOW }),
    });
    await pressButton('Done (120)');

    await performAction(() =>
      fireEvent.scroll(screen.getByText('Done (120)'), {
        nativeEvent: { contentOffset: { y: 4200 } },
      }),
    );

    expect(selectDoneTasks(app.store.getState())).toHaveLength(100);
  });

  test.each([
    ['Clear', 0],
    ['Cancel', 1],
  ])('after "%s" in the confirmation, %i remain', async (answer, expectedCount) => {
    const app = await renderApp({ tasks: [...tasks, doneTask] });
    await pressButton('Menu');
    await pressButton('Clear done tasks');

    await pressButton(answer);

    expect((await readStoredData(app)).doneCount).toBe(expectedCount);
  });

  test('cannot be cleared when there are none', async () => {
    await renderApp({ tasks });

    await pressButton('Menu');

    expect(screen.getByRole('button', { name: 'Clear done tasks' })).toBeDisabled();
  });

  test('on iOS, the confirmation waits until the menu is dismissed', async () => {
    await renderApp({ tasks: [doneTask], deviceInfo: { platform: 'ios' } });
    await pressButton('Menu');
    await pressButton('Clear done tasks');
    expect(screen.queryByText('Clear 1 done task?')).toBeNull();

    await performAction(() => fireEvent(screen.UNSAFE_getByType(Modal), 'dismiss'));

    expect(screen.getByText('Clear 1 done task?')).toBeOnTheScreen();
  });
});

describe('screen-reader actions', () => {
  test.each([
    ['Bread', 'moveUp', ['Bread', 'Milk', 'Eggs']],
    ['Eggs', 'moveUp', ['Milk', 'Eggs', 'Bread']],
    ['Milk', 'moveDown', ['Bread', 'Milk', 'Eggs']],
    ['Bread', 'delete', ['Milk', 'Eggs']],
  ] as const)('%s: %s gives %j', async (title, actionName, expectedTitles) => {
    await renderApp({ tasks });

    await performRowAction(title, actionName);

    expect(listRowTitles()).toEqual(expectedTitles);
  });

  test.each([
    ['Milk', ['Move down', 'Delete']],
    ['Eggs', ['Move up', 'Delete']],
    ['Tea', ['Delete']],
  ])('%s offers only %j', async (title, expectedLabels) => {
    await renderApp({ tasks: [...tasks, doneTask] });

    await pressButton('Done (1)');

    expect(getRow(title).props.accessibilityActions).toMatchObject(
      expectedLabels.map(label => ({ label })),
    );
  });
});

describe('undo', () => {
  test('restores several quick deletions in their old order', async () => {
    await renderApp({ tasks });
    await performRowAction('Milk', 'delete');
    await performRowAction('Eggs', 'delete');

    await pressButton('Undo');

    expect(listRowTitles()).toEqual(['Milk', 'Bread', 'Eggs']);
  });

  test('is withdrawn after 5 s', async () => {
    const app = await renderApp({ tasks });
    await performRowAction('Milk', 'delete');

    await advanceClock(app, UNDO_WINDOW_MS);

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });
});

describe('render counts', () => {
  const manyTasks = buildTasks(buildNames('Task', 100));

  /** A row that renders gives its checkbox a new props object. Newly shown rows count too. */
  async function countRenderedRows(action: () => Promise<void>) {
    const listProps = () => screen.getAllByRole('checkbox').map(checkbox => checkbox.props);
    const previousProps = new Set(listProps());
    await action();
    return listProps().filter(props => !previousProps.has(props)).length;
  }

  test.each([
    ['adding', () => submitQuickAdd('Milk')],
    ['toggling', () => pressControl('checkbox', 'Task 1')],
    ['reordering', () => performRowAction('Task 1', 'moveDown')],
    ['deleting', () => performRowAction('Task 1', 'delete')],
  ])('%s renders 1 to 3 rows', async (_name, action) => {
    await renderApp({ tasks: manyTasks });

    expect([1, 2, 3]).toContain(await countRenderedRows(action));
  });

  test('typing renders no row', async () => {
    await renderApp({ tasks: manyTasks });

    expect(await countRenderedRows(() => typeText('Add a task', 'Milk tomorrow'))).toBe(0);
  });
});
