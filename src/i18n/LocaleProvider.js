import { createContext, useContext, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { isRightToLeftLanguage, LANGUAGES } from '../constants/languages';
import { createI18n } from './createI18n';
import { createFormats } from './formats';

const LocaleContext = createContext(null);

/** `minHyphenatedLength` makes `AppText` add soft hyphens to German words of that many letters. */
export function LocaleProvider({ language, minHyphenatedLength = null, children }) {
  const i18n = useMemo(() => createI18n(language), [language]);
  const locale = useMemo(() => {
    const isRightToLeft = isRightToLeftLanguage(language);
    return {
      language,
      script: LANGUAGES[language].script,
      isRightToLeft,
      direction: isRightToLeft ? 'rtl' : 'ltr',
      minHyphenatedLength,
      ...createFormats(language),
    };
  }, [language, minHyphenatedLength]);

  return (
    <I18nextProvider i18n={i18n}>
      <LocaleContext value={locale}>{children}</LocaleContext>
    </I18nextProvider>
  );
}

/** Returns `{ language, script, isRightToLeft, direction, minHyphenatedLength }` and the formatters of formats.js. */
export function useLocale() {
  return useContext(LocaleContext);
}
