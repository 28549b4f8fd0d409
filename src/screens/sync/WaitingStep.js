import { useTranslation } from 'react-i18next';
import { PairingCode } from './PairingCode';
import { SyncStep } from './SyncStep';
import { WaitingNote } from './WaitingNote';

/** `stage` names the texts in `sync.waiting`. A confirmed `code` stays visible for the partner to compare. */
export function WaitingStep({ stage, code, onCancel }) {
  const { t } = useTranslation();

  return (
    <SyncStep
      spot="sync"
      picture={code ? <PairingCode code={code} /> : undefined}
      title={t(`sync.waiting.${stage}.title`)}
      message={t(`sync.waiting.${stage}.message`)}
      onCancel={onCancel}
    >
      <WaitingNote />
    </SyncStep>
  );
}
