import { getSyncPeer } from '../../src/database/syncPeerRepository';
import { encodeFrame } from '../../src/sync/frames';
import { PROTOCOL_VERSION } from '../../src/sync/messages';
import {
  advanceTime,
  createPairedPhones,
  createPhones,
  expectConvergence,
  getOutcomes,
  setUpFakeTimers,
  stopSessions,
  syncPhones,
} from './support/syncScenario';

setUpFakeTimers();

test.each(['host', 'joiner'])('a %s that finds nobody fails after 60 s', async (role) => {
  const { host: phone } = await createPhones();

  phone.startSession(role, {});
  await advanceTime(60000);

  expect(phone.getState()).toMatchObject({ status: 'failed', errorReason: 'nobodyFound' });
});

test('a refused connection fails the joiner', async () => {
  const phones = await createPhones();
  phones.link.setFaults({ refusesConnection: true });

  await syncPhones(phones);

  expect(getOutcomes(phones)).toEqual(['searching', 'connectionFailed']);
});

test('a silent peer times out after 15 s', async () => {
  const phones = await createPhones();
  phones.link.setFaults({ isSilent: true });
  await syncPhones(phones);

  await advanceTime(14999);
  expect(phones.joiner.getState().status).toBe('connecting');
  await advanceTime(1);
  expect(phones.joiner.getState().errorReason).toBe('silenceTimeout');
});

test('a dropped link keeps the applied records, and the next connection sends the rest', async () => {
  const phones = await createPairedPhones();
  for (let index = 0; index < 35; index += 1) phones.host.addAppointment();
  phones.link.setFaults({ dropAfterFrameCount: 9 });

  await syncPhones(phones);
  expect(getOutcomes(phones)).toEqual(['linkDropped', 'linkDropped']);
  expect(phones.joiner.getTitles()).toHaveLength(20);

  phones.link.setFaults({});
  await syncPhones(phones);
  expectConvergence(phones);
});

test('a batch that cannot be stored is not acknowledged', async () => {
  const phones = await createPairedPhones();
  phones.host.addAppointment();
  phones.joiner.database.execute(
    "CREATE TRIGGER rejectInsert BEFORE INSERT ON appointment BEGIN SELECT RAISE(ABORT, 'disk full'); END",
  );

  await syncPhones(phones);

  expect(phones.joiner.getState().errorReason).toBe('internalError');
  expect(getSyncPeer(phones.host.database).lastSeq).toBe(0);
});

test.each([
  [PROTOCOL_VERSION + 1, ['partnerAppNewer', 'partnerAppOlder']],
  [PROTOCOL_VERSION - 1, ['partnerAppOlder', 'partnerAppNewer']],
])('a joiner with protocol version %d fails both phones', async (version, expectedOutcomes) => {
  const phones = await createPhones();
  const hello = encodeFrame({ type: 'hello', version, unknownField: true }, null);
  phones.link.setFaults({ interceptFrame: ({ frameIndex }) => (frameIndex === 0 ? [hello] : null) });

  await syncPhones(phones);

  expect(getOutcomes(phones)).toEqual(expectedOutcomes);
});

test('leaving during pairing is reported to the other phone', async () => {
  const phones = await createPhones();

  await syncPhones(phones, { hostAnswers: { comparingCode: (session) => session.stop() } });

  expect(getOutcomes(phones)).toEqual(['stopped', 'partnerLeft']);
});

test('leaving at the moment of completion keeps the result on both phones', async () => {
  const phones = await createPhones();
  phones.host.addAppointment();

  await syncPhones(phones, {
    hostAnswers: { synced: (session, state) => state.isConnected && session.stop() },
  });

  expect(phones.joiner.getState()).toMatchObject({ status: 'synced', isConnected: false });
});

test('an idle connection stays open', async () => {
  const phones = await createPhones();
  await syncPhones(phones);

  await advanceTime(300000);

  expect(phones.host.getState()).toMatchObject({ status: 'synced', isConnected: true });
});

test('stopped sessions leave no timer', async () => {
  const phones = await createPhones();
  await syncPhones(phones, { hostAnswers: { comparingCode: null } });

  await stopSessions(phones);

  expect(jest.getTimerCount()).toBe(0);
});
