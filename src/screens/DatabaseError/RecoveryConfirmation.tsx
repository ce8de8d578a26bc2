import type { ReactNode } from 'react';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { countItems, hasItems, type Backup } from '../../domain/backup/backup';
import { formatItemCounts } from '../../domain/backup/backupLabels';

interface RecoveryConfirmationProps {
  backup: Backup;
  onConfirm(): void;
  onCancel(): void;
}

export function RecoveryConfirmation({
  backup,
  ...handlers
}: RecoveryConfirmationProps): ReactNode {
  const counts = countItems(backup);
  return hasItems(counts) ? (
    <ConfirmDialog
      title="Restore this backup?"
      message={`It holds ${formatItemCounts(counts)}, and will take the place of the damaged list.`}
      confirmLabel="Restore"
      confirmVariant="filled"
      {...handlers}
    />
  ) : (
    <ConfirmDialog
      title="Start with an empty list?"
      message="The tasks in the damaged file won’t be shown. You can still restore a backup or a snapshot later, from Settings."
      confirmLabel="Start again"
      {...handlers}
    />
  );
}
