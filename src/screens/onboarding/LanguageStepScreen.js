import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Footnote } from '../../components/Footnote';
import { LanguageOptions } from '../../components/profile/LanguageOptions';
import { usePreference, usePreferencesStore } from '../../store/preferencesStore';
import { useTryWrite } from '../../store/useTryWrite';
import { OnboardingStep } from './OnboardingStep';

export function LanguageStepScreen({ navigation }) {
  const { t } = useTranslation();
  const tryWrite = useTryWrite();
  const language = usePreference('language');
  const previewLanguage = usePreferencesStore((state) => state.previewLanguage);
  const confirmLanguage = usePreferencesStore((state) => state.confirmLanguage);

  async function submitLanguage() {
    if (await tryWrite(() => confirmLanguage(language))) navigation.navigate('DueDate');
  }

  return (
    <OnboardingStep
      stepNumber={1}
      spot="logo"
      title={t('onboarding.language.title')}
      message={t('onboarding.language.message')}
      footer={<Button label={t('common.continue')} onPress={submitLanguage} />}
    >
      <LanguageOptions value={language} onChange={previewLanguage} />
      <Footnote icon="shield-lock-outline">{t('onboarding.language.privacy')}</Footnote>
    </OnboardingStep>
  );
}
