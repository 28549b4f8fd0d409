// These functions need Jest's fake timers, except `startSessions`.
import { listRecords } from '../../../src/database/syncRepository';
import { createMemoryTransportPair } from '../../fakes/memorySyncTransport';
import { createSyncPhone } from './syncPhone';

const DEFAULT_ANSWERS = {
  searching: (session, { peers }) => peers.length > 0 && session.selectPeer(peers[0]),
  confirmingReplace: (session) => session.confirmReplacePartner(),
  comparingCode: (session) => session.confirmCode(),
};

export const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

/** Gives each test of the file fake timers, starting at a fixed date. */
export function setUpFakeTimers() {
  beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-10T09:00:00Z'), doNotFake: ['nextTick'] }));
  afterEach(() => jest.useRealTimers());
}

/** Returns two new phones and the in-memory `link` between them. */
export async function createPhones() {
  const link = createMemoryTransportPair();
  const [host, joiner] = await Promise.all(link.transports.map(createSyncPhone));
  return { host, joiner, link };
}

/** Both users agree to everything, except where `hostAnswers` or `joinerAnswers` override a status. */
export function startSessions({ host, joiner }, { hostAnswers, joinerAnswers } = {}) {
  host.startSession('host', { ...DEFAULT_ANSWERS, ...hostAnswers });
  joiner.startSession('joiner', { ...DEFAULT_ANSWERS, ...joinerAnswers });
}

export async function stopSessions({ host, joiner }) {
  host.session?.stop();
  joiner.session?.stop();
  await advanceTime();
}

/** Runs a new pair of sessions over the in-memory link until both are idle, and leaves them open. */
export async function syncPhones(phones, answers) {
  await stopSessions(phones);
  startSessions(phones, answers);
  await advanceTime();
}

/** Returns two phones that are paired and have no open session. */
export async function createPairedPhones() {
  const phones = await createPhones();
  await syncPhones(phones);
  await stopSessions(phones);
  return phones;
}

/** Returns the error reason, or else the status, of the host and the joiner. */
export function getOutcomes({ host, joiner }) {
  return [host, joiner].map((phone) => phone.getState().errorReason ?? phone.getState().status);
}

export function expectConvergence(phones) {
  expect(getOutcomes(phones)).toEqual(['synced', 'synced']);
  expect(listRecords(phones.joiner.database)).toEqual(listRecords(phones.host.database));
}
