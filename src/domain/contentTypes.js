/** The collection of each type that search and bookmarks refer to, in the order of equally good search results. */
export const COLLECTIONS_BY_TYPE = {
  term: 'glossary',
  food: 'foods',
  article: 'articles',
  task: 'tasks',
  phrase: 'phrases',
  week: 'weeks',
};

export const CONTENT_TYPES = Object.keys(COLLECTIONS_BY_TYPE);

const TYPES_HIDDEN_AFTER_LOSS = ['task', 'week'];

export function isContentTypeVisible(type, hasPregnancyEnded) {
  return CONTENT_TYPES.includes(type) && !(hasPregnancyEnded && TYPES_HIDDEN_AFTER_LOSS.includes(type));
}
