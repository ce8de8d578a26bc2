import { readBackup } from '../../db/repositories/backupRepository';
import {
  BackupError,
  MAX_BACKUP_BYTES,
  MAX_BACKUP_MEGABYTES,
  serializeBackup,
  type Backup,
} from '../../domain/backup/backup';
import { parseBackup } from '../../domain/backup/parseBackup';
import { getLocalDate } from '../../domain/localTime';
import { logRejection } from '../../utils/errors';
import type { ServiceContext } from '../ServiceContext';

/** Hermes has it, but React Native's types do not. */
declare const TextEncoder: new () => { encode(text: string): Uint8Array };

export function createBackup({ database, clock }: ServiceContext): Promise<Backup> {
  return database.write(sql => readBackup(sql, clock.getNowMs()));
}

/** Returns false if the user cancels the dialog. */
export async function saveBackupFile(context: ServiceContext): Promise<boolean> {
  const backup = await createBackup(context);
  const text = serializeBackup(backup);
  if (new TextEncoder().encode(text).length > MAX_BACKUP_BYTES) {
    throw new BackupError(
      `It would be over ${MAX_BACKUP_MEGABYTES} MB, which is too large to restore. Clear your done tasks, then try again.`,
    );
  }

  const fileName = `waylist-backup-${getLocalDate(backup.createdAt)}.json`;
  const isSaved = await context.fileDialogs.saveTextFile(fileName, text);
  if (isSaved) {
    await logRejection(
      'Storing lastBackupAt',
      context.keyValueStorage.setItem('lastBackupAt', String(backup.createdAt)),
    );
  }
  return isSaved;
}

export async function getLastBackupAt({ keyValueStorage }: ServiceContext): Promise<number | null> {
  const storedValue = await keyValueStorage.getItem('lastBackupAt');
  return storedValue === null ? null : Number(storedValue);
}

/** Returns null if the user cancels the dialog. */
export async function pickBackupFile({ fileDialogs }: ServiceContext): Promise<Backup | null> {
  const file = await fileDialogs.pickFile();
  if (!file) {
    return null;
  }
  if (file.sizeBytes > MAX_BACKUP_BYTES) {
    throw new BackupError(
      `This file is over ${MAX_BACKUP_MEGABYTES} MB, which is too large to be a Waylist backup.`,
    );
  }
  return parseBackup(await file.readText());
}
