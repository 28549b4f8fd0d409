import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';

/** Says that `query` found nothing. `isFiltered` offers to repeat it over all content. */
export function NoResults({ query, message, isFiltered = false }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View aria-live="polite">
      <EmptyState
        spot="search"
        title={t('learn.search.noResultsTitle', { query: query.trim() })}
        message={message ?? t('learn.search.noResultsMessage')}
        actionLabel={isFiltered ? t('learn.search.searchEverything') : undefined}
        actionIcon="magnify"
        onAction={() => navigation.navigate('Search', { query })}
      />
    </View>
  );
}
