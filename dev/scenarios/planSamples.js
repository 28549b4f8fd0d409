import tasks from '../../src/data/tasks/index.json';
import { insertAppointments } from '../../src/database/appointmentRepository';
import { getProfile, updateProfile } from '../../src/database/profileRepository';
import { writeTaskStatus } from '../../src/database/taskStateRepository';
import { APPOINTMENT_TYPES } from '../../src/domain/appointments';
import { addDaysToDate, toInstant } from '../../src/domain/calendarDate';
import { createBundledItems } from '../../src/domain/planItems';

const SAMPLE_APPOINTMENTS = [
  { dayOffset: -13, time: '10:30', type: 'checkup', title: 'Vorsorge', location: 'Praxis am Park' },
  {
    dayOffset: 1,
    time: '09:00',
    type: 'ultrasound',
    title: 'Ultraschall',
    location: 'Praxis am Park',
    privateNote: 'Mutterpass!',
  },
  { dayOffset: 9, time: '16:30', type: 'midwife', title: 'Hebamme', location: '' },
  { dayOffset: 16, time: '08:15', type: 'checkup', title: 'Vorsorge', location: 'Praxis am Park' },
];

/** Completes onboarding. The due date lies `remainingDayCount` days ahead, or is absent for null. */
export function seedProfile({ database, now, today }, remainingDayCount, changes = {}) {
  const dueDate = remainingDayCount === null ? null : addDaysToDate(today, remainingDayCount);
  updateProfile(database, { disclaimerAcceptedAt: now.toISOString(), dueDate, ...changes }, now);
}

/** Marks the tasks with one of `timings` as done, except `openTaskIds`. */
export function completeTasks({ database, now, today }, timings, openTaskIds = []) {
  const items = createBundledItems({ tasks, statuses: {}, profile: getProfile(database), today });
  database.runInTransaction(() => {
    for (const { id, timing } of items) {
      if (timings.includes(timing) && !openTaskIds.includes(id)) writeTaskStatus(database, id, 'done', now);
    }
  });
}

export function seedAppointments({ database, random, now, today }, samples = SAMPLE_APPOINTMENTS) {
  const appointments = samples.map(({ dayOffset, time, ...fields }) => ({
    id: random.createUuid(),
    startAt: toInstant(addDaysToDate(today, dayOffset), time),
    ...fields,
  }));
  insertAppointments(database, appointments, now);
}

/** Adds `appointmentCount` appointments, spread from 100 days ago to 200 days ahead. */
export function seedManyAppointments(context, appointmentCount) {
  const samples = Array.from({ length: appointmentCount }, (_, index) => ({
    dayOffset: Math.floor((index * 300) / appointmentCount) - 100,
    time: `${10 + (index % 8)}:15`,
    type: APPOINTMENT_TYPES[index % APPOINTMENT_TYPES.length],
    title: `Termin ${index + 1}`,
    location: 'Praxis am Park',
  }));
  seedAppointments(context, samples);
}
