import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Illustration } from '../../components/Illustration';
import { Touchable } from '../../components/Touchable';
import { useWeekFigures } from '../../components/useWeekFigures';
import { useLargeTextItemStyle } from '../../components/windowLayout';
import { SIZES, SPACING } from '../../constants/theme';
import { SIZE_IMAGES } from '../../data/illustrations/sizeImages';
import { SPOT_IMAGES } from '../../data/illustrations/spotImages';
import { useLocale } from '../../i18n/LocaleProvider';
import { useRecord } from '../../store/contentHooks';

function Countdown({ remainingDayCount, dueDate }) {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const navigation = useNavigation();

  return (
    <Touchable onPress={() => navigation.navigate('KeyDates')} style={styles.countdown}>
      {remainingDayCount > 0 ? (
        <>
          <AppText variant="title">{remainingDayCount}</AppText>
          <AppText variant="caption" color="secondary">
            {t('home.daysToGo', { count: remainingDayCount })}
          </AppText>
        </>
      ) : (
        <AppText variant="section">
          {remainingDayCount === 0 ? t('home.dueToday') : t('home.dueDatePassed')}
        </AppText>
      )}
      <AppText variant="caption" color="secondary">
        {t('home.dueOn', { date: formatDate(dueDate, 'dayAndMonth') })}
      </AppText>
    </Touchable>
  );
}

function SizeComparison({ week }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { length, weight } = useWeekFigures(week);
  const largeTextStyle = useLargeTextItemStyle();

  return (
    <Touchable
      onPress={() => navigation.navigate('Week', { week: week.week })}
      style={[styles.size, largeTextStyle]}
    >
      <Illustration source={SIZE_IMAGES[week.week]} size={64} />
      <View style={styles.sizeTexts}>
        <AppText variant="label">{week.sizeComparison}</AppText>
        <AppText variant="caption" color="secondary">{`${length} • ${weight}`}</AppText>
        <AppText variant="caption" color="secondary">
          {t('common.generalEstimate')}
        </AppText>
      </View>
    </Touchable>
  );
}

/** The days left and, in weeks 4 to 42, the size comparison. They stack when both do not fit. */
export function CountdownCard({ age, dueDate }) {
  const week = useRecord('weeks', String(age.week));

  return (
    <Card style={styles.card}>
      <Countdown remainingDayCount={age.remainingDayCount} dueDate={dueDate} />
      {week ? <SizeComparison week={week} /> : <Illustration source={SPOT_IMAGES.dueDate} size={72} />}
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
  countdown: { flexGrow: 1, flexBasis: 104, minHeight: SIZES.touchTarget, justifyContent: 'center' },
  size: { flexGrow: 3, flexBasis: 200, flexDirection: 'row', alignItems: 'center', gap: 10 },
  sizeTexts: { flex: 1 },
});
