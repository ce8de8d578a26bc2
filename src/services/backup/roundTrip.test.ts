import fc from 'fast-check';
import { buildLocationTask, buildSchedule, buildTask, NOW, TODAY } from '../../../test/factories';
import { startApp, type TestApp } from '../../../test/fakeDevice';
import { parseBackup } from '../../domain/backup/parseBackup';
import { addDays } from '../../domain/calendarDate';
import { TRANSITION_TYPES } from '../../domain/locationTask';
import { FREQUENCIES, LAST_DAY_OF_MONTH } from '../../domain/schedule';
import { ACCENTS, SOUND_IDS, THEME_MODES, VIBRATION_PATTERNS } from '../../domain/settings';
import { restoreBackup, saveBackupFile } from '../../redux/thunks/backupThunks';

const word = fc.constantFrom('milk', 'Café', '🥛', '"a"', "it's", '100%', '<b>', '\\', 'חלב');
const line = fc.array(word, { minLength: 1 }).map(words => words.join(' '));
const text = fc.array(line, { maxLength: 3 }).map(lines => lines.join('\n'));
const instant = fc.integer({ min: 0, max: NOW });
const pastDate = fc.integer({ min: -400, max: -1 }).map(dayCount => addDays(TODAY, dayCount));
const time = fc.constantFrom('00:00', '09:30', '23:59');
const weekdays = fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 });

const taskFields = fc.record({
  title: line,
  note: text,
  doneAt: fc.option(instant, { freq: 2 }),
  due: fc.option(fc.record({ dueDate: pastDate, reminderTime: fc.option(time) })),
  reminderSnoozedUntil: fc.option(instant),
  sortOrder: fc.integer().map(value => value / 1024),
  locationTaskIndex: fc.nat(6),
  createdAt: instant,
  updatedAt: instant,
});

const locationTaskFields = fc.record({
  placeName: line,
  details: text,
  latitude: fc.integer({ min: -9e8, max: 9e8 }).map(value => value / 1e7),
  longitude: fc.integer({ min: -18e8, max: 18e8 }).map(value => value / 1e7),
  radiusM: fc.integer({ min: 50, max: 2000 }),
  isSwitchedOn: fc.boolean(),
  alertOn: fc.constantFrom(...TRANSITION_TYPES),
  activeFromDate: fc.option(pastDate),
  activeWeekdays: weekdays,
  hours: fc.option(fc.record({ activeStartTime: time, activeEndTime: time })),
  lastAlertAt: fc.option(instant),
});

const scheduleFields = fc.record({
  title: line,
  note: text,
  frequency: fc.constantFrom(...FREQUENCIES),
  weekdays,
  dayOfMonth: fc.constantFrom(1, 29, LAST_DAY_OF_MONTH),
  month: fc.integer({ min: 1, max: 12 }),
  interval: fc.constantFrom(1, 2, 99),
  startDate: pastDate,
  addTime: time,
  active: fc.boolean(),
  notify: fc.boolean(),
  lastGeneratedDate: fc.option(pastDate),
});

const seedData = fc
  .record({
    tasks: fc.array(taskFields),
    locationTasks: fc.array(locationTaskFields, { maxLength: 4 }),
    schedules: fc.array(scheduleFields, { maxLength: 4 }),
    settings: fc.record({
      soundId: fc.constantFrom(...SOUND_IDS),
      vibrationPattern: fc.constantFrom(...VIBRATION_PATTERNS),
      widgetShowDone: fc.boolean(),
      analyticsEnabled: fc.boolean(),
      themeMode: fc.constantFrom(...THEME_MODES),
      accent: fc.constantFrom(...ACCENTS),
    }),
  })
  .map(data => {
    const tasks = data.tasks.map(({ due, locationTaskIndex, ...fields }, index) =>
      buildTask({
        ...fields,
        ...due,
        id: `task-${index}`,
        done: fields.doneAt !== null,
        locationTaskId: data.locationTasks[locationTaskIndex] ? `place-${locationTaskIndex}` : null,
      }),
    );
    const locationTasks = data.locationTasks.map(({ hours, isSwitchedOn, ...fields }, index) => {
      const id = `place-${index}`;
      const ownTasks = tasks.filter(task => task.locationTaskId === id);
      const isFinished = ownTasks.length > 0 && ownTasks.every(task => task.done);
      const monitoring = isSwitchedOn && !isFinished;
      const monitoringAutoStopped = isSwitchedOn && isFinished;
      return buildLocationTask({ ...fields, ...hours, id, monitoring, monitoringAutoStopped });
    });
    const schedules = data.schedules.map((fields, index) =>
      buildSchedule({ ...fields, id: `schedule-${index}` }),
    );
    return { tasks, locationTasks, schedules, settings: data.settings };
  });

/** Reads every column, so that one which the format omits fails the test. */
async function readTables({ sqlDriver }: TestApp) {
  const occurrences = await sqlDriver.execute('SELECT * FROM occurrence ORDER BY 1, 2');
  return {
    tasks: await sqlDriver.execute('SELECT * FROM task ORDER BY id'),
    locationTasks: await sqlDriver.execute('SELECT * FROM location_task ORDER BY id'),
    schedules: await sqlDriver.execute('SELECT * FROM schedule ORDER BY id'),
    settings: await sqlDriver.execute('SELECT * FROM settings'),
    occurrences: occurrences.map(row => (row.generated_at ? row : { ...row, task_id: 'random' })),
  };
}

test('restoring a backup into an empty app gives equal data, apart from the alert state', async () => {
  await fc.assert(
    fc.asyncProperty(seedData, async data => {
      const [source, target] = [await startApp(data), await startApp()];

      await source.store.dispatch(saveBackupFile());
      const [{ text: fileText }] = source.fileDialogs.savedFiles;
      await target.store.dispatch(restoreBackup(parseBackup(fileText)));

      const tables = await readTables(source);
      const resetColumns = { inside_state: 'unknown', last_alert_at: null };
      expect(await readTables(target)).toEqual({
        ...tables,
        locationTasks: tables.locationTasks.map(row => ({ ...row, ...resetColumns })),
      });
    }),
    { seed: 7, numRuns: 50 },
  );
});
