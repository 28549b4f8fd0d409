import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { COLORS, RADII, SHADOWS, SPACING, TONES } from '../constants/theme';

const BUTTON_SIZE = 58;

/** The space that a list keeps after its last row, so that the button covers none. */
export const FLOATING_BUTTON_CLEARANCE = BUTTON_SIZE - SPACING.sm;

/** The `overlay` of a tab's `ListScreen`. */
export function FloatingAddButton({ label, onPress }) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name="plus" size={28} color={COLORS.inverseText} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    end: SPACING.lg,
    bottom: SPACING.lg,
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card,
    backgroundColor: TONES.blue.color,
    ...SHADOWS.action,
  },
});
