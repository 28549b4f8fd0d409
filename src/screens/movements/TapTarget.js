import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { COLORS, RADII, SHADOWS, SPACING, TONES } from '../../constants/theme';

const MAX_DIAMETER = 300;
const WINDOW_HEIGHT_RATIO = 0.38;
const GRADIENT_COLORS = [COLORS.progress, TONES.coral.color];
const GRADIENT_LOCATIONS = [0, 0.55];

/** The round button that counts movements. It looks the same at every `count`. */
export function TapTarget({ count, onPress }) {
  const { t } = useTranslation();
  const diameter = Math.min(MAX_DIAMETER, useWindowDimensions().height * WINDOW_HEIGHT_RATIO);

  return (
    <Touchable
      aria-label={[t('me.movements.tap'), t('me.movements.count', { count })].join(t('common.listSeparator'))}
      onPress={onPress}
      style={[styles.halo, { minWidth: diameter, minHeight: diameter }]}
    >
      <View style={styles.disc}>
        <LinearGradient
          colors={GRADIENT_COLORS}
          locations={GRADIENT_LOCATIONS}
          start={{ x: 0.1, y: 0 }}
          end={{ x: 0.9, y: 1 }}
          style={[StyleSheet.absoluteFill, styles.gradient]}
        />
        <AppText variant="display" color="inverse" maxFontSizeMultiplier={1.2} style={styles.count}>
          {count}
        </AppText>
        <AppText variant="label" color="inverse" isCentered style={{ maxWidth: diameter * 0.66 }}>
          {t('me.movements.tap')}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  halo: {
    alignSelf: 'center',
    padding: SPACING.lg,
    borderRadius: RADII.round,
    backgroundColor: COLORS.track,
  },
  disc: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.lg,
    borderRadius: RADII.round,
    ...SHADOWS.overlay,
  },
  gradient: { borderRadius: RADII.round },
  count: { fontSize: 72, lineHeight: 84 },
});
