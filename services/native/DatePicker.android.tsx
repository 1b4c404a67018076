import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {formatISO} from 'date-fns/formatISO';
import {parseISO} from 'date-fns/parseISO';
import {useEffect, useEffectEvent} from 'react';

import type {DatePickerProps} from '../device/datePicker';

/** The library's component would reset the dialog whenever a callback changes. */
export function DatePicker({value, onPick, onCancel}: DatePickerProps) {
  const pickDate = useEffectEvent((date: Date) =>
    onPick(formatISO(date, {representation: 'date'})),
  );
  const cancelPick = useEffectEvent(onCancel);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseISO(value),
      onValueChange: (_event, date) => pickDate(date),
      onDismiss: () => cancelPick(),
    });
    return () => {
      void DateTimePickerAndroid.dismiss('date');
    };
  }, [value]);

  return null;
}
