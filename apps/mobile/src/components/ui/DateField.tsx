import { calendarDateOf, formatDate, i18n } from '@dermomap/core';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform } from 'react-native';
import { Button } from './Button';
import { Dialog } from './Dialog';
import type { Labelled } from './FieldFrame';
import { PickerButton } from './PickerButton';

/** Dates are calendar dates, `YYYY-MM-DD`. The value is `''` until one is chosen. */
export interface DateFieldProps extends Labelled {
  value: string;
  onChange: (value: string) => void;
  min?: string;
  max?: string;
}

const localDate = (day: string | undefined): Date | undefined => (day ? parseISO(day) : undefined);

// Given only a latest date, Android's picker stops at 1970.
export function DateField({
  value,
  onChange,
  min = '1900-01-01',
  max,
  ...frame
}: DateFieldProps): ReactElement {
  const [turning, setTurning] = useState<Date>();
  const chosen = localDate(value);
  const limits = { minimumDate: localDate(min), maximumDate: localDate(max) };

  function choose(date: Date): void {
    setTurning(undefined);
    onChange(calendarDateOf(date));
  }

  function open(): void {
    Keyboard.dismiss();
    const start = chosen ?? limits.maximumDate ?? new Date();
    if (Platform.OS === 'ios') setTurning(start);
    else
      DateTimePickerAndroid.open({ value: start, ...limits, onValueChange: (_event, date) => choose(date) });
  }

  return (
    <>
      <PickerButton
        {...frame}
        icon="calendar-outline"
        shown={chosen && formatDate(value, 'd MMMM yyyy')}
        placeholder={i18n.t('Choose a date')}
        onPress={open}
      />
      {turning && (
        <Dialog
          title={frame.label}
          onClose={() => setTurning(undefined)}
          actions={<Button label={i18n.t('Done')} onPress={() => choose(turning)} />}
        >
          <DateTimePicker
            display="spinner"
            value={turning}
            {...limits}
            onValueChange={(_event, date) => setTurning(date)}
          />
        </Dialog>
      )}
    </>
  );
}
