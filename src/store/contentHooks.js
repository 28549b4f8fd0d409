import { getRecord, getRecords } from '../data/content';
import { useLocale } from '../i18n/LocaleProvider';

/** Returns all records of a bundled collection in the current language. */
export function useRecords(collection) {
  return getRecords(collection, useLocale().language);
}

export function useRecord(collection, id) {
  return getRecord(collection, id, useLocale().language);
}

export function useRecordsById(collection, ids) {
  const { language } = useLocale();
  return ids.map((id) => getRecord(collection, id, language));
}
