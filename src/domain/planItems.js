// A plan item is a bundled or personal task with its dates: `{ id, path, status, timing, window, task }`.
// `timing` equals `status` once the task is done or skipped. `window` is null without a date.
import { compareDates, countDaysBetween } from './calendarDate';
import { getPlanningDates } from './planningDates';
import { getPersonalTaskTiming, getTaskTiming, getTaskWindow } from './taskSchedule';

export const PLAN_PATHS = ['medical', 'birth', 'work', 'after_birth'];
const TIMING_ORDER = ['overdue', 'now', 'upcoming', 'unscheduled', 'past', 'done', 'skipped'];
const NEXT_STEP_COUNT = 3;
/** Home shows an open deadline from this many days before it until this many days after it. */
const DEADLINE_NOTICE_DAYS = { before: 30, after: 7 };
const LAST_DATE = '9999-12-31';

/** Returns the bundled tasks as plan items, or none after the pregnancy has ended. */
export function createBundledItems({ tasks, statuses, profile, today }) {
  if (profile.hasPregnancyEnded) return [];
  const planningDates = profile.dueDate && getPlanningDates(profile);

  return tasks.map((task) => {
    const status = statuses[task.id] ?? 'open';
    const window = planningDates ? getTaskWindow(task, profile, planningDates) : null;
    const timing = status === 'open' ? getTaskTiming(task, window, { ...profile, today }) : status;
    return { id: task.id, path: task.path, isPersonal: false, status, timing, window, task };
  });
}

export function createPersonalItems(personalTasks, today) {
  return personalTasks.map((task) => ({
    id: task.id,
    path: task.path,
    isPersonal: true,
    status: task.status,
    timing: task.status === 'open' ? getPersonalTaskTiming(task, today) : task.status,
    window: task.date ? { startDate: task.date, endDate: task.date, isProvisional: false } : null,
    task,
  }));
}

/** On the same day, an exact deadline comes before a suggested window. */
function sortByWindowDate(items, dateField) {
  const getSortKey = (item) => `${item.window?.[dateField] ?? LAST_DATE} ${item.task.deadlineId ? 0 : 1}`;
  return [...items].sort((first, second) => compareDates(getSortKey(first), getSortKey(second)));
}

/** Returns the items with `timing`: upcoming ones by their first day, all others by their last day. */
export function getItemsWithTiming(items, timing) {
  const matchingItems = items.filter((item) => item.timing === timing);
  return sortByWindowDate(matchingItems, timing === 'upcoming' ? 'startDate' : 'endDate');
}

/** Returns the three items due now whose windows end first. Those that wait for the birth come last. */
export function getNextSteps(items) {
  const dueItems = getItemsWithTiming(items, 'now');
  const isWaitingForBirth = (item) => Boolean(item.window?.isProvisional);
  return [
    ...dueItems.filter((item) => !isWaitingForBirth(item)),
    ...dueItems.filter(isWaitingForBirth),
  ].slice(0, NEXT_STEP_COUNT);
}

/** Returns the open items with an exact deadline that is near or just missed, apart from the next steps. */
export function getNearDeadlines(items, today) {
  const nextSteps = getNextSteps(items);
  const nearItems = items
    .filter(
      ({ task, timing, window }) =>
        task.deadlineId && ['upcoming', 'now', 'overdue'].includes(timing) && !window.isProvisional,
    )
    .filter((item) => {
      const remainingDayCount = countDaysBetween(today, item.window.endDate);
      const isNear =
        remainingDayCount <= DEADLINE_NOTICE_DAYS.before && remainingDayCount >= -DEADLINE_NOTICE_DAYS.after;
      return isNear && !nextSteps.includes(item);
    });
  return sortByWindowDate(nearItems, 'endDate');
}

/** Returns the non-empty `{ timing, items }` groups in display order. */
export function groupItemsByTiming(items) {
  return TIMING_ORDER.map((timing) => ({ timing, items: getItemsWithTiming(items, timing) })).filter(
    (group) => group.items.length > 0,
  );
}

/** Counts done items among those that apply: skipped and past items are in neither count. */
export function getPlanProgress(items) {
  const countedItems = items.filter((item) => item.timing !== 'skipped' && item.timing !== 'past');
  const doneCount = countedItems.filter((item) => item.status === 'done').length;
  return { doneCount, totalCount: countedItems.length };
}
