import { createFrameReader } from './frameStream';
import { getNextSequence, getSequenceDistance, WINDOW_SIZE } from './packet';

/** Orders incoming data packets, discards duplicates and reassembles the frames. */
export function createReceiveWindow() {
  const readFrames = createFrameReader();
  const payloadsBySequence = new Map();
  let expectedSequence = 0;

  return {
    /** Returns the frames that this packet completes. */
    addPacket({ sequence, payload }) {
      const isInWindow = getSequenceDistance(expectedSequence, sequence) < WINDOW_SIZE;
      if (isInWindow) payloadsBySequence.set(sequence, payload);

      const frames = [];
      while (payloadsBySequence.has(expectedSequence)) {
        frames.push(...readFrames(payloadsBySequence.get(expectedSequence)));
        payloadsBySequence.delete(expectedSequence);
        expectedSequence = getNextSequence(expectedSequence);
      }
      return frames;
    },

    getAcknowledgement: () => ({ expectedSequence, hasGap: payloadsBySequence.size > 0 }),
  };
}
