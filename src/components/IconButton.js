import { StyleSheet } from 'react-native';
import { COLORS, RADII, SIZES, TONES } from '../constants/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** An icon with a required `label`. `variant`: 'round' (in a header), 'tile' (tinted by `tone`) or 'plain'. */
export function IconButton({ icon, label, variant = 'plain', tone, style, ...touchableProps }) {
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        styles[variant],
        variant === 'tile' && { backgroundColor: TONES[tone].tint },
        style,
      ]}
      {...touchableProps}
    >
      <Icon name={icon} color={tone ? TONES[tone].color : COLORS.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  round: { borderRadius: RADII.round, backgroundColor: COLORS.translucentSurface },
  tile: { borderRadius: RADII.tile },
  plain: {},
});
