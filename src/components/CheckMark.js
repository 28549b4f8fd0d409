import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { COLORS, DURATIONS_MS, RADII, TONES } from '../constants/theme';
import { Icon } from './Icon';

const MARK_SIZE = 24;

function FilledMark({ borderRadius, tone }) {
  const scale = useSharedValue(0.5);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(withTiming(1, { duration: DURATIONS_MS.short }));
  }, [scale]);

  return (
    <Animated.View style={[styles.mark, { borderRadius, backgroundColor: TONES[tone].color }, animatedStyle]}>
      <Icon name="check" size={16} color={COLORS.inverseText} />
    </Animated.View>
  );
}

/** The visual part of a checkbox: round for completion, `isSquare` for a selection. */
export function CheckMark({ isChecked, isSquare = false, tone = 'green' }) {
  const borderRadius = isSquare ? 7 : RADII.round;
  if (isChecked) return <FilledMark borderRadius={borderRadius} tone={tone} />;
  return <View style={[styles.mark, styles.empty, { borderRadius }]} />;
}

const styles = StyleSheet.create({
  mark: { width: MARK_SIZE, height: MARK_SIZE, alignItems: 'center', justifyContent: 'center' },
  empty: { borderWidth: 2, borderColor: COLORS.outline },
});
