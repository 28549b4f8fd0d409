import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useRecordRowProps } from '../../../components/content/useRecordRowProps';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { SectionListItem } from '../../../components/SectionListItem';
import { useSearch } from '../../../store/useSearch';
import { FoodRow } from '../foods/FoodRow';
import { TermGrid } from '../TermGrid';
import { flattenResults } from './flattenResults';
import { NoResults } from './NoResults';
import { SearchableListScreen } from './SearchableListScreen';

const SUGGESTED_TERM_IDS = ['hebamme', 'mutterpass', 'igel', 'ssw', 'ueberweisung', 'krankenkasse'];

function ResultRow({ type, record }) {
  const { plainTitle, onPress, ...rowProps } = useRecordRowProps(type, record);

  function openResult() {
    Keyboard.dismiss();
    onPress();
  }

  return <ListRow {...rowProps} onPress={openResult} />;
}

const renderResult = ({ type, record }) =>
  type === 'food' ? <FoodRow food={record} /> : <ResultRow type={type} record={record} />;

const renderItem = ({ item }) => <SectionListItem item={item} renderRow={renderResult} />;

const getItemType = (item) => item.row?.type ?? item.type;

export function SearchScreen({ route }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState(route.params?.query ?? '');
  const results = useSearch(query);
  const items = flattenResults(results ?? [], t);

  return (
    <SearchableListScreen
      title={t('learn.search.title')}
      query={query}
      onChangeQuery={setQuery}
      autoFocus={!route.params?.query}
      data={items}
      getItemType={getItemType}
      renderItem={renderItem}
    >
      {items.length === 0 && (
        <>
          {results ? (
            <NoResults query={query} />
          ) : (
            <EmptyState
              spot="glossary"
              title={t('learn.search.startTitle')}
              message={t('learn.search.startMessage')}
            />
          )}
          <SectionHeader title={t('learn.search.suggestions')} />
          <TermGrid termIds={SUGGESTED_TERM_IDS} />
        </>
      )}
    </SearchableListScreen>
  );
}
