import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';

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
