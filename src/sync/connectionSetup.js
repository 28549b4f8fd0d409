// Each step takes the session's services, its `channel` and its `control` (see sessionControl.js).
import { getDevice } from '../database/localVersion';
import { getSyncPeer } from '../database/syncPeerRepository';
import { getSyncClockMs, raiseSyncClock } from '../database/syncRepository';
import { createFrameCipher } from './frameCipher';
import { agreeKeysAsHost, agreeKeysAsJoiner } from './keyAgreement';
import { loadPairingKey, savePairing } from './pairingStore';
import { SYNC_ERROR } from './syncError';
import { SYNC_STATUS } from './syncStatus';

const SEARCH_TIMEOUT_MS = 60000;
const PAIRING_TIMEOUT_MS = 60000;

async function connectAsHost({ transport, channel, control, random }, storedKey) {
  await transport.advertise();
  control.updateState({ status: SYNC_STATUS.searching });
  control.setDeadline(SYNC_ERROR.nobodyFound, SEARCH_TIMEOUT_MS);
  const hello = await channel.receive('hello');

  control.updateState({ status: SYNC_STATUS.connecting, isConnected: true });
  control.setDeadline(SYNC_ERROR.pairingTimeout, PAIRING_TIMEOUT_MS);
  return agreeKeysAsHost({ channel, random, storedKey, hello });
}

async function connectAsJoiner({ transport, channel, control, random }, storedKey) {
  await transport.scan((peer) => {
    const { status, peers } = control.getState();
    if (status === SYNC_STATUS.searching) control.clearDeadline();
    if (!peers.some(({ id }) => id === peer.id)) control.updateState({ peers: [...peers, peer] });
  });
  if (control.getState().peers.length === 0) control.setDeadline(SYNC_ERROR.nobodyFound, SEARCH_TIMEOUT_MS);
  const peer = await control.waitForAnswer({ status: SYNC_STATUS.searching });

  control.updateState({ status: SYNC_STATUS.connecting });
  control.setDeadline(SYNC_ERROR.pairingTimeout, PAIRING_TIMEOUT_MS);
  await transport.connect(peer);
  channel.startHeartbeat();
  control.updateState({ isConnected: true });
  return agreeKeysAsJoiner({ channel, random, storedKey });
}

/** Asks before replacing a partner, has both users confirm `code`, and only then stores `pairingKey`. */
async function confirmPairing(context, { code, pairingKey }) {
  const { channel, control, database } = context;
  if (getSyncPeer(database)) await control.waitForAnswer({ status: SYNC_STATUS.confirmingReplace });
  control.updateState({ status: SYNC_STATUS.waitingForPartner });
  channel.send({ type: 'pairingReady' });
  await channel.receive('pairingReady');

  control.setDeadline(SYNC_ERROR.pairingTimeout, PAIRING_TIMEOUT_MS);
  await control.waitForAnswer({ status: SYNC_STATUS.comparingCode, code });
  control.updateState({ status: SYNC_STATUS.waitingForPartner });
  channel.send({ type: 'codeConfirmed', deviceId: getDevice(database).deviceId });
  const { deviceId } = await channel.receive('codeConfirmed');

  await savePairing(context, { peerDeviceId: deviceId, pairingKey });
}

async function alignClocks({ channel, database, clock }) {
  channel.send({ type: 'handshake', clockMs: getSyncClockMs(database, clock.getNow()) });
  const { clockMs } = await channel.receive('handshake');
  raiseSyncClock(database, clockMs, clock.getNow());
}

/** Resolves when the channel is encrypted and the other phone is this phone's stored partner. */
export async function setUpConnection(context) {
  const { role, channel, control } = context;
  const storedKey = await loadPairingKey(context);
  if (control.isFinished()) return;

  const connect = role === 'host' ? connectAsHost : connectAsJoiner;
  const secrets = await connect(context, storedKey);
  channel.setCipher(createFrameCipher(secrets.frameKeys, role));
  if (secrets.code) await confirmPairing(context, secrets);
  await alignClocks(context);
  control.clearDeadline();
}
