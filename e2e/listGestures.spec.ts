import { buildNames, buildTask, buildTasks, TODAY } from '../test/factories';
import { expect, test } from './support/fixtures';
import { longPress, startLongPressDrag, startSwipe } from './support/gestures';
import { getQuickAdd, getRow, listRowTitles, swipeRowAway } from './support/list';

const TITLES = ['Milk', 'Bread', 'Eggs', 'Tea'];
const data = {
  tasks: [
    ...buildTasks(['Milk', 'Eggs', 'Tea']),
    // Twice as high as the other rows.
    buildTask({ title: 'Bread', note: 'Wholemeal', dueDate: TODAY, sortOrder: 0.5 }),
  ],
};
const longData = { tasks: buildTasks(buildNames('Task', 40)) };

test.describe('swipe', () => {
  test('deletes the task, and Undo restores it', async ({ preview, phone }) => {
    await preview.open({ data });
    await swipeRowAway(preview, 'Bread');

    await phone.getByRole('button', { name: 'Undo' }).click();

    await expect.poll(() => listRowTitles(phone)).toEqual(TITLES);
  });

  test('slides back when it is short', async ({ preview, phone, page }) => {
    await preview.open({ data });

    await startSwipe(getRow(phone, 'Milk'), { x: -50 });
    await page.mouse.up();
    await preview.waitUntilIdle();

    await expect(phone.getByRole('checkbox', { name: 'Milk' })).toBeInViewport({ ratio: 1 });
  });

  test('slides back when the write fails', async ({ preview, phone, page }) => {
    await preview.open({ data });
    await preview.setFault('writeFailure', true);

    await startSwipe(getRow(phone, 'Milk'), { x: -180 });
    await page.mouse.up();

    await expect(phone.getByText('That didn’t save')).toBeVisible();
    await expect(phone.getByRole('checkbox', { name: 'Milk' })).toBeInViewport({ ratio: 1 });
  });

  test('leaves no offset on the row that reuses its cell', async ({ preview, phone }) => {
    await preview.open({ data: longData });

    await swipeRowAway(preview, 'Task 2');
    await preview.waitUntilIdle();

    const leftEdges = await phone
      .getByRole('checkbox')
      .evaluateAll(checkboxes => checkboxes.map(checkbox => checkbox.getBoundingClientRect().x));
    expect(new Set(leftEdges).size).toBe(1);
  });

  test('can be undone while other rows are being toggled', async ({ preview, phone }) => {
    await preview.open({ data });
    await swipeRowAway(preview, 'Milk');

    // Dispatched events do not wait for the rows to stop moving.
    await phone.getByRole('checkbox', { name: 'Bread' }).dispatchEvent('click');
    await phone.getByRole('button', { name: 'Undo' }).dispatchEvent('click');
    await phone.getByRole('checkbox', { name: 'Eggs' }).dispatchEvent('click');

    await expect.poll(() => listRowTitles(phone)).toEqual(['Milk', 'Tea']);
    await expect(phone.getByRole('button', { name: 'Done (2)' })).toBeVisible();
  });
});

test.describe('drag', () => {
  test('moves the neighbours aside before the release', async ({ preview, phone }) => {
    await preview.open({ data });

    await startLongPressDrag(getRow(phone, 'Tea'), { y: -130 });

    await expect.poll(() => listRowTitles(phone)).toEqual(['Milk', 'Tea', 'Bread', 'Eggs']);
  });

  test('lifts the row where it is after a banner has appeared', async ({ preview, phone }) => {
    await preview.open({ data: 'sample' });
    await preview.setConditions({ locationServicesEnabled: false });
    await preview.enterForeground();
    await phone.getByText('Your phone’s location is off').waitFor();

    await startLongPressDrag(getRow(phone, 'Buy milk'), {});

    const rowBox = (await phone.getByText('Buy milk').nth(0).boundingBox())!;
    const liftedBox = (await phone.getByText('Buy milk').nth(1).boundingBox())!;
    expect(Math.abs(liftedBox.y - rowBox.y)).toBeLessThan(2);
  });

  test('stores the new order', async ({ preview, phone, page }) => {
    await preview.open({ data });

    await startLongPressDrag(getRow(phone, 'Milk'), { y: 140 });
    await page.mouse.up();

    await expect
      .poll(() => listRowTitles(preview.widget))
      .toEqual(['Bread', 'Eggs', 'Milk', 'Tea']);
  });

  test('returns to the stored order when the write fails', async ({ preview, phone, page }) => {
    await preview.open({ data });
    await preview.setFault('writeFailure', true);

    await startLongPressDrag(getRow(phone, 'Milk'), { y: 140 });
    await page.mouse.up();

    await expect(phone.getByText('That didn’t save')).toBeVisible();
    await expect.poll(() => listRowTitles(phone)).toEqual(TITLES);
  });

  test('keeps the new order while the write is pending', async ({ preview, phone, page }) => {
    await preview.open({ data });
    await preview.setFault('databaseStall', true);

    await startLongPressDrag(getRow(phone, 'Milk'), { y: 140 });
    await page.mouse.up();
    await expect(phone.getByText('Milk')).toHaveCount(1);
    await preview.waitUntilIdle();

    expect(await listRowTitles(phone)).toEqual(['Bread', 'Eggs', 'Milk', 'Tea']);
  });

  test('does not open the task when it ends where it began', async ({ preview, phone }) => {
    await preview.open({ data });

    await longPress(getRow(phone, 'Eggs'));
    await preview.waitUntilIdle();

    await expect(getQuickAdd(phone)).toBeVisible();
  });

  test('scrolls at the lower edge, as far as the last task', async ({ preview, phone, page }) => {
    await preview.open({ data: longData });

    await startLongPressDrag(getRow(phone, 'Task 1'), { y: 520 });
    await expect(getRow(phone, 'Task 40')).toBeInViewport({ timeout: 60_000 });
    await preview.waitUntilIdle();
    await page.mouse.up();
    await preview.waitUntilIdle();

    expect((await listRowTitles(phone)).slice(-2)).toEqual(['Task 40', 'Task 1']);
  });

  test('scrolls at the upper edge, as far as the first task', async ({ preview, phone, page }) => {
    await preview.open({ data: longData });
    await getRow(phone, 'Task 3').hover();
    await page.mouse.wheel(0, 900);
    await preview.waitUntilIdle();

    await startLongPressDrag(getRow(phone, 'Task 24'), { y: -330 });
    await expect(getRow(phone, 'Task 1')).toBeInViewport({ timeout: 60_000 });
    await preview.waitUntilIdle();
    await page.mouse.up();
    await preview.waitUntilIdle();

    expect((await listRowTitles(phone)).slice(0, 2)).toEqual(['Task 24', 'Task 1']);
  });
});

test.describe('under Reduce Motion', () => {
  test.use({ contextOptions: { reducedMotion: 'reduce' } });

  test('a swipe deletes the task', async ({ preview, phone }) => {
    await preview.open({ data });

    await swipeRowAway(preview, 'Bread');

    await expect.poll(() => listRowTitles(phone)).toEqual(['Milk', 'Eggs', 'Tea']);
  });

  test('a drag moves the task', async ({ preview, phone, page }) => {
    await preview.open({ data });

    await startLongPressDrag(getRow(phone, 'Milk'), { y: 90 });
    await page.mouse.up();

    await expect.poll(() => listRowTitles(phone)).toEqual(['Bread', 'Milk', 'Eggs', 'Tea']);
  });
});
