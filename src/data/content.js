import amounts from './amounts.json';
import { CONTENT_LOADERS } from './contentLoaders';

const loadedCollections = new Map();

function loadCollection(collection, language) {
  const cacheKey = `${collection}/${language}`;
  if (!loadedCollections.has(cacheKey)) {
    const texts = CONTENT_LOADERS[collection][language]();
    const records = CONTENT_LOADERS[collection].index().map((record) => ({ ...record, ...texts[record.id] }));
    loadedCollections.set(cacheKey, {
      records,
      recordsById: new Map(records.map((record) => [record.id, record])),
    });
  }
  return loadedCollections.get(cacheKey);
}

/** Returns a collection's records, each merged with its text in `language`. The array is stable. */
export function getRecords(collection, language) {
  return loadCollection(collection, language).records;
}

/** Returns one record with its text in `language`, or undefined for an unknown `id`. */
export function getRecord(collection, id, language) {
  return loadCollection(collection, language).recordsById.get(id);
}

export function getEuroAmount(amountId) {
  return amounts.euros[amountId].value;
}
