import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Follows the phone's setting. Reanimated's own hook would load that library before the first screen. */
export function useIsMotionReduced() {
  const [isMotionReduced, setIsMotionReduced] = useState(false);

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsMotionReduced);
    return () => subscription.remove();
  }, []);

  return isMotionReduced;
}
