// Form values hold a local `date` and `time` where an appointment has `startAt`.
import { appointmentFormSchema } from './appointmentSchema';
import { getSeriesStartTimes, MAX_SERIES_LENGTH, MIN_SERIES_LENGTH } from './appointmentSeries';
import { toDateString, toInstant, toTimeString } from './calendarDate';
import { getFormErrors } from './formErrors';

const DEFAULT_TIME = '09:00';
const detailsSchema = appointmentFormSchema.omit({ startAt: true });

export function createFormValues({ type, title, date = null }) {
  return { type, title, date, time: DEFAULT_TIME, location: '', privateNote: '' };
}

export function toFormValues({ type, title, startAt, location, privateNote }) {
  return { type, title, date: toDateString(startAt), time: toTimeString(startAt), location, privateNote };
}

function pickDetails({ type, title, location, privateNote }) {
  return { type, title, location, privateNote };
}

/** Returns the trimmed `{ type, title, location, privateNote }` of valid form values. */
export function parseDetails(values) {
  return detailsSchema.parse(pickDetails(values));
}

export function validateAppointmentForm(values) {
  const errors = getFormErrors(detailsSchema, pickDetails(values));
  return values.date ? errors : { ...errors, date: { key: 'dateRequired' } };
}

/** Returns only the fields that the user changed, so that saving leaves the others as they are stored. */
export function getAppointmentChanges(initialValues, values) {
  const changes = Object.fromEntries(
    Object.entries(parseDetails(values)).filter(([field, value]) => value !== initialValues[field]),
  );
  const isRescheduled = values.date !== initialValues.date || values.time !== initialValues.time;
  return isRescheduled ? { ...changes, startAt: toInstant(values.date, values.time) } : changes;
}

/** Returns the start instants of a series form, whose `mode` is 'repeat' or 'dates'. */
export function getSeriesFormStartTimes({ mode, date, dates, time, intervalWeeks, appointmentCount }) {
  if (mode === 'dates') return [...dates].sort().map((chosenDate) => toInstant(chosenDate, time));
  if (!date) return [];
  return getSeriesStartTimes({ firstStartAt: toInstant(date, time), intervalWeeks, appointmentCount });
}

export function validateSeriesForm(values) {
  if (values.mode === 'repeat') return validateAppointmentForm(values);
  const errors = getFormErrors(detailsSchema, pickDetails(values));
  const dateCount = values.dates.length;
  const isCountValid = dateCount >= MIN_SERIES_LENGTH && dateCount <= MAX_SERIES_LENGTH;
  const countError = { key: 'seriesLength', minimum: MIN_SERIES_LENGTH, maximum: MAX_SERIES_LENGTH };
  return isCountValid ? errors : { ...errors, dates: countError };
}
