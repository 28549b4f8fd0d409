import {
  deleteAppointments,
  insertAppointments,
  listAppointments,
  updateAppointment,
} from '../../src/database/appointmentRepository';
import { eraseDatabase } from '../../src/database/databaseLifecycle';
import { finishActiveSession } from '../../src/database/movementRepository';
import { updateProfile } from '../../src/database/profileRepository';
import { insertSyncPeer } from '../../src/database/syncPeerRepository';
import { listRecords, mergeRecords } from '../../src/database/syncRepository';
import { saveTaskStatuses } from '../../src/database/taskStateRepository';
import expectedRecords from '../fixtures/database-v1.json';
import { nodeRandom } from '../support/testDatabase';
import { readStoredRecords } from './readStoredRecords';
import { openFixture } from './releasedDatabase';

const NOW = new Date('2027-01-11T08:00:00Z');

const getAppointmentIds = (database) => listAppointments(database).map(({ id }) => id);

/** Each write of more than one statement. */
const WRITES = {
  'adding a series': (database) =>
    insertAppointments(
      database,
      ['a', 'b'].map((id) => ({ ...listAppointments(database)[0], id })),
      NOW,
    ),
  'editing an appointment': (database) =>
    updateAppointment(database, getAppointmentIds(database)[0], { title: 'New', privateNote: 'New' }, NOW),
  'deleting a series': (database) => deleteAppointments(database, getAppointmentIds(database), NOW),
  'changing the due date': (database) =>
    updateProfile(database, { dueDate: '2027-02-16', role: 'partner' }, NOW),
  'marking several tasks': (database) =>
    saveTaskStatuses(
      database,
      ['u2-checkup', 'u3-checkup'].map((id) => ({ id, status: 'done' })),
      NOW,
    ),
  'finishing a movement session': (database) =>
    finishActiveSession(database, { id: 'a', startedAt: NOW.toISOString(), durationSec: 1, count: 1 }),
  pairing: (database) => insertSyncPeer(database, nodeRandom.createUuid(), NOW),
  'merging received records': (database) =>
    mergeRecords(
      database,
      listRecords(database).map((record) => ({ ...record, updatedAt: record.updatedAt + 1000 })),
    ),
  'deleting all data': (database) => eraseDatabase(database, nodeRandom),
};

/** Returns `database` with a `run` that throws after its statement number `statementNumber`. */
function interruptAfter(database, statementNumber) {
  let statementCount = 0;
  function run(sql, parameters) {
    database.run(sql, parameters);
    statementCount += 1;
    if (statementCount === statementNumber) throw new Error('Interrupted');
  }
  return { ...database, run };
}

test.each(Object.entries(WRITES))(
  '%s, interrupted after any statement, leaves the previous state',
  async (name, write) => {
    const completedDatabase = await openFixture();
    const runStatement = jest.fn(completedDatabase.run);
    write({ ...completedDatabase, run: runStatement });
    expect(runStatement.mock.calls.length).toBeGreaterThan(1);
    const database = await openFixture();

    for (let statementNumber = 1; statementNumber <= runStatement.mock.calls.length; statementNumber += 1) {
      expect(() => write(interruptAfter(database, statementNumber))).toThrow('Interrupted');
      expect(readStoredRecords(database)).toEqual(expectedRecords);
    }
  },
);
