import { addDaysToDate, getEarlierDate } from './calendarDate';
import { getGestationalAgeOnDate, getWeekStartDate } from './gestationalAge';

/** A personal task is due now from this many days before its date. */
const PERSONAL_TASK_LEAD_DAY_COUNT = 14;

/** Returns the date on which week 40 starts for a task or milestone, and whether it may still move. */
export function getAnchor({ windowAnchor }, { dueDate, birthDate }) {
  if (windowAnchor === 'dueDate') return { anchorDate: dueDate, isProvisional: false };
  return { anchorDate: birthDate ?? dueDate, isProvisional: !birthDate };
}

function getWindowEndDate(task, anchorDate, { birthDate }, planningDates) {
  if (!task.deadlineId) return addDaysToDate(getWeekStartDate(anchorDate, task.windowEndWeek), 6);
  // A deadline that counts back from the due date cannot fall after the birth itself.
  const isCappedByBirth = Boolean(birthDate) && task.windowAnchor === 'dueDate';
  const deadline = planningDates[task.deadlineId];
  return isCappedByBirth ? getEarlierDate(deadline, birthDate) : deadline;
}

/** Returns a bundled task's inclusive window: `{ startDate, endDate, startWeek, endWeek, isProvisional }`. */
export function getTaskWindow(task, profile, planningDates) {
  const { anchorDate, isProvisional } = getAnchor(task, profile);
  const endDate = getWindowEndDate(task, anchorDate, profile, planningDates);
  const plannedStartDate =
    planningDates[task.startDateId] ?? getWeekStartDate(anchorDate, task.windowStartWeek);
  const startDate = getEarlierDate(plannedStartDate, endDate);
  const getWeek = (date) => getGestationalAgeOnDate(anchorDate, date).week;
  return { startDate, endDate, startWeek: getWeek(startDate), endWeek: getWeek(endDate), isProvisional };
}

/** Returns whether an early birth cut the task's deadline short. It could not be met, so it is never overdue. */
function isDueAtOnce(task, window, birthDate) {
  return Boolean(task.deadlineId) && task.windowAnchor === 'dueDate' && window.endDate === birthDate;
}

/**
 * Returns the timing of an open bundled task: 'unscheduled', 'upcoming', 'now', 'overdue', or 'past' for a
 * task that is over without being owed.
 */
export function getTaskTiming(task, window, { birthDate, today }) {
  if (!window) return 'unscheduled';
  if (birthDate && task.isBeforeBirthOnly) return 'past';
  if (isDueAtOnce(task, window, birthDate)) return 'now';
  if (today > window.endDate && !window.isProvisional) return task.isOptional ? 'past' : 'overdue';

  const isAdvancedByEarlyBirth = Boolean(birthDate) && task.windowAnchor === 'dueDate';
  return today >= window.startDate || isAdvancedByEarlyBirth ? 'now' : 'upcoming';
}

/** Returns the timing of an open personal task. Without a date it is due now. */
export function getPersonalTaskTiming({ date }, today) {
  if (!date) return 'now';
  if (today > date) return 'overdue';
  return today >= addDaysToDate(date, -PERSONAL_TASK_LEAD_DAY_COUNT) ? 'now' : 'upcoming';
}
