import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Footnote } from '../../components/Footnote';
import { useServices } from '../../context/ServicesContext';
import { SYNC_ERROR } from '../../sync/syncError';
import { ChangeList } from './ChangeList';
import { SyncStep } from './SyncStep';
import { useVisibleChanges } from './useVisibleChanges';

/** Returns the function that opens the settings page which resolves `reason`, or undefined if none does. */
function useOpenSettings(reason) {
  const { linkOpener, systemSettings } = useServices();

  return {
    [SYNC_ERROR.bluetoothOff]: systemSettings.openBluetoothSettings,
    [SYNC_ERROR.bluetoothDenied]: linkOpener.openAppSettings,
    [SYNC_ERROR.locationOff]: systemSettings.openLocationSettings,
    [SYNC_ERROR.locationDenied]: linkOpener.openAppSettings,
  }[reason];
}

function RecoveryButtons({ reason, role, onStart }) {
  const { t } = useTranslation();
  const openSettings = useOpenSettings(reason);

  if (reason === SYNC_ERROR.hostingFailed) {
    return <Button label={t('sync.joinInstead')} onPress={() => onStart('joiner')} />;
  }
  return (
    <>
      {openSettings && (
        <Button icon="cog-outline" label={t('common.openSettings')} onPress={() => openSettings()} />
      )}
      <Button
        variant={openSettings ? 'surface' : 'primary'}
        label={t('common.tryAgain')}
        onPress={() => onStart(role)}
      />
    </>
  );
}

/** `reason` names the texts in `sync.errors`. `changes` were applied before the failure and are kept. */
export function ErrorStep({ reason, role, changes, onStart, onCancel }) {
  const { t } = useTranslation();
  const { changesByKind, hasChanges } = useVisibleChanges(changes);
  const isRecoverable = reason !== SYNC_ERROR.bluetoothUnsupported;

  return (
    <SyncStep
      spot="syncError"
      title={t(`sync.errors.${reason}.title`)}
      message={t(`sync.errors.${reason}.message`)}
      actions={
        isRecoverable ? (
          <RecoveryButtons reason={reason} role={role} onStart={onStart} />
        ) : (
          <Button label={t('common.close')} onPress={onCancel} />
        )
      }
      onCancel={isRecoverable ? onCancel : undefined}
    >
      {hasChanges && <Footnote icon="check">{t('sync.result.keptChanges')}</Footnote>}
      <ChangeList changesByKind={changesByKind} />
    </SyncStep>
  );
}
