import { useCallback, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { getSearchIndex } from '../data/searchIndexes';
import { CONTENT_TYPES, isContentTypeVisible } from '../domain/contentTypes';
import { searchIndex } from '../domain/search';
import { useLocale } from '../i18n/LocaleProvider';
import { useHasPregnancyEnded } from './profileStore';

const INDEX_BUILD_DELAY_MS = 300;

/** Returns the results for `query` among the content of `type`, or of all types. A blank `query` returns null. */
export function useSearch(query, type) {
  const { t } = useTranslation();
  const { language } = useLocale();
  const hasPregnancyEnded = useHasPregnancyEnded();

  const getIndex = useCallback(() => {
    const types = (type ? [type] : CONTENT_TYPES).filter((candidateType) =>
      isContentTypeVisible(candidateType, hasPregnancyEnded),
    );
    return getSearchIndex(types, language, t);
  }, [type, language, t, hasPregnancyEnded]);

  // Builds the index between the screen's opening and the first keystroke.
  useEffect(() => {
    const timeoutId = setTimeout(getIndex, INDEX_BUILD_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [getIndex]);

  return useMemo(() => (query.trim() === '' ? null : searchIndex(getIndex(), query)), [query, getIndex]);
}
