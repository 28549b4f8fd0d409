// A date is a `YYYY-MM-DD` string in the phone's time zone. Such strings sort chronologically.
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { endOfMonth } from 'date-fns/endOfMonth';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

export const DAYS_PER_WEEK = 7;

/** Returns the local date of a `Date` or an ISO instant. */
export function toDateString(instant) {
  return lightFormat(new Date(instant), 'yyyy-MM-dd');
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
  return toDateString(addDays(parseISO(date), dayCount));
}

/** Keeps the day number, or returns the month's last day if that number does not exist. */
export function addMonthsToDate(date, monthCount) {
  return toDateString(addMonths(parseISO(date), monthCount));
}

export function getFirstDateOfMonth(date) {
  return `${date.slice(0, 7)}-01`;
}

export function getLastDateOfMonth(date) {
  return toDateString(endOfMonth(parseISO(date)));
}

/** Returns `endDate - startDate` in calendar days. */
export function countDaysBetween(startDate, endDate) {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

export function getEarlierDate(firstDate, secondDate) {
  return firstDate < secondDate ? firstDate : secondDate;
}
