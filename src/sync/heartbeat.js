const KEEP_ALIVE_INTERVAL_MS = 4000;
const SILENCE_TIMEOUT_MS = 15000;

/**
 * Sends keep-alives and detects a silent peer, from the first `recordActivity` until `stop`.
 * An Android host gets no disconnect event, so this is how it learns that the joiner is gone.
 */
export function createHeartbeat({ sendKeepAlive, onSilence }) {
  let keepAliveTimer = null;
  let silenceTimer = null;
  let isStopped = false;

  return {
    recordActivity() {
      if (isStopped) return;
      keepAliveTimer ??= setInterval(sendKeepAlive, KEEP_ALIVE_INTERVAL_MS);
      clearTimeout(silenceTimer);
      silenceTimer = setTimeout(onSilence, SILENCE_TIMEOUT_MS);
    },

    stop() {
      isStopped = true;
      clearInterval(keepAliveTimer);
      clearTimeout(silenceTimer);
    },
  };
}
