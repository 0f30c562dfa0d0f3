import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DatePickerProps } from '../DeviceControls';

/** Resolves to null if the dialog is dismissed or cannot be shown. */
function openDialog(mode: 'date' | 'time', value: Date): Promise<Date | null> {
  return new Promise(resolve => {
    DateTimePickerAndroid.open({
      mode,
      value,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: () => resolve(null),
    });
  });
}

/** Android has no combined mode, so a datetime takes a date dialog and then a time dialog. */
export function AndroidDatePicker({
  mode,
  value,
  onChange,
  onClose,
}: DatePickerProps) {
  const openDialogs = useEffectEvent(async () => {
    const date = await openDialog('date', value);
    return date && mode === 'datetime' ? openDialog('time', date) : date;
  });

  const reportResult = useEffectEvent((date: Date | null) => {
    if (date) {
      onChange(date);
    }
    onClose();
  });

  useEffect(() => {
    openDialogs().then(date => reportResult(date));
  }, []);

  return null;
}
