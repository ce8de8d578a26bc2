import { useState, type ReactNode } from 'react';
import { Button } from '../../src/components/Button';
import { Dialog } from '../../src/components/Dialog';
import type { DateTimePickerProps } from '../../src/platform/dateTimePicker/DateTimePickerProps';
import { useTheme } from '../../src/theme/ThemeProvider';

/** A browser otherwise accepts a year of six digits. */
const MAXIMUM_DATE = '9999-12-31';

export function DateTimeDialog({
  mode,
  title,
  value,
  minimumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactNode {
  const { colorScheme, colors } = useTheme();
  // Empty while the input is incomplete or out of range.
  const [validValue, setValidValue] = useState(value);

  return (
    <Dialog
      title={title}
      onDismiss={onCancel}
      actions={
        <>
          <Button variant="text" label="Cancel" onPress={onCancel} />
          <Button label="OK" isDisabled={validValue === ''} onPress={() => onConfirm(validValue)} />
        </>
      }
    >
      <input
        className="date-time-input"
        style={{ colorScheme, background: colors.surfaceVariant, color: colors.text }}
        aria-label={mode === 'date' ? 'Date' : 'Time'}
        type={mode}
        defaultValue={value}
        min={minimumDate}
        max={MAXIMUM_DATE}
        onChange={({ target }) => setValidValue(target.validity.valid ? target.value : '')}
      />
    </Dialog>
  );
}
