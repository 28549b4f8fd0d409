import {
  deleteAppointments,
  insertAppointments,
  updateAppointment,
} from '../../src/database/appointmentRepository';
import { getProfile, updateProfile } from '../../src/database/profileRepository';
import { createTestDatabase } from '../support/testDatabase';

const NOW = new Date('2027-01-10T08:00:00Z');
const LATER = new Date('2027-01-11T08:00:00Z');
const APPOINTMENT = {
  id: 'first',
  type: 'checkup',
  title: 'Checkup',
  startAt: '2027-02-01T08:00:00.000Z',
  location: 'Praxis',
  privateNote: 'Note',
};

let database;
const getRow = () => database.getFirst('SELECT * FROM appointment');

beforeEach(async () => {
  database = await createTestDatabase();
  insertAppointments(database, [APPOINTMENT], NOW);
});

test('a note edit changes no version', () => {
  const rowBefore = getRow();

  updateAppointment(database, 'first', { privateNote: 'Edited' }, LATER);

  expect(getRow()).toEqual({ ...rowBefore, privateNote: 'Edited' });
});

test('an edit supersedes the stored version although the clock went back', () => {
  updateAppointment(database, 'first', { title: 'Edited' }, new Date('2020-01-01'));

  expect(getRow().updatedAt).toBeGreaterThan(NOW.getTime());
});

test('a tombstone keeps no text', () => {
  deleteAppointments(database, ['first'], LATER);

  expect(getRow()).toMatchObject({ deleted: 1, title: null, location: null, privateNote: '' });
});

test('a corrected due date clears the LMP date', () => {
  updateProfile(database, { dueDate: '2027-05-30', lmpDate: '2026-08-23' }, NOW);

  updateProfile(database, { dueDate: '2027-06-08' }, LATER);

  expect(getProfile(database)).toMatchObject({ dueDate: '2027-06-08', lmpDate: null });
});

test("a partner's due date before the first sync has the lowest version", () => {
  updateProfile(database, { role: 'partner', dueDate: '2027-05-30' }, NOW);

  expect(database.getFirst('SELECT updatedAt FROM dueDate').updatedAt).toBe(0);
});
