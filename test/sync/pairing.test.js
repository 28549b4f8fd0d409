import { eraseDatabase } from '../../src/database/databaseLifecycle';
import { getDevice } from '../../src/database/localVersion';
import { getSyncPeer } from '../../src/database/syncPeerRepository';
import { deleteOrphanedPairingKey, deletePairing } from '../../src/sync/pairingStore';
import { createSyncPhone } from './support/syncPhone';
import {
  advanceTime,
  createPairedPhones,
  createPhones,
  expectConvergence,
  getOutcomes,
  setUpFakeTimers,
  syncPhones,
} from './support/syncScenario';

setUpFakeTimers();

const NO_CONFIRMATION = { comparingCode: null };
const countStoredKeys = ({ host, joiner }) => host.secureStorage.items.size + joiner.secureStorage.items.size;
const getStatuses = (phone) => phone.states.map((state) => state.status);

test('both phones show the same six-digit code', async () => {
  const phones = await createPhones();

  await syncPhones(phones, { hostAnswers: NO_CONFIRMATION, joinerAnswers: NO_CONFIRMATION });

  expect(phones.host.getState().code).toMatch(/^\d{6}$/);
  expect(phones.joiner.getState().code).toBe(phones.host.getState().code);
});

test('confirmation on both phones stores the peer on each', async () => {
  const { host, joiner } = await createPairedPhones();

  expect(getSyncPeer(host.database).peerDeviceId).toBe(getDevice(joiner.database).deviceId);
  expect(getSyncPeer(joiner.database).peerDeviceId).toBe(getDevice(host.database).deviceId);
});

test('no key is stored while only one user has confirmed', async () => {
  const phones = await createPhones();

  await syncPhones(phones, { joinerAnswers: NO_CONFIRMATION });

  expect(getOutcomes(phones)).toEqual(['waitingForPartner', 'comparingCode']);
  expect(countStoredKeys(phones)).toBe(0);
});

test('a rejected code fails both phones', async () => {
  const phones = await createPhones();

  await syncPhones(phones, { joinerAnswers: { comparingCode: (session) => session.rejectCode() } });

  expect(getOutcomes(phones)).toEqual(['wrongCode', 'wrongCode']);
  expect(countStoredKeys(phones)).toBe(0);
});

test('a code that is confirmed after 59 s still pairs', async () => {
  const phones = await createPhones();
  await syncPhones(phones, { hostAnswers: NO_CONFIRMATION });

  await advanceTime(59000);
  phones.host.session.confirmCode();
  await advanceTime();

  expectConvergence(phones);
});

test('an unconfirmed code times out after 60 s, and a late confirmation stores nothing', async () => {
  const phones = await createPhones();
  await syncPhones(phones, { hostAnswers: NO_CONFIRMATION });

  await advanceTime(60000);
  phones.host.session.confirmCode();
  await advanceTime();

  expect(getOutcomes(phones)).toEqual(['pairingTimeout', 'pairingTimeout']);
  expect(countStoredKeys(phones)).toBe(0);
});

test('paired phones reconnect without a code, also with swapped roles', async () => {
  const { host, joiner } = await createPairedPhones();

  await syncPhones({ host: joiner, joiner: host });

  expectConvergence({ host, joiner });
  expect([...getStatuses(host), ...getStatuses(joiner)]).not.toContain('comparingCode');
});

test('rejecting the replace question keeps the old pairing', async () => {
  const { host, joiner } = await createPairedPhones();
  const phones = { host, joiner: await createSyncPhone(joiner.transport) };

  await syncPhones(phones, {
    hostAnswers: { confirmingReplace: (session) => session.rejectReplacePartner() },
  });
  expect(getOutcomes(phones)).toEqual(['otherPartner', 'otherPartner']);

  await syncPhones({ host, joiner }, { hostAnswers: NO_CONFIRMATION });
  expectConvergence({ host, joiner });
});

describe.each(['host', 'joiner'])('the %s', (role) => {
  test.each([
    ['unpaired', deletePairing],
    ['reinstalled', ({ database, random }) => eraseDatabase(database, random)],
  ])('that %s pairs again once the other phone agrees to replace it', async (_, resetPhone) => {
    const phones = await createPairedPhones();
    const otherPhone = role === 'host' ? phones.joiner : phones.host;
    otherPhone.addAppointment({ title: 'Midwife' });
    await resetPhone(phones[role]);

    await syncPhones(phones);

    expect(getStatuses(otherPhone)).toContain('confirmingReplace');
    expect(phones[role].getTitles()).toEqual(['Midwife']);
  });
});

test('only a key without a SyncPeer is deleted as orphaned', async () => {
  const { host, joiner } = await createPairedPhones();
  eraseDatabase(host.database, host.random);

  await deleteOrphanedPairingKey(host);
  await deleteOrphanedPairingKey(joiner);

  expect([host.secureStorage.items.size, joiner.secureStorage.items.size]).toEqual([0, 1]);
});
