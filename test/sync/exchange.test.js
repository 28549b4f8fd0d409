import {
  deleteAppointments,
  listAppointments,
  listOrphanedNotes,
  updateAppointment,
} from '../../src/database/appointmentRepository';
import { getProfile } from '../../src/database/profileRepository';
import { getSyncPeer } from '../../src/database/syncPeerRepository';
import { getTaskStatuses } from '../../src/database/taskStateRepository';
import { APPOINTMENT } from './support/syncPhone';
import {
  advanceTime,
  createPairedPhones,
  createPhones,
  expectConvergence,
  setUpFakeTimers,
  stopSessions,
  syncPhones,
} from './support/syncScenario';

setUpFakeTimers();

const ONE_YEAR_MS = 365 * 24 * 3600 * 1000;

const editAppointment = (phone, id, changes) =>
  updateAppointment(phone.database, id, changes, phone.clock.getNow());

async function createPhonesWithAppointment() {
  const phones = await createPhones();
  const id = phones.host.addAppointment({ privateNote: 'Ask about iron', seriesId: 'series-1' });
  await syncPhones(phones);
  await stopSessions(phones);
  return { ...phones, id };
}

test('an appointment arrives without its note and series', async () => {
  const { joiner, id } = await createPhonesWithAppointment();

  expect(listAppointments(joiner.database)).toEqual([{ id, ...APPOINTMENT }]);
});

test.each([`'); DROP TABLE <b>{{x}} $t(a)`, 'موعد 产检 👶'])(
  'the title %s arrives as typed',
  async (title) => {
    const phones = await createPhones();
    phones.host.addAppointment({ title });

    await syncPhones(phones);

    expect(phones.joiner.getTitles()).toEqual([title]);
  },
);

test.each([0, -ONE_YEAR_MS, ONE_YEAR_MS])(
  'the later edit wins with a clock error of %d ms',
  async (errorMs) => {
    const phones = await createPhonesWithAppointment();
    phones.joiner.clockErrorMs = errorMs;
    await syncPhones(phones);
    await stopSessions(phones);

    editAppointment(phones.host, phones.id, { title: 'Earlier' });
    await advanceTime(5000);
    editAppointment(phones.joiner, phones.id, { title: 'Later' });
    await syncPhones(phones);

    expect([phones.host.getTitles(), phones.joiner.getTitles()]).toEqual([['Later'], ['Later']]);
  },
);

test('a received delete leaves the private note readable', async () => {
  const { id, ...phones } = await createPhonesWithAppointment();
  deleteAppointments(phones.joiner.database, [id], new Date());

  await syncPhones(phones);

  expect(listOrphanedNotes(phones.host.database)).toEqual([{ id, privateNote: 'Ask about iron' }]);
});

test("the mother's due date replaces the partner's later entry and its LMP date", async () => {
  const phones = await createPhones();
  phones.host.updateProfile({ dueDate: '2027-05-30' });
  await advanceTime(5000);
  phones.joiner.updateProfile({ role: 'partner', dueDate: '2027-06-08', lmpDate: '2026-09-01' });

  await syncPhones(phones);

  expect(getProfile(phones.joiner.database)).toMatchObject({ dueDate: '2027-05-30', lmpDate: null });
});

test('the result lists old and new values, the due date first', async () => {
  const { id, ...phones } = await createPhonesWithAppointment();
  editAppointment(phones.host, id, { title: 'Moved' });
  phones.host.updateProfile({ dueDate: '2027-05-30' });

  await syncPhones(phones);

  expect(phones.joiner.getState().changes).toMatchObject([
    { kind: 'dueDate', oldRecord: null, newRecord: { dueDate: '2027-05-30' } },
    { kind: 'appointment', id, oldRecord: { title: APPOINTMENT.title }, newRecord: { title: 'Moved' } },
  ]);
});

test('progress and applied records are reported per batch', async () => {
  const phones = await createPhones();
  for (let index = 0; index < 25; index += 1) phones.host.addAppointment();

  await syncPhones(phones);

  expect(phones.joiner.states.map((state) => state.progress)).toContainEqual({
    completedCount: 10,
    totalCount: 25,
  });
  expect(phones.joiner.appliedBatchCount).toBe(3);
});

test('a change during an open session is sent at once', async () => {
  const phones = await createPhones();
  await syncPhones(phones);

  phones.joiner.setTaskStatus('task-of-a-later-release', 'skipped');
  phones.joiner.session.notifyLocalChange();
  await advanceTime();

  expectConvergence(phones);
  expect(getTaskStatuses(phones.host.database)).toEqual({ 'task-of-a-later-release': 'skipped' });
});

test('a completed sync stores its time', async () => {
  const phones = await createPairedPhones();
  await advanceTime(5000);

  await syncPhones(phones);

  expect(getSyncPeer(phones.host.database).lastSyncAt).toBe('2027-01-10T09:00:05.000Z');
});

test('a digest mismatch restores a row that one phone has lost', async () => {
  const phones = await createPhonesWithAppointment();
  phones.host.database.run('DELETE FROM appointment');

  await syncPhones(phones);

  expect(phones.host.getTitles()).toEqual([APPOINTMENT.title]);
});

test('an invalid record is skipped and counted on both phones, and the rest is applied', async () => {
  const phones = await createPhones();
  phones.host.addAppointment({ type: 'type-of-a-later-release' });
  phones.host.addAppointment({ title: 'Valid' });

  await syncPhones(phones);

  expect(phones.joiner.getTitles()).toEqual(['Valid']);
  expect(phones.host.getState()).toMatchObject({ status: 'synced', skippedCount: 1 });
  expect(phones.joiner.getState()).toMatchObject({ status: 'synced', skippedCount: 1 });
});
