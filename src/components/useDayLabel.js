import { useTranslation } from 'react-i18next';
import { countDaysBetween } from '../domain/calendarDate';
import { useLocale } from '../i18n/LocaleProvider';
import { useToday } from '../store/clockStore';

const RELATIVE_DAY_KEYS = { '-1': 'common.yesterday', 0: 'common.today', 1: 'common.tomorrow' };

/** Returns `getDayLabel(date)`: "Yesterday", "Today", "Tomorrow", "Tue 19 Jan", or the date with its year. */
export function useDayLabel() {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const today = useToday();

  return function getDayLabel(date) {
    const relativeDayKey = RELATIVE_DAY_KEYS[countDaysBetween(today, date)];
    if (relativeDayKey) return t(relativeDayKey);
    return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'shortWeekdayDate' : 'fullDate');
  };
}
