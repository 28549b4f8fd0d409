import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ChangeList } from './ChangeList';
import { PairingCard } from './PairingCard';
import { SyncStep } from './SyncStep';
import { useVisibleChanges } from './useVisibleChanges';

export function ResultStep({ changes, skippedCount }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { changesByKind, hasChanges } = useVisibleChanges(changes);

  const completeTexts = {
    title: t('sync.result.title'),
    message: hasChanges ? t('sync.result.changed') : t('sync.result.unchanged'),
  };
  const partialTexts = {
    title: t('sync.result.skippedTitle', { count: skippedCount }),
    message: t('sync.result.skippedMessage'),
  };

  return (
    <SyncStep
      spot="syncDone"
      {...(skippedCount > 0 ? partialTexts : completeTexts)}
      actions={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}
    >
      <ChangeList changesByKind={changesByKind} />
      <PairingCard />
    </SyncStep>
  );
}
