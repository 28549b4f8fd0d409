import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SIZES, TONES } from '../../constants/theme';
import { useLocale } from '../../i18n/LocaleProvider';
import { useToday } from '../../store/clockStore';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

const MAX_DOT_COUNT = 3;

/** One day of `MonthCalendar`, with the props that react-native-calendars passes to `dayComponent`. */
export function CalendarDay({ date, marking, onPress }) {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const isToday = date.dateString === useToday();
  const { isSelected, dotTones = [], description } = marking ?? {};
  const labelParts = [
    formatDate(date.dateString, 'fullWeekdayDate'),
    isToday && t('common.today'),
    isSelected && t('common.selected'),
    description,
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => onPress(date)}
      style={styles.day}
    >
      <View style={[styles.number, isToday && styles.today, isSelected && styles.selected]}>
        <AppText
          weight={isToday || isSelected ? 'medium' : 'regular'}
          color={isSelected ? 'inverse' : 'primary'}
          maxFontSizeMultiplier={1.2}
        >
          {date.day}
        </AppText>
      </View>
      {dotTones.length > 0 && (
        <View style={styles.dots}>
          {dotTones.slice(0, MAX_DOT_COUNT).map((tone, index) => (
            <View key={index} style={[styles.dot, { backgroundColor: TONES[tone].color }]} />
          ))}
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: { alignSelf: 'stretch', alignItems: 'center', gap: 2, height: SIZES.touchTarget },
  number: {
    width: 35,
    height: 35,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    borderWidth: 1.5,
    borderColor: COLORS.transparent,
  },
  today: { borderColor: TONES.blue.color },
  selected: { backgroundColor: TONES.blue.color },
  dots: { flexDirection: 'row', gap: 3 },
  dot: { width: 5, height: 5, borderRadius: RADII.round },
});
