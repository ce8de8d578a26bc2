import { SHOP_POINTS } from '../../dev/sampleData/samplePlaces';
import type { LocationTask } from '../../src/domain/locationTask';
import { buildLocationTask } from '../../test/factories';
import { expect } from './fixtures';
import type { Preview } from './Preview';

export type OpenOptions = Parameters<Preview['open']>[0];

/** The default location task, moved into the preview's street map. */
export function buildPostOffice(overrides: Partial<LocationTask> = {}): LocationTask {
  return buildLocationTask({ ...SHOP_POINTS['Post Office'], ...overrides });
}

export async function pressButton(preview: Preview, name: string | RegExp): Promise<void> {
  await preview.phone.getByRole('button', { name, exact: true }).click();
}

export async function toggleSwitch(preview: Preview, name: string): Promise<void> {
  await preview.phone.getByRole('switch', { name, exact: true }).click();
}

export async function openMap(preview: Preview, options?: OpenOptions): Promise<void> {
  await preview.open(options);
  await preview.openTab('Map');
}

/** Opens the card of Post Office. */
export async function openCard(preview: Preview, options: OpenOptions): Promise<void> {
  await openMap(preview, options);
  await pressButton(preview, /^Post Office.*monitored$/);
}

/** Opens the editor of Post Office. */
export async function openEditor(preview: Preview, options: OpenOptions): Promise<void> {
  await openCard(preview, options);
  await pressButton(preview, 'Edit');
  await preview.waitUntilIdle();
}

export async function searchPlaces(preview: Preview, text: string): Promise<void> {
  await preview.phone.getByPlaceholder('Search places').fill(text);
  await expect(preview.phone.getByText('Searching…')).toBeHidden();
}
