import type { ReactNode } from 'react';
import { AppText } from '../AppText';
import { Button } from '../controls/Button';
import { Dialog } from './Dialog';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  confirmVariant?: 'destructive' | 'filled';
  onConfirm(): void;
  onCancel(): void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  confirmVariant = 'destructive',
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactNode {
  return (
    <Dialog
      title={title}
      onDismiss={onCancel}
      actions={
        <>
          <Button variant="text" label={cancelLabel} onPress={onCancel} />
          <Button variant={confirmVariant} label={confirmLabel} onPress={onConfirm} />
        </>
      }
    >
      <AppText color="textSecondary">{message}</AppText>
    </Dialog>
  );
}
