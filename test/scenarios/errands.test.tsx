import { HOUR_MS } from '../../src/domain/duration';
import {
  advanceClock,
  closeApp,
  launchApp,
  performAction,
  pressControl,
  renderApp,
  setClock,
  submitQuickAdd,
} from '../renderApp';
import { respondToNotification } from '../storeActions';
import { addLocationTask, emitTransitionAt } from './scenarioActions';

test('a week after "All done", a new task at that place alerts without the old ones', async () => {
  const app = await renderApp();
  await addLocationTask('Corner Shop', 'Eggs');
  await submitQuickAdd('Milk at corner shop');
  await emitTransitionAt(app, 'Corner Shop', 'enter');
  await performAction(() => respondToNotification(app, 'done'));
  await emitTransitionAt(app, 'Corner Shop', 'exit');
  await setClock(app, '2027-01-15', '10:00');

  await submitQuickAdd('Bread at the corner shop');
  await emitTransitionAt(app, 'Corner Shop', 'enter');

  expect(app.notifier.posted).toMatchObject([{ body: '• Milk\n• Eggs' }, { body: 'Bread' }]);
});

test('an alert snoozed before the list changes fires with the current tasks', async () => {
  const app = await renderApp();
  await addLocationTask('Corner Shop', 'Eggs');
  await submitQuickAdd('Milk at corner shop');
  await emitTransitionAt(app, 'Corner Shop', 'enter');
  await performAction(() => respondToNotification(app, 'snooze'));

  await pressControl('checkbox', 'Milk');
  await submitQuickAdd('Bread at corner shop');
  closeApp(app);
  await advanceClock(app, HOUR_MS);

  expect(app.notifier.posted).toMatchObject([
    { body: '• Milk\n• Eggs' },
    { body: '• Bread\n• Eggs' },
  ]);
});

test('a task completed from a location alert on Saturday has no timed reminder on Monday', async () => {
  const app = await renderApp();
  await addLocationTask('Library', '');
  await submitQuickAdd('Return books at library on Monday at 5pm');
  const [reminder] = await app.notifier.listScheduled();
  await setClock(app, '2027-01-09', '11:00');
  await emitTransitionAt(app, 'Library', 'enter');

  await performAction(() => respondToNotification(app, 'done'));
  closeApp(app);
  await setClock(app, '2027-01-11', '17:05');
  await launchApp(app);

  expect(reminder.localDateTime).toBe('2027-01-11 17:00');
  expect(app.notifier.posted).toMatchObject([
    { title: 'Library', body: 'Return books (due Mon 11 Jan)' },
  ]);
});
