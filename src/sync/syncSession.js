import { summarizeChanges } from '../domain/syncMerge';
import { setUpConnection } from './connectionSetup';
import { createExchange } from './exchange';
import { createMessageChannel } from './messageChannel';
import { createSessionControl } from './sessionControl';
import { getErrorReason, PEER_REASON_BY_REASON, SYNC_ERROR } from './syncError';
import { SYNC_STATUS } from './syncStatus';

/** A completed sync stays a success when the connection ends for one of these reasons. */
const DISCONNECT_REASONS = [
  SYNC_ERROR.partnerLeft,
  SYNC_ERROR.linkDropped,
  SYNC_ERROR.silenceTimeout,
  SYNC_ERROR.bluetoothOff,
];

/**
 * Creates one attempt to sync. To try again, stop it and create another with the same `transport`.
 *
 * Options: `role` ('host' or 'joiner'); the services `transport`, `database`, `secureStorage`, `random` and
 * `clock`; `onStateChange(state)`; `onRecordsApplied()`, called after each commit of received records.
 *
 * State (immutable; starts as INITIAL_SYNC_STATE of sessionControl.js):
 * - `status`: a SYNC_STATUS. `errorReason`: a SYNC_ERROR if the status is `failed`.
 * - `isConnected`: false in status `synced` once the other phone has left.
 * - `peers`: the joiner's found phones, `{ id, name }`. `name` is usually null on a real phone.
 * - `code`: six digits, while the users compare them.
 * - `progress`: `{ completedCount, totalCount }` records in both directions. The total can grow.
 * - `changes`: `{ kind, id, oldRecord, newRecord }` for what this session changed on this phone, the due date
 *   first, also after a failure. `oldRecord` is null for a new record; src/domain/syncRecord.js lists the
 *   fields. A deleted appointment's title is in `oldRecord`. A task id can be unknown to this app version.
 * - `skippedCount`: records that either phone could not accept.
 *
 * Methods. An answer has no effect outside its status:
 * - `start()`, `stop()`, `getState()`. `stop` keeps a `synced` or `failed` status.
 * - `selectPeer(peer)` in status `searching`, with an element of `peers`.
 * - `confirmReplacePartner()`, `rejectReplacePartner()` in status `confirmingReplace`. The question also
 *   appears when the same partner reinstalled or unpaired. Rejecting fails both phones with `otherPartner`.
 * - `confirmCode()`, `rejectCode()` in status `comparingCode`. Rejecting fails both with `wrongCode`.
 * - `notifyLocalChange()` after a local write. It does nothing if no shared record changed.
 *
 * Outside a session: `getSyncPeer` (src/database/syncPeerRepository.js) has the last sync time;
 * `deletePairing` and `deleteOrphanedPairingKey` are in pairingStore.js.
 */
export function createSyncSession({ onStateChange, onRecordsApplied, ...options }) {
  const control = createSessionControl({ onStateChange, onError: handleError });
  const appliedChanges = [];
  let channel = null;
  let exchange = null;

  function finishSession(reason, finalState) {
    if (control.isFinished()) return;
    const peerReason = PEER_REASON_BY_REASON[reason];
    if (peerReason) channel?.send({ type: 'abort', reason: peerReason });
    channel?.close();

    const keepsResult =
      control.getState().status === SYNC_STATUS.synced && DISCONNECT_REASONS.includes(reason);
    control.finish(keepsResult ? {} : finalState);
  }

  function failSession(reason) {
    finishSession(reason, { status: SYNC_STATUS.failed, errorReason: reason });
  }

  function handleError(error) {
    failSession(getErrorReason(error));
  }

  function handleChanges(changes) {
    appliedChanges.push(...changes);
    control.updateState({ changes: summarizeChanges(appliedChanges) });
    onRecordsApplied();
  }

  async function runSession() {
    channel = createMessageChannel({ transport: options.transport, onError: handleError });
    control.updateState({ status: SYNC_STATUS.starting });
    await setUpConnection({ ...options, channel, control });
    if (control.isFinished()) return;

    exchange = createExchange({
      ...options,
      channel,
      onProgress: (progress) => control.updateState({ status: SYNC_STATUS.syncing, code: null, progress }),
      onChanges: handleChanges,
      onSynced: ({ skippedCount }) => control.updateState({ status: SYNC_STATUS.synced, skippedCount }),
    });
    exchange.start();
  }

  const hasStatus = (status) => control.getState().status === status;

  return {
    getState: control.getState,
    selectPeer: (peer) => control.submitAnswer(SYNC_STATUS.searching, peer),
    confirmReplacePartner: () => control.submitAnswer(SYNC_STATUS.confirmingReplace),
    confirmCode: () => control.submitAnswer(SYNC_STATUS.comparingCode),
    stop: () => finishSession(SYNC_ERROR.partnerLeft, { status: SYNC_STATUS.stopped }),

    start() {
      if (hasStatus(SYNC_STATUS.idle)) runSession().catch(handleError);
    },

    rejectReplacePartner() {
      if (hasStatus(SYNC_STATUS.confirmingReplace)) failSession(SYNC_ERROR.otherPartner);
    },

    rejectCode() {
      if (hasStatus(SYNC_STATUS.comparingCode)) failSession(SYNC_ERROR.wrongCode);
    },

    notifyLocalChange() {
      try {
        if (!control.isFinished()) exchange?.sendLocalChanges();
      } catch (error) {
        handleError(error);
      }
    },
  };
}
