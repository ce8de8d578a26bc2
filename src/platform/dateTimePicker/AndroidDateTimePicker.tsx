import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { logError, logRejection } from '../../utils/errors';
import type { DateTimePickerProps } from './DateTimePickerProps';
import { formatPickerValue, getPickerDates } from './pickerValue';

/** Shows the system's dialog, which has no title. */
export function AndroidDateTimePicker(props: DateTimePickerProps): null {
  const { mode, onConfirm, onCancel } = props;
  const getInitialDates = useEffectEvent(() => getPickerDates(props));
  const reportResult = useEffectEvent((date: Date | null) =>
    date ? onConfirm(formatPickerValue(mode, date)) : onCancel(),
  );

  useEffect(() => {
    let isOpen = true;

    function handleClose(date: Date | null): void {
      if (isOpen) {
        isOpen = false;
        reportResult(date);
      }
    }

    DateTimePickerAndroid.open({
      mode,
      ...getInitialDates(),
      onValueChange: (_event, date) => handleClose(date),
      onDismiss: () => handleClose(null),
      onError: error => {
        logError('Opening the picker', error);
        handleClose(null);
      },
    });

    return () => {
      if (isOpen) {
        isOpen = false;
        logRejection('Closing the picker', DateTimePickerAndroid.dismiss(mode));
      }
    };
  }, [mode]);

  return null;
}
