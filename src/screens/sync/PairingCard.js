import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { useSyncPeerStore } from '../../store/syncPeerStore';
import { useSyncSessionStore } from '../../store/syncSessionStore';
import { useTryWrite } from '../../store/useTryWrite';
import { useLogLabels } from '../me/useLogLabels';

/** The last sync time and the unpair button. It renders nothing on a phone without a partner. */
export function PairingCard() {
  const { t } = useTranslation();
  const { getInstantLabel } = useLogLabels();
  const tryWrite = useTryWrite();
  const peer = useSyncPeerStore((state) => state.peer);
  const deletePairing = useSyncPeerStore((state) => state.deletePairing);
  const resetSession = useSyncSessionStore((state) => state.resetSession);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  if (!peer) return null;

  function unpairPhone() {
    resetSession();
    tryWrite(deletePairing, { message: t('sync.pairing.unpaired') });
  }

  const lastSyncLabel = peer.lastSyncAt
    ? t('me.sync.lastSync', { dayAndTime: getInstantLabel(peer.lastSyncAt) })
    : t('me.sync.neverSynced');

  return (
    <>
      <RowGroup>
        <ListRow
          icon="cellphone-link"
          tone="green"
          title={t('sync.pairing.title')}
          subtitle={lastSyncLabel}
        />
        <Button
          variant="text"
          tone="coral"
          icon="link-variant-off"
          label={t('sync.pairing.unpair')}
          onPress={() => setIsDialogOpen(true)}
        />
      </RowGroup>
      {isDialogOpen && (
        <ConfirmDialog
          title={t('sync.pairing.unpairTitle')}
          message={t('sync.pairing.unpairMessage')}
          actions={[{ label: t('sync.pairing.unpair'), onPress: unpairPhone }]}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
