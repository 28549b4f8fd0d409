// A date is a `YYYY-MM-DD` string in the phone's time zone. Such strings sort chronologically.
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { endOfMonth } from 'date-fns/endOfMonth';
import { formatISO } from 'date-fns/formatISO';
import { lightFormat } from 'date-fns/lightFormat';

export const DAYS_PER_WEEK = 7;

/** Returns the `Date` of a local date and `HH:mm` time. Engines have differed on the zone of such a string. */
export function toLocalDateTime(date, time = '00:00') {
  const [year, month, day] = date.split('-').map(Number);
  const [hours, minutes] = time.split(':').map(Number);
  return new Date(year, month - 1, day, hours, minutes);
}

/** Returns the local date of a `Date` or an ISO instant. */
export function toDateString(instant) {
  return formatISO(instant, { representation: 'date' });
}

/** Returns the local `HH:mm` time of a `Date` or an ISO instant. */
export function toTimeString(instant) {
  return lightFormat(new Date(instant), 'HH:mm');
}

/** Returns the ISO instant of a local date and time. A time that DST skips moves forward by the gap. */
export function toInstant(date, time) {
  return toLocalDateTime(date, time).toISOString();
}

export function addDaysToDate(date, dayCount) {
  return toDateString(addDays(toLocalDateTime(date), dayCount));
}

/** Keeps the day number, or returns the month's last day if that number does not exist. */
export function addMonthsToDate(date, monthCount) {
  return toDateString(addMonths(toLocalDateTime(date), monthCount));
}

export function getFirstDateOfMonth(date) {
  return `${date.slice(0, 7)}-01`;
}

export function getLastDateOfMonth(date) {
  return toDateString(endOfMonth(toLocalDateTime(date)));
}

/** Returns `endDate - startDate` in calendar days. */
export function countDaysBetween(startDate, endDate) {
  return differenceInCalendarDays(toLocalDateTime(endDate), toLocalDateTime(startDate));
}

/** Orders dates, or keys that start with one, for `sort`. `localeCompare` would load a collator. */
export function compareDates(firstDate, secondDate) {
  if (firstDate === secondDate) return 0;
  return firstDate < secondDate ? -1 : 1;
}

export function getEarlierDate(firstDate, secondDate) {
  return firstDate < secondDate ? firstDate : secondDate;
}
