import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppointmentRow } from '../../components/calendar/AppointmentRow';
import { DateTile } from '../../components/DateTile';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { toDateString } from '../../domain/calendarDate';
import { useNextAppointment } from '../../store/appointmentStore';

export function AddAppointmentRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ListRow
      icon="calendar-plus"
      title={t('calendar.addAppointment')}
      subtitle={t('home.noAppointment')}
      onPress={() => navigation.navigate('AppointmentForm')}
    />
  );
}

/** Without an appointment it offers to add one if `hasEmptyState`, and otherwise renders nothing. */
export function NextAppointmentCard({ hasEmptyState }) {
  const appointment = useNextAppointment();
  if (!appointment && !hasEmptyState) return null;

  return (
    <RowGroup>
      {appointment ? (
        <AppointmentRow
          appointment={appointment}
          picture={<DateTile date={toDateString(appointment.startAt)} />}
        />
      ) : (
        <AddAppointmentRow />
      )}
    </RowGroup>
  );
}
