// The steps of a random schedule. `edit` steps run on one phone; `sync` steps may contain further edits.
import * as fc from 'fast-check';
import {
  deleteAppointments,
  listAppointments,
  updateAppointment,
} from '../../../src/database/appointmentRepository';

const ONE_DAY_MS = 24 * 3600 * 1000;
const TASK_STATUSES = ['open', 'done', 'skipped'];

function updateSelectedAppointment(phone, value, changes) {
  const appointment = selectAppointment(phone, value);
  if (appointment) updateAppointment(phone.database, appointment.id, changes, phone.clock.getNow());
}

function selectAppointment(phone, value) {
  const appointments = listAppointments(phone.database);
  return appointments[value % appointments.length];
}

function deleteMatchingAppointments(phone, isMatch) {
  const ids = listAppointments(phone.database)
    .filter(isMatch)
    .map(({ id }) => id);
  deleteAppointments(phone.database, ids, phone.clock.getNow());
}

/** Each edit takes the phone and a random natural number. */
export const EDITS = {
  addAppointment: (phone, value) =>
    phone.addAppointment({ title: `Title ${value}`, privateNote: `Note ${value}` }),
  editTitle: (phone, value) => updateSelectedAppointment(phone, value, { title: `Edited ${value}` }),
  editNote: (phone, value) =>
    updateSelectedAppointment(phone, value, { privateNote: `Edited note ${value}` }),
  setTaskStatus: (phone, value) => phone.setTaskStatus(`task-${value % 4}`, TASK_STATUSES[value % 3]),
  setDueDate: (phone, value) => phone.updateProfile({ dueDate: `2027-05-${10 + (value % 20)}` }),

  addSeries(phone, value) {
    for (let index = 0; index <= value % 10; index += 1)
      phone.addAppointment({ seriesId: `series-${value}` });
  },

  deleteAppointment(phone, value) {
    const selectedId = selectAppointment(phone, value)?.id;
    deleteMatchingAppointments(phone, ({ id }) => id === selectedId);
  },

  deleteSeries(phone, value) {
    const selectedSeriesId = selectAppointment(phone, value)?.seriesId;
    deleteMatchingAppointments(phone, ({ seriesId }) => seriesId !== null && seriesId === selectedSeriesId);
  },

  setWrongClock(phone, value) {
    phone.clockErrorMs = ((value % 801) - 400) * ONE_DAY_MS;
  },
};

const phoneIndex = fc.integer({ min: 0, max: 1 });
const frameIndex = fc.nat(30);
const editShape = { name: fc.constantFrom(...Object.keys(EDITS)), phoneIndex, value: fc.nat(9999) };

const syncStep = fc.record({
  type: fc.constant('sync'),
  hostIndex: phoneIndex,
  // A drop right after a batch loses its acknowledgement.
  dropAfterFrameCount: fc.option(frameIndex, { freq: 2 }),
  concurrentEdits: fc.array(fc.record({ ...editShape, frameIndex, isNotified: fc.boolean() }), {
    maxLength: 3,
  }),
});

export const scheduleArbitrary = fc.array(
  fc.oneof(
    { weight: 12, arbitrary: fc.record({ type: fc.constant('edit'), ...editShape }) },
    { weight: 4, arbitrary: syncStep },
    { weight: 1, arbitrary: fc.record({ type: fc.constantFrom('reinstall', 'unpair'), phoneIndex }) },
  ),
  { maxLength: 30, size: 'max' },
);
