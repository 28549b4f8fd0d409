import { flattenSections } from '../../../components/SectionListItem';

/** Returns list items for search `results`: matches in a name first, then mentions in a text. */
export function flattenResults(results, t) {
  return flattenSections([
    {
      id: 'bestMatches',
      title: t('learn.search.bestMatches'),
      rows: results.filter(({ isNameMatch }) => isNameMatch),
    },
    {
      id: 'mentions',
      title: t('learn.search.mentions'),
      rows: results.filter(({ isNameMatch }) => !isNameMatch),
    },
  ]);
}
