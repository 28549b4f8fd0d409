import { useTranslation } from 'react-i18next';
import { Footnote } from '../../components/Footnote';
import { LanguageOptions } from '../../components/profile/LanguageOptions';
import { Screen } from '../../components/Screen';
import { usePreference, usePreferencesStore } from '../../store/preferencesStore';
import { useTryWrite } from '../../store/useTryWrite';

export function LanguageSettingsScreen() {
  const { t } = useTranslation();
  const tryWrite = useTryWrite();
  const language = usePreference('language');
  const confirmLanguage = usePreferencesStore((state) => state.confirmLanguage);

  return (
    <Screen title={t('settings.language')}>
      <LanguageOptions
        value={language}
        onChange={(nextLanguage) => tryWrite(() => confirmLanguage(nextLanguage))}
      />
      <Footnote>{t('settings.languageNote')}</Footnote>
    </Screen>
  );
}
