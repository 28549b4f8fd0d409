import { StyleSheet, View } from 'react-native';
import { Calendar, LocaleConfig } from 'react-native-calendars';
import { COLORS } from '../../constants/theme';
import { addMonthsToDate } from '../../domain/calendarDate';
import { useLocale } from '../../i18n/LocaleProvider';
import { CalendarDay } from './CalendarDay';
import { MonthHeader } from './MonthHeader';

const MONDAY = 1;
const CALENDAR_THEME = { calendarBackground: COLORS.transparent, weekVerticalMargin: 0 };

function EmptyHeader() {
  return null;
}

/** The library announces each new month to screen readers, with month names from its global locale. */
function setLibraryLocale({ language, formatDate }) {
  LocaleConfig.locales[language] ??= {
    ...LocaleConfig.locales[''],
    monthNames: Array.from({ length: 12 }, (_, index) =>
      formatDate(addMonthsToDate('2001-01-01', index), 'month'),
    ),
  };
  LocaleConfig.defaultLocale = language;
}

/**
 * A Gregorian month that starts on Monday. `month` is the date of its first day. `markings` maps a date to
 * `{ isSelected, dotTones, description }`.
 */
export function MonthCalendar({ month, subtitle, markings, onMonthChange, onDatePress }) {
  const locale = useLocale();
  setLibraryLocale(locale);

  return (
    <View>
      <MonthHeader month={month} subtitle={subtitle} onMonthChange={onMonthChange} />
      <Calendar
        initialDate={month}
        firstDay={MONDAY}
        hideExtraDays
        disableMonthChange
        markedDates={markings}
        customHeader={EmptyHeader}
        dayComponent={CalendarDay}
        onDayPress={(day) => onDatePress(day.dateString)}
        theme={CALENDAR_THEME}
        style={styles.calendar}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: { paddingLeft: 0, paddingRight: 0 },
});
