import { useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { DURATIONS_MS } from '../constants/theme';

/** A view that grows from half its size when it appears. As its own module, it loads Reanimated only then. */
export function GrowingView({ style, children }) {
  const scale = useSharedValue(0.5);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(withTiming(1, { duration: DURATIONS_MS.short }));
  }, [scale]);

  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
