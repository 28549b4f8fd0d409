import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { COLORS, DURATIONS_MS } from '../constants/theme';
import { useLocale } from '../i18n/LocaleProvider';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** A ring around `children` that fills to `progress` (0 to 1). Reanimated skips the motion if it is reduced. */
export function ProgressRing({ progress, size, strokeWidth, color, trackColor = COLORS.track, children }) {
  const { isRightToLeft } = useLocale();
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const shownProgress = useSharedValue(0);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - shownProgress.get()),
  }));
  const circleProps = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };

  useEffect(() => {
    shownProgress.set(withTiming(Math.min(progress, 1), { duration: DURATIONS_MS.long }));
  }, [progress, shownProgress]);

  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <View
        style={[StyleSheet.absoluteFill, isRightToLeft ? styles.counterclockwise : styles.clockwise]}
        aria-hidden
      >
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={trackColor} />
          <AnimatedCircle
            {...circleProps}
            stroke={progress > 0 ? color : COLORS.transparent}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            animatedProps={animatedProps}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  clockwise: { transform: [{ rotate: '-90deg' }] },
  counterclockwise: { transform: [{ scaleX: -1 }, { rotate: '-90deg' }] },
});
