import { compareDates } from './calendarDate';

/** The tasks on the "Your dates" timeline. An `isSingleDay` entry shows only the last day of the task's window. */
const KEY_DATE_TASKS = [
  { id: 'firstUltrasound', taskId: 'first-ultrasound' },
  { id: 'secondUltrasound', taskId: 'second-ultrasound' },
  { id: 'diabetesTest', taskId: 'diabetes-test' },
  { id: 'thirdUltrasound', taskId: 'third-ultrasound' },
  { id: 'partnerLeaveNotice', taskId: 'partner-leave-notice' },
  { id: 'protectionStart', taskId: 'start-maternity-protection', isSingleDay: true },
  { id: 'birthRegistration', taskId: 'register-birth', isSingleDay: true },
  { id: 'u2', taskId: 'u2-checkup' },
  { id: 'motherLeaveNotice', taskId: 'mother-leave-notice', isSingleDay: true },
  { id: 'u3', taskId: 'u3-checkup' },
  { id: 'protectionEnd', taskId: 'end-maternity-protection', isSingleDay: true },
  { id: 'u4', taskId: 'u4-checkup' },
  { id: 'parentalAllowance', taskId: 'apply-elterngeld', isSingleDay: true },
  { id: 'residencePermit', taskId: 'baby-residence-permit', isSingleDay: true },
  { id: 'childBenefit', taskId: 'apply-kindergeld', isSingleDay: true },
];

/**
 * Returns the timeline as `{ id, item, window }`, by first day. It reads each date from its plan item, so the
 * timeline and the task cannot disagree. After the birth, the pregnancy checks are left out.
 */
export function getKeyDates(planItems, { birthDate }) {
  return KEY_DATE_TASKS.map((entry) => ({
    ...entry,
    item: planItems.find((item) => item.id === entry.taskId),
  }))
    .filter(({ item }) => item?.window)
    .filter(({ item }) => !(birthDate && item.task.isBeforeBirthOnly && !item.task.deadlineId))
    .map(({ id, item, isSingleDay }) => ({
      id,
      item,
      window: isSingleDay ? { ...item.window, startDate: item.window.endDate } : item.window,
    }))
    .sort(
      (first, second) =>
        compareDates(first.window.startDate, second.window.startDate) ||
        compareDates(first.window.endDate, second.window.endDate),
    );
}

/** Splits `keyDates` at `today`. A provisional date is never past, because it moves with the birth. */
export function splitKeyDates(keyDates, today) {
  const isPast = ({ window }) => window.endDate < today && !window.isProvisional;
  return { pastDates: keyDates.filter(isPast), comingDates: keyDates.filter((keyDate) => !isPast(keyDate)) };
}
