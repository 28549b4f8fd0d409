export const APPOINTMENT_TYPES = [
  'checkup',
  'ultrasound',
  'screening',
  'midwife',
  'hospital_registration',
  'birth_course',
  'other',
];

export const MAX_TITLE_LENGTH = 80;
export const MAX_LOCATION_LENGTH = 120;
export const MAX_NOTE_LENGTH = 1000;

/** Returns the earliest appointment that starts at `now` or later. `appointments` is sorted by `startAt`. */
export function getNextAppointment(appointments, now) {
  const nowInstant = now.toISOString();
  return appointments.find((appointment) => appointment.startAt >= nowInstant) ?? null;
}
