import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useLocale } from '../../i18n/LocaleProvider';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { DatePickerCalendar } from './DatePickerCalendar';
import { Field } from './Field';
import { PickerButton } from './PickerButton';

/** The height of a month with six weeks. A fixed height keeps the arrows in position while paging. */
const CALENDAR_HEIGHT = 340;

/**
 * Picks a `YYYY-MM-DD` date from the app's own calendar: the system picker follows the phone's language and
 * calendar, not the app's. With `isOptional` the date can be removed.
 */
export function DateField({ label, hint, error, value, initialDate, isOptional, onChange }) {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const [isOpen, setIsOpen] = useState(false);

  function openPicker() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectDate(date) {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <PickerButton
        label={label}
        icon="calendar-month-outline"
        valueText={value ? formatDate(value, 'fullWeekdayDate') : undefined}
        placeholder={t('common.chooseDate')}
        error={error}
        onPress={openPicker}
      />
      {isOpen && (
        <Dialog title={label} onClose={() => setIsOpen(false)}>
          <View style={styles.calendar}>
            <DatePickerCalendar
              selectedDates={value ? [value] : []}
              initialDate={initialDate}
              onDatePress={selectDate}
            />
          </View>
          {isOptional && value && (
            <Button variant="secondary" label={t('common.removeDate')} onPress={() => selectDate(null)} />
          )}
        </Dialog>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  calendar: { minHeight: CALENDAR_HEIGHT, marginHorizontal: -SPACING.md - 2 },
});
