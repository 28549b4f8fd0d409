import { getSyncPeer, updateSyncPeer } from '../database/syncPeerRepository';
import { countRecordsAfter, listEntriesAfter } from '../database/syncRepository';
import { encodeRecord } from '../domain/syncRecord';
import { BATCH_SIZE } from './messages';
import { createSyncError, SYNC_ERROR } from './syncError';

// The second batch keeps the link busy while the peer commits the first.
const MAX_PENDING_BATCH_COUNT = 2;

/** Sends the records after the peer's `lastSeq` in batches, and advances `lastSeq` on each acknowledgement. */
export function createBatchSender({ channel, database }) {
  const pendingBatches = [];
  let sentSeq = getSyncPeer(database).lastSeq;
  let batchCount = 0;
  let acknowledgedCount = 0;

  const countUnsentRecords = () => countRecordsAfter(database, sentSeq);

  return {
    countUnsentRecords,
    getBatchCount: () => batchCount,
    isIdle: () => pendingBatches.length === 0,

    getProgress() {
      const pendingCount = pendingBatches.reduce((sum, batch) => sum + batch.records.length, 0);
      return { acknowledgedCount, remainingCount: pendingCount + countUnsentRecords() };
    },

    sendBatches() {
      while (pendingBatches.length < MAX_PENDING_BATCH_COUNT) {
        const entries = listEntriesAfter(database, sentSeq, BATCH_SIZE);
        if (entries.length === 0) return;

        sentSeq = entries[entries.length - 1].seq;
        const batch = { seq: sentSeq, records: entries.map((entry) => encodeRecord(entry.record)) };
        pendingBatches.push(batch);
        batchCount += 1;
        channel.send({ type: 'batch', ...batch, remainingCount: countUnsentRecords() });
      }
    },

    acknowledgeBatch(seq) {
      const batch = pendingBatches.shift();
      if (batch?.seq !== seq) throw createSyncError(SYNC_ERROR.invalidFrame, `seq ${seq} is not pending`);
      updateSyncPeer(database, { lastSeq: seq });
      acknowledgedCount += batch.records.length;
    },
  };
}
