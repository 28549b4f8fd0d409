import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { APPOINTMENT_APPEARANCES } from '../../constants/appearances';
import { toDateString, toTimeString } from '../../domain/calendarDate';
import { joinLabels } from '../../i18n/formats';
import { ListRow } from '../ListRow';
import { useDayLabel } from '../useDayLabel';

/** An appointment that opens its detail screen. It takes the props of `ListRow`. */
export function AppointmentRow({ appointment, ...rowProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getDayLabel = useDayLabel();
  const { id, type, title, startAt, location } = appointment;
  const dayAndTime = t('common.dayAndTime', {
    day: getDayLabel(toDateString(startAt)),
    time: toTimeString(startAt),
  });

  return (
    <ListRow
      {...APPOINTMENT_APPEARANCES[type]}
      title={title}
      subtitle={joinLabels(dayAndTime, location)}
      onPress={() => navigation.navigate('Appointment', { id })}
      {...rowProps}
    />
  );
}
