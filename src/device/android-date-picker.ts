import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DateTimePickerProps } from './device';

/** Opens the dialog once. The library's own component would reset it on every render. */
export function AndroidDatePicker({ mode, initial, onPick, onCancel }: DateTimePickerProps) {
  const pick = useEffectEvent(onPick);
  const cancel = useEffectEvent(onCancel);
  const initialTime = initial.getTime();

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: new Date(initialTime),
      is24Hour: true,
      onValueChange: (_event, date) => pick(date),
      onDismiss: () => cancel(),
      onError: () => cancel(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode, initialTime]);

  return null;
}
