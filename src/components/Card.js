import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SHADOWS, SPACING, TONES } from '../constants/theme';
import { useLocale } from '../i18n/LocaleProvider';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

function CardTint({ tone }) {
  const { isRightToLeft } = useLocale();

  return (
    <LinearGradient
      colors={[COLORS.surface, TONES[tone].tint]}
      start={{ x: isRightToLeft ? 0.7 : 0.3, y: 0.2 }}
      end={{ x: isRightToLeft ? 0 : 1, y: 1 }}
      style={[StyleSheet.absoluteFill, styles.tint]}
    />
  );
}

/** A white card. `tone` tints its far corner, `title` heads it, and `onPress` makes all of it a button. */
export function Card({ tone, title, onPress, hasPadding = true, style, children, ...containerProps }) {
  const Container = onPress ? Touchable : View;

  return (
    <Container
      onPress={onPress}
      style={[styles.card, hasPadding && styles.padded, style]}
      {...containerProps}
    >
      {tone && <CardTint tone={tone} />}
      {title && (
        <AppText variant="label" role="heading" aria-level={2}>
          {title}
        </AppText>
      )}
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: COLORS.surface, borderRadius: RADII.card, ...SHADOWS.card },
  padded: { padding: SPACING.lg, gap: SPACING.md },
  tint: { borderRadius: RADII.card },
});
