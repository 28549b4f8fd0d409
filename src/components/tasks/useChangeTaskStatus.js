import { useTranslation } from 'react-i18next';
import { usePlanStore } from '../../store/planStore';
import { useTryWrite } from '../../store/useTryWrite';

/** Returns `changeStatus(items, status)`, which stores `status` for the plan items and offers to undo it. */
export function useChangeTaskStatus() {
  const { t } = useTranslation();
  const tryWrite = useTryWrite();
  const saveStatuses = usePlanStore((state) => state.saveStatuses);

  return (items, status) =>
    tryWrite(() => saveStatuses(items.map((item) => ({ ...item, status }))), {
      message: t(`plan.statusChanged.${status}`, { count: items.length }),
      undo: () => saveStatuses(items),
    });
}
