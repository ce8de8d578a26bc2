import type { FileChooser } from '@playwright/test';
import { serializeBackup, type Backup } from '../../src/domain/backup/backup';
import type { Preview } from './Preview';
import { pressSettingsButton } from './settingsActions';

type ChosenFile = Parameters<FileChooser['setFiles']>[0];

export async function openBackupPage(preview: Preview): Promise<void> {
  await pressSettingsButton(preview, 'Back up and restore');
}

/** Presses the screen's button for a file, and answers the browser's dialog with `file`. */
export async function chooseFile({ page, phone }: Preview, file: ChosenFile): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    phone.getByRole('button', { name: /^Choose.* file$/ }).click(),
  ]);
  await fileChooser.setFiles(file);
}

export function chooseBackup(preview: Preview, backup: Backup): Promise<void> {
  const buffer = Buffer.from(serializeBackup(backup));
  return chooseFile(preview, { name: 'backup.json', mimeType: 'application/json', buffer });
}
