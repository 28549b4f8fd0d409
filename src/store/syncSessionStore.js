import { INITIAL_SYNC_STATE } from '../sync/sessionControl';
import { createSyncSession } from '../sync/syncSession';
import { defineStore } from './storeRegistry';

const IDLE_STATE = { role: null, session: null, sessionState: INITIAL_SYNC_STATE };

/** Holds the current attempt to sync. src/sync/syncSession.js describes `session` and `sessionState`. */
export const useSyncSessionStore = defineStore((set, get, { database, services }) => {
  const { clock, random, secureStorage } = services;
  // All sessions share one transport, which starts an attempt only after the previous one has closed.
  let transport = null;

  return {
    ...IDLE_STATE,

    startSession(role, onRecordsApplied) {
      get().session?.stop();
      transport ??= services.createSyncTransport();
      const session = createSyncSession({
        role,
        transport,
        database,
        clock,
        random,
        secureStorage,
        onRecordsApplied,
        onStateChange: (sessionState) => set({ sessionState }),
      });
      set({ role, session });
      session.start();
    },

    /** Stops the session and discards its result. */
    resetSession() {
      get().session?.stop();
      set(IDLE_STATE);
    },
  };
});
