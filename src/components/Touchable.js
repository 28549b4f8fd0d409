import { Pressable } from 'react-native';
import { DISABLED_OPACITY, PRESSED_OPACITY } from '../constants/theme';

/** A `Pressable` that shows when it is pressed or disabled. Its role is 'button' unless set. */
export function Touchable({ style, disabled, ...pressableProps }) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [
        style,
        pressed && { opacity: PRESSED_OPACITY },
        disabled && { opacity: DISABLED_OPACITY },
      ]}
      {...pressableProps}
    />
  );
}
