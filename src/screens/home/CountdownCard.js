import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Illustration } from '../../components/Illustration';
import { Touchable } from '../../components/Touchable';
import { useWeekFigures } from '../../components/useWeekFigures';
import { useIsSingleColumn } from '../../components/windowLayout';
import { COLORS, SIZES, SPACING } from '../../constants/theme';
import { SIZE_IMAGES } from '../../data/illustrations/sizeImages';
import { SPOT_IMAGES } from '../../data/illustrations/spotImages';
import { useLocale } from '../../i18n/LocaleProvider';
import { useRecord } from '../../store/contentHooks';

function Countdown({ remainingDayCount, dueDate, isStacked }) {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const navigation = useNavigation();

  return (
    <Touchable
      onPress={() => navigation.navigate('KeyDates')}
      style={[styles.countdown, isStacked && styles.countdownRow]}
    >
      {remainingDayCount > 0 && <AppText variant="title">{remainingDayCount}</AppText>}
      <View style={styles.countdownTexts}>
        {remainingDayCount > 0 ? (
          <AppText variant="caption" color="secondary">
            {t('home.daysToGo', { count: remainingDayCount })}
          </AppText>
        ) : (
          <AppText variant="section">
            {remainingDayCount === 0 ? t('home.dueToday') : t('home.dueDatePassed')}
          </AppText>
        )}
        <AppText variant="caption" color="secondary">
          {t('home.dueOn', { date: formatDate(dueDate, 'shortDate') })}
        </AppText>
      </View>
    </Touchable>
  );
}

function SizeComparison({ week, isStacked }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { length, weight } = useWeekFigures(week);
  // An upper bound such as "under 1 g" is too long to share a line.
  const separator = week.isWeightUpperBound ? '\n' : ' • ';

  return (
    <Touchable
      onPress={() => navigation.navigate('Week', { week: week.week })}
      style={[styles.size, isStacked ? styles.sizeBelow : styles.sizeBeside]}
    >
      <Illustration source={SIZE_IMAGES[week.week]} size={64} />
      <View style={styles.sizeTexts}>
        <AppText variant="label">{week.sizeComparison}</AppText>
        <AppText variant="caption" color="secondary">{`${length}${separator}${weight}`}</AppText>
        <AppText variant="caption" color="secondary">
          {t('common.generalEstimate')}
        </AppText>
      </View>
    </Touchable>
  );
}

/** The days left and, in weeks 4 to 42, the size comparison. They stack in a single-column layout. */
export function CountdownCard({ age, dueDate }) {
  const week = useRecord('weeks', String(age.week));
  const isStacked = useIsSingleColumn();

  return (
    <Card style={styles.card}>
      <Countdown remainingDayCount={age.remainingDayCount} dueDate={dueDate} isStacked={isStacked} />
      {week ? (
        <SizeComparison week={week} isStacked={isStacked} />
      ) : (
        <Illustration source={SPOT_IMAGES.dueDate} size={72} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  countdown: { flexGrow: 1, flexBasis: 100, minHeight: SIZES.touchTarget, justifyContent: 'center' },
  countdownRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-start',
    columnGap: SPACING.md,
  },
  countdownTexts: { flexShrink: 1 },
  size: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, borderColor: COLORS.divider },
  sizeBeside: { flexGrow: 3, flexBasis: 180, paddingStart: SPACING.sm, borderStartWidth: 1 },
  sizeBelow: { flexBasis: '100%', paddingTop: SPACING.sm, borderTopWidth: 1 },
  sizeTexts: { flex: 1 },
});
