import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MonthCalendar } from '../../components/calendar/MonthCalendar';
import { Card } from '../../components/Card';
import { APPOINTMENT_APPEARANCES, MILESTONE_TONE } from '../../constants/appearances';
import { SPACING } from '../../constants/theme';
import { getAppointmentsBetween } from '../../domain/agenda';
import { getLastDateOfMonth, toDateString } from '../../domain/calendarDate';
import { getVisibleGestationalAge } from '../../domain/pregnancyStage';
import { useAppointments } from '../../store/appointmentStore';
import { useScheduledMilestones } from '../../store/planStore';
import { useProfile } from '../../store/profileStore';

/** Returns `MonthCalendar` markings: one dot per `{ date, tone, title }` event, and the titles to read aloud. */
function createMarkings(events, selectedDate) {
  const markings = selectedDate ? { [selectedDate]: { isSelected: true } } : {};
  for (const { date, tone, title } of events) {
    const { dotTones = [], description } = markings[date] ?? {};
    markings[date] = {
      ...markings[date],
      dotTones: [...dotTones, tone],
      description: description ? `${description}, ${title}` : title,
    };
  }
  return markings;
}

export function MonthCard({ month, selectedDate, onMonthChange, onDatePress }) {
  const { t } = useTranslation();
  const profile = useProfile();
  const lastDate = getLastDateOfMonth(month);
  const appointmentEvents = getAppointmentsBetween(useAppointments(), month, lastDate).map(
    ({ startAt, type, title }) => ({
      date: toDateString(startAt),
      tone: APPOINTMENT_APPEARANCES[type].tone,
      title,
    }),
  );
  const milestoneEvents = useScheduledMilestones().map(({ date, title }) => ({
    date,
    tone: MILESTONE_TONE,
    title,
  }));
  const firstAge = getVisibleGestationalAge(profile, month);
  const lastAge = getVisibleGestationalAge(profile, lastDate);

  return (
    <Card hasPadding={false} style={styles.card}>
      <MonthCalendar
        month={month}
        subtitle={
          firstAge &&
          lastAge &&
          t('plan.weeks.pregnancy.range', { startWeek: firstAge.week, endWeek: lastAge.week })
        }
        markings={createMarkings([...appointmentEvents, ...milestoneEvents], selectedDate)}
        onMonthChange={onMonthChange}
        onDatePress={onDatePress}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.sm },
});
