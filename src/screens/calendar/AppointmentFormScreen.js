import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { FormScreen } from '../../components/forms/FormScreen';
import { useForm } from '../../components/forms/useForm';
import {
  createFormValues,
  getAppointmentChanges,
  parseDetails,
  toFormValues,
  validateAppointmentForm,
} from '../../domain/appointmentForm';
import { toInstant } from '../../domain/calendarDate';
import { useAppointment, useAppointmentStore } from '../../store/appointmentStore';
import { useToday } from '../../store/clockStore';
import { useBundledItems } from '../../store/planStore';
import { AppointmentFields } from './AppointmentFields';
import { StartFields } from './StartFields';

/** Edits the appointment with the route's `id`, or adds one, prefilled from the route's `date` or `taskId`. */
export function AppointmentFormScreen({ route }) {
  const { id, date, taskId } = route.params ?? {};
  const { t } = useTranslation();
  const today = useToday();
  const appointment = useAppointment(id);
  const [taskItem] = useBundledItems(taskId ? [taskId] : []);
  const addAppointments = useAppointmentStore((state) => state.addAppointments);
  const updateAppointment = useAppointmentStore((state) => state.updateAppointment);

  const [initialValues] = useState(() => {
    if (appointment) return toFormValues(appointment);
    const type = taskItem?.task.appointmentType ?? 'checkup';
    return createFormValues({ type, title: taskItem?.task.title ?? t(`calendar.types.${type}`), date });
  });

  function saveAppointment(values) {
    if (appointment) updateAppointment(id, getAppointmentChanges(initialValues, values));
    else addAppointments(parseDetails(values), [toInstant(values.date, values.time)]);
  }

  const form = useForm({
    initialValues,
    validate: validateAppointmentForm,
    save: saveAppointment,
    savedMessage: t('calendar.form.saved'),
  });
  const windowStartDate = taskItem?.window?.startDate;

  return (
    <FormScreen form={form} title={id ? t('calendar.editAppointment') : t('calendar.addAppointment')}>
      <AppointmentFields form={form}>
        <Card>
          <StartFields
            form={form}
            dateLabel={t('calendar.form.date')}
            initialDate={windowStartDate > today ? windowStartDate : today}
          />
        </Card>
      </AppointmentFields>
    </FormScreen>
  );
}
