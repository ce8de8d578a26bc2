import { UNREADABLE_FILE_TEXT } from '../../components/dialogs/BackupFailureDialog';
import { MAX_SNAPSHOT_COUNT } from '../../domain/backup/snapshot';

export const FOOTNOTES = {
  backup:
    'Saves your tasks, places, recurring tasks and settings in one file. Anyone who has the file can read it.',
  snapshots: `Waylist takes one a day when something has changed, and keeps the last ${MAX_SNAPSHOT_COUNT} on this phone. They’re deleted if you remove the app.`,
};

export const SAVED_TEXT = {
  title: 'Backup saved',
  message: 'Keep a copy off this phone too.',
};

export const FAILURE_TEXTS = {
  saveFile: {
    title: 'The backup wasn’t saved',
    message: 'Check that there’s free space where you’re saving it, then try again.',
  },
  openFile: UNREADABLE_FILE_TEXT,
  openSnapshot: {
    title: 'Can’t restore this snapshot',
    message: 'It couldn’t be read. Try another one.',
  },
};

export type BackupActionName = keyof typeof FAILURE_TEXTS;
