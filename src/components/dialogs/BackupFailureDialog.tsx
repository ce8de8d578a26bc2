import type { ReactNode } from 'react';
import { BackupError } from '../../domain/backup/backup';
import { AppText } from '../AppText';
import { Button } from '../controls/Button';
import type { BannerText } from '../feedback/Banner';
import { Dialog } from './Dialog';

export const UNREADABLE_FILE_TEXT = {
  title: 'Can’t restore this file',
  message: 'It couldn’t be read. Check that it’s a Waylist backup and has finished downloading.',
};

interface BackupFailureDialogProps extends Required<BannerText> {
  /** The message of a `BackupError` replaces `message`. */
  error: unknown;
  onDismiss(): void;
}

export function BackupFailureDialog({
  title,
  message,
  error,
  onDismiss,
}: BackupFailureDialogProps): ReactNode {
  return (
    <Dialog title={title} onDismiss={onDismiss} actions={<Button label="OK" onPress={onDismiss} />}>
      <AppText color="textSecondary">
        {error instanceof BackupError ? `${error.message} Nothing was changed.` : message}
      </AppText>
    </Dialog>
  );
}
