import { useSyncSession } from '../../store/useSyncSession';
import { SYNC_STATUS } from '../../sync/syncStatus';
import { CodeStep } from './CodeStep';
import { ErrorStep } from './ErrorStep';
import { ProgressStep } from './ProgressStep';
import { ReplaceStep } from './ReplaceStep';
import { ResultStep } from './ResultStep';
import { SearchStep } from './SearchStep';
import { StartStep } from './StartStep';
import { WaitingStep } from './WaitingStep';

export function SyncScreen() {
  const { role, session, sessionState, startSession, resetSession } = useSyncSession();
  const { status, peers, code, progress, changes, skippedCount, errorReason } = sessionState;

  switch (status) {
    case SYNC_STATUS.idle:
      return <StartStep onStart={startSession} />;
    case SYNC_STATUS.starting:
      return <WaitingStep stage="starting" onCancel={resetSession} />;
    case SYNC_STATUS.searching:
      if (role === 'host') return <WaitingStep stage="hosting" onCancel={resetSession} />;
      return <SearchStep peers={peers} onSelect={session.selectPeer} onCancel={resetSession} />;
    case SYNC_STATUS.connecting:
      return <WaitingStep stage="connecting" onCancel={resetSession} />;
    case SYNC_STATUS.confirmingReplace:
      return (
        <ReplaceStep onConfirm={session.confirmReplacePartner} onReject={session.rejectReplacePartner} />
      );
    case SYNC_STATUS.comparingCode:
      return <CodeStep code={code} onConfirm={session.confirmCode} onReject={session.rejectCode} />;
    case SYNC_STATUS.waitingForPartner:
      return <WaitingStep stage="partner" code={code} onCancel={resetSession} />;
    case SYNC_STATUS.syncing:
      return <ProgressStep progress={progress} onCancel={resetSession} />;
    case SYNC_STATUS.synced:
      return <ResultStep changes={changes} skippedCount={skippedCount} />;
    default:
      return (
        <ErrorStep
          reason={status === SYNC_STATUS.stopped ? 'appInBackground' : errorReason}
          role={role}
          changes={changes}
          onStart={startSession}
          onCancel={resetSession}
        />
      );
  }
}
