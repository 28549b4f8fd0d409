/** The values of a session's `state.status`, in the order in which they occur. */
export const SYNC_STATUS = {
  idle: 'idle',
  /** Waiting for permissions and the adapter. A system dialog may be open. */
  starting: 'starting',
  /** The host advertises. The joiner scans, lists `state.peers` and waits for `selectPeer`. */
  searching: 'searching',
  connecting: 'connecting',
  /** This phone is paired, but not with the connected phone. */
  confirmingReplace: 'confirmingReplace',
  /** The other user has yet to answer the replace question or, if `state.code` is set, to confirm it. */
  waitingForPartner: 'waitingForPartner',
  comparingCode: 'comparingCode',
  syncing: 'syncing',
  /** Returns to `syncing` when either phone makes another change while `state.isConnected`. */
  synced: 'synced',
  failed: 'failed',
  stopped: 'stopped',
};
