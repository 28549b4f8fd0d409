import { getSyncPeer } from '../database/syncPeerRepository';
import { deletePairing } from '../sync/pairingStore';
import { defineStore } from './storeRegistry';

/** `peer` is the result of `getSyncPeer`. Call `reload` after pairing or syncing. */
export const useSyncPeerStore = defineStore((set, get, { database, services: { secureStorage } }) => ({
  peer: getSyncPeer(database),

  reload: () => set({ peer: getSyncPeer(database) }),

  /** Stop a running session first. */
  deletePairing: () => deletePairing({ database, secureStorage }).finally(get().reload),
}));
