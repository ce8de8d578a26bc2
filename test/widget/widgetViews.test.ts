import { readdirSync, readFileSync } from 'node:fs';
import { getInstantMs } from '../../src/domain/localTime';
import { editSchedule } from '../../src/redux/thunks/scheduleThunks';
import {
  buildLinkedTask,
  buildLocationTask,
  buildLocationTasks,
  buildNames,
  buildSchedule,
  buildTask,
  buildTasks,
  LINKED_TASK_ID,
  LOCATION_TASK_ID,
  NOW,
  TODAY,
} from '../factories';
import { readOpenTitles, readStoredData, startApp } from '../fakeDevice';
import {
  deliverTransition,
  listRegionIds,
  openAppAt,
  readLocationTask,
  respondToNotification,
} from '../storeActions';
import { FakeWidget } from './FakeWidget';
import { readWidgetSql, WIDGET_DIRECTORIES, WIDGET_PLATFORMS } from './nativeWidgets';

const THURSDAY = getInstantMs('2027-01-07', '20:00');
const SATURDAY_MORNING = getInstantMs('2027-01-09', '07:00');
const MONITORED = { locationTasks: [buildLocationTask()] };
/** A column read by name, in Kotlin or Swift. */
const COLUMN_READ = /(?:getColumnIndexOrThrow\(|[\w?]\[)"(\w+)"/g;

function getTitles(rows) {
  return rows.map(row => row.title);
}

describe.each(WIDGET_PLATFORMS)('the %s widget', platform => {
  async function startWithWidget(options) {
    const app = await startApp(options);
    return { app, widget: new FakeWidget(readWidgetSql(platform), app.sqlDriver) };
  }

  test.each([
    [0, 0],
    [1, 0],
    [50, 0],
    [51, 1],
  ])('with %d open tasks shows the first 50 and "+%d more"', async (openCount, hiddenCount) => {
    const titles = buildNames('Task', openCount);
    const { widget } = await startWithWidget({ tasks: buildTasks(titles) });

    const content = await widget.readContent(NOW);

    expect(content).toMatchObject({ openCount, hiddenCount });
    expect(getTitles(content.openRows)).toEqual(titles.slice(0, 50));
  });

  test('shows titles as typed', async () => {
    const titles = ['🥛 100% <b>milk</b>', 'O\'Brien’s "list"', 'חלב וביצים'];
    const { widget } = await startWithWidget({ tasks: buildTasks(titles) });

    expect(getTitles((await widget.readContent(NOW)).openRows)).toEqual(titles);
  });

  test.each([
    [false, []],
    [true, ['Later', 'Earlier']],
  ])('with widgetShowDone %s shows the done tasks %j', async (widgetShowDone, expectedTitles) => {
    const tasks = ['Earlier', 'Later'].map((title, index) =>
      buildTask({ id: title, title, done: true, doneAt: NOW + index }),
    );
    const { widget } = await startWithWidget({ tasks, settings: { widgetShowDone } });

    expect(getTitles((await widget.readContent(NOW)).doneRows)).toEqual(expectedTitles);
  });

  test('reads only columns that its statements return', async () => {
    const tasks = [buildTask(), buildTask({ id: 'done', done: true })];
    const { widget } = await startWithWidget({ tasks, settings: { widgetShowDone: true } });
    const { openRows, doneRows } = await widget.readContent(NOW);
    const directory = WIDGET_DIRECTORIES[platform];
    const source = readdirSync(directory)
      .filter(name => /\.(kt|swift)$/.test(name))
      .map(name => readFileSync(`${directory}/${name}`, 'utf8'))
      .join('');

    const readColumns = [...source.matchAll(COLUMN_READ)].map(([, columnName]) => columnName);

    expect(readColumns).toContain('place_name');
    expect([
      'open_count',
      'visible_from',
      'notification_id',
      'user_version',
      ...Object.keys({ ...openRows[0], ...doneRows[0] }),
    ]).toEqual(expect.arrayContaining(readColumns));
  });

  test('refuses a database of another version', async () => {
    const { app, widget } = await startWithWidget();
    await app.sqlDriver.execute('PRAGMA user_version = 2');

    expect(await widget.readContent(NOW)).toBeNull();
  });

  test('changes nothing with a repeated tap', async () => {
    const { app, widget } = await startWithWidget({ tasks: buildTasks(['A']) });

    await widget.setTaskDone('A', true, NOW);
    await widget.setTaskDone('A', true, NOW + 300);

    expect((await readStoredData(app)).doneTasks).toMatchObject([{ id: 'A', doneAt: NOW }]);
  });

  test('silences the entry alert by completing the linked task', async () => {
    const { app, widget } = await startWithWidget(MONITORED);

    await widget.setTaskDone(LINKED_TASK_ID, true, NOW);
    await deliverTransition(app);

    expect(app.notifier.posted).toEqual([]);
  });

  test('resumes monitoring by reopening the linked task', async () => {
    const { app, widget } = await startWithWidget(MONITORED);
    await widget.setTaskDone(LINKED_TASK_ID, true, NOW);
    await app.backgroundTaskService.startTask('widget');

    await widget.setTaskDone(LINKED_TASK_ID, false, NOW);
    await app.backgroundTaskService.startTask('widget');

    expect(listRegionIds(app)).toEqual([LOCATION_TASK_ID]);
  });

  test('reopens a linked task without monitoring when 20 places are monitored', async () => {
    const { app, widget } = await startWithWidget({
      locationTasks: [
        buildLocationTask({ monitoring: false, monitoringAutoStopped: true }),
        ...buildLocationTasks(20),
      ],
      tasks: [buildLinkedTask({ done: true })],
    });

    await widget.setTaskDone(LINKED_TASK_ID, false, NOW);

    expect(await readOpenTitles(app)).toContain('Collect parcel');
    expect(await readLocationTask(app)).toMatchObject({ monitoring: false });
  });

  describe('with a Saturday schedule and the app unopened since Thursday', () => {
    const options = {
      nowMs: THURSDAY,
      tasks: buildTasks(['Buy milk']),
      schedules: [buildSchedule({ createdAt: THURSDAY })],
    };

    test.each([
      ['2027-01-08', '23:59', ['Buy milk']],
      ['2027-01-09', '00:00', ['Water the plants', 'Buy milk']],
    ])('on %s at %s shows %j', async (date, time, expectedTitles) => {
      const { widget } = await startWithWidget(options);

      const { openRows, openCount } = await widget.readContent(getInstantMs(date, time));

      expect(getTitles(openRows)).toEqual(expectedTitles);
      expect(openCount).toBe(expectedTitles.length);
    });

    test('completing the occurrence and opening the app gives exactly one done task', async () => {
      const { app, widget } = await startWithWidget(options);
      const { openRows } = await widget.readContent(SATURDAY_MORNING);

      await widget.setTaskDone(openRows[0].id, true, SATURDAY_MORNING);
      await openAppAt(app, '2027-01-09');

      expect(await readStoredData(app)).toMatchObject({
        openTasks: [{ title: 'Buy milk' }],
        doneTasks: [{ title: 'Water the plants', occurrenceDate: '2027-01-09' }],
      });
    });

    test('shows, after ten weeks, the very rows that the app then generates', async () => {
      const { app, widget } = await startWithWidget(options);
      const { openRows } = await widget.readContent(getInstantMs('2027-03-20', '10:00'));

      await openAppAt(app, '2027-03-20');

      expect((await readStoredData(app)).openTasks.map(task => task.id)).toEqual(
        openRows.map(row => row.id),
      );
    });

    test('shows no occurrence once the schedule is paused', async () => {
      const { app, widget } = await startWithWidget(options);

      await app.store.dispatch(editSchedule('schedule-1', { active: false }));

      expect(await widget.readContent(SATURDAY_MORNING)).toMatchObject({ openCount: 1 });
    });
  });
});

describe('only the iOS widget', () => {
  const widgetSql = readWidgetSql('iOS');

  test('plans a timeline entry for each upcoming occurrence', async () => {
    const app = await startApp({ schedules: [buildSchedule({ addTime: '08:00' })] });

    const rows = await app.sqlDriver.execute(widgetSql.getStatement('selectUpcomingTimes'), [
      `${TODAY} 10:00`,
    ]);

    expect(rows.slice(0, 2)).toEqual([
      { visible_from: '2027-01-09 08:00' },
      { visible_from: '2027-01-16 08:00' },
    ]);
  });

  test('finds the id of every scheduled notification of a completed task', async () => {
    const app = await startApp({
      ...MONITORED,
      tasks: [buildLinkedTask({ dueDate: TODAY, reminderTime: '14:00' })],
    });
    await deliverTransition(app);
    await respondToNotification(app, 'snooze');
    await new FakeWidget(widgetSql, app.sqlDriver).setTaskDone(LINKED_TASK_ID, true, NOW);

    const rows = await app.sqlDriver.execute(widgetSql.getStatement('selectStaleNotificationIds'), [
      LINKED_TASK_ID,
    ]);

    expect(rows).toHaveLength(2);
    expect(rows.map(row => row.notification_id)).toEqual([...app.notifier.scheduled.keys()]);
  });

  test('knows that reopening a task needs the app once its region is unregistered', async () => {
    const app = await startApp({ ...MONITORED, settings: { widgetShowDone: true } });
    const widget = new FakeWidget(widgetSql, app.sqlDriver);
    await widget.setTaskDone(LINKED_TASK_ID, true, NOW);
    const whileRegistered = await widget.readContent(NOW);

    await openAppAt(app, TODAY);

    expect(whileRegistered.doneRows).toMatchObject([{ needs_registration: 0 }]);
    expect((await widget.readContent(NOW)).doneRows).toMatchObject([{ needs_registration: 1 }]);
  });
});
