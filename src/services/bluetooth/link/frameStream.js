import { concatBytes } from '@noble/hashes/utils.js';

const LENGTH_PREFIX_SIZE = 2;

/** The link carries a byte stream in which each frame follows its big-endian 16-bit length. */
export function addLengthPrefix(frame) {
  return concatBytes(Uint8Array.of(frame.length >> 8, frame.length & 0xff), frame);
}

/** Returns a function that takes the next bytes of the stream and returns the frames that they complete. */
export function createFrameReader() {
  let buffer = new Uint8Array(0);

  return function readFrames(bytes) {
    const frames = [];
    buffer = concatBytes(buffer, bytes);

    while (buffer.length >= LENGTH_PREFIX_SIZE) {
      const endIndex = LENGTH_PREFIX_SIZE + ((buffer[0] << 8) | buffer[1]);
      if (buffer.length < endIndex) break;
      frames.push(buffer.slice(LENGTH_PREFIX_SIZE, endIndex));
      buffer = buffer.subarray(endIndex);
    }
    return frames;
  };
}
