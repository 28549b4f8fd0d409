import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SHADOWS, SPACING, TONES } from '../constants/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** A white card. `tone` tints its far corner, `title` heads it, and `onPress` makes all of it a button. */
export function Card({ tone, title, onPress, hasPadding = true, style, children, ...containerProps }) {
  const Container = onPress ? Touchable : View;

  return (
    <Container
      onPress={onPress}
      style={[styles.card, hasPadding && styles.padded, style]}
      {...containerProps}
    >
      {tone && (
        <LinearGradient
          colors={[COLORS.surface, TONES[tone].tint]}
          start={{ x: 0.3, y: 0.2 }}
          end={{ x: 1, y: 1 }}
          style={[StyleSheet.absoluteFill, styles.tint]}
        />
      )}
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
