import { StyleSheet } from 'react-native';
import { COLORS, RADII, SIZES, SPACING, TONES } from '../constants/theme';
import { AppText } from './AppText';
import { ChipRow } from './Chip';
import { Touchable } from './Touchable';

/** A single choice among short `options` (`{ value, label }`). `isFilling` stretches them over the full width. */
export function ChoiceChips({ label, options, value, onChange, isFilling = false }) {
  return (
    <ChipRow role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.chip, isFilling && styles.filling, isSelected && styles.selected]}
          >
            <AppText variant="small" weight="medium" color={isSelected ? 'inverse' : 'primary'} isCentered>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  chip: {
    justifyContent: 'center',
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.tile,
    borderWidth: 1,
    borderColor: COLORS.rule,
    backgroundColor: COLORS.surface,
  },
  filling: { flexGrow: 1 },
  selected: { backgroundColor: TONES.blue.color, borderColor: TONES.blue.color },
});
