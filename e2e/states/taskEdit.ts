import { buildLocationTasks, buildTask, TODAY } from '../../test/factories';
import { expect } from '../support/fixtures';
import type { Preview } from '../support/Preview';
import type { ScreenState } from '../support/screenStates';

async function openTask(
  preview: Preview,
  title: string,
  options: Parameters<Preview['open']>[0] = {},
): Promise<void> {
  await preview.open({ data: 'sample', ...options });
  await preview.phone.getByRole('button', { name: title }).click();
  await expect(preview.phone.getByRole('textbox', { name: 'Title' })).toBeVisible();
}

async function setTaskTitle(preview: Preview, title: string): Promise<void> {
  await openTask(preview, 'Buy milk');
  await preview.phone.getByRole('textbox', { name: 'Title' }).fill(title);
}

export const states: ScreenState[] = [
  {
    name: 'task-edit-filled',
    async arrange(preview) {
      await openTask(preview, 'Renew passport');
      await preview.phone.getByRole('radio', { name: 'Tomorrow' }).click();
      await preview.phone.getByRole('switch', { name: 'Remind me' }).click();
    },
  },
  { name: 'task-edit-blank-title', arrange: preview => setTaskTitle(preview, '') },
  {
    name: 'task-edit-over-limit',
    arrange: preview => setTaskTitle(preview, 'Buy milk, eggs and bread. '.repeat(8)),
  },
  {
    name: 'task-edit-date-picker',
    async arrange(preview) {
      await openTask(preview, 'Buy milk');
      await preview.phone.getByRole('button', { name: 'Pick a date' }).click();
    },
  },
  {
    name: 'task-edit-reminder-problems',
    arrange: preview =>
      openTask(preview, 'Buy milk', {
        data: { tasks: [buildTask({ dueDate: TODAY, reminderTime: '08:30' })] },
        conditions: { notificationsAllowed: false },
      }),
  },
  {
    name: 'task-edit-exact-alarm',
    async arrange(preview) {
      await openTask(preview, 'Book the dentist', { conditions: { exactAlarmsAllowed: false } });
      await preview.phone.getByRole('switch', { name: 'Remind me' }).click();
      await expect(preview.phone.getByText('Get reminders on time')).toBeVisible();
    },
  },
  { name: 'task-edit-linked', arrange: preview => openTask(preview, 'Collect parcel') },
  { name: 'task-edit-generated', arrange: preview => openTask(preview, 'Take the bins out') },
  {
    name: 'task-edit-places',
    async arrange(preview) {
      await openTask(preview, 'Buy milk');
      await preview.phone.getByRole('button', { name: 'Choose a place' }).click();
    },
  },
  {
    name: 'task-edit-many-places',
    async arrange(preview) {
      const locationTasks = buildLocationTasks(200, { monitoring: false });
      const tasks = [buildTask({ sortOrder: -1000 })];
      await openTask(preview, 'Buy milk', { data: { tasks, locationTasks } });
      await preview.phone.getByRole('button', { name: 'Choose a place' }).click();
    },
  },
  {
    name: 'task-edit-discard',
    async arrange(preview) {
      await setTaskTitle(preview, 'Buy oat milk');
      await preview.phone.getByRole('button', { name: 'Cancel' }).click();
    },
  },
  {
    name: 'task-edit-saving',
    async arrange(preview) {
      const saveButton = preview.phone.getByRole('button', { name: 'Save', exact: true });
      await setTaskTitle(preview, 'Buy oat milk');
      await preview.setFault('databaseStall', true);
      await saveButton.click();
      await expect(saveButton).toHaveAttribute('aria-busy', 'true');
    },
  },
  {
    name: 'task-edit-write-error',
    async arrange(preview) {
      await setTaskTitle(preview, 'Buy oat milk');
      await preview.setFault('writeFailure', true);
      await preview.phone.getByRole('button', { name: 'Save', exact: true }).click();
      await expect(preview.phone.getByText('That didn’t save')).toBeVisible();
    },
  },
];
