import {
  buildLinkedTask,
  buildLocationTask,
  buildNames,
  buildTasks,
  NOW,
} from '../../test/factories';
import { buildLocationAlertContent } from './notificationContent';

test('an alert for the linked task shows the place name and the details', () => {
  const content = buildLocationAlertContent(buildLocationTask(), [buildLinkedTask()], NOW);

  expect(content).toMatchObject({ title: 'Post Office', body: 'Collect parcel\nBring photo ID' });
});

test('an alert with blank details does not repeat the place name', () => {
  const linkedTask = buildLinkedTask({ title: 'Post Office', note: '' });

  const { body } = buildLocationAlertContent(buildLocationTask({ details: '' }), [linkedTask], NOW);

  expect(body).toBe('You have arrived.');
});

test('an alert for several tasks lists their titles', () => {
  const { body } = buildLocationAlertContent(
    buildLocationTask(),
    buildTasks(['Milk', 'Eggs']),
    NOW,
  );

  expect(body).toBe('• Milk\n• Eggs');
});

test('an alert for too many tasks to list targets only the listed ones', () => {
  const content = buildLocationAlertContent(
    buildLocationTask(),
    buildTasks(buildNames('Item', 12)),
    NOW,
  );

  expect(content).toMatchObject({
    body: expect.stringMatching(/• Item 10\n\+2 more in Waylist$/),
    target: { taskIds: buildNames('Item', 10) },
  });
});

test.each([
  ['2027-01-08', 'Cake'],
  ['2027-01-15', 'Cake (due Fri 15 Jan)'],
])('an alert on 8 January shows a task due on %s as "%s"', (dueDate, expectedBody) => {
  const { body } = buildLocationAlertContent(
    buildLocationTask(),
    buildTasks(['Cake'], { dueDate }),
    NOW,
  );

  expect(body).toBe(expectedBody);
});

test('a linked task with blank details takes none of the listed lines', () => {
  const openTasks = [buildLinkedTask(), ...buildTasks(buildNames('Item', 10))];

  const { body } = buildLocationAlertContent(buildLocationTask({ details: '' }), openTasks, NOW);

  expect(body).toMatch(/• Item 10$/);
});
