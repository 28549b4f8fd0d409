import { defineStore } from './storeRegistry';

const DOUBLE_TAP_INTERVAL_MS = 350;

/** What is shown above the current screen: one toast and the glossary sheet. */
export const useOverlayStore = defineStore((set, get, { services }) => ({
  toast: null,
  termId: null,
  undoableWriteTimeMs: 0,

  /** Shows `{ message, onUndo? }` in place of the current toast. */
  showToast: (toast) => set({ toast }),

  /**
   * Returns false for the second half of a double tap. The first half removes its row, so the second would
   * change the next row and replace the undo of the first.
   */
  claimUndoableWrite() {
    const nowMs = services.clock.getNow().getTime();
    if (Math.abs(nowMs - get().undoableWriteTimeMs) < DOUBLE_TAP_INTERVAL_MS) return false;
    set({ undoableWriteTimeMs: nowMs });
    return true;
  },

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
