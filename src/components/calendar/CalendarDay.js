import { StyleSheet, View } from 'react-native';
import { RADII, SIZES, TONES } from '../../constants/theme';
import { useLocale } from '../../i18n/LocaleProvider';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

const MAX_DOT_COUNT = 3;
const CIRCLE_SIZE = 35;

/** One day of `MonthCalendar`, with the props that react-native-calendars passes to `dayComponent`. */
export function CalendarDay({ date, marking, onPress }) {
  const { formatDate } = useLocale();
  const { isToday, isSelected, dotTones = [], labels = [] } = marking ?? {};
  const isCircled = isToday || isSelected;

  return (
    <Touchable
      aria-label={[formatDate(date.dateString, 'fullWeekdayDate'), ...labels].join(', ')}
      onPress={() => onPress(date)}
      style={styles.day}
    >
      {isCircled && <View style={[styles.circle, isSelected && styles.selectedCircle]} />}
      <AppText
        weight={isCircled ? 'medium' : 'regular'}
        color={isSelected ? 'inverse' : 'primary'}
        maxFontSizeMultiplier={1.2}
      >
        {date.day}
      </AppText>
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
  day: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    height: SIZES.touchTarget,
    paddingBottom: SIZES.touchTarget - CIRCLE_SIZE,
  },
  circle: {
    position: 'absolute',
    top: 0,
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    borderRadius: RADII.round,
    borderWidth: 1.5,
    borderColor: TONES.blue.color,
  },
  selectedCircle: { backgroundColor: TONES.blue.color },
  dots: { position: 'absolute', top: CIRCLE_SIZE + 2, flexDirection: 'row', gap: 3 },
  dot: { width: 5, height: 5, borderRadius: RADII.round },
});
