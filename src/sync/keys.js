import { x25519 } from '@noble/curves/ed25519.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, concatBytes, createView, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { createSyncError, SYNC_ERROR } from './syncError';

const KEY_SIZE = 32;
const NONCE_SIZE = 16;
const CODE_DIGIT_COUNT = 6;

// Keys, nonces and hashes are hexadecimal strings outside this module, except the two frame keys.

function hashValues(...hexValues) {
  return sha256(concatBytes(...hexValues.map((value) => hexToBytes(value))));
}

function deriveBytes(secret, salt, label) {
  return hkdf(sha256, secret, salt, utf8ToBytes(`adebar sync ${label}`), KEY_SIZE);
}

function deriveFrameKeys(secret, salt) {
  return {
    host: deriveBytes(secret, salt, 'host frames'),
    joiner: deriveBytes(secret, salt, 'joiner frames'),
  };
}

function getSharedSecret(secretKey, peerPublicKey) {
  try {
    return x25519.getSharedSecret(hexToBytes(secretKey), hexToBytes(peerPublicKey));
  } catch {
    throw createSyncError(SYNC_ERROR.invalidFrame, 'publicKey is a point of low order');
  }
}

/** Returns an ephemeral X25519 secret key and the `share` of public values that the peer receives. */
export function createKeyShare(random) {
  const secretKey = random.getBytes(KEY_SIZE);
  const publicKey = bytesToHex(x25519.getPublicKey(secretKey));
  const nonce = bytesToHex(random.getBytes(NONCE_SIZE));
  return { secretKey: bytesToHex(secretKey), share: { publicKey, nonce } };
}

export function getCommitment({ publicKey, nonce }) {
  return bytesToHex(hashValues(publicKey, nonce));
}

export function getTranscriptHash(commitment, hostShare) {
  return hashValues(commitment, hostShare.publicKey, hostShare.nonce);
}

/** Returns a value that proves possession of `pairingKey` for this connection and role only. */
export function getKeyProof(pairingKey, transcriptHash, role) {
  return bytesToHex(deriveBytes(hexToBytes(pairingKey), transcriptHash, `${role} proof`));
}

/** Returns the frame keys of a connection between paired phones. `transcriptHash` covers both nonces. */
export function deriveConnectionKeys(pairingKey, transcriptHash) {
  return deriveFrameKeys(hexToBytes(pairingKey), transcriptHash);
}

/** Returns the code that the users compare, the key to store and the frame keys of a first connection. */
export function derivePairingSecrets(secretKey, peerPublicKey, transcriptHash) {
  const secret = getSharedSecret(secretKey, peerPublicKey);
  const codeValue = createView(deriveBytes(secret, transcriptHash, 'code')).getUint32(0);

  return {
    code: String(codeValue % 10 ** CODE_DIGIT_COUNT).padStart(CODE_DIGIT_COUNT, '0'),
    pairingKey: bytesToHex(deriveBytes(secret, transcriptHash, 'pairing key')),
    frameKeys: deriveFrameKeys(secret, transcriptHash),
  };
}
