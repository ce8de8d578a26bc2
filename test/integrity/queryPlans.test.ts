import { openApp } from '../../src/redux/thunks/lifecycleThunks';
import {
  addTask,
  deleteTask,
  loadDonePage,
  moveTask,
  setTaskDone,
} from '../../src/redux/thunks/taskThunks';
import { buildLocationTask, buildNames, buildSchedule, buildTasks, NOW } from '../factories';
import { startApp, waitUntilIdle } from '../fakeDevice';
import { deliverTransition } from '../storeActions';
import { FakeWidget } from '../widget/FakeWidget';
import { readWidgetSql } from '../widget/nativeWidgets';

const OPERATIONS = [
  ['opening the app', app => app.store.dispatch(openApp())],
  ['adding', app => app.store.dispatch(addTask({ title: 'New' }))],
  ['completing', app => app.store.dispatch(setTaskDone('Task 1', true))],
  ['reordering', app => app.store.dispatch(moveTask('Task 1', 'Task 2'))],
  ['deleting', app => app.store.dispatch(deleteTask('Task 1'))],
  ['expanding Done', app => app.store.dispatch(loadDonePage())],
  ['a transition', deliverTransition],
  ['the widget', app => new FakeWidget(readWidgetSql('Android'), app.sqlDriver).readContent(NOW)],
];

async function recordStatements(runOperation, taskCount = 3) {
  const app = await startApp({
    tasks: buildTasks(buildNames('Task', taskCount)),
    locationTasks: [buildLocationTask()],
    schedules: [buildSchedule({ notify: true })],
  });
  await waitUntilIdle();
  const statements = [];
  app.sqlDriver.onStatement = statement => statements.push(statement);
  await runOperation(app);
  app.sqlDriver.onStatement = () => {};
  return { app, statements };
}

async function listPlanSteps({ app, statements }) {
  const plans = await Promise.all(
    statements.map(statement => app.sqlDriver.execute(`EXPLAIN QUERY PLAN ${statement}`)),
  );
  return plans.flat().map(({ detail }) => detail);
}

test.each(OPERATIONS)(
  '%s scans neither the tasks nor the occurrences',
  async (_description, runOperation) => {
    const planSteps = await listPlanSteps(await recordStatements(runOperation));

    expect(planSteps).toContainEqual(expect.stringMatching(/^SEARCH task USING/));
    expect(planSteps).not.toContainEqual(expect.stringMatching(/^SCAN (task|occurrence)\b/));
  },
);

test.each(OPERATIONS)(
  '%s runs as many statements for 300 tasks as for 3',
  async (_description, runOperation) => {
    const small = await recordStatements(runOperation, 3);
    const large = await recordStatements(runOperation, 300);

    expect(large.statements).toHaveLength(small.statements.length);
  },
);

test('the done count reads only an index', async () => {
  const { app, statements } = await recordStatements(({ store }) =>
    store.dispatch(addTask({ title: 'New' })),
  );

  const planSteps = await listPlanSteps({
    app,
    statements: statements.filter(statement => statement.includes('count(*)')),
  });

  expect(planSteps).toEqual([expect.stringMatching(/^SEARCH task USING COVERING INDEX/)]);
});

test('a reorder writes one row', async () => {
  const app = await startApp({ tasks: buildTasks(['A', 'B', 'C']) });
  const countChanges = async () =>
    (await app.sqlDriver.execute('SELECT total_changes() AS rowCount'))[0].rowCount;
  const rowCountBefore = await countChanges();

  await app.store.dispatch(moveTask('A', 'B'));

  expect(await countChanges()).toBe(rowCountBefore + 1);
});
