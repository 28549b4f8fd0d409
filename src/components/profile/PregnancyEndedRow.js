import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useHasPregnancyEnded } from '../../store/profileStore';
import { ListRow } from '../ListRow';

export function PregnancyEndedRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasPregnancyEnded = useHasPregnancyEnded();

  return (
    <ListRow
      icon="flower-outline"
      tone="violet"
      title={t('settings.ended.title')}
      subtitle={hasPregnancyEnded ? t('settings.ended.activeSubtitle') : t('settings.ended.subtitle')}
      onPress={() => navigation.navigate('PregnancyEnded')}
    />
  );
}
