import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

export const layoutDirection = {
  isRightToLeft: () => I18nManager.isRTL,

  /** `I18nManager` applies a new direction only after a reload. */
  async reloadWithDirection(isRightToLeft) {
    I18nManager.allowRTL(isRightToLeft);
    I18nManager.forceRTL(isRightToLeft);
    await reloadAppAsync();
  },
};
