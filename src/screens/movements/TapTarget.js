import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { COLORS, RADII, SHADOWS, SPACING, TONES } from '../../constants/theme';

const MAX_DIAMETER = 290;
const WINDOW_HEIGHT_RATIO = 0.38;
const GRADIENT_COLORS = [COLORS.surface, TONES.coral.tint];

/** The round button that counts movements. It looks the same at every `count`. */
export function TapTarget({ count, onPress }) {
  const { t } = useTranslation();
  const diameter = Math.min(MAX_DIAMETER, useWindowDimensions().height * WINDOW_HEIGHT_RATIO);

  return (
    <Touchable
      aria-label={[t('me.movements.tap'), t('me.movements.count', { count })].join(t('common.listSeparator'))}
      onPress={onPress}
      style={[styles.target, { minWidth: diameter, minHeight: diameter }]}
    >
      <LinearGradient colors={GRADIENT_COLORS} style={[StyleSheet.absoluteFill, styles.gradient]} />
      <Icon name="gesture-tap" size={32} color={COLORS.progress} />
      <AppText variant="display" color="coral" maxFontSizeMultiplier={1.2} style={styles.count}>
        {count}
      </AppText>
      <AppText variant="label" isCentered maxFontSizeMultiplier={1.3} style={{ maxWidth: diameter * 0.66 }}>
        {t('me.movements.tap')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.lg,
    borderRadius: RADII.round,
    borderWidth: 6,
    borderColor: COLORS.progress,
    ...SHADOWS.tapTarget,
  },
  gradient: { borderRadius: RADII.round },
  count: { fontSize: 72, lineHeight: 84 },
});
