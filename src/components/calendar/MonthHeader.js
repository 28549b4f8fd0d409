import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { addDaysToDate, addMonthsToDate, DAYS_PER_WEEK } from '../../domain/calendarDate';
import { useLocale } from '../../i18n/LocaleProvider';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

const REFERENCE_MONDAY = '2001-01-01';
const WEEKDAY_DATES = Array.from({ length: DAYS_PER_WEEK }, (_, index) =>
  addDaysToDate(REFERENCE_MONDAY, index),
);

export function MonthHeader({ month, subtitle, onMonthChange }) {
  const { t } = useTranslation();
  const { formatDate } = useLocale();

  function moveMonth(monthCount) {
    const nextMonth = addMonthsToDate(month, monthCount);
    onMonthChange(nextMonth);
    AccessibilityInfo.announceForAccessibility(formatDate(nextMonth, 'monthAndYear'));
  }

  return (
    <View>
      <View style={styles.row}>
        <IconButton
          icon="chevron-left"
          tone="blue"
          label={t('common.previousMonth')}
          onPress={() => moveMonth(-1)}
        />
        <View style={styles.cell}>
          <AppText variant="label" isCentered>
            {formatDate(month, 'monthAndYear')}
          </AppText>
          {subtitle && (
            <AppText variant="caption" color="secondary" isCentered>
              {subtitle}
            </AppText>
          )}
        </View>
        <IconButton
          icon="chevron-right"
          tone="blue"
          label={t('common.nextMonth')}
          onPress={() => moveMonth(1)}
        />
      </View>
      <View style={styles.row} aria-hidden>
        {WEEKDAY_DATES.map((date) => (
          <AppText
            key={date}
            variant="chip"
            weight="regular"
            color="secondary"
            isCentered
            maxFontSizeMultiplier={1}
            style={styles.cell}
          >
            {formatDate(date, 'shortWeekday')}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingBottom: SPACING.xs },
  cell: { flex: 1 },
});
