import { deleteWeightEntry, listWeightEntries, saveWeightEntry } from '../database/weightRepository';
import { defineStore } from './storeRegistry';

export const useWeightStore = defineStore((set, get, { database, services }) => ({
  entries: listWeightEntries(database),

  /** Adds an entry, or with an `id` replaces or restores that entry. */
  saveEntry({ id = services.random.createUuid(), date, kg }) {
    saveWeightEntry(database, { id, date, kg });
    set({ entries: listWeightEntries(database) });
  },

  deleteEntry(id) {
    deleteWeightEntry(database, id);
    set({ entries: listWeightEntries(database) });
  },
}));
