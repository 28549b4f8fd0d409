import { useTranslation } from 'react-i18next';
import { DUE_WEEK } from '../../domain/gestationalAge';
import { useLocale } from '../../i18n/LocaleProvider';
import { useToday } from '../../store/clockStore';
import { useProfileStore } from '../../store/profileStore';

const TIMING_APPEARANCES = {
  overdue: { tone: 'amber', icon: 'clock-outline' },
  now: { tone: 'blue' },
  upcoming: { tone: 'grey' },
  unscheduled: { tone: 'grey' },
  past: { tone: 'grey' },
  done: { tone: 'green', icon: 'check' },
  skipped: { tone: 'grey' },
};

/** Returns the pattern names for both ends of a range, which name a shared month or year only once. */
function getRangePatterns(startDate, endDate) {
  if (startDate.slice(0, 7) === endDate.slice(0, 7)) return ['sameMonthRangeStart', 'rangeEnd'];
  if (startDate.slice(0, 4) === endDate.slice(0, 4)) return ['rangeStart', 'rangeEnd'];
  return ['crossYearRangeDate', 'crossYearRangeDate'];
}

/** Returns the functions that word a plan item's window and timing. */
export function useTaskLabels() {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const today = useToday();
  const isBorn = useProfileStore((state) => state.profile.birthDate !== null);

  /**
   * Returns the window in weeks of pregnancy, or in weeks of life (from 1) for a task that counts from birth.
   * Returns null for a deadline in the first week of life and, after the birth, for an open task that counts
   * pregnancy weeks or has an exact deadline.
   */
  function getWeeksLabel({ task, status, window }) {
    const isAfterBirth = task.windowAnchor === 'birthDate';
    if (isBorn && status === 'open' && (!isAfterBirth || task.deadlineId)) return null;

    const weekOffset = isAfterBirth ? DUE_WEEK - 1 : 0;
    // A deadline falls inside its week of life, so naming that week would promise days that are too late.
    const omittedWeekCount = isAfterBirth && task.deadlineId ? 1 : 0;
    const startWeek = (window?.startWeek ?? task.windowStartWeek) - weekOffset;
    const endWeek = (window?.endWeek ?? task.windowEndWeek) - weekOffset - omittedWeekCount;
    if (endWeek < startWeek) return null;

    const form = startWeek === endWeek ? 'single' : 'range';
    return t(`plan.weeks.${isAfterBirth ? 'afterBirth' : 'pregnancy'}.${form}`, { startWeek, endWeek });
  }

  function getTimingKey({ timing, window, task }) {
    const isScheduled = timing === 'now' || timing === 'upcoming';
    if (isScheduled && window?.isProvisional) return 'provisional';
    if (timing === 'now' && !window) return 'anyTime';
    if (timing === 'now' && today > window.endDate) return 'atOnce';
    if (timing === 'now' && task.deadlineId) return 'deadline';
    if (timing === 'upcoming' && task.deadlineId && window.startDate !== window.endDate)
      return 'upcomingDeadline';
    return timing === 'overdue' && task.deadlineId ? 'missedDeadline' : timing;
  }

  /** Returns the props of the item's status `Chip`. */
  function getStatusChipProps(item) {
    const dates = item.window && {
      startDate: formatDate(item.window.startDate, 'shortDate'),
      endDate: formatDate(item.window.endDate, 'shortDate'),
    };
    return {
      ...TIMING_APPEARANCES[item.timing],
      label: t(`plan.status.${getTimingKey(item)}`, { ...dates }),
    };
  }

  /** Returns "30 May 2027" or "4 – 10 April 2027". */
  function getDateRangeLabel({ startDate, endDate }) {
    if (startDate === endDate) return formatDate(endDate, 'fullDate');
    const [startPattern, endPattern] = getRangePatterns(startDate, endDate);
    return t('common.dateRange', {
      startDate: formatDate(startDate, startPattern),
      endDate: formatDate(endDate, endPattern),
    });
  }

  /** Returns what a date is counted from. */
  function getBasisLabel(windowAnchor, { isProvisional }) {
    return t(`plan.basis.${isProvisional ? 'provisional' : windowAnchor}`);
  }

  return { getWeeksLabel, getStatusChipProps, getDateRangeLabel, getBasisLabel };
}
