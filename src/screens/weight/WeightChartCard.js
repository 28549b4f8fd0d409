import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { SPACING } from '../../constants/theme';
import { createChartPoints } from '../../domain/weightChart';
import { joinLabels } from '../../i18n/formats';
import { useLocale } from '../../i18n/LocaleProvider';
import { useLogLabels } from '../me/useLogLabels';
import { WeightChart } from './WeightChart';

/** The chart of at least one of `entries`, headed by the tapped entry or else the latest. */
export function WeightChartCard({ entries }) {
  const { t } = useTranslation();
  const { formatNumber } = useLocale();
  const { getDayLabel, getWeekLabel } = useLogLabels();
  const points = useMemo(() => createChartPoints(entries), [entries]);
  const [tappedPoint, setTappedPoint] = useState(null);
  const point = points.includes(tappedPoint) ? tappedPoint : points.at(-1);
  const caption =
    point === points.at(-1)
      ? joinLabels(t('me.weight.latest'), getDayLabel(point.date))
      : joinLabels(getDayLabel(point.date), getWeekLabel(point.date));

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View aria-live="polite" style={styles.reading}>
          <AppText variant="caption" color="secondary">
            {caption}
          </AppText>
          <View style={styles.weight}>
            <AppText variant="display" maxFontSizeMultiplier={1.4}>
              {formatNumber(point.kg, 1)}
            </AppText>
            <AppText>{t('me.weight.unit')}</AppText>
          </View>
        </View>
        <Chip label={t('me.noAssessment')} />
      </View>
      <WeightChart points={points} selectedPoint={point} onSelect={setTappedPoint} />
      {points.length > 1 && (
        <AppText variant="caption" color="secondary" isCentered>
          {t('me.weight.chart.hint')}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  header: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: SPACING.sm },
  reading: { flexGrow: 1, flexBasis: 140 },
  weight: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
});
