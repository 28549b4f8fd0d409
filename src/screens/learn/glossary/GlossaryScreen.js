import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { foldSearchText } from '../../../domain/textFolding';
import { useRecords } from '../../../store/contentHooks';
import { useSearch } from '../../../store/useSearch';
import { NoResults } from '../search/NoResults';
import { SearchableListScreen } from '../search/SearchableListScreen';
import { SectionIntro } from '../SectionIntro';
import { TermCard } from './TermCard';

const renderTerm = ({ item }) => <TermCard term={item} />;

function sortAlphabetically(terms) {
  return terms
    .map((term) => ({ term, sortKey: foldSearchText(term.germanTerm) }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ term }) => term);
}

export function GlossaryScreen() {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const results = useSearch(query, 'term');
  const terms = useRecords('glossary');
  const sortedTerms = useMemo(() => sortAlphabetically(terms), [terms]);

  return (
    <SearchableListScreen
      title={t('learn.sections.glossary.title')}
      query={query}
      onChangeQuery={setQuery}
      data={results?.map(({ record }) => record) ?? sortedTerms}
      renderItem={renderTerm}
      ListEmptyComponent={<NoResults query={query} isFiltered />}
    >
      {!results && <SectionIntro section="glossary" />}
    </SearchableListScreen>
  );
}
