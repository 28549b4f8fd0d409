import { PAIRING_KEY_NAME } from '../../src/constants/storageKeys';
import { deleteAppointments } from '../../src/database/appointmentRepository';
import { getDevice } from '../../src/database/localVersion';
import { createFrameCipher } from '../../src/sync/frameCipher';
import { FRAME_TYPE } from '../../src/sync/frames';
import { deriveConnectionKeys, getTranscriptHash } from '../../src/sync/keys';
import { createBluetoothPhones, waitForResult } from './support/bluetoothScenario';
import { APPOINTMENT } from './support/syncPhone';
import { createPairedPhones, setUpFakeTimers, startSessions, syncPhones } from './support/syncScenario';

setUpFakeTimers();

const parseJson = (bytes) => JSON.parse(Buffer.from(bytes).toString());

/** Decodes every frame of one connection without the app's schemas, so that no field is hidden. */
function decodeTraffic(frames, pairingKey) {
  const [hello, hostShare] = frames.slice(0, 2).map(({ frame }) => parseJson(frame.subarray(1)));
  const frameKeys = deriveConnectionKeys(pairingKey, getTranscriptHash(hello.commitment, hostShare));
  const receiverCiphers = [createFrameCipher(frameKeys, 'joiner'), createFrameCipher(frameKeys, 'host')];

  return frames.map(({ frame, senderIndex }) => {
    const body = frame.subarray(1);
    return parseJson(frame[0] === FRAME_TYPE.plain ? body : receiverCiphers[senderIndex].decrypt(body));
  });
}

async function captureSync() {
  const phones = await createPairedPhones();
  const { host, link } = phones;
  host.updateProfile({ dueDate: '2027-06-08', lmpDate: '2026-09-01', birthDate: '2027-06-01' });
  const id = host.addAppointment({ privateNote: 'Private note', seriesId: 'series-1' });
  const deletedId = host.addAppointment({ title: 'Deleted title' });
  deleteAppointments(host.database, [deletedId], new Date());
  host.setTaskStatus('find-midwife', 'done');
  host.database.execute(`
    INSERT INTO weightEntry VALUES ('w', '2027-01-10', 68.4);
    INSERT INTO movementSession VALUES ('m', '2027-01-10T08:00:00.000Z', 720, 7);
    INSERT INTO voiceRecording VALUES ('v', 'Lullaby', 'Oma', 'v.m4a', 5, '2027-01-10T08:00:00.000Z');
    INSERT INTO bookmark VALUES ('b', 'term', 'hebamme', '2027-01-10T08:00:00.000Z');
    INSERT INTO personalTask VALUES ('p', 'Paint the room', 'birth', NULL, 'open');
  `);
  link.frames.length = 0;

  await syncPhones(phones);
  const messages = decodeTraffic(link.frames, host.secureStorage.items.get(PAIRING_KEY_NAME));
  return { messages, id, deletedId, deviceId: getDevice(host.database).deviceId };
}

test('the decrypted records hold only the envelope and the allowlisted fields', async () => {
  const { messages, id, deletedId, deviceId } = await captureSync();
  const version = [expect.any(Number), deviceId];
  const { type, title, startAt, location } = APPOINTMENT;

  expect(messages.flatMap((message) => message.records ?? [])).toEqual([
    ['dueDate', 1, ...version, '2027-06-08'],
    ['appointment', id, ...version, type, title, startAt, location, false],
    ['appointment', deletedId, ...version, null, null, null, null, true],
    ['taskState', 'find-midwife', ...version, 'done', '2027-01-10T09:00:00.000Z'],
  ]);
});

test('the decrypted messages hold only protocol fields', async () => {
  const { messages } = await captureSync();

  expect(new Set(messages.map(({ type, ...fields }) => `${type}: ${Object.keys(fields).join(' ')}`))).toEqual(
    new Set([
      'hello: version commitment',
      'hostShare: publicKey nonce keyProof',
      'joinerShare: publicKey nonce keyProof',
      'handshake: clockMs',
      'batch: seq records remainingCount',
      'ack: seq remainingCount',
      'digest: digest receivedBatchCount skippedCount hasResent',
    ]),
  );
});

test('the radio packets of a first sync contain no title, due date, device id or pairing key', async () => {
  const phones = await createBluetoothPhones();
  const { host, joiner, radio } = phones;
  host.addAppointment({ title: 'Hebamme' });
  host.updateProfile({ dueDate: '2027-05-30' });

  startSessions(phones);
  await waitForResult(phones);

  const traffic = Buffer.concat(radio.packets).toString('latin1');
  const secrets = [
    'Hebamme',
    '2027-05-30',
    getDevice(host.database).deviceId,
    ...host.secureStorage.items.values(),
  ];
  expect(joiner.getTitles()).toEqual(['Hebamme']);
  expect(traffic).toContain('hostShare');
  expect(secrets.filter((secret) => traffic.includes(secret))).toEqual([]);
});
