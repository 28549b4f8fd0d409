import { defineStore } from './storeRegistry';

/** What is shown above the current screen: one toast and the glossary sheet. */
export const useOverlayStore = defineStore((set) => ({
  toast: null,
  termId: null,

  /** Shows `{ message, onUndo? }` in place of the current toast. */
  showToast: (toast) => set({ toast }),
  hideToast: () => set({ toast: null }),
  showTerm: (termId) => set({ termId }),
  hideTerm: () => set({ termId: null }),
}));

export function useShowToast() {
  return useOverlayStore((state) => state.showToast);
}

/** Returns `showTerm(termId)`, which opens a glossary entry in a sheet. */
export function useShowTerm() {
  return useOverlayStore((state) => state.showTerm);
}
