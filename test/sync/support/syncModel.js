import { getSyncPeer } from '../../../src/database/syncPeerRepository';
import { listEntriesAfter, listRecords } from '../../../src/database/syncRepository';

const getKey = ({ kind, id }) => `${kind} ${id}`;
const indexRecords = (phone) =>
  new Map(listRecords(phone.database).map((record) => [getKey(record), record]));

/** Restates the merge order independently of the code under test. */
function isAtLeastAsNew(record, otherRecord) {
  if (record.updatedAt !== otherRecord.updatedAt) return record.updatedAt > otherRecord.updatedAt;
  return record.updatedBy <= otherRecord.updatedBy;
}

function findLostRecords(records, phone) {
  const storedRecords = indexRecords(phone);
  return records.filter((record) => {
    const storedRecord = storedRecords.get(getKey(record));
    return !storedRecord || !isAtLeastAsNew(storedRecord, record);
  });
}

function listPrivateFields({ database }) {
  return database.getAll(
    "SELECT id, privateNote, seriesId FROM appointment WHERE privateNote <> '' OR seriesId IS NOT NULL ORDER BY id",
  );
}

/** Tracks what one phone must still hold, and checks it after each sync. */
export function createPhoneModel(phone) {
  let expectedRecords = [];
  let expectedPrivateFields = [];

  function captureState() {
    expectedRecords = listRecords(phone.database);
    expectedPrivateFields = listPrivateFields(phone);
  }

  function expectNothingLost() {
    expect(findLostRecords(expectedRecords, phone)).toEqual([]);
    expect(listPrivateFields(phone)).toEqual(expectedPrivateFields);
  }

  return {
    captureState,
    expectNothingLost,

    /** Runs `edit` and checks that each record it changed has a version above the one it replaced. */
    runEdit(edit) {
      expectNothingLost();
      const oldRecords = indexRecords(phone);
      edit();
      captureState();

      const staleRecords = expectedRecords.filter((record) => {
        const oldRecord = oldRecords.get(getKey(record));
        return (
          oldRecord?.updatedAt >= record.updatedAt && JSON.stringify(oldRecord) !== JSON.stringify(record)
        );
      });
      expect(staleRecords).toEqual([]);
    },

    /** Checks that `peerPhone` holds every write up to `lastSeq`, or a newer version of it. */
    expectAcknowledgedWritesOn(peerPhone, peerDeviceId) {
      const peer = getSyncPeer(phone.database);
      if (peer?.peerDeviceId !== peerDeviceId) return;
      const entries = listEntriesAfter(phone.database, 0, Number.MAX_SAFE_INTEGER);
      const records = entries.filter(({ seq }) => seq <= peer.lastSeq).map(({ record }) => record);
      expect(findLostRecords(records, peerPhone)).toEqual([]);
    },
  };
}
