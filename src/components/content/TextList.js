import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, TEXT_VARIANTS, TONES } from '../../constants/theme';
import { AppText } from '../AppText';
import { useFontScale } from '../windowLayout';
import { RichText } from './RichText';

function StepNumber({ number, tone }) {
  return (
    <View style={[styles.number, { backgroundColor: TONES[tone].tint }]}>
      <AppText variant="chip" color={tone} maxFontSizeMultiplier={1.3}>
        {number}
      </AppText>
    </View>
  );
}

/** A list of rich text `items`, with bullets or, if `isNumbered`, step numbers. */
export function TextList({ items, tone = 'blue', isNumbered = false }) {
  const firstLineHeight = TEXT_VARIANTS.body.lineHeight * useFontScale();

  return (
    <View role="list" style={{ gap: isNumbered ? SPACING.md : SPACING.sm }}>
      {items.map((item, index) => (
        <View key={index} role="listitem" style={styles.item}>
          <View style={[styles.marker, { height: firstLineHeight }]}>
            {isNumbered ? (
              <StepNumber number={index + 1} tone={tone} />
            ) : (
              <View style={[styles.bullet, { backgroundColor: TONES[tone].color }]} />
            )}
          </View>
          <RichText markup={item} style={styles.text} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: 10 },
  marker: { justifyContent: 'center' },
  number: {
    width: 24,
    height: 24,
    borderRadius: RADII.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  bullet: { width: 6, height: 6, marginHorizontal: SPACING.xxs, borderRadius: RADII.round },
  text: { flex: 1, minWidth: 0 },
});
