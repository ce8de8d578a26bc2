import type { Locator } from '@playwright/test';
import { startSwipe } from './gestures';
import type { Preview } from './Preview';

export function getRow(phone: Locator, title: string): Locator {
  return phone.getByRole('button', { name: new RegExp(`^${title},`) });
}

export function getQuickAdd(phone: Locator): Locator {
  return phone.getByRole('textbox', { name: 'Add a task' });
}

/** From top to bottom. FlashList recycles its cells, so the document's order is another. */
export function listRowTitles(phone: Locator): Promise<(string | null)[]> {
  return phone
    .getByRole('checkbox')
    .evaluateAll(checkboxes =>
      checkboxes
        .sort((left, right) => left.getBoundingClientRect().y - right.getBoundingClientRect().y)
        .map(checkbox => checkbox.getAttribute('aria-label')),
    );
}

export async function swipeRowAway({ page, phone }: Preview, title: string): Promise<void> {
  await startSwipe(getRow(phone, title), { x: -180 });
  await page.mouse.up();
  await getRow(phone, title).waitFor({ state: 'detached' });
}

/** Pastes `text` into quick add through the browser's clipboard. */
export async function pasteText({ page, phone }: Preview, text: string): Promise<void> {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.evaluate(value => navigator.clipboard.writeText(value), text);
  await getQuickAdd(phone).press('ControlOrMeta+V');
}
