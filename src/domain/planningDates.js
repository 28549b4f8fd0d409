// Formulas and their sources: docs/content.md, "Planning dates". No date shifts for a weekend or holiday.
import {
  addDaysToDate,
  addMonthsToDate,
  countDaysBetween,
  getEarlierDate,
  getLastDateOfMonth,
} from './calendarDate';

const PROTECTION_DAYS_BEFORE_BIRTH = 42;
const PROTECTION_DAYS_AFTER_BIRTH = 56;
const EXTENDED_PROTECTION_DAYS_AFTER_BIRTH = 84;
const DISMISSAL_PROTECTION_DAYS_BEFORE_LEAVE = 56;
/** Seven full weeks must lie between the notice and the first day of leave, hence 50 days and not 49. */
const NOTICE_DAYS_BEFORE_LEAVE = 50;

/** Returns the last day of life month `monthNumber` (§§ 187(2), 188 BGB). */
export function getLifeMonthEndDate(birthDate, monthNumber) {
  const anniversaryDate = addMonthsToDate(birthDate, monthNumber);
  const hasSameDayNumber = anniversaryDate.slice(-2) === birthDate.slice(-2);
  return hasSameDayNumber ? addDaysToDate(anniversaryDate, -1) : anniversaryDate;
}

function getProtectionEndDate(dueDate, birthDate, hasExtendedProtection) {
  const earlyDayCount = Math.max(countDaysBetween(birthDate, dueDate), 0);
  const unusedDayCount = Math.min(earlyDayCount, PROTECTION_DAYS_BEFORE_BIRTH);
  const dayCount = hasExtendedProtection ? EXTENDED_PROTECTION_DAYS_AFTER_BIRTH : PROTECTION_DAYS_AFTER_BIRTH;
  return addDaysToDate(birthDate, dayCount + unusedDayCount);
}

/** Returns the statutory and medical dates. Without `birthDate`, the birth is assumed on `dueDate`. */
export function getPlanningDates({ dueDate, birthDate, hasExtendedProtection }) {
  const effectiveBirthDate = birthDate ?? dueDate;
  const protectionEndDate = getProtectionEndDate(dueDate, effectiveBirthDate, hasExtendedProtection);
  const motherLeaveStartDate = addDaysToDate(protectionEndDate, 1);

  return {
    protectionStartDate: getEarlierDate(
      addDaysToDate(dueDate, -PROTECTION_DAYS_BEFORE_BIRTH),
      effectiveBirthDate,
    ),
    protectionEndDate,
    partnerDismissalProtectionStartDate: addDaysToDate(dueDate, -DISMISSAL_PROTECTION_DAYS_BEFORE_LEAVE),
    partnerLeaveNoticeDeadline: addDaysToDate(dueDate, -NOTICE_DAYS_BEFORE_LEAVE),
    motherLeaveNoticeDeadline: addDaysToDate(motherLeaveStartDate, -NOTICE_DAYS_BEFORE_LEAVE),
    birthNotificationDeadline: addDaysToDate(effectiveBirthDate, 7),
    firstNameDeadline: addMonthsToDate(effectiveBirthDate, 1),
    privateInsuranceDeadline: addMonthsToDate(effectiveBirthDate, 2),
    japaneseNotificationDeadline: getLifeMonthEndDate(effectiveBirthDate, 3),
    parentalAllowanceApplicationDeadline: getLifeMonthEndDate(effectiveBirthDate, 4),
    residencePermitDeadline: addMonthsToDate(effectiveBirthDate, 6),
    childBenefitDeadline: getLastDateOfMonth(addMonthsToDate(effectiveBirthDate, 6)),
    newbornScreeningEndDate: addDaysToDate(effectiveBirthDate, 2),
    u2StartDate: addDaysToDate(effectiveBirthDate, 2),
    u2EndDate: addDaysToDate(effectiveBirthDate, 9),
    u4StartDate: addDaysToDate(getLifeMonthEndDate(effectiveBirthDate, 2), 1),
    u4EndDate: getLifeMonthEndDate(effectiveBirthDate, 4),
    postnatalCourseDeadline: getLifeMonthEndDate(effectiveBirthDate, 9),
  };
}
