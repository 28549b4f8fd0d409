import {
  createKeyShare,
  deriveConnectionKeys,
  derivePairingSecrets,
  getCommitment,
  getKeyProof,
  getTranscriptHash,
} from './keys';
import { hashSchema, PROTOCOL_VERSION } from './messages';
import { createSyncError, SYNC_ERROR } from './syncError';

// Both functions resolve with `frameKeys`. Unless both phones hold `storedKey`, the result also has the
// `code` and `pairingKey` of a new pairing, which the users have yet to confirm.

function validateHello({ version, commitment }) {
  if (version > PROTOCOL_VERSION) throw createSyncError(SYNC_ERROR.partnerAppNewer, `version is ${version}`);
  if (version < PROTOCOL_VERSION) throw createSyncError(SYNC_ERROR.partnerAppOlder, `version is ${version}`);
  if (!hashSchema.safeParse(commitment).success) {
    throw createSyncError(SYNC_ERROR.invalidFrame, 'commitment is not a SHA-256 hash');
  }
}

export async function agreeKeysAsHost({ channel, random, storedKey, hello }) {
  validateHello(hello);
  const { secretKey, share } = createKeyShare(random);
  const transcriptHash = getTranscriptHash(hello.commitment, share);
  const getProof = (role) => storedKey && getKeyProof(storedKey, transcriptHash, role);
  channel.send({ type: 'hostShare', ...share, keyProof: getProof('host') });

  const joinerShare = await channel.receive('joinerShare');
  if (getCommitment(joinerShare) !== hello.commitment) {
    throw createSyncError(SYNC_ERROR.invalidFrame, 'joinerShare does not match the commitment');
  }
  if (joinerShare.keyProof === null)
    return derivePairingSecrets(secretKey, joinerShare.publicKey, transcriptHash);
  if (joinerShare.keyProof !== getProof('joiner')) {
    throw createSyncError(SYNC_ERROR.invalidFrame, 'keyProof does not match the stored pairing key');
  }
  return { frameKeys: deriveConnectionKeys(storedKey, transcriptHash) };
}

/** The joiner commits to its share first, so neither phone can choose a share that yields a given code. */
export async function agreeKeysAsJoiner({ channel, random, storedKey }) {
  const { secretKey, share } = createKeyShare(random);
  const commitment = getCommitment(share);
  channel.send({ type: 'hello', version: PROTOCOL_VERSION, commitment });

  const hostShare = await channel.receive('hostShare');
  const transcriptHash = getTranscriptHash(commitment, hostShare);
  const isPaired =
    storedKey !== null && hostShare.keyProof === getKeyProof(storedKey, transcriptHash, 'host');
  const keyProof = isPaired ? getKeyProof(storedKey, transcriptHash, 'joiner') : null;
  channel.send({ type: 'joinerShare', ...share, keyProof });

  if (isPaired) return { frameKeys: deriveConnectionKeys(storedKey, transcriptHash) };
  return derivePairingSecrets(secretKey, hostShare.publicKey, transcriptHash);
}
