import { useEffect } from 'react';
import { useServices } from '../context/ServicesContext';
import { SYNC_STATUS } from '../sync/syncStatus';
import { useAppointmentStore } from './appointmentStore';
import { usePlanStore } from './planStore';
import { useProfileStore } from './profileStore';
import { useSyncPeerStore } from './syncPeerStore';
import { useSyncSessionStore } from './syncSessionStore';
import { useKeepAwake } from './useKeepAwake';

const KEEP_AWAKE_TAG = 'sync';
const INACTIVE_STATUSES = [SYNC_STATUS.idle, SYNC_STATUS.synced, SYNC_STATUS.failed, SYNC_STATUS.stopped];

/** Android reports its permission dialog as the background, so the check waits until the session has started. */
function useStopInBackground(session, isStarting) {
  const { appLifecycle } = useServices();

  useEffect(() => {
    if (!session || isStarting) return undefined;
    function stopInBackground() {
      if (appLifecycle.isInBackground()) session.stop();
    }
    stopInBackground();
    return appLifecycle.subscribe(stopInBackground);
  }, [appLifecycle, isStarting, session]);
}

/** The undo button of an earlier toast can still write while the Sync screen is open. */
function useLocalChangeNotification(session) {
  const taskStatuses = usePlanStore((state) => state.statuses);
  useEffect(() => session?.notifyLocalChange(), [session, taskStatuses]);
}

/**
 * Returns `{ role, session, sessionState, startSession(role), resetSession() }`. The session ends when the calling
 * screen closes. It also ends in the background, which is the only way to the status `stopped`.
 */
export function useSyncSession() {
  const { role, session, sessionState, startSession, resetSession } = useSyncSessionStore((state) => state);
  const reloadProfile = useProfileStore((state) => state.reload);
  const reloadPlan = usePlanStore((state) => state.reload);
  const reloadAppointments = useAppointmentStore((state) => state.reload);
  const reloadPeer = useSyncPeerStore((state) => state.reload);
  const { status } = sessionState;

  useKeepAwake(KEEP_AWAKE_TAG, !INACTIVE_STATUSES.includes(status));
  useStopInBackground(session, status === SYNC_STATUS.starting);
  useLocalChangeNotification(session);
  useEffect(() => reloadPeer(), [reloadPeer, sessionState]);
  useEffect(() => resetSession, [resetSession]);

  function reloadSharedRecords() {
    reloadProfile();
    reloadPlan();
    reloadAppointments();
  }

  return {
    role,
    session,
    sessionState,
    startSession: (nextRole) => startSession(nextRole, reloadSharedRecords),
    resetSession,
  };
}
