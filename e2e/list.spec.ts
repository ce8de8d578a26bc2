import { buildNames, buildTasks } from '../test/factories';
import { expect, test } from './support/fixtures';
import { getQuickAdd, getRow, listRowTitles, pasteText, swipeRowAway } from './support/list';
import type { Preview } from './support/Preview';

async function openAtEndOfLongList(preview: Preview): Promise<void> {
  await preview.open({ data: { tasks: buildTasks(buildNames('Task', 30)) } });
  await getRow(preview.phone, 'Task 3').hover();
  await preview.page.mouse.wheel(0, 10_000);
  await expect(getRow(preview.phone, 'Task 30')).toBeInViewport();
  await preview.waitUntilIdle();
}

test('Enter adds each task', async ({ preview, phone, page }) => {
  await preview.open();
  await getQuickAdd(phone).click();

  await page.keyboard.type('Milk\nBread\nEggs\n');

  await expect.poll(() => listRowTitles(phone)).toEqual(['Eggs', 'Bread', 'Milk']);
});

test('Enter keeps the field focused', async ({ preview, phone, page }) => {
  await preview.open();
  await getQuickAdd(phone).click();

  await page.keyboard.type('Milk\n');
  await getRow(phone, 'Milk').waitFor();

  await expect(getQuickAdd(phone)).toBeFocused();
});

test('a list from the clipboard is added without the typed text', async ({ preview, phone }) => {
  await preview.open();
  await getQuickAdd(phone).fill('Ring the vet');

  await pasteText(preview, '1. Milk\r\n\r\n2. Bread\r\n');
  await phone.getByRole('button', { name: 'Add 2 tasks' }).click();

  await expect.poll(() => listRowTitles(phone)).toEqual(['Milk', 'Bread']);
  await expect(getQuickAdd(phone)).toHaveValue('Ring the vet');
});

test('a new task is scrolled into view', async ({ preview, phone }) => {
  await openAtEndOfLongList(preview);

  await getQuickAdd(phone).pressSequentially('Milk\n');

  await expect(getRow(phone, 'Milk')).toBeInViewport({ ratio: 1 });
});

test('scrolling to a new task keeps the field focused', async ({ preview, phone }) => {
  await openAtEndOfLongList(preview);

  await getQuickAdd(phone).pressSequentially('Milk\n');
  await preview.waitUntilIdle();

  await expect(getQuickAdd(phone)).toBeFocused();
});

test('search narrows its results key by key', async ({ preview, phone, page }) => {
  await openAtEndOfLongList(preview);
  await phone.getByRole('button', { name: 'Search', exact: true }).click();

  await page.keyboard.type('task 27', { delay: 100 });

  await expect.poll(() => listRowTitles(phone)).toEqual(['Task 27']);
});

test('the last row stays above the undo bar', async ({ preview, phone }) => {
  await openAtEndOfLongList(preview);

  await swipeRowAway(preview, 'Task 28');
  const undoBox = (await phone.getByRole('button', { name: 'Undo' }).boundingBox())!;
  await preview.waitUntilIdle();

  const rowBox = (await getRow(phone, 'Task 30').boundingBox())!;
  expect(rowBox.y + rowBox.height).toBeLessThan(undoBox.y);
});

test('a press on the selected tab scrolls to the top', async ({ preview, phone }) => {
  await openAtEndOfLongList(preview);

  await preview.openTab('List');

  await expect(getRow(phone, 'Task 1')).toBeInViewport({ ratio: 1 });
});

test('a deletion moves the focus to Undo', async ({ preview, phone }) => {
  await preview.open({ data: 'sample' });

  await swipeRowAway(preview, 'Buy milk');

  await expect(phone.getByRole('button', { name: 'Undo' })).toBeFocused();
});
