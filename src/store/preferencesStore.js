import { isRightToLeftLanguage } from '../constants/languages';
import { PREFERENCES_KEY } from '../constants/storageKeys';
import { selectDeviceLanguage } from '../i18n/deviceLanguage';
import { defineStore } from './storeRegistry';

/** Returns the stored preferences over their defaults. Unreadable preferences never block the start. */
export async function loadPreferences({ settingsStorage, getDeviceLanguageTags }) {
  const storedPreferences = await settingsStorage
    .getItem(PREFERENCES_KEY)
    .then(JSON.parse)
    .catch(() => null);
  return {
    language: selectDeviceLanguage(getDeviceLanguageTags()),
    isLanguageConfirmed: false,
    ...storedPreferences,
  };
}

export const usePreferencesStore = defineStore((set, get, { services, preferences }) => ({
  preferences,

  async savePreferences(changes) {
    const nextPreferences = { ...get().preferences, ...changes };
    await services.settingsStorage.setItem(PREFERENCES_KEY, JSON.stringify(nextPreferences));
    set({ preferences: nextPreferences });
  },

  /** Shows `language` without storing it. */
  previewLanguage(language) {
    set({ preferences: { ...get().preferences, language } });
  },

  /** Stores `language`, then reloads the app once if the native layout direction has to change. */
  async confirmLanguage(language) {
    await get().savePreferences({ language, isLanguageConfirmed: true });
    const isRightToLeft = isRightToLeftLanguage(language);
    if (services.layoutDirection.isRightToLeft() !== isRightToLeft) {
      await services.layoutDirection.reloadWithDirection(isRightToLeft);
    }
  },
}));

export function usePreference(name) {
  return usePreferencesStore((state) => state.preferences[name]);
}
