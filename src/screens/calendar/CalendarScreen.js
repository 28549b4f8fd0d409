import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { AppointmentRow } from '../../components/calendar/AppointmentRow';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { FLOATING_BUTTON_CLEARANCE, FloatingAddButton } from '../../components/FloatingAddButton';
import { ListRow } from '../../components/ListRow';
import { ListScreen } from '../../components/ListScreen';
import { MilestoneRow } from '../../components/MilestoneRow';
import { flattenSections, getSectionItemType, SectionListItem } from '../../components/SectionListItem';
import { TabTitle } from '../../components/TabTitle';
import { getFirstDateOfMonth } from '../../domain/calendarDate';
import { useAppointments } from '../../store/appointmentStore';
import { useToday } from '../../store/clockStore';
import { MonthCard } from './MonthCard';
import { OrphanedNoteRow } from './OrphanedNoteRow';
import { useAgendaSections } from './useAgendaSections';

export function CalendarScreen({ navigation }) {
  const { t } = useTranslation();
  const today = useToday();
  const hasAppointments = useAppointments().length > 0;
  const [month, setMonth] = useState(getFirstDateOfMonth(today));
  const [selectedDate, setSelectedDate] = useState(null);
  const sections = useAgendaSections({ month, selectedDate });
  const addAppointment = () => navigation.navigate('AppointmentForm', { date: selectedDate });

  function changeMonth(nextMonth) {
    setMonth(nextMonth);
    setSelectedDate(null);
  }

  function renderRow(row) {
    if (row.appointment) return <AppointmentRow appointment={row.appointment} isTimeOnly={row.isTimeOnly} />;
    if (row.milestone) return <MilestoneRow milestone={row.milestone} subtitle={row.subtitle} />;
    if (row.orphanedNote) return <OrphanedNoteRow orphanedNote={row.orphanedNote} />;
    return (
      <ListRow
        icon="calendar-plus"
        title={t('calendar.nothingPlanned')}
        subtitle={t('calendar.addOnThisDay')}
        onPress={addAppointment}
      />
    );
  }

  return (
    <ListScreen
      isTab
      initialItemCount={6}
      data={flattenSections(sections)}
      renderItem={({ item }) => <SectionListItem item={item} renderRow={renderRow} />}
      getItemType={getSectionItemType}
      ListFooterComponent={<View style={styles.clearance} />}
      overlay={<FloatingAddButton label={t('calendar.addAppointment')} onPress={addAppointment} />}
    >
      <TabTitle
        title={t('calendar.title')}
        action={
          <Button
            variant="pill"
            icon="repeat"
            label={t('calendar.addSeries')}
            onPress={() => navigation.navigate('SeriesForm', { date: selectedDate })}
          />
        }
      />
      <MonthCard
        month={month}
        selectedDate={selectedDate}
        onMonthChange={changeMonth}
        onDatePress={(date) => setSelectedDate(date === selectedDate ? null : date)}
      />
      {!hasAppointments && !selectedDate && (
        <Card hasPadding={false}>
          <EmptyState
            spot="appointments"
            title={t('calendar.empty.title')}
            message={t('calendar.empty.message')}
          />
        </Card>
      )}
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  clearance: { height: FLOATING_BUTTON_CLEARANCE },
});
