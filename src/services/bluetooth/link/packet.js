export const PACKET_TYPE = {
  /** Joiner to host, repeated until answered. The payload is the packet size of the link. */
  open: 1,
  data: 2,
  acknowledgement: 3,
  close: 4,
};

export const HEADER_SIZE = 4;
export const MIN_PACKET_SIZE = 20;
export const MAX_PACKET_SIZE = 180;

/** The number of data packets that may be unacknowledged. */
export const WINDOW_SIZE = 8;

const SEQUENCE_COUNT = 256;
const GAP_FLAG = 0x80;

export function getNextSequence(sequence) {
  return (sequence + 1) % SEQUENCE_COUNT;
}

/** Returns how many increments lead from `startSequence` to `endSequence`. */
export function getSequenceDistance(startSequence, endSequence) {
  return (endSequence - startSequence + SEQUENCE_COUNT) % SEQUENCE_COUNT;
}

/**
 * `expectedSequence` acknowledges every data packet before it. `hasGap` reports that a later one has arrived,
 * so the expected one was lost.
 */
export function encodePacket({ type, linkId, sequence = 0, expectedSequence, hasGap, payload = [] }) {
  return Uint8Array.of(type | (hasGap ? GAP_FLAG : 0), linkId, sequence, expectedSequence, ...payload);
}

/** Returns null if `bytes` is shorter than the header. */
export function decodePacket(bytes) {
  if (bytes.length < HEADER_SIZE) return null;
  const [typeAndFlag, linkId, sequence, expectedSequence] = bytes;
  const type = typeAndFlag & ~GAP_FLAG;
  const hasGap = (typeAndFlag & GAP_FLAG) !== 0;
  return { type, linkId, sequence, expectedSequence, hasGap, payload: bytes.slice(HEADER_SIZE) };
}
