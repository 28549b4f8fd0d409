import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { COLORS, RADII, SHADOWS, SIZES, SPACING } from '../constants/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** A short message with an optional action. Screen readers announce it. */
export function Snackbar({ message, actionLabel, onAction }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View style={styles.bar} role="status">
      <AppText variant="small" color="inverse" style={styles.message}>
        {message}
      </AppText>
      {onAction && (
        <Touchable onPress={onAction} style={styles.action}>
          <AppText variant="small" weight="semibold" color="inverse" style={styles.actionLabel}>
            {actionLabel}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.control,
    backgroundColor: COLORS.text,
    ...SHADOWS.overlay,
  },
  message: { flexGrow: 1, flexBasis: '55%', paddingVertical: SPACING.md },
  action: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    maxWidth: '100%',
    paddingVertical: SPACING.sm,
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
