import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { toLocalDateTime } from '../domain/calendarDate';

/** Any day without a DST change: the picker edits a `Date`, of which only the time is used. */
const REFERENCE_DATE = '2001-01-15';
/** Makes the iOS wheel show 24 hours in Latin digits. */
const IOS_PICKER_LOCALE = 'de-DE';

const parseTime = (time) => toLocalDateTime(REFERENCE_DATE, time);
const formatTime = (date) => lightFormat(date, 'HH:mm');

function IosTimePicker({ value, onChange }) {
  return (
    <DateTimePicker
      mode="time"
      display="spinner"
      themeVariant="light"
      locale={IOS_PICKER_LOCALE}
      value={parseTime(value)}
      onValueChange={(event, date) => onChange(formatTime(date))}
    />
  );
}

/** The library's component reopens the dialog whenever a callback changes, so this opens it once itself. */
function AndroidTimePicker({ value, onChange, onClose }) {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: 'time',
      is24Hour: true,
      value: parseTime(value),
      onValueChange(event, date) {
        onChange(formatTime(date));
        onClose();
      },
      onDismiss: onClose,
      onError: onClose,
    });
  });

  useEffect(() => {
    openDialog();
  }, []);

  return null;
}

/** Edits an `HH:mm` value while mounted: an inline wheel on iOS, a dialog that calls `onClose` on Android. */
export const TimePicker = Platform.OS === 'ios' ? IosTimePicker : AndroidTimePicker;
