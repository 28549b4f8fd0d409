// A pairing is the SyncPeer row in SQLite plus the pairing key in secure storage. The row is written last
// and deleted first, so an interruption can only leave a key without a row, which is never used.
import { PAIRING_KEY_NAME } from '../constants/storageKeys';
import { deleteSyncPeer, getSyncPeer, insertSyncPeer } from '../database/syncPeerRepository';

/** Resolves with the pairing key, or with null if this phone is not paired. */
export async function loadPairingKey({ database, secureStorage }) {
  if (!getSyncPeer(database)) return null;
  return (await secureStorage.getItem(PAIRING_KEY_NAME)) ?? null;
}

/** Replaces any existing pairing. */
export async function savePairing({ database, secureStorage, clock }, { peerDeviceId, pairingKey }) {
  deleteSyncPeer(database);
  await secureStorage.setItem(PAIRING_KEY_NAME, pairingKey);
  insertSyncPeer(database, peerDeviceId, clock.getNow());
}

/** Unpairs this phone and keeps all records. Stop a running session first. */
export async function deletePairing({ database, secureStorage }) {
  deleteSyncPeer(database);
  await secureStorage.removeItem(PAIRING_KEY_NAME);
}

/** Deletes a key that has no SyncPeer. Call it at start-up: the iOS keychain survives a reinstall. */
export async function deleteOrphanedPairingKey({ database, secureStorage }) {
  if (!getSyncPeer(database)) await secureStorage.removeItem(PAIRING_KEY_NAME);
}
