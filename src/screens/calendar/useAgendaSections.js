import { useTranslation } from 'react-i18next';
import { useDayLabel } from '../../components/useDayLabel';
import { getAppointmentsBetween, splitAppointments } from '../../domain/agenda';
import { getFirstDateOfMonth } from '../../domain/calendarDate';
import { getVisibleGestationalAge } from '../../domain/pregnancyStage';
import { formatGestationalAge, joinLabels } from '../../i18n/formats';
import { useAppointments, useAppointmentStore } from '../../store/appointmentStore';
import { useClockStore } from '../../store/clockStore';
import { useScheduledMilestones } from '../../store/planStore';
import { useProfile } from '../../store/profileStore';

const EMPTY_DAY_ROW = { id: 'emptyDay' };

const toAppointmentRow = (appointment) => ({ id: appointment.id, appointment });

/** Returns the sections under the month. A row holds an `appointment`, a `milestone`, an `orphanedNote` or none. */
export function useAgendaSections({ month, selectedDate }) {
  const { t } = useTranslation();
  const getDayLabel = useDayLabel();
  const profile = useProfile();
  const now = useClockStore((state) => state.now);
  const appointments = useAppointments();
  const orphanedNotes = useAppointmentStore((state) => state.orphanedNotes);
  const monthMilestones = useScheduledMilestones().filter(({ date }) => getFirstDateOfMonth(date) === month);

  function toMilestoneRow(milestone) {
    const provisionalLabel = milestone.isProvisional && t('plan.keyDates.provisional');
    return {
      id: milestone.id,
      milestone,
      subtitle: joinLabels(getDayLabel(milestone.date), provisionalLabel),
    };
  }

  const dayAppointments = selectedDate
    ? getAppointmentsBetween(appointments, selectedDate, selectedDate)
    : [];
  const otherAppointments = appointments.filter((appointment) => !dayAppointments.includes(appointment));
  const { upcoming, past } = splitAppointments(otherAppointments, now);

  function createDaySection() {
    const age = getVisibleGestationalAge(profile, selectedDate);
    const dayMilestones = monthMilestones.filter(({ date }) => date === selectedDate);
    const rows = [
      ...dayAppointments.map((appointment) => ({ ...toAppointmentRow(appointment), isTimeOnly: true })),
      ...dayMilestones.map(toMilestoneRow),
    ];
    return {
      id: 'day',
      title: getDayLabel(selectedDate),
      note: age && formatGestationalAge(age),
      rows: rows.length > 0 ? rows : [EMPTY_DAY_ROW],
    };
  }

  return [
    ...(selectedDate ? [createDaySection()] : []),
    {
      id: 'orphanedNotes',
      title: t('calendar.sections.orphanedNotes'),
      rows: orphanedNotes.map((orphanedNote) => ({ id: orphanedNote.id, orphanedNote })),
    },
    { id: 'upcoming', title: t('calendar.sections.upcoming'), rows: upcoming.map(toAppointmentRow) },
    {
      id: 'milestones',
      title: t('calendar.sections.milestones'),
      rows: monthMilestones.filter(({ date }) => date !== selectedDate).map(toMilestoneRow),
    },
    { id: 'past', title: t('calendar.sections.past'), rows: past.map(toAppointmentRow) },
  ];
}
