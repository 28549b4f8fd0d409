import { insertAppointments, listAppointments } from '../../../src/database/appointmentRepository';
import { updateProfile } from '../../../src/database/profileRepository';
import { writeTaskStatus } from '../../../src/database/taskStateRepository';
import { createSyncSession } from '../../../src/sync/syncSession';
import { createMemoryStorage } from '../../fakes/memoryStorage';
import { createTestDatabase, nodeRandom } from '../../support/testDatabase';

export const APPOINTMENT = {
  type: 'ultrasound',
  title: 'Second ultrasound screening',
  startAt: '2027-02-01T08:00:00.000Z',
  location: 'Frauenarztpraxis, Hauptstraße 12, Köln',
  privateNote: '',
  seriesId: null,
};

/** Returns a phone's sync services and shortcuts for its user's actions. `clockErrorMs` can be set. */
export async function createSyncPhone(transport) {
  const database = await createTestDatabase();
  const phone = {
    database,
    transport,
    secureStorage: createMemoryStorage(),
    random: nodeRandom,
    clockErrorMs: 0,
  };
  const getNow = () => new Date(Date.now() + phone.clockErrorMs);

  return Object.assign(phone, {
    clock: { getNow },
    getState: () => phone.session.getState(),
    getTitles: () => listAppointments(database).map((appointment) => appointment.title),
    updateProfile: (changes) => updateProfile(database, changes, getNow()),

    addAppointment(fields) {
      const id = phone.random.createUuid();
      insertAppointments(database, [{ id, ...APPOINTMENT, ...fields }], getNow());
      return id;
    },

    setTaskStatus(taskId, status) {
      database.runInTransaction(() => writeTaskStatus(database, taskId, status, getNow()));
    },

    /** Starts a session whose user gives the `answers` automatically: an object of functions by status. */
    startSession(role, answers) {
      phone.session?.stop();
      phone.states = [];
      phone.appliedBatchCount = 0;
      const session = createSyncSession({
        ...phone,
        role,
        onStateChange(state) {
          phone.states.push(state);
          answers[state.status]?.(session, state);
        },
        onRecordsApplied: () => (phone.appliedBatchCount += 1),
      });
      phone.session = session;
      session.start();
    },
  });
}
