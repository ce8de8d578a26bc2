import { DAY_MS, MINUTE_MS } from '../src/domain/duration';
import { buildNames, buildSchedule } from '../test/factories';
import { expect, test } from './support/fixtures';

test('adds the task of a new schedule when its day comes', async ({ preview, phone }) => {
  await preview.open();
  await preview.openTab('Schedule');
  await phone.getByRole('button', { name: 'Add a recurring task' }).click();
  await phone.getByRole('textbox', { name: 'Title' }).fill('Water the plants');
  await phone.getByRole('checkbox', { name: 'Saturday' }).click();
  await phone.getByRole('checkbox', { name: 'Friday' }).click();
  await phone.getByRole('button', { name: 'Save' }).click();
  await preview.openTab('List');
  await expect(phone.getByText('No tasks yet')).toBeVisible();

  await preview.advanceClock(DAY_MS);

  await expect(phone.getByRole('checkbox', { name: 'Water the plants' })).toHaveCount(1);
});

test('scrolls the last of 200 schedules clear of the tab bar', async ({ preview, phone, page }) => {
  const schedules = buildNames('Chore', 200).map(title =>
    buildSchedule({ id: title, title, active: title !== 'Chore 200' }),
  );
  await preview.open({ data: { schedules } });
  await preview.openTab('Schedule');
  await phone.getByRole('switch').first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 50_000);
    await phone.getByRole('switch', { name: 'Chore 200' }).click({ timeout: 2000 });
  }).toPass();

  await expect(phone.getByText('200 active')).toBeVisible();
});

test('a double tap on Save does not press the add button underneath', async ({
  preview,
  phone,
  page,
}) => {
  const addButton = phone.getByRole('button', { name: 'Add a recurring task' });
  await page.clock.install();
  await preview.open({ data: 'sample' });
  await preview.openTab('Schedule');
  const { x, y, width, height } = (await addButton.boundingBox())!;
  await addButton.click();
  await phone.getByRole('textbox', { name: 'Title' }).fill('Hoover');
  // With timers paused, the speed of the machine cannot change the interval between the taps.
  await page.clock.pauseAt(Date.now() + MINUTE_MS);

  await phone.getByRole('button', { name: 'Save' }).click();
  await addButton.waitFor();
  await page.clock.runFor(150);
  await page.mouse.click(x + width / 2, y + height / 2);
  await page.clock.resume();
  await preview.waitUntilIdle();

  await expect(phone.getByRole('textbox', { name: 'Title' })).toBeHidden();
});
