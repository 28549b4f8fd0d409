import { mergeRecords } from '../database/syncRepository';
import { decodeRecord } from '../domain/syncRecord';

/** Commits the valid records of each received batch and counts the invalid ones. */
export function createBatchReceiver(database) {
  // A set, because a full resend delivers an invalid record a second time.
  const skippedRecords = new Set();
  let batchCount = 0;
  let receivedCount = 0;

  return {
    getBatchCount: () => batchCount,
    getReceivedCount: () => receivedCount,
    getSkippedCount: () => skippedRecords.size,

    /** Returns the changes that `encodedRecords` made. */
    applyBatch(encodedRecords) {
      const records = [];
      for (const values of encodedRecords) {
        const record = decodeRecord(values);
        if (record) records.push(record);
        else skippedRecords.add(JSON.stringify(values));
      }
      const changes = mergeRecords(database, records);
      batchCount += 1;
      receivedCount += encodedRecords.length;
      return changes;
    },
  };
}
