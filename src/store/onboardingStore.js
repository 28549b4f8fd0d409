import { createDueDateEntry } from '../domain/dueDateEntry';
import { defineStore } from './storeRegistry';

/** The answers of the onboarding steps. They are stored together when the disclaimer is accepted. */
export const useOnboardingStore = defineStore((set) => ({
  dueDateEntry: createDueDateEntry(),
  isDateSkipped: false,
  role: 'mother',

  updateDraft: (changes) => set(changes),
}));
