import { HOUR_MS } from '../src/domain/duration';
import { expect, test } from './support/fixtures';

test('keeps a change made on the widget after a restart', async ({ preview }) => {
  await preview.open({ data: 'sample' });

  await preview.widget.getByRole('checkbox', { name: 'Buy milk' }).click();
  await preview.restartApp();

  await expect(preview.widget).toContainText('4 open');
});

test('posts a scheduled notification when the clock passes its time', async ({ preview }) => {
  await preview.open({ data: 'sample' });
  await preview.enterRegion('Post Office');
  await preview.notifications.getByRole('button', { name: 'Snooze 1 h' }).click();
  await expect(preview.notifications).toBeHidden();

  await preview.advanceClock(HOUR_MS);

  await expect(preview.notifications).toContainText('Collect parcel');
});

test('says that the panel simulates the phone', async ({ preview }) => {
  await preview.open();

  await expect(preview.panel.getByRole('heading', { name: 'Phone simulator' })).toBeVisible();
});
