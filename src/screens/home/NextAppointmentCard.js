import { AppointmentRow } from '../../components/calendar/AppointmentRow';
import { DateTile } from '../../components/DateTile';
import { RowGroup } from '../../components/RowGroup';
import { toDateString } from '../../domain/calendarDate';
import { useNextAppointment } from '../../store/appointmentStore';
import { AddAppointmentRow } from './AddAppointmentRow';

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
