import { useEffect } from 'react';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import { Circle } from 'react-native-svg';
import { DURATIONS_MS } from '../constants/theme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** An SVG circle that is drawn up to `progress` (0 to 1). Reanimated skips the motion if it is reduced. */
export function ProgressArc({ progress, ...circleProps }) {
  const circumference = 2 * Math.PI * circleProps.r;
  const shownProgress = useSharedValue(0);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - shownProgress.get()),
  }));

  useEffect(() => {
    shownProgress.set(withTiming(Math.min(progress, 1), { duration: DURATIONS_MS.long }));
  }, [progress, shownProgress]);

  return (
    <AnimatedCircle
      {...circleProps}
      strokeLinecap="round"
      strokeDasharray={[circumference, circumference]}
      animatedProps={animatedProps}
    />
  );
}
