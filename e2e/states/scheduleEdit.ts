import type { Preview } from '../support/Preview';
import type { ScreenState } from '../support/screenStates';
import { showSchedules } from './scheduleList';

async function openEditor(preview: Preview, buttonName: string): Promise<void> {
  await showSchedules(preview, 'sample');
  await preview.phone.getByRole('button', { name: buttonName }).click();
}

export const states: ScreenState[] = [
  { name: 'schedule-edit-new', arrange: preview => openEditor(preview, 'Add a recurring task') },
  {
    name: 'schedule-edit-weekly',
    async arrange(preview) {
      await openEditor(preview, 'Water the plants');
      await preview.phone.getByRole('checkbox', { name: 'Wednesday' }).click();
    },
  },
  {
    name: 'schedule-edit-interval',
    async arrange(preview) {
      await openEditor(preview, 'Water the plants');
      await preview.phone.getByRole('button', { name: 'Increase interval' }).click();
      await preview.phone.getByRole('button', { name: 'Start date' }).click();
      await preview.confirmPicker('2027-01-12');
      await preview.phone.getByRole('switch', { name: 'Notify me' }).click();
    },
  },
  {
    name: 'schedule-edit-monthly',
    async arrange(preview) {
      await openEditor(preview, 'Pay rent');
      await preview.phone.getByRole('radio', { name: 'Day 31' }).click();
    },
  },
  {
    name: 'schedule-edit-yearly',
    async arrange(preview) {
      await openEditor(preview, 'Renew car insurance');
      await preview.phone.getByRole('radio', { name: 'Day 29' }).click();
      await preview.phone.getByRole('radio', { name: 'February' }).click();
    },
  },
  {
    name: 'schedule-edit-invalid',
    async arrange(preview) {
      await openEditor(preview, 'Water the plants');
      await preview.phone.getByRole('textbox', { name: 'Title' }).fill('');
      await preview.phone.getByRole('checkbox', { name: 'Saturday' }).click();
    },
  },
  {
    name: 'schedule-edit-delete',
    async arrange(preview) {
      await openEditor(preview, 'Mow the lawn');
      await preview.phone.getByRole('button', { name: 'Delete recurring task' }).click();
    },
  },
];
