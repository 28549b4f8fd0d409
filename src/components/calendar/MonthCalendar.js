import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { COLORS } from '../../constants/theme';
import { useToday } from '../../store/clockStore';
import { CalendarDay } from './CalendarDay';
import { MonthHeader } from './MonthHeader';

const MONDAY = 1;
const CALENDAR_THEME = { calendarBackground: COLORS.transparent, weekVerticalMargin: 0 };

function EmptyHeader() {
  return null;
}

/** Returns an `onDayPress` that keeps its identity, so that only the days whose marking changed render again. */
function useStableDayPress(onDatePress) {
  const onDatePressRef = useRef(onDatePress);
  useEffect(() => {
    onDatePressRef.current = onDatePress;
  });
  return useCallback((day) => onDatePressRef.current(day.dateString), []);
}

/** Returns `markings` with today marked, and for each marked day the `labels` to read after its date. */
function useDayMarkings(markings) {
  const { t } = useTranslation();
  const today = useToday();
  const markingsWithToday = { ...markings, [today]: { ...markings[today], isToday: true } };

  return Object.fromEntries(
    Object.entries(markingsWithToday).map(([date, { description, ...marking }]) => {
      const labels = [
        marking.isToday && t('common.today'),
        marking.isSelected && t('common.selected'),
        description,
      ];
      return [date, { ...marking, labels: labels.filter(Boolean) }];
    }),
  );
}

/**
 * A Gregorian month that starts on Monday. `month` is the date of its first day. `markings` maps a date to
 * `{ isSelected, dotTones, description }`.
 */
export function MonthCalendar({ month, subtitle, markings, onMonthChange, onDatePress }) {
  const dayMarkings = useDayMarkings(markings);
  const handleDayPress = useStableDayPress(onDatePress);

  // With `initialDate` in place of `key` and `current`, the library renders each month twice.
  return (
    <View>
      <MonthHeader month={month} subtitle={subtitle} onMonthChange={onMonthChange} />
      <Calendar
        key={month}
        current={month}
        firstDay={MONDAY}
        hideExtraDays
        disableMonthChange
        markedDates={dayMarkings}
        customHeader={EmptyHeader}
        dayComponent={CalendarDay}
        onDayPress={handleDayPress}
        theme={CALENDAR_THEME}
        style={styles.calendar}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: { paddingLeft: 0, paddingRight: 0 },
});
