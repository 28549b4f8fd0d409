import { LANGUAGE_CODES } from '../constants/languages';

function getPrimarySubtag(languageTag) {
  return languageTag.split('-')[0].toLowerCase();
}

/** Returns the first of the phone's `languageTags` that the app has, or English. */
export function selectDeviceLanguage(languageTags) {
  const matches = languageTags.map((tag) =>
    LANGUAGE_CODES.find((code) => getPrimarySubtag(code) === getPrimarySubtag(tag)),
  );
  return matches.find(Boolean) ?? 'en';
}
