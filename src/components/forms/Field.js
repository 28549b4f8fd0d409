import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { COLORS, RADII, SIZES, SPACING, TONES } from '../../constants/theme';
import { AppText } from '../AppText';

function FieldError({ message }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <AppText variant="small" color="coral" role="alert">
      {message}
    </AppText>
  );
}

/** A label above a control, with its `error`, or else its `hint`, below. */
export function Field({ label, hint, error, children }) {
  return (
    <View style={styles.field}>
      <AppText variant="small" weight="medium">
        {label}
      </AppText>
      {children}
      {error ? <FieldError message={error} /> : null}
      {!error && hint ? (
        <AppText variant="caption" color="secondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

/** Returns the outlined box that all controls share. */
export function getControlStyle({ error, isActive }) {
  return [styles.control, isActive && styles.activeControl, error && styles.invalidControl];
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  control: {
    minHeight: SIZES.button - 2,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderRadius: RADII.tile,
    borderWidth: 1,
    borderColor: COLORS.outline,
    backgroundColor: COLORS.surface,
  },
  activeControl: { borderColor: TONES.blue.color, boxShadow: `0 0 0 1px ${TONES.blue.color}` },
  invalidControl: { borderColor: TONES.coral.color, boxShadow: `0 0 0 1px ${TONES.coral.color}` },
});
