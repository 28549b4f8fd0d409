import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export const haptics = {
  /** Never rejects: a phone without a vibration motor still counts the tap. */
  confirmTap: () => impactAsync(ImpactFeedbackStyle.Medium).catch(() => {}),
};
