import { StyleSheet } from 'react-native';
import { COLORS, RADII, SHADOWS, SPACING, TONES } from '../constants/theme';
import { useLinkStore } from '../store/linkStore';
import { useOverlayStore } from '../store/overlayStore';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useHasLargeText } from './windowLayout';

const BUTTON_SIZE = 58;
/** The height of a snackbar with two lines, and a gap. */
const SNACKBAR_CLEARANCE = 76;
const LARGE_TEXT_SNACKBAR_CLEARANCE = 200;

/** The space that a list keeps after its last row, so that the button covers none. */
export const FLOATING_BUTTON_CLEARANCE = BUTTON_SIZE - SPACING.sm;

/** The `overlay` of a tab's `ListScreen`. It moves above the snackbars while they are shown. */
export function FloatingAddButton({ label, onPress }) {
  const hasToast = useOverlayStore((state) => state.toast !== null);
  const hasPendingLink = useLinkStore((state) => state.pendingUrl !== null);
  const snackbarCount = [hasToast, hasPendingLink].filter(Boolean).length;
  const clearance = useHasLargeText() ? LARGE_TEXT_SNACKBAR_CLEARANCE : SNACKBAR_CLEARANCE;

  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, { marginBottom: snackbarCount * clearance }]}
    >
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
