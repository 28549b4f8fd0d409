import { bytesToUtf8, concatBytes, utf8ToBytes } from '@noble/ciphers/utils.js';
import { encryptedMessageSchema, plainMessageSchema } from './messages';
import { createSyncError, SYNC_ERROR } from './syncError';

export const MAX_FRAME_SIZE = 16 * 1024;

/** The first byte of a frame. */
export const FRAME_TYPE = { keepAlive: 0, plain: 1, encrypted: 2 };

export const KEEP_ALIVE_FRAME = Uint8Array.of(FRAME_TYPE.keepAlive);

/** Encodes `message` as JSON, encrypted unless `cipher` is null. */
export function encodeFrame(message, cipher) {
  const body = utf8ToBytes(JSON.stringify(message));
  if (!cipher) return concatBytes(Uint8Array.of(FRAME_TYPE.plain), body);
  return concatBytes(Uint8Array.of(FRAME_TYPE.encrypted), cipher.encrypt(body));
}

function parseFrame(frame, cipher) {
  if (frame.length > MAX_FRAME_SIZE)
    throw new Error(`length ${frame.length} exceeds ${MAX_FRAME_SIZE} bytes`);
  const body = frame.subarray(1);

  if (frame[0] === FRAME_TYPE.plain) return plainMessageSchema.parse(JSON.parse(bytesToUtf8(body)));
  if (frame[0] !== FRAME_TYPE.encrypted) throw new Error(`unknown frame type ${frame[0]}`);
  return encryptedMessageSchema.parse(JSON.parse(bytesToUtf8(cipher.decrypt(body))));
}

/** Returns the validated message in `frame`, or throws an `invalidFrame` error. */
export function decodeFrame(frame, cipher) {
  try {
    return parseFrame(frame, cipher);
  } catch (error) {
    throw createSyncError(SYNC_ERROR.invalidFrame, error.message);
  }
}
