import { updateSyncPeer } from '../database/syncPeerRepository';
import { createBatchReceiver } from './batchReceiver';
import { createBatchSender } from './batchSender';
import { createDigestCheck } from './digestCheck';
import { createSyncError, SYNC_ERROR } from './syncError';

/**
 * Exchanges records over an authenticated `channel` for as long as it stays open. Both roles run the same
 * code. `onSynced` is called each time the phones have verified that they hold the same records.
 */
export function createExchange({ channel, database, clock, onProgress, onChanges, onSynced }) {
  const sender = createBatchSender({ channel, database });
  const receiver = createBatchReceiver(database);
  const digestCheck = createDigestCheck({ channel, database, sender, receiver });
  let peerRemainingCount = 0;

  function reportProgress() {
    const { acknowledgedCount, remainingCount } = sender.getProgress();
    const completedCount = acknowledgedCount + receiver.getReceivedCount();
    onProgress({ completedCount, totalCount: completedCount + remainingCount + peerRemainingCount });
  }

  function continueTransfer() {
    sender.sendBatches();
    if (sender.isIdle() && peerRemainingCount === 0) digestCheck.sendDigest();
    reportProgress();
  }

  function handleBatch({ seq, records, remainingCount }) {
    const changes = receiver.applyBatch(records);
    peerRemainingCount = remainingCount;
    // A merge can supersede unsent records, so the acknowledgement carries the new count.
    channel.send({ type: 'ack', seq, remainingCount: sender.countUnsentRecords() });
    if (changes.length > 0) onChanges(changes);
    continueTransfer();
  }

  function handleAcknowledgement({ seq, remainingCount }) {
    sender.acknowledgeBatch(seq);
    peerRemainingCount = remainingCount;
    continueTransfer();
  }

  function handleDigest(message) {
    const result = digestCheck.compareDigest(message);
    if (!result) return continueTransfer();

    updateSyncPeer(database, { lastSyncAt: clock.getNow().toISOString() });
    onSynced(result);
  }

  function handleMessage(message) {
    if (message.type === 'batch') handleBatch(message);
    else if (message.type === 'ack') handleAcknowledgement(message);
    else if (message.type === 'digest') handleDigest(message);
    else throw createSyncError(SYNC_ERROR.invalidFrame, `received ${message.type} during the exchange`);
  }

  return {
    start() {
      continueTransfer();
      channel.subscribe(handleMessage);
    },

    sendLocalChanges() {
      if (sender.isIdle() && sender.countUnsentRecords() > 0) continueTransfer();
    },
  };
}
