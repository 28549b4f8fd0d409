import { useTranslation } from 'react-i18next';
import { useDayLabel } from '../../components/useDayLabel';
import { toDateString, toTimeString } from '../../domain/calendarDate';
import { splitDuration } from '../../domain/duration';
import { getVisibleGestationalAge } from '../../domain/pregnancyStage';
import { formatGestationalAge } from '../../i18n/formats';
import { useLocale } from '../../i18n/LocaleProvider';
import { useProfile } from '../../store/profileStore';

/** Returns the label functions that the logs and their summaries share. */
export function useLogLabels() {
  const { t } = useTranslation();
  const { formatNumber } = useLocale();
  const getDayLabel = useDayLabel();
  const profile = useProfile();

  return {
    getDayLabel,
    getWeightLabel: (kg) => t('me.weight.kilograms', { value: formatNumber(kg, 1) }),
    getInstantLabel: (instant) =>
      t('common.dayAndTime', { day: getDayLabel(toDateString(instant)), time: toTimeString(instant) }),

    /** Returns "SSW 20+0", or null where no pregnancy week is shown. */
    getWeekLabel(date) {
      const age = getVisibleGestationalAge(profile, date);
      return age && formatGestationalAge(age).replace(' ', '\u00a0');
    },

    getDurationLabel(durationSec) {
      const parts = splitDuration(durationSec);
      const largestUnit = ['hours', 'minutes'].find((unit) => parts[unit] > 0) ?? 'seconds';
      return t(`me.duration.${largestUnit}`, parts);
    },
  };
}
