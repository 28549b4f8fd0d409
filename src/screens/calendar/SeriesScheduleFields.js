import { useTranslation } from 'react-i18next';
import { DatePickerCalendar } from '../../components/forms/DatePickerCalendar';
import { Field } from '../../components/forms/Field';
import { StepperField } from '../../components/forms/StepperField';
import { TimeField } from '../../components/forms/TimeField';
import { MAX_INTERVAL_WEEKS, MAX_SERIES_LENGTH, MIN_SERIES_LENGTH } from '../../domain/appointmentSeries';
import { useShowToast } from '../../store/overlayStore';
import { StartFields } from './StartFields';

const SERIES_LIMITS = { minimum: MIN_SERIES_LENGTH, maximum: MAX_SERIES_LENGTH };

export function RepeatFields({ form }) {
  const { t } = useTranslation();
  const { intervalWeeks, appointmentCount } = form.values;

  return (
    <>
      <StartFields form={form} dateLabel={t('calendar.series.firstDate')} />
      <StepperField
        label={t('calendar.series.interval')}
        valueText={t('calendar.series.everyWeeks', { count: intervalWeeks })}
        minimum={1}
        maximum={MAX_INTERVAL_WEEKS}
        {...form.getFieldProps('intervalWeeks')}
      />
      <StepperField
        label={t('calendar.series.length')}
        valueText={t('calendar.appointmentCount', { count: appointmentCount })}
        {...SERIES_LIMITS}
        {...form.getFieldProps('appointmentCount')}
      />
    </>
  );
}

export function ChosenDatesFields({ form }) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { value: dates, error, onChange } = form.getFieldProps('dates');
  const limitsMessage = t('common.errors.seriesLength', SERIES_LIMITS);

  function toggleDate(date) {
    if (dates.includes(date)) onChange(dates.filter((chosenDate) => chosenDate !== date));
    else if (dates.length < MAX_SERIES_LENGTH) onChange([...dates, date]);
    else showToast({ message: limitsMessage });
  }

  return (
    <>
      <Field label={t('calendar.series.dates')} hint={limitsMessage} error={error}>
        <DatePickerCalendar selectedDates={dates} onDatePress={toggleDate} />
      </Field>
      <TimeField label={t('calendar.form.time')} {...form.getFieldProps('time')} />
    </>
  );
}
