import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../store/profileStore';
import { Button } from '../Button';
import { Card } from '../Card';
import { EmptyState } from '../EmptyState';

/** Asks for the due date. For a partner, the main action is to take it from the mother's phone. */
export function NoDateCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPartner = useProfile().role === 'partner';
  const openDueDateSettings = () => navigation.navigate('DueDateSettings');
  const mainActionProps = isPartner
    ? {
        actionLabel: t('home.noDate.sync'),
        actionIcon: 'cellphone-link',
        onAction: () => navigation.navigate('Sync'),
      }
    : { actionLabel: t('home.noDate.action'), onAction: openDueDateSettings };

  return (
    <Card hasPadding={false}>
      <EmptyState
        spot="nest"
        title={t('home.noDate.title')}
        message={t('home.noDate.message')}
        {...mainActionProps}
      >
        {isPartner && <Button variant="text" label={t('home.noDate.action')} onPress={openDueDateSettings} />}
      </EmptyState>
    </Card>
  );
}
