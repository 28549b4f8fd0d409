import { addDaysToDate, toInstant } from './calendarDate';

/** Returns the appointments on the local dates from `startDate` to `endDate`, both inclusive. */
export function getAppointmentsBetween(appointments, startDate, endDate) {
  const startInstant = toInstant(startDate, '00:00');
  const endInstant = toInstant(addDaysToDate(endDate, 1), '00:00');
  return appointments.filter(({ startAt }) => startAt >= startInstant && startAt < endInstant);
}

/** Splits appointments sorted by `startAt` into `upcoming` (earliest first) and `past` (latest first). */
export function splitAppointments(appointments, now) {
  const nowInstant = now.toISOString();
  return {
    upcoming: appointments.filter(({ startAt }) => startAt >= nowInstant),
    past: appointments.filter(({ startAt }) => startAt < nowInstant).reverse(),
  };
}
