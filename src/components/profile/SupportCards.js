import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../Card';
import { EmptyState } from '../EmptyState';
import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';

/** Support and rights information after the pregnancy has ended. */
export function SupportCards() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <Card hasPadding={false}>
        <EmptyState spot="support" title={t('home.support.title')} message={t('home.support.message')} />
      </Card>
      <RowGroup>
        <ListRow
          icon="hand-heart-outline"
          tone="violet"
          title={t('home.support.rights.title')}
          subtitle={t('home.support.rights.subtitle')}
          onPress={() => navigation.navigate('Article', { id: 'pregnancy-loss' })}
        />
        <ListRow
          icon="phone-outline"
          tone="blue"
          title={t('home.support.talk.title')}
          subtitle={t('home.support.talk.subtitle')}
          onPress={() => navigation.navigate('Help')}
        />
      </RowGroup>
    </>
  );
}
