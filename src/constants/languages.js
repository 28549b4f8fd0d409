/** The app's languages, by code. `name` is the language's own name. */
export const LANGUAGES = {
  en: { name: 'English', script: 'latin' },
  de: { name: 'Deutsch', script: 'latin' },
  'zh-Hans': { name: '简体中文', script: 'chinese' },
  fr: { name: 'Français', script: 'latin' },
  ja: { name: '日本語', script: 'japanese' },
  ar: { name: 'العربية', script: 'arabic' },
};

export const LANGUAGE_CODES = Object.keys(LANGUAGES);

export function isRightToLeftLanguage(language) {
  return LANGUAGES[language].script === 'arabic';
}
