import { useEffect } from 'react';
import { AppState } from 'react-native';
import { toDateString } from '../domain/calendarDate';
import { defineStore } from './storeRegistry';

const MINUTE_MS = 60_000;

export const useClockStore = defineStore((set, get, { services }) => {
  function readClock() {
    const now = services.clock.getNow();
    return { now, today: toDateString(now) };
  }

  return { ...readClock(), updateClock: () => set(readClock()) };
});

/** Returns the local date. A component that uses it renders again at midnight only. */
export function useToday() {
  return useClockStore((state) => state.today);
}

/** Updates the clock store just after each full minute and on return to the foreground. Mount it once. */
export function useClockUpdates() {
  const now = useClockStore((state) => state.now);
  const updateClock = useClockStore((state) => state.updateClock);

  useEffect(() => {
    const timeoutId = setTimeout(updateClock, MINUTE_MS - (now.getTime() % MINUTE_MS) + 1);
    return () => clearTimeout(timeoutId);
  }, [now, updateClock]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') updateClock();
    });
    return () => subscription.remove();
  }, [updateClock]);
}
