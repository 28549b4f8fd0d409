import { concatBytes } from '@noble/hashes/utils.js';
import { addLengthPrefix } from './frameStream';
import { getNextSequence, getSequenceDistance, WINDOW_SIZE } from './packet';

const RETRANSMISSION_TIMEOUT_MS = 600;
const FAST_RETRANSMISSION_TIMEOUT_MS = 150;

/**
 * Splits outgoing frames into numbered segments and keeps each segment until it is acknowledged.
 * Only the oldest segment is retransmitted, because the receiver keeps the later ones that arrive.
 */
export function createSendWindow(payloadSize) {
  const segments = [];
  let unsentBytes = new Uint8Array(0);
  let nextSequence = 0;
  let lastProgressAtMs = 0;
  let isOldestLost = false;

  function fillWindow() {
    while (segments.length < WINDOW_SIZE && unsentBytes.length > 0) {
      segments.push({
        sequence: nextSequence,
        payload: unsentBytes.subarray(0, payloadSize),
        sentAtMs: null,
      });
      unsentBytes = unsentBytes.subarray(payloadSize);
      nextSequence = getNextSequence(nextSequence);
    }
  }

  /** The timeout restarts with each acknowledged segment, so a slow link is not mistaken for a lossy one. */
  function getRetransmissionTimeMs({ sentAtMs }) {
    if (isOldestLost) return sentAtMs + FAST_RETRANSMISSION_TIMEOUT_MS;
    return Math.max(sentAtMs, lastProgressAtMs) + RETRANSMISSION_TIMEOUT_MS;
  }

  return {
    addFrame(frame) {
      unsentBytes = concatBytes(unsentBytes, addLengthPrefix(frame));
    },

    /** Returns the oldest segment if its retransmission is due, otherwise the first unsent one, if any. */
    getDueSegment(elapsedMs) {
      fillWindow();
      const [oldest] = segments;
      if (oldest?.sentAtMs && elapsedMs >= getRetransmissionTimeMs(oldest)) return oldest;
      return segments.find((segment) => segment.sentAtMs === null);
    },

    markSent(segment, elapsedMs) {
      segment.sentAtMs = elapsedMs;
      if (segment === segments[0]) isOldestLost = false;
    },

    /** Drops the segments before `expectedSequence`. A stale acknowledgement has no effect. */
    acknowledge({ expectedSequence, hasGap }, elapsedMs) {
      if (segments.length === 0) return;
      const segmentCount = getSequenceDistance(segments[0].sequence, expectedSequence);
      if (segmentCount > segments.length) return;

      segments.splice(0, segmentCount);
      if (segmentCount > 0) lastProgressAtMs = elapsedMs;
      isOldestLost = hasGap;
    },

    isEmpty: () => segments.length === 0 && unsentBytes.length === 0,
  };
}
