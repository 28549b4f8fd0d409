import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppointmentRow } from '../../components/calendar/AppointmentRow';
import { DateTile } from '../../components/DateTile';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { toDateString } from '../../domain/calendarDate';
import { useNextAppointment } from '../../store/appointmentStore';

export function NextAppointmentCard() {
  const appointment = useNextAppointment();
  if (!appointment) return null;

  return (
    <RowGroup>
      <AppointmentRow
        appointment={appointment}
        picture={<DateTile date={toDateString(appointment.startAt)} />}
      />
    </RowGroup>
  );
}

/** Shown while no appointment is ahead. */
export function NoAppointmentCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (useNextAppointment()) return null;

  return (
    <RowGroup>
      <ListRow
        icon="calendar-plus"
        title={t('calendar.addAppointment')}
        subtitle={t('home.noAppointment')}
        onPress={() => navigation.navigate('AppointmentForm')}
      />
    </RowGroup>
  );
}
