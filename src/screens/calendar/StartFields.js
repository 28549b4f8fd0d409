import { useTranslation } from 'react-i18next';
import { DateField } from '../../components/forms/DateField';
import { TimeField } from '../../components/forms/TimeField';
import { toInstant, toTimeString } from '../../domain/calendarDate';
import { getVisibleGestationalAge } from '../../domain/pregnancyStage';
import { formatGestationalAge } from '../../i18n/formats';
import { useProfile } from '../../store/profileStore';

/** The form's `date` with its pregnancy week, and its `time`. A time that DST skips shows what is stored. */
export function StartFields({ form, dateLabel, initialDate }) {
  const { t } = useTranslation();
  const profile = useProfile();
  const { date, time } = form.values;
  const age = date && getVisibleGestationalAge(profile, date);
  const resolvedTime = date ? toTimeString(toInstant(date, time)) : time;

  return (
    <>
      <DateField
        label={dateLabel}
        hint={age && formatGestationalAge(age)}
        initialDate={initialDate}
        {...form.getFieldProps('date')}
      />
      <TimeField
        label={t('calendar.form.time')}
        hint={resolvedTime !== time && t('calendar.form.skippedTime', { time, resolvedTime })}
        {...form.getFieldProps('time')}
      />
    </>
  );
}
