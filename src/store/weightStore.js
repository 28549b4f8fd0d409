import {
  deleteWeightEntry,
  getWeightEntry,
  listWeightEntries,
  saveWeightEntry,
} from '../database/weightRepository';
import { defineStore } from './storeRegistry';
import { useListQuery } from './useListQuery';

export const useWeightStore = defineStore((set, get, { database, services }) => {
  const createEntryQuery = () => (limit) => listWeightEntries(database, limit);

  return {
    entryQuery: createEntryQuery(),

    getEntry: (id) => getWeightEntry(database, id),

    /** Adds an entry, or with an `id` replaces or restores that entry. */
    saveEntry({ id = services.random.createUuid(), date, kg }) {
      saveWeightEntry(database, { id, date, kg });
      set({ entryQuery: createEntryQuery() });
    },

    deleteEntry(id) {
      deleteWeightEntry(database, id);
      set({ entryQuery: createEntryQuery() });
    },
  };
});

/** Returns the newest `limit` entries, or all without a `limit`. */
export function useWeightEntries(limit) {
  const entryQuery = useWeightStore((state) => state.entryQuery);
  return useListQuery(entryQuery, limit);
}
