// Hermes has no Intl.PluralRules, and i18next would then apply English plural rules to Arabic.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { STRING_LOADERS } from './stringLoaders';

/** Returns an initialized i18next instance that holds only `language`. Keys start with their file's name. */
export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: false,
    initAsync: false,
    resources: { [language]: { translation: STRING_LOADERS[language]() } },
    interpolation: { escapeValue: false },
  });
  return i18n;
}
