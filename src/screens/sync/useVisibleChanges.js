import { groupVisibleChanges } from '../../domain/syncChanges';
import { useRecords } from '../../store/contentHooks';
import { useHasPregnancyEnded } from '../../store/profileStore';

/** Returns the result of `groupVisibleChanges` for this phone, and whether it has any change. */
export function useVisibleChanges(changes) {
  const knownTaskIds = useRecords('tasks').map((task) => task.id);
  const hasPregnancyEnded = useHasPregnancyEnded();
  const changesByKind = groupVisibleChanges(changes, { knownTaskIds, hasPregnancyEnded });

  return { changesByKind, hasChanges: Object.values(changesByKind).flat().length > 0 };
}
