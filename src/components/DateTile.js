import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, TONES } from '../constants/theme';
import { useLocale } from '../i18n/LocaleProvider';
import { AppText } from './AppText';

/** The month and day of `date`. It is decorative: the text beside it states the date. */
export function DateTile({ date, tone = 'blue' }) {
  const { formatDate } = useLocale();
  return (
    <View style={[styles.tile, { backgroundColor: TONES[tone].tint }]} aria-hidden>
      <AppText variant="chip" color={tone} maxFontSizeMultiplier={1.3} style={styles.month}>
        {formatDate(date, 'shortMonth')}
      </AppText>
      <AppText variant="heading" color={tone} maxFontSizeMultiplier={1.3}>
        {Number(date.slice(-2))}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 54,
    paddingHorizontal: SPACING.xs,
    paddingTop: 6,
    paddingBottom: SPACING.xs,
    borderRadius: RADII.tile,
    alignItems: 'center',
  },
  month: { textTransform: 'uppercase' },
});
