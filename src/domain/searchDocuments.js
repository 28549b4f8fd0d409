import { getBlockTexts, removeMarkup } from './contentText';

/** Per content type, the fields to search. `getGerman()` returns the same record in German. */
const FIELD_SELECTORS = {
  term: (term) => ({
    names: [term.germanTerm, term.translation, term.fullForm, ...(term.synonyms ?? [])],
    keywords: [term.article, term.keywords],
    texts: [term.explanation],
  }),
  food: (food) => ({
    names: [food.name, ...food.germanName.split(', ')],
    keywords: [food.keywords],
    texts: [food.reason],
  }),
  article: (article, { getGerman }) => ({
    names: [article.title],
    keywords: [getGerman().title],
    texts: [article.summary, getGerman().summary, ...getBlockTexts(article.blocks)],
  }),
  task: (task, { getGerman, getGermanTerm }) => ({
    names: [task.title],
    keywords: [getGerman().title, getGermanTerm(task.termId)],
    texts: [task.why, ...task.steps, task.office, task.cost, ...getBlockTexts(task.blocks)],
  }),
  phrase: (phrase) => ({ names: [], keywords: [phrase.german, phrase.translation] }),
  week: (week, { getGerman, getWeekLabel }) => ({
    names: [week.headline, week.sizeItem],
    keywords: [getWeekLabel(week.week), `SSW Woche ${week.week}`, getGerman().headline],
    texts: [week.baby, week.mother, week.partner, week.germany],
  }),
};

/**
 * Returns the document of `record` for `createSearchIndex`. `lookups` is
 * `{ getGerman(), getGermanTerm(termId), getWeekLabel(week) }`.
 */
export function createSearchDocument(type, record, lookups) {
  const { texts = [], ...fields } = FIELD_SELECTORS[type](record, lookups);
  return {
    type,
    record,
    ...fields,
    texts: texts.map((markup) => removeMarkup(markup, lookups.getGermanTerm)),
  };
}
