import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DisclaimerFootnote } from '../../../components/content/DisclaimerFootnote';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { getSectionItemType, SectionListItem } from '../../../components/SectionListItem';
import { useSearch } from '../../../store/useSearch';
import { useRecords } from '../../../store/contentHooks';
import { GroupFilter } from '../GroupFilter';
import { flattenResults } from '../search/flattenResults';
import { NoResults } from '../search/NoResults';
import { SearchableListScreen } from '../search/SearchableListScreen';
import { SectionIntro } from '../SectionIntro';
import { useRecordGroups } from '../useRecordGroups';
import { FoodRow } from './FoodRow';

/** `row` is a search result with a `record`, or the food itself. */
const renderFood = (row) => <FoodRow food={row.record ?? row} />;

export function FoodsScreen({ navigation }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const results = useSearch(query, 'food');
  const { items, filterProps } = useRecordGroups({
    records: useRecords('foods'),
    field: 'category',
    titleKeyPrefix: 'learn.foods.categories',
  });

  // A query searches all categories, so that the selected one cannot hide a warning.
  return (
    <SearchableListScreen
      title={t('learn.sections.food.title')}
      query={query}
      onChangeQuery={setQuery}
      initialItemCount={6}
      data={results ? flattenResults(results, t) : items}
      getItemType={getSectionItemType}
      renderItem={({ item }) => <SectionListItem item={item} renderRow={renderFood} />}
      ListEmptyComponent={<NoResults query={query} message={t('learn.foods.noResultsMessage')} isFiltered />}
      ListFooterComponent={<DisclaimerFootnote />}
    >
      {!results && (
        <>
          <SectionIntro section="food" />
          <RowGroup>
            <ListRow
              icon="book-open-variant"
              tone="green"
              title={t('learn.foods.articlesTitle')}
              subtitle={t('learn.foods.articlesSubtitle')}
              onPress={() => navigation.navigate('ArticleList', { section: 'food' })}
            />
          </RowGroup>
          <GroupFilter label={t('learn.foods.categoryLabel')} {...filterProps} />
        </>
      )}
    </SearchableListScreen>
  );
}
