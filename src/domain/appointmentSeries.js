import { addWeeks } from 'date-fns/addWeeks';

export const MIN_SERIES_LENGTH = 2;
export const MAX_SERIES_LENGTH = 10;
export const MAX_INTERVAL_WEEKS = 10;

/** Returns the ISO start instants of a series. Each keeps the first one's local time across DST changes. */
export function getSeriesStartTimes({ firstStartAt, intervalWeeks, appointmentCount }) {
  if (!Number.isInteger(appointmentCount) || appointmentCount < 1 || appointmentCount > MAX_SERIES_LENGTH) {
    throw new RangeError(`appointmentCount must be 1 to ${MAX_SERIES_LENGTH}, received ${appointmentCount}`);
  }
  if (!Number.isInteger(intervalWeeks) || intervalWeeks < 1) {
    throw new RangeError(`intervalWeeks must be a positive integer, received ${intervalWeeks}`);
  }
  return Array.from({ length: appointmentCount }, (_, index) =>
    addWeeks(new Date(firstStartAt), index * intervalWeeks).toISOString(),
  );
}
