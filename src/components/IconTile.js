import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SIZES, TONES } from '../constants/theme';
import { Icon } from './Icon';

export function IconTile({ icon, tone = 'blue', isSolid = false }) {
  const { color, tint } = TONES[tone];
  return (
    <View style={[styles.tile, { backgroundColor: isSolid ? color : tint }]}>
      <Icon name={icon} color={isSolid ? COLORS.inverseText : color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: SIZES.iconTile,
    height: SIZES.iconTile,
    borderRadius: RADII.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
