import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '../../components/ChoiceChips';
import { EmptyState } from '../../components/EmptyState';
import { ListScreen } from '../../components/ListScreen';
import { GroupedRow } from '../../components/RowGroup';
import { useBookmarkedRecords } from '../../store/useBookmarkedRecords';
import { BookmarkRow } from './BookmarkRow';

const BOOKMARK_TYPES = ['article', 'task', 'term', 'week'];

export function BookmarksScreen({ navigation }) {
  const { t } = useTranslation();
  const bookmarks = useBookmarkedRecords();
  const [selectedType, setSelectedType] = useState(null);

  const usedTypes = BOOKMARK_TYPES.filter((type) => bookmarks.some(({ targetType }) => targetType === type));
  // Removing the last bookmark of the selected type shows all types again.
  const activeType = usedTypes.includes(selectedType) ? selectedType : null;
  const visibleBookmarks = bookmarks.filter(({ targetType }) => !activeType || targetType === activeType);

  return (
    <ListScreen
      title={t('learn.bookmarks.title')}
      initialItemCount={9}
      data={visibleBookmarks}
      renderItem={({ item }) => (
        <GroupedRow isFirst={item === visibleBookmarks[0]} isLast={item === visibleBookmarks.at(-1)}>
          <BookmarkRow bookmark={item} />
        </GroupedRow>
      )}
    >
      {bookmarks.length === 0 ? (
        <EmptyState
          spot="bookmarks"
          title={t('learn.bookmarks.emptyTitle')}
          message={t('learn.bookmarks.emptyMessage')}
          actionLabel={t('learn.bookmarks.emptyAction')}
          onAction={() => navigation.popTo('Tabs', { screen: 'Learn' })}
        />
      ) : (
        <ChoiceChips
          label={t('learn.bookmarks.typeLabel')}
          options={[
            { value: null, label: t('learn.all') },
            ...usedTypes.map((type) => ({ value: type, label: t(`learn.bookmarks.types.${type}`) })),
          ]}
          value={activeType}
          onChange={setSelectedType}
        />
      )}
    </ListScreen>
  );
}
