import { COLLECTIONS_BY_TYPE } from '../domain/contentTypes';
import { createSearchIndex } from '../domain/search';
import { createSearchDocument } from '../domain/searchDocuments';
import { getRecord, getRecords } from './content';

const builtIndexes = new Map();

function buildIndex(type, language, t) {
  const collection = COLLECTIONS_BY_TYPE[type];
  const documents = getRecords(collection, language).map((record) =>
    createSearchDocument(type, record, {
      getGerman: () => getRecord(collection, record.id, 'de'),
      getGermanTerm: (termId) => getRecord('glossary', termId, language).germanTerm,
      getWeekLabel: (week) => t('learn.week.label', { week }),
    }),
  );
  return createSearchIndex(documents);
}

/** Returns the search index of the content `types`. Each part is built once per `language`; `t` translates into it. */
export function getSearchIndex(types, language, t) {
  return types.flatMap((type) => {
    const cacheKey = `${type}/${language}`;
    if (!builtIndexes.has(cacheKey)) builtIndexes.set(cacheKey, buildIndex(type, language, t));
    return builtIndexes.get(cacheKey);
  });
}
