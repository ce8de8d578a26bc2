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
