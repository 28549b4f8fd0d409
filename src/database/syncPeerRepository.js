import { deleteRow, updateRow, upsertRow } from './rowWriters';
import { markAllRecordsChanged } from './syncRepository';

const PEER_ROW_ID = 1;

/** Returns `{ peerDeviceId, pairedAt, lastSyncAt, lastSeq }`, or null if this phone is not paired. */
export function getSyncPeer(database) {
  return database.getFirst('SELECT peerDeviceId, pairedAt, lastSyncAt, lastSeq FROM syncPeer');
}

/** Stores a new pairing. The new peer has none of this phone's records, so all of them count as changed. */
export function insertSyncPeer(database, peerDeviceId, now) {
  const peer = { id: PEER_ROW_ID, peerDeviceId, pairedAt: now.toISOString(), lastSyncAt: null, lastSeq: 0 };
  database.runInTransaction(() => {
    upsertRow(database, 'syncPeer', peer);
    markAllRecordsChanged(database);
  });
}

/** Writes `lastSeq`, `lastSyncAt` or both. */
export function updateSyncPeer(database, changes) {
  updateRow(database, 'syncPeer', PEER_ROW_ID, changes);
}

export function deleteSyncPeer(database) {
  deleteRow(database, 'syncPeer', PEER_ROW_ID);
}
