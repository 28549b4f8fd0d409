import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, TONES } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** A status label. */
export function Chip({ label, icon, tone = 'grey', style }) {
  return (
    <View style={[styles.chip, { backgroundColor: TONES[tone].tint }, style]}>
      {icon && <Icon name={icon} size={14} color={TONES[tone].color} />}
      <AppText variant="chip" color={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

/** Lays out chips in wrapping lines. */
export function ChipRow({ style, ...viewProps }) {
  return <View style={[styles.row, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: RADII.tile,
  },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
