import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ChoiceChips } from '../../components/ChoiceChips';
import { FormScreen } from '../../components/forms/FormScreen';
import { useForm } from '../../components/forms/useForm';
import {
  createFormValues,
  getSeriesFormStartTimes,
  parseDetails,
  validateSeriesForm,
} from '../../domain/appointmentForm';
import { useAppointmentStore } from '../../store/appointmentStore';
import { AppointmentFields } from './AppointmentFields';
import { SeriesPreview } from './SeriesPreview';
import { ChosenDatesFields, RepeatFields } from './SeriesScheduleFields';

const DEFAULT_SCHEDULE = { mode: 'repeat', intervalWeeks: 4, appointmentCount: 3, dates: [] };

export function SeriesFormScreen({ route }) {
  const { t } = useTranslation();
  const addAppointments = useAppointmentStore((state) => state.addAppointments);
  const form = useForm({
    initialValues: {
      ...createFormValues({ type: 'checkup', title: t('calendar.types.checkup'), date: route.params.date }),
      ...DEFAULT_SCHEDULE,
    },
    validate: validateSeriesForm,
    save: (values) => addAppointments(parseDetails(values), getSeriesFormStartTimes(values)),
    savedMessage: t('calendar.series.saved'),
  });

  return (
    <FormScreen form={form} title={t('calendar.addSeries')}>
      <AppointmentFields form={form}>
        <Card>
          <ChoiceChips
            label={t('calendar.series.mode')}
            options={['repeat', 'dates'].map((value) => ({
              value,
              label: t(`calendar.series.modes.${value}`),
            }))}
            isFilling
            {...form.getFieldProps('mode')}
          />
          {form.values.mode === 'repeat' ? <RepeatFields form={form} /> : <ChosenDatesFields form={form} />}
        </Card>
        <SeriesPreview startTimes={getSeriesFormStartTimes(form.values)} />
      </AppointmentFields>
    </FormScreen>
  );
}
