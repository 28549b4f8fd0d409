import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { getSearchIndex } from '../data/searchIndexes';
import { CONTENT_TYPES, isContentTypeVisible } from '../domain/contentTypes';
import { searchIndex } from '../domain/search';
import { useLocale } from '../i18n/LocaleProvider';
import { useHasPregnancyEnded } from './profileStore';

/** Returns the results for `query` among the content of `type`, or of all types. A blank `query` returns null. */
export function useSearch(query, type) {
  const { t } = useTranslation();
  const { language } = useLocale();
  const hasPregnancyEnded = useHasPregnancyEnded();

  return useMemo(() => {
    if (query.trim() === '') return null;
    const types = (type ? [type] : CONTENT_TYPES).filter((candidateType) =>
      isContentTypeVisible(candidateType, hasPregnancyEnded),
    );
    return searchIndex(getSearchIndex(types, language, t), query);
  }, [query, type, language, t, hasPregnancyEnded]);
}
