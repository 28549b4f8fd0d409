// A date is a `YYYY-MM-DD` string in the phone's time zone. Such strings sort chronologically.
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { endOfMonth } from 'date-fns/endOfMonth';
import { formatISO } from 'date-fns/formatISO';
import { lightFormat } from 'date-fns/lightFormat';

export const DAYS_PER_WEEK = 7;

/** Returns the local midnight that starts `date`. */
export function toLocalMidnight(date) {
  return new Date(`${date}T00:00:00`);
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
  return new Date(`${date}T${time}:00`).toISOString();
}

export function addDaysToDate(date, dayCount) {
  return toDateString(addDays(toLocalMidnight(date), dayCount));
}

/** Keeps the day number, or returns the month's last day if that number does not exist. */
export function addMonthsToDate(date, monthCount) {
  return toDateString(addMonths(toLocalMidnight(date), monthCount));
}

export function getFirstDateOfMonth(date) {
  return `${date.slice(0, 7)}-01`;
}

export function getLastDateOfMonth(date) {
  return toDateString(endOfMonth(toLocalMidnight(date)));
}

/** Returns `endDate - startDate` in calendar days. */
export function countDaysBetween(startDate, endDate) {
  return differenceInCalendarDays(toLocalMidnight(endDate), toLocalMidnight(startDate));
}

/** Orders dates, or keys that start with one, for `sort`. `localeCompare` would load a collator. */
export function compareDates(firstDate, secondDate) {
  if (firstDate === secondDate) return 0;
  return firstDate < secondDate ? -1 : 1;
}

export function getEarlierDate(firstDate, secondDate) {
  return firstDate < secondDate ? firstDate : secondDate;
}
