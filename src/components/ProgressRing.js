import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { COLORS } from '../constants/theme';
import { useLocale } from '../i18n/LocaleProvider';
import { ProgressArc } from './ProgressArc';
import { useHasPainted } from './useHasPainted';

/** A ring around `children` that fills to `progress` (0 to 1) once the screen has appeared. */
export function ProgressRing({ progress, size, strokeWidth, color, trackColor = COLORS.track, children }) {
  const { isRightToLeft } = useLocale();
  const hasPainted = useHasPainted();
  const circleProps = { cx: size / 2, cy: size / 2, r: (size - strokeWidth) / 2, strokeWidth, fill: 'none' };

  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <View
        style={[StyleSheet.absoluteFill, isRightToLeft ? styles.counterclockwise : styles.clockwise]}
        aria-hidden
      >
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={trackColor} />
          {hasPainted && progress > 0 && <ProgressArc {...circleProps} stroke={color} progress={progress} />}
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
