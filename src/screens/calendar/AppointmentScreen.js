import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { ContentTitle } from '../../components/content/ContentTitle';
import { DateTile } from '../../components/DateTile';
import { DeleteButton } from '../../components/DeleteButton';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { APPOINTMENT_APPEARANCES } from '../../constants/appearances';
import { toDateString, toTimeString } from '../../domain/calendarDate';
import { getVisibleGestationalAge } from '../../domain/pregnancyStage';
import { formatGestationalAge } from '../../i18n/formats';
import { useLocale } from '../../i18n/LocaleProvider';
import { useAppointment } from '../../store/appointmentStore';
import { useRecord } from '../../store/contentHooks';
import { useProfile } from '../../store/profileStore';
import { DeleteAppointmentDialog } from './DeleteAppointmentDialog';
import { PreparationGuide } from './PreparationGuide';

function AppointmentDetails({ appointment: { type, title, startAt, location, privateNote, seriesId } }) {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const profile = useProfile();
  const guide = useRecord('appointmentGuides', type);
  const { icon, tone } = APPOINTMENT_APPEARANCES[type];
  const date = toDateString(startAt);
  const age = getVisibleGestationalAge(profile, date);

  return (
    <>
      <ContentTitle
        title={title}
        termId={guide.termId}
        chips={
          <>
            <Chip icon={icon} tone={tone} label={t(`calendar.types.${type}`)} />
            {age && <Chip tone={tone} label={formatGestationalAge(age)} />}
            {seriesId && <Chip icon="repeat" label={t('calendar.series.member')} />}
          </>
        }
      />
      <RowGroup>
        <ListRow picture={<DateTile date={date} tone={tone} />} title={formatDate(date, 'fullWeekdayDate')}>
          <AppText>{toTimeString(startAt)}</AppText>
        </ListRow>
        {location !== '' && <ListRow icon="map-marker-outline" tone="grey" title={location} />}
      </RowGroup>
      {privateNote !== '' && (
        <Card tone="amber" title={t('calendar.privateNote')}>
          <AppText selectable>{privateNote}</AppText>
        </Card>
      )}
      {!profile.hasPregnancyEnded && <PreparationGuide guide={guide} tone={tone} />}
    </>
  );
}

export function AppointmentScreen({ navigation, route }) {
  const { t } = useTranslation();
  const appointment = useAppointment(route.params.id);
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);
  // The screen is still visible for a moment after its appointment is deleted.
  if (!appointment) return <Screen title={t('calendar.appointment')} />;

  return (
    <Screen
      title={t('calendar.appointment')}
      headerAction={<DeleteButton onPress={() => setIsDeleteDialogOpen(true)} />}
      footer={
        <Button
          icon="pencil-outline"
          label={t('calendar.editAppointment')}
          onPress={() => navigation.navigate('AppointmentForm', { id: appointment.id })}
        />
      }
    >
      <AppointmentDetails appointment={appointment} />
      {isDeleteDialogOpen && (
        <DeleteAppointmentDialog appointment={appointment} onClose={() => setIsDeleteDialogOpen(false)} />
      )}
    </Screen>
  );
}
