import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { COLORS, RADII, SIZES, SPACING, TONES } from '../../constants/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

export function FieldError({ message }) {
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

/** A control that shows a value and opens a picker. */
export function PickerButton({ label, icon, valueText, placeholder, error, isActive, ...touchableProps }) {
  return (
    <Touchable
      aria-label={`${label}: ${valueText ?? placeholder}`}
      style={[getControlStyle({ error, isActive }), styles.pickerButton]}
      {...touchableProps}
    >
      <Icon name={icon} size={20} color={TONES.blue.color} />
      <AppText color={valueText ? 'primary' : 'secondary'} style={styles.value}>
        {valueText ?? placeholder}
      </AppText>
      <Icon name="chevron-down" size={20} color={COLORS.outline} />
    </Touchable>
  );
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
  pickerButton: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  value: { flex: 1 },
});
