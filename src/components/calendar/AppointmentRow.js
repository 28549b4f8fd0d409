import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { APPOINTMENT_APPEARANCES } from '../../constants/appearances';
import { toDateString, toTimeString } from '../../domain/calendarDate';
import { ARABIC_LETTER_MARK } from '../../i18n/bidi';
import { joinLabels } from '../../i18n/formats';
import { useLocale } from '../../i18n/LocaleProvider';
import { ListRow } from '../ListRow';
import { useDayLabel } from '../useDayLabel';

/** An appointment that opens its detail screen. It takes the props of `ListRow`. `isTimeOnly` omits the day. */
export function AppointmentRow({ appointment, isTimeOnly = false, ...rowProps }) {
  const { t } = useTranslation();
  const { isRightToLeft } = useLocale();
  const navigation = useNavigation();
  const getDayLabel = useDayLabel();
  const { id, type, title, startAt, location } = appointment;
  const time = toTimeString(startAt);
  const timeLabel = isRightToLeft ? ARABIC_LETTER_MARK + time : time;
  const startLabel = isTimeOnly
    ? timeLabel
    : t('common.dayAndTime', { day: getDayLabel(toDateString(startAt)), time });

  return (
    <ListRow
      {...APPOINTMENT_APPEARANCES[type]}
      title={title}
      subtitle={joinLabels(startLabel, location)}
      onPress={() => navigation.navigate('Appointment', { id })}
      {...rowProps}
    />
  );
}
