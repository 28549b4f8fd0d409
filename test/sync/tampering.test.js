import * as fc from 'fast-check';
import { listRecords } from '../../src/database/syncRepository';
import { createFrameCipher } from '../../src/sync/frameCipher';
import { decodeFrame, encodeFrame, FRAME_TYPE, MAX_FRAME_SIZE } from '../../src/sync/frames';
import { createKeyShare } from '../../src/sync/keys';
import { nodeRandom } from '../support/testDatabase';
import { createSyncPhone } from './support/syncPhone';
import {
  advanceTime,
  createPairedPhones,
  createPhones,
  getOutcomes,
  setUpFakeTimers,
  syncPhones,
} from './support/syncScenario';

setUpFakeTimers();

const FRAME_INDEX = { hostShare: 1, joinerShare: 2 };
const FORGED_BATCH = {
  type: 'batch',
  seq: 1,
  records: [['dueDate', 1, 2e12, 'forged', '2027-07-01']],
  remainingCount: 0,
};

/** Syncs one appointment from the host and passes the frame with its batch, the largest, to `replaceFrame`. */
async function syncWithReplacedBatch(phones, replaceFrame) {
  phones.host.addAppointment({ location: 'x'.repeat(120) });
  phones.link.setFaults({ interceptFrame: ({ frame }) => (frame.length > 300 ? replaceFrame(frame) : null) });
  await syncPhones(phones);
}

async function syncWithChangedShare(phones, type, changes) {
  const changeFrame = (frame) => [encodeFrame({ ...decodeFrame(frame, null), ...changes }, null)];
  phones.link.setFaults({
    interceptFrame: ({ frame, frameIndex }) => (frameIndex === FRAME_INDEX[type] ? changeFrame(frame) : null),
  });
  await syncPhones(phones);
}

function expectRefusal(phone) {
  expect(phone.getState().errorReason).toBe('invalidFrame');
  expect(listRecords(phone.database)).toEqual([]);
}

test.each([
  ['an altered frame', (frame) => frame.map((byte, index) => (index === 50 ? byte ^ 1 : byte))],
  ['a truncated frame', (frame) => frame.subarray(0, 10)],
  ['an empty frame', () => new Uint8Array(0)],
  ['an unknown frame type', (frame) => Uint8Array.of(9, ...frame.subarray(1))],
  ['an oversized frame', () => new Uint8Array(MAX_FRAME_SIZE + 1).fill(FRAME_TYPE.encrypted)],
  ['an unencrypted batch', () => encodeFrame(FORGED_BATCH, null)],
])('%s changes nothing and closes the link', async (_, changeFrame) => {
  const phones = await createPairedPhones();

  await syncWithReplacedBatch(phones, (frame) => [changeFrame(frame)]);

  expectRefusal(phones.joiner);
});

test('random bytes in place of a frame change nothing', async () => {
  const phones = await createPairedPhones();
  const property = fc.asyncProperty(fc.uint8Array({ minLength: 2 }), async (bytes) => {
    phones.host.database.run('DELETE FROM appointment');
    await syncWithReplacedBatch(phones, () => [bytes]);
    expectRefusal(phones.joiner);
  });

  await fc.assert(property, { seed: 1, numRuns: 30 });
});

test('a correctly encrypted frame over 16 KiB is refused', () => {
  const frameKeys = { host: nodeRandom.getBytes(32), joiner: nodeRandom.getBytes(32) };
  const batch = { ...FORGED_BATCH, records: ['x'.repeat(MAX_FRAME_SIZE)] };
  const frame = encodeFrame(batch, createFrameCipher(frameKeys, 'host'));

  expect(() => decodeFrame(frame, createFrameCipher(frameKeys, 'joiner'))).toThrow('exceeds 16384 bytes');
});

test('a frame that is replayed within a connection closes the link', async () => {
  const phones = await createPairedPhones();

  await syncWithReplacedBatch(phones, (frame) => [frame, frame]);

  expect(phones.joiner.getState().errorReason).toBe('invalidFrame');
  expect(phones.joiner.appliedBatchCount).toBe(1);
});

test('a whole recorded connection cannot be replayed to the host', async () => {
  const phones = await createPairedPhones();
  phones.link.frames.length = 0;
  phones.joiner.addAppointment();
  await syncPhones(phones);
  const recordedFrames = phones.link.frames.filter(({ senderIndex }) => senderIndex === 1);
  phones.joiner.session.stop();
  phones.host.database.run('DELETE FROM appointment');

  phones.host.startSession('host', {});
  await advanceTime();
  await phones.joiner.transport.connect();
  for (const { frame } of recordedFrames) phones.joiner.transport.send(frame);
  await advanceTime();

  expectRefusal(phones.host);
});

test('an unpaired phone neither sends nor receives a record without consent', async () => {
  const { host, joiner } = await createPairedPhones();
  const phones = { host, joiner: await createSyncPhone(joiner.transport) };
  host.addAppointment({ title: 'Own' });
  phones.joiner.addAppointment({ title: 'Foreign' });

  await syncPhones(phones, { hostAnswers: { confirmingReplace: null } });
  await advanceTime(60000);

  expect([host.getTitles(), phones.joiner.getTitles()]).toEqual([['Own'], ['Foreign']]);
});

test.each([
  ['a share that differs from the commitment', 'joinerShare', createKeyShare(nodeRandom).share],
  ['a forged key proof', 'joinerShare', { keyProof: 'ab'.repeat(32) }],
  ['a public key of low order', 'hostShare', { publicKey: '00'.repeat(32) }],
  ['a substituted host key', 'hostShare', createKeyShare(nodeRandom).share],
])('%s ends pairing before a code is shown', async (_, type, changes) => {
  const phones = await createPhones();

  await syncWithChangedShare(phones, type, changes);

  expect(getOutcomes(phones)).toContain('invalidFrame');
  expect([...phones.host.states, ...phones.joiner.states].filter((state) => state.code)).toEqual([]);
});
