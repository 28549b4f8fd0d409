import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../store/profileStore';
import { Button } from '../Button';
import { Card } from '../Card';
import { EmptyState } from '../EmptyState';

/** Asks for the due date. A partner can also take it from the first sync. */
export function NoDateCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useProfile();

  return (
    <Card hasPadding={false}>
      <EmptyState
        spot="nest"
        title={t('home.noDate.title')}
        message={t('home.noDate.message')}
        actionLabel={t('home.noDate.action')}
        onAction={() => navigation.navigate('DueDateSettings')}
      >
        {role === 'partner' && (
          <Button
            variant="text"
            icon="cellphone-link"
            label={t('home.noDate.sync')}
            onPress={() => navigation.navigate('Sync')}
          />
        )}
      </EmptyState>
    </Card>
  );
}
