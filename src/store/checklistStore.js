import { listChecklistTicks, setChecklistTick } from '../database/checklistRepository';
import { defineStore } from './storeRegistry';

export const useChecklistStore = defineStore((set, get, { database }) => ({
  ticks: listChecklistTicks(database),

  setTick(tick, isTicked) {
    setChecklistTick(database, tick, isTicked);
    set({ ticks: listChecklistTicks(database) });
  },
}));

export function useTickedItemIds(checklistId) {
  const ticks = useChecklistStore((state) => state.ticks);
  return ticks.filter((tick) => tick.checklistId === checklistId).map((tick) => tick.itemId);
}
