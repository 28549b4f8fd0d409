import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SyncStep } from './SyncStep';
import { WaitingNote } from './WaitingNote';

/** The joiner's search. `peers` only grows, so the number of a phone without a name is stable. */
export function SearchStep({ peers, onSelect, onCancel }) {
  const { t } = useTranslation();
  const hasPeers = peers.length > 0;

  return (
    <SyncStep
      spot="sync"
      title={hasPeers ? t('sync.search.foundTitle') : t('sync.search.title')}
      message={hasPeers ? t('sync.search.foundMessage') : t('sync.search.message')}
      onCancel={onCancel}
    >
      {hasPeers ? (
        <RowGroup>
          {peers.map((peer, index) => (
            <ListRow
              key={peer.id}
              icon="cellphone"
              title={peer.name ?? t('sync.search.unnamedPhone', { number: index + 1 })}
              subtitle={t('sync.search.connect')}
              onPress={() => onSelect(peer)}
            />
          ))}
        </RowGroup>
      ) : (
        <WaitingNote />
      )}
    </SyncStep>
  );
}
