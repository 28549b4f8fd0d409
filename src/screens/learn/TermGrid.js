import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { COLORS, RADII, SIZES, SPACING } from '../../constants/theme';
import { useRecordsById } from '../../store/contentHooks';
import { useShowTerm } from '../../store/overlayStore';

/**
 * The terms `termIds` in two columns of boxes, or with `isCompact` as tightly as on a form. Each shows its
 * translation and opens its glossary entry.
 */
export function TermGrid({ termIds, isCompact = false }) {
  const showTerm = useShowTerm();
  const terms = useRecordsById('glossary', termIds);

  return (
    <View style={styles.grid}>
      {terms.map(({ id, germanTerm, translation }) => (
        <Touchable
          key={id}
          onPress={() => showTerm(id)}
          style={[styles.cell, isCompact && styles.compactCell]}
        >
          <AppText variant="label" color="blue" isGerman>
            {germanTerm}
          </AppText>
          <AppText variant="caption" color="secondary">
            {translation}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

// The grid's background shows through the gaps as ruled lines.
const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 1,
    borderWidth: 1,
    borderRadius: RADII.tile,
    borderColor: COLORS.rule,
    backgroundColor: COLORS.rule,
    overflow: 'hidden',
  },
  cell: {
    flexGrow: 1,
    minWidth: '49.8%',
    maxWidth: '100%',
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    backgroundColor: COLORS.surface,
  },
  compactCell: { minWidth: '30%' },
});
