import { chacha20poly1305 } from '@noble/ciphers/chacha.js';
import { createView } from '@noble/hashes/utils.js';

const NONCE_SIZE = 12;

function createCipherSequence(key) {
  let frameCount = 0;

  return function getNextCipher() {
    const nonce = new Uint8Array(NONCE_SIZE);
    createView(nonce).setUint32(NONCE_SIZE - 4, frameCount++);
    return chacha20poly1305(key, nonce);
  };
}

/**
 * ChaCha20-Poly1305 with one key and one counter per direction. The counter is the nonce and is never sent,
 * so `decrypt` throws for a frame that is altered, replayed, reflected or out of order.
 */
export function createFrameCipher(frameKeys, role) {
  const getSendCipher = createCipherSequence(frameKeys[role]);
  const getReceiveCipher = createCipherSequence(frameKeys[role === 'host' ? 'joiner' : 'host']);

  return {
    encrypt: (plaintext) => getSendCipher().encrypt(plaintext),
    decrypt: (ciphertext) => getReceiveCipher().decrypt(ciphertext),
  };
}
