import * as fc from 'fast-check';
import { eraseDatabase } from '../../src/database/databaseLifecycle';
import { getDevice } from '../../src/database/localVersion';
import { deletePairing } from '../../src/sync/pairingStore';
import { EDITS, scheduleArbitrary } from './support/scheduleSteps';
import { createPhoneModel } from './support/syncModel';
import {
  advanceTime,
  createPhones,
  expectConvergence,
  setUpFakeTimers,
  stopSessions,
  syncPhones,
} from './support/syncScenario';

setUpFakeTimers();

const SCHEDULE_COUNT = Number(process.env.SYNC_SCHEDULE_COUNT ?? 50);
const SEED = Number(process.env.SYNC_SEED ?? 20270110);
const TIMEOUT_PER_SCHEDULE_MS = 3000;
const FINAL_SYNC = { hostIndex: 0, dropAfterFrameCount: null, concurrentEdits: [] };

/** Keeps the secure storage, as the iOS keychain does. */
function reinstallApp({ phones, models }, { phoneIndex }) {
  const phone = phones[phoneIndex];
  eraseDatabase(phone.database, phone.random);
  phone.updateProfile({ role: phoneIndex === 0 ? 'mother' : 'partner' });
  models[phoneIndex].captureState();
}

function runEdit({ phones, models }, { name, phoneIndex, value }) {
  models[phoneIndex].runEdit(() => EDITS[name](phones[phoneIndex], value));
}

async function runSync(fixture, { hostIndex, dropAfterFrameCount, concurrentEdits }) {
  const { phones, models, link } = fixture;
  const roles = { host: phones[hostIndex], joiner: phones[1 - hostIndex] };
  const interceptFrame = ({ frameIndex }) => {
    for (const edit of concurrentEdits.filter((candidate) => candidate.frameIndex === frameIndex)) {
      runEdit(fixture, edit);
      if (edit.isNotified) phones[edit.phoneIndex].session.notifyLocalChange();
    }
  };
  link.setFaults({ dropAfterFrameCount, interceptFrame });
  await syncPhones(roles);

  link.setFaults({ dropAfterFrameCount });
  for (const phone of phones) phone.session.notifyLocalChange();
  await advanceTime();
  if (dropAfterFrameCount === null) expectConvergence(roles);
  await stopSessions(roles);

  models.forEach((model, index) => {
    const peerPhone = phones[1 - index];
    model.expectNothingLost();
    model.expectAcknowledgedWritesOn(peerPhone, getDevice(peerPhone.database).deviceId);
    model.captureState();
  });
}

const STEP_RUNNERS = {
  edit: runEdit,
  sync: runSync,
  reinstall: reinstallApp,
  unpair: ({ phones }, { phoneIndex }) => deletePairing(phones[phoneIndex]),
};

/** Makes ids and clocks repeat with each schedule, so that a counterexample can be replayed. */
function resetFixture(fixture) {
  jest.setSystemTime(new Date('2027-01-10T09:00:00Z'));
  fixture.link.frames.length = 0;
  let idCount = 0;
  const createUuid = () => `id-${(++idCount * 7919) % 10007}`;

  fixture.phones.forEach((phone, phoneIndex) => {
    Object.assign(phone, { clockErrorMs: 0, random: { ...phone.random, createUuid } });
    reinstallApp(fixture, { phoneIndex });
  });
}

test(
  `${SCHEDULE_COUNT} random schedules converge and lose no acknowledged write or private note`,
  async () => {
    const { host, joiner, link } = await createPhones();
    const phones = [host, joiner];
    const fixture = { phones, link, models: phones.map(createPhoneModel) };

    const property = fc.asyncProperty(scheduleArbitrary, async (steps) => {
      resetFixture(fixture);
      for (const step of steps) await STEP_RUNNERS[step.type](fixture, step);
      await runSync(fixture, FINAL_SYNC);
    });
    await fc.assert(property, { seed: SEED, numRuns: SCHEDULE_COUNT });
  },
  SCHEDULE_COUNT * TIMEOUT_PER_SCHEDULE_MS,
);
