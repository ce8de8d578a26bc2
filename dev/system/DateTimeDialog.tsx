import { useState, type ReactNode } from 'react';
import type { DateTimePickerProps } from '../../src/platform/dateTimePicker/DateTimePickerProps';
import { PickerDialog } from '../../src/platform/dateTimePicker/PickerDialog';
import { useTheme } from '../../src/theme/ThemeProvider';

/** A browser otherwise accepts a year of six digits. */
const MAXIMUM_DATE = '9999-12-31';

export function DateTimeDialog(props: DateTimePickerProps): ReactNode {
  const { mode, value, minimumDate } = props;
  const { colorScheme, colors } = useTheme();
  const [selectedValue, setSelectedValue] = useState<string | null>(value);

  return (
    <PickerDialog {...props} selectedValue={selectedValue}>
      <input
        className="date-time-input"
        style={{ colorScheme, background: colors.surfaceVariant, color: colors.text }}
        aria-label={mode === 'date' ? 'Date' : 'Time'}
        type={mode}
        required
        defaultValue={value}
        min={minimumDate}
        max={MAXIMUM_DATE}
        onChange={({ target }) => setSelectedValue(target.validity.valid ? target.value : null)}
      />
    </PickerDialog>
  );
}
