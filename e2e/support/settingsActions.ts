import type { Preview } from './Preview';

/** Opens the Settings tab and presses the button or row whose name contains `name`. */
export async function pressSettingsButton(preview: Preview, name: string): Promise<void> {
  await preview.openTab('Settings');
  await preview.phone.getByRole('button', { name }).click();
  await preview.waitUntilIdle();
}
