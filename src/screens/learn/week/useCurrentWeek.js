import { isIllustratedWeek } from '../../../domain/gestationalAge';
import { getVisibleGestationalAge } from '../../../domain/pregnancyStage';
import { useToday } from '../../../store/clockStore';
import { useProfile } from '../../../store/profileStore';

/** Returns today's pregnancy week if it has a record in `weeks`, otherwise null. */
export function useCurrentWeek() {
  const age = getVisibleGestationalAge(useProfile(), useToday());
  return age && isIllustratedWeek(age.week) ? age.week : null;
}
