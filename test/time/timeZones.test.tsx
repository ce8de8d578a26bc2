import { screen } from '@testing-library/react-native';
import { runInThisContext } from 'node:vm';
import { buildSchedule, buildTask } from '../factories';
import { setDeviceTime, startApp } from '../fakeDevice';
import { renderApp, setClock } from '../renderApp';

// Jest gives tests a copy of `process`, and only the real one changes the time zone.
const { env } = runInThisContext('process');
const INITIAL_TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

afterEach(() => {
  env.TZ = INITIAL_TIME_ZONE;
});

test.each(['America/Los_Angeles', 'Pacific/Auckland'])(
  'a due date reads the same in %s',
  async timeZone => {
    env.TZ = timeZone;

    await renderApp({ tasks: [buildTask({ dueDate: '2027-01-12' })] });

    expect(screen.getByText('Tue 12 Jan')).toBeOnTheScreen();
  },
);

test('a reminder follows the local clock after a flight', async () => {
  env.TZ = 'Europe/London';
  const app = await startApp({
    tasks: [buildTask({ dueDate: '2027-01-12', reminderTime: '14:00' })],
  });

  env.TZ = 'America/New_York';
  await app.backgroundTaskService.startTask('timeChange');

  expect(await app.notifier.listScheduled()).toMatchObject([
    { fireAt: Date.parse('2027-01-12T14:00-05:00') },
  ]);
});

test.each(['timeChange', 'fetch'])(
  'the %s task posts a reminder whose time a flight east has skipped',
  async reason => {
    env.TZ = 'Europe/London';
    const app = await startApp({
      nowMs: Date.parse('2027-01-12T13:55Z'),
      tasks: [buildTask({ dueDate: '2027-01-12', reminderTime: '14:50' })],
    });

    env.TZ = 'Europe/Paris';
    await app.backgroundTaskService.startTask(reason);

    expect(await app.notifier.listDisplayed()).toMatchObject([{ title: 'Buy milk' }]);
  },
);

test('a reminder in the hour that daylight saving skips survives a run just after the change', async () => {
  env.TZ = 'Europe/London';
  const app = await startApp({
    tasks: [buildTask({ dueDate: '2027-03-28', reminderTime: '01:30' })],
  });
  await setDeviceTime(app, Date.parse('2027-03-28T02:10+01:00'));

  await app.backgroundTaskService.startTask('fetch');

  expect(await app.notifier.listScheduled()).toMatchObject([
    { fireAt: Date.parse('2027-03-28T02:30+01:00') },
  ]);
});

test('a reminder in the hour that daylight saving repeats fires once', async () => {
  env.TZ = 'Europe/London';
  const app = await startApp({
    tasks: [buildTask({ dueDate: '2027-10-31', reminderTime: '01:30' })],
  });
  await setDeviceTime(app, Date.parse('2027-10-31T01:10Z'));

  await app.backgroundTaskService.startTask('fetch');
  await setDeviceTime(app, Date.parse('2027-10-31T02:00Z'));

  expect(app.notifier.posted).toHaveLength(1);
});

test('"Tomorrow" becomes "Today" at local midnight while the app is open', async () => {
  const app = await renderApp({ tasks: [buildTask({ dueDate: '2027-01-09' })] });
  await setClock(app, '2027-01-08', '23:59');
  expect(screen.getByText('Tomorrow')).toBeOnTheScreen();

  await setClock(app, '2027-01-09', '00:00');

  expect(screen.getByText('Today')).toBeOnTheScreen();
});

test('a scheduled task appears by itself when its time passes while the list is open', async () => {
  const app = await renderApp({ schedules: [buildSchedule({ weekdays: [5], addTime: '18:00' })] });

  await setClock(app, '2027-01-08', '18:00');

  expect(screen.getByRole('checkbox', { name: 'Water the plants' })).toBeOnTheScreen();
});

test('an idle app keeps one timer, set for midnight', async () => {
  const app = await renderApp({ tasks: [buildTask()] });

  expect([...app.clock.timers]).toMatchObject([{ dueAt: new Date(2027, 0, 9).getTime() }]);
});
