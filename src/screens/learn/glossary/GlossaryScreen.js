import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../../store/contentHooks';
import { useSearch } from '../../../store/useSearch';
import { NoResults } from '../search/NoResults';
import { SearchableListScreen } from '../search/SearchableListScreen';
import { SectionIntro } from '../SectionIntro';
import { TermCard } from './TermCard';

const renderTerm = ({ item }) => <TermCard term={item} />;

/** The terms keep the order of the content, which starts with the basics. A to Z would open with "Abort". */
export function GlossaryScreen() {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const results = useSearch(query, 'term');
  const terms = useRecords('glossary');

  return (
    <SearchableListScreen
      title={t('learn.sections.glossary.title')}
      query={query}
      onChangeQuery={setQuery}
      initialItemCount={5}
      data={results?.map(({ record }) => record) ?? terms}
      renderItem={renderTerm}
      ListEmptyComponent={<NoResults query={query} isFiltered />}
    >
      {!results && <SectionIntro section="glossary" />}
    </SearchableListScreen>
  );
}
