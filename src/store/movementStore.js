import {
  deleteActiveSession,
  deleteMovementSession,
  finishActiveSession,
  getActiveSession,
  listMovementSessions,
  saveActiveSession,
  saveMovementSession,
} from '../database/movementRepository';
import { toFinishedSession } from '../domain/movementSession';
import { defineStore } from './storeRegistry';
import { useListQuery } from './useListQuery';

/** Each tap is stored at once, so `activeSession` survives the end of the process. */
export const useMovementStore = defineStore(
  (set, get, { database, services: { clock, haptics, random } }) => {
    const createSessionQuery = () => (limit) => listMovementSessions(database, limit);

    function setActiveSession(activeSession) {
      saveActiveSession(database, activeSession);
      set({ activeSession });
    }

    function updateTapTimes(getTapTimes) {
      const { activeSession } = get();
      if (activeSession)
        setActiveSession({ ...activeSession, tapTimes: getTapTimes(activeSession.tapTimes) });
    }

    return {
      sessionQuery: createSessionQuery(),
      activeSession: getActiveSession(database),

      /** Starts a session unless one is running. */
      startSession() {
        if (!get().activeSession) setActiveSession({ startedAt: clock.getNow().toISOString(), tapTimes: [] });
      },

      addTap() {
        updateTapTimes((tapTimes) => [...tapTimes, clock.getNow().toISOString()]);
        haptics.confirmTap();
      },

      undoTap: () => updateTapTimes((tapTimes) => tapTimes.slice(0, -1)),

      finishSession(finishedAt = clock.getNow()) {
        const { activeSession } = get();
        if (!activeSession) return;
        finishActiveSession(database, {
          id: random.createUuid(),
          ...toFinishedSession(activeSession, finishedAt),
        });
        set({ activeSession: null, sessionQuery: createSessionQuery() });
      },

      discardSession() {
        deleteActiveSession(database);
        set({ activeSession: null });
      },

      deleteSession(id) {
        deleteMovementSession(database, id);
        set({ sessionQuery: createSessionQuery() });
      },

      restoreSession(session) {
        saveMovementSession(database, session);
        set({ sessionQuery: createSessionQuery() });
      },
    };
  },
);

/** Returns the newest `limit` finished sessions. */
export function useMovementSessions(limit) {
  const sessionQuery = useMovementStore((state) => state.sessionQuery);
  return useListQuery(sessionQuery, limit);
}
