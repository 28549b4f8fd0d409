import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { SyncStep } from './SyncStep';

export function ReplaceStep({ onConfirm, onReject }) {
  const { t } = useTranslation();

  return (
    <SyncStep
      spot="sync"
      title={t('sync.replace.title')}
      message={t('sync.replace.message')}
      actions={
        <>
          <Button tone="coral" label={t('sync.replace.confirm')} onPress={onConfirm} />
          <Button variant="text" label={t('sync.replace.reject')} onPress={onReject} />
        </>
      }
    />
  );
}
