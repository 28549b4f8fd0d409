import { createSyncError } from './syncError';
import { SYNC_STATUS } from './syncStatus';

export const INITIAL_SYNC_STATE = {
  status: SYNC_STATUS.idle,
  isConnected: false,
  peers: [],
  code: null,
  progress: { completedCount: 0, totalCount: 0 },
  changes: [],
  skippedCount: 0,
  errorReason: null,
};

/** Holds a session's state, its one deadline and its one open question. All three end with `finish`. */
export function createSessionControl({ onStateChange, onError }) {
  let state = INITIAL_SYNC_STATE;
  let deadlineTimer = null;
  let question = null;
  let isFinished = false;

  function publishState(changes) {
    state = { ...state, ...changes };
    onStateChange(state);
  }

  function updateState(changes) {
    if (!isFinished) publishState(changes);
  }

  const clearDeadline = () => clearTimeout(deadlineTimer);

  return {
    getState: () => state,
    isFinished: () => isFinished,
    updateState,
    clearDeadline,

    /** Fails the session with `reason` after `timeoutMs`. Replaces the previous deadline. */
    setDeadline(reason, timeoutMs) {
      clearDeadline();
      if (!isFinished) deadlineTimer = setTimeout(() => onError(createSyncError(reason)), timeoutMs);
    },

    /** Applies `changes` and resolves when `submitAnswer` is called for `changes.status`. */
    waitForAnswer(changes) {
      return new Promise((resolve) => {
        question = { status: changes.status, resolve };
        updateState(changes);
      });
    },

    /** Has no effect unless the session waits for an answer in `status`. */
    submitAnswer(status, value) {
      if (!isFinished && question?.status === status) question.resolve(value);
    },

    finish(changes) {
      isFinished = true;
      clearDeadline();
      publishState({ isConnected: false, code: null, ...changes });
    },
  };
}
