import { useTranslation } from 'react-i18next';
import { LANGUAGE_CODES, LANGUAGES } from '../../constants/languages';
import { RadioRow } from '../RadioRow';
import { RowGroup } from '../RowGroup';

/** The six languages, each under its own name. */
export function LanguageOptions({ value, onChange }) {
  const { t } = useTranslation();

  return (
    <RowGroup role="radiogroup" aria-label={t('settings.language')}>
      {LANGUAGE_CODES.map((language) => (
        <RadioRow
          key={language}
          title={LANGUAGES[language].name}
          accessibilityLanguage={language}
          isSelected={language === value}
          onPress={() => onChange(language)}
        />
      ))}
    </RowGroup>
  );
}
