import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, TONES } from '../constants/theme';
import { GrowingView } from './GrowingView';
import { Icon } from './Icon';

const MARK_SIZE = 24;

/** The visual part of a checkbox: round for completion, `isSquare` for a selection. */
export function CheckMark({ isChecked, isSquare = false, tone = 'green' }) {
  const borderRadius = isSquare ? 7 : RADII.round;
  if (!isChecked) return <View style={[styles.mark, styles.empty, { borderRadius }]} />;

  return (
    <GrowingView style={[styles.mark, { borderRadius, backgroundColor: TONES[tone].color }]}>
      <Icon name="check" size={16} color={COLORS.inverseText} />
    </GrowingView>
  );
}

const styles = StyleSheet.create({
  mark: { width: MARK_SIZE, height: MARK_SIZE, alignItems: 'center', justifyContent: 'center' },
  empty: { borderWidth: 2, borderColor: COLORS.outline },
});
