/** The app's languages, by code. `name` is the language's own name; `speechTag` selects a speech voice. */
export const LANGUAGES = {
  en: { name: 'English', script: 'latin', speechTag: 'en-GB' },
  de: { name: 'Deutsch', script: 'latin', speechTag: 'de-DE' },
  'zh-Hans': { name: '简体中文', script: 'chinese', speechTag: 'zh-CN' },
  fr: { name: 'Français', script: 'latin', speechTag: 'fr-FR' },
  ja: { name: '日本語', script: 'japanese', speechTag: 'ja-JP' },
  ar: { name: 'العربية', script: 'arabic', speechTag: 'ar' },
};

export const LANGUAGE_CODES = Object.keys(LANGUAGES);

export function isRightToLeftLanguage(language) {
  return LANGUAGES[language].script === 'arabic';
}
