import { getSyncPeer } from '../database/syncPeerRepository';
import { defineStore } from './storeRegistry';

/** `peer` is the result of `getSyncPeer`. Call `reload` after pairing, syncing or unpairing. */
export const useSyncPeerStore = defineStore((set, get, { database }) => ({
  peer: getSyncPeer(database),

  reload: () => set({ peer: getSyncPeer(database) }),
}));
