import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { PairingCode } from './PairingCode';
import { SyncStep } from './SyncStep';

export function CodeStep({ code, onConfirm, onReject }) {
  const { t } = useTranslation();

  return (
    <SyncStep
      picture={<PairingCode code={code} />}
      title={t('sync.code.title')}
      message={t('sync.code.message')}
      actions={
        <>
          <Button icon="check" label={t('sync.code.confirm')} onPress={onConfirm} />
          <Button variant="text" tone="coral" label={t('sync.code.reject')} onPress={onReject} />
        </>
      }
    />
  );
}
