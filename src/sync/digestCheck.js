import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { listRecords, markAllRecordsChanged } from '../database/syncRepository';
import { encodeRecord } from '../domain/syncRecord';
import { createSyncError, SYNC_ERROR } from './syncError';

function getDigest(database) {
  return bytesToHex(sha256(utf8ToBytes(JSON.stringify(listRecords(database).map(encodeRecord)))));
}

/** Verifies that both phones hold the same records. A mismatch causes one full resend per connection. */
export function createDigestCheck({ channel, database, sender, receiver }) {
  let hasResent = false;
  let lastSentState = null;

  return {
    /** Sends the digest unless the peer already has one for the current state of the exchange. */
    sendDigest() {
      const receivedBatchCount = receiver.getBatchCount();
      const state = [sender.getBatchCount(), receivedBatchCount, hasResent].join();
      if (state === lastSentState) return;

      lastSentState = state;
      const skippedCount = receiver.getSkippedCount();
      channel.send({
        type: 'digest',
        digest: getDigest(database),
        receivedBatchCount,
        skippedCount,
        hasResent,
      });
    },

    /** Returns `{ skippedCount }` if the peer's digest `message` completes the sync, otherwise null. */
    compareDigest(message) {
      const isOutdated =
        message.receivedBatchCount !== sender.getBatchCount() || sender.countUnsentRecords() > 0;
      if (isOutdated) return null;
      if (message.digest === getDigest(database)) return { skippedCount: 0 };

      if (!hasResent) {
        hasResent = true;
        database.runInTransaction(() => markAllRecordsChanged(database));
        return null;
      }
      if (!message.hasResent) return null;

      const skippedCount = message.skippedCount + receiver.getSkippedCount();
      if (skippedCount === 0) throw createSyncError(SYNC_ERROR.digestMismatch);
      return { skippedCount };
    },
  };
}
