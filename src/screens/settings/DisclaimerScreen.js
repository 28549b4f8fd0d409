import { useTranslation } from 'react-i18next';
import { DisclaimerText } from '../../components/content/DisclaimerText';
import { Screen } from '../../components/Screen';

export function DisclaimerScreen() {
  const { t } = useTranslation();

  return (
    <Screen title={t('settings.disclaimer')}>
      <DisclaimerText />
    </Screen>
  );
}
