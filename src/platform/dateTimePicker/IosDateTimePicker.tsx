import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import type { DateTimePickerProps } from './DateTimePickerProps';
import { PickerDialog } from './PickerDialog';
import { formatPickerValue, getPickerDates } from './pickerValue';

/** The inline calendar has a fixed width, which the dialog would clip in a narrower window. */
const MIN_CALENDAR_WINDOW_WIDTH = 360;

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });

export function IosDateTimePicker(props: DateTimePickerProps): ReactNode {
  const { mode } = props;
  const { colors, colorScheme } = useTheme();
  const fitsCalendar = useWindowDimensions().width >= MIN_CALENDAR_WINDOW_WIDTH;
  const { value: initialDate, minimumDate } = getPickerDates(props);
  const [selectedDate, setSelectedDate] = useState(initialDate);

  return (
    <PickerDialog {...props} selectedValue={formatPickerValue(mode, selectedDate)}>
      <NativeDateTimePicker
        mode={mode}
        display={mode === 'date' && fitsCalendar ? 'inline' : 'spinner'}
        value={selectedDate}
        minimumDate={minimumDate}
        themeVariant={colorScheme}
        accentColor={colors.primary}
        onValueChange={(_event, date) => setSelectedDate(date)}
        style={styles.picker}
      />
    </PickerDialog>
  );
}
