import type { ReactNode } from 'react';
import { Button } from '../../components/controls/Button';
import { Dialog } from '../../components/dialogs/Dialog';
import type { DateTimePickerProps } from './DateTimePickerProps';

interface PickerDialogProps extends Pick<DateTimePickerProps, 'title' | 'onConfirm' | 'onCancel'> {
  /** Null while the selection is invalid. */
  selectedValue: string | null;
  children: ReactNode;
}

/** The dialog around an inline picker, which has no buttons of its own. */
export function PickerDialog({
  title,
  selectedValue,
  onConfirm,
  onCancel,
  children,
}: PickerDialogProps): ReactNode {
  return (
    <Dialog
      title={title}
      onDismiss={onCancel}
      actions={
        <>
          <Button variant="text" label="Cancel" onPress={onCancel} />
          <Button
            label="Done"
            isDisabled={!selectedValue}
            onPress={() => selectedValue && onConfirm(selectedValue)}
          />
        </>
      }
    >
      {children}
    </Dialog>
  );
}
