import { decodeFrame, encodeFrame, FRAME_TYPE, KEEP_ALIVE_FRAME } from './frames';
import { createHeartbeat } from './heartbeat';
import { createSyncError, SYNC_ERROR } from './syncError';

// A correct peer is at most two messages ahead of the step that this phone waits for.
const MAX_QUEUE_LENGTH = 8;

/**
 * Sends and receives validated messages over a SyncTransport. Every failure goes to `onError`: of the
 * transport, of a frame, of a message listener, and the peer's abort message.
 * A closed channel sends nothing and leaves `receive` pending, which ends the step that awaits it.
 */
export function createMessageChannel({ transport, onError }) {
  const frameQueue = [];
  const messageQueue = [];
  let cipher = null;
  let listener = null;
  let isAuthenticated = false;
  let isClosed = false;

  const heartbeat = createHeartbeat({
    sendKeepAlive: () => transport.send(KEEP_ALIVE_FRAME),
    onSilence: () => onError(createSyncError(SYNC_ERROR.silenceTimeout)),
  });

  function readFrame(frame) {
    const isEncrypted = frame[0] === FRAME_TYPE.encrypted;
    if (isAuthenticated && !isEncrypted)
      throw createSyncError(SYNC_ERROR.invalidFrame, 'frame is unencrypted');
    const message = decodeFrame(frame, cipher);
    isAuthenticated = isEncrypted;

    if (message.type === 'abort') throw createSyncError(message.reason, 'reported by the peer');
    messageQueue.push(message);
  }

  /** An encrypted frame can arrive before this phone has derived the keys. It then stays queued. */
  const canReadFrame = () => frameQueue.length > 0 && (cipher || frameQueue[0][0] !== FRAME_TYPE.encrypted);

  function processQueues() {
    try {
      while (!isClosed) {
        if (listener && messageQueue.length > 0) listener(messageQueue.shift());
        else if (canReadFrame()) readFrame(frameQueue.shift());
        else break;
      }
      if (frameQueue.length + messageQueue.length > MAX_QUEUE_LENGTH) {
        throw createSyncError(SYNC_ERROR.invalidFrame, `more than ${MAX_QUEUE_LENGTH} messages are queued`);
      }
    } catch (error) {
      onError(error);
    }
  }

  function handleFrame(frame) {
    heartbeat.recordActivity();
    if (frame.length === 1 && frame[0] === FRAME_TYPE.keepAlive) return;
    frameQueue.push(frame);
    processQueues();
  }

  function subscribe(nextListener) {
    listener = nextListener;
    processQueues();
  }

  transport.onFrame(handleFrame, { onActivity: heartbeat.recordActivity, onError });

  return {
    startHeartbeat: heartbeat.recordActivity,

    /** Passes every queued and later message to the listener. */
    subscribe,

    setCipher(nextCipher) {
      cipher = nextCipher;
      processQueues();
    },

    send(message) {
      if (!isClosed) transport.send(encodeFrame(message, cipher));
    },

    /** Resolves with the next message, which must be of `expectedType`. */
    receive(expectedType) {
      return new Promise((resolve) => {
        subscribe((message) => {
          listener = null;
          if (message.type !== expectedType) {
            throw createSyncError(
              SYNC_ERROR.invalidFrame,
              `expected ${expectedType}, received ${message.type}`,
            );
          }
          resolve(message);
        });
      });
    },

    close() {
      isClosed = true;
      heartbeat.stop();
      transport.close();
    },
  };
}
