import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../ListRow';

export function KeyDatesRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="timeline-clock-outline"
      tone="violet"
      title={t('plan.keyDates.title')}
      subtitle={t('plan.keyDates.subtitle')}
      onPress={() => navigation.navigate('KeyDates')}
    />
  );
}

export function TailoringRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="tune-variant"
      tone="blue"
      title={t('plan.tailoring.title')}
      subtitle={t('plan.tailoring.subtitle')}
      onPress={() => navigation.navigate('Tailoring')}
    />
  );
}
