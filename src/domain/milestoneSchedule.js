import { addDaysToDate, compareDates, DAYS_PER_WEEK } from './calendarDate';
import { getGestationalAgeOnDate, getWeekStartDate } from './gestationalAge';
import { getPlanningDates } from './planningDates';
import { getAnchor } from './taskSchedule';

/**
 * Returns the milestones with `date`, `weekStartDate` and `isProvisional`, earliest first. Pregnancy
 * milestones after a recorded birth are left out.
 */
export function scheduleMilestones(milestones, profile) {
  if (!profile.dueDate || profile.hasPregnancyEnded) return [];
  const planningDates = getPlanningDates(profile);

  return milestones
    .map((milestone) => {
      const { anchorDate, isProvisional } = getAnchor(milestone, profile);
      const date = planningDates[milestone.dateId] ?? getWeekStartDate(anchorDate, milestone.week);
      const weekStartDate = getWeekStartDate(anchorDate, getGestationalAgeOnDate(anchorDate, date).week);
      return { ...milestone, date, weekStartDate, isProvisional };
    })
    .filter(
      ({ windowAnchor, date }) =>
        windowAnchor === 'birthDate' || !profile.birthDate || date < profile.birthDate,
    )
    .sort((first, second) => compareDates(first.date, second.date));
}

/**
 * Returns the milestones of the current week. A provisional one is not current, as the baby is not born yet,
 * and one that announces the end of a period is over after that day.
 */
export function getCurrentMilestones(scheduledMilestones, today) {
  return scheduledMilestones.filter(({ dateId, date, weekStartDate, isProvisional }) => {
    const lastDate = dateId?.endsWith('EndDate') ? date : addDaysToDate(weekStartDate, DAYS_PER_WEEK - 1);
    return !isProvisional && today >= weekStartDate && today <= lastDate;
  });
}
