import { getProfile, updateProfile } from '../database/profileRepository';
import { getPregnancyStage } from '../domain/pregnancyStage';
import { useToday } from './clockStore';
import { defineStore } from './storeRegistry';

export const useProfileStore = defineStore((set, get, { database, services }) => ({
  profile: getProfile(database),

  reload: () => set({ profile: getProfile(database) }),

  saveProfile(changes) {
    updateProfile(database, changes, services.clock.getNow());
    get().reload();
  },

  completeOnboarding({ role, dueDate, lmpDate }) {
    get().saveProfile({
      role,
      dueDate,
      lmpDate,
      disclaimerAcceptedAt: services.clock.getNow().toISOString(),
    });
  },
}));

export function useProfile() {
  return useProfileStore((state) => state.profile);
}

export function useSaveProfile() {
  return useProfileStore((state) => state.saveProfile);
}

/** Returns the result of `getPregnancyStage` for today. */
export function usePregnancyStage() {
  const today = useToday();
  return useProfileStore((state) => getPregnancyStage(state.profile, today));
}

/** While this is true, no screen shows a counter, baby picture, size, milestone, bundled task or computed date. */
export function useHasPregnancyEnded() {
  return useProfileStore((state) => state.profile.hasPregnancyEnded);
}
