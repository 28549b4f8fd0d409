import { StyleSheet } from 'react-native';
import { COLORS, RADII, SHADOWS, SIZES, SPACING, TONES } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useHasLargeText } from './windowLayout';

function getBackgroundColor(variant, tone) {
  if (variant === 'primary') return TONES[tone].color;
  if (variant === 'secondary') return TONES[tone].tint;
  return variant === 'text' ? COLORS.transparent : COLORS.surface;
}

/**
 * `variant`: 'primary' (the screen's main action), 'secondary' (on a card), 'surface' (secondary, on the
 * background), 'pill' (small, in a header) or 'text'.
 */
export function Button({ label, icon, variant = 'primary', tone = 'blue', style, ...touchableProps }) {
  const isPrimary = variant === 'primary';
  const isPill = variant === 'pill';
  const hasLargeText = useHasLargeText();

  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        styles[variant],
        { backgroundColor: getBackgroundColor(variant, tone) },
        isPrimary && tone === 'blue' && SHADOWS.action,
        style,
      ]}
      {...touchableProps}
    >
      {icon && (isPill || !hasLargeText) && (
        <Icon
          name={icon}
          size={isPill ? 18 : 20}
          color={isPrimary ? COLORS.inverseText : TONES[tone].color}
        />
      )}
      <AppText
        variant={isPill ? 'small' : 'label'}
        weight="medium"
        color={isPrimary ? 'inverse' : tone}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
  },
  primary: { minHeight: SIZES.button },
  secondary: { minHeight: 48 },
  surface: { minHeight: 48, ...SHADOWS.card },
  pill: { borderRadius: RADII.round, gap: 6, paddingHorizontal: 14, maxWidth: '100%' },
  text: { paddingHorizontal: SPACING.sm },
  label: { flexShrink: 1 },
});
