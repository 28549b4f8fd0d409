import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Footnote } from '../../../components/Footnote';
import { Illustration } from '../../../components/Illustration';
import { useWeekFigures } from '../../../components/useWeekFigures';
import { useIsSingleColumn, useLargeTextItemStyle } from '../../../components/windowLayout';
import { SPACING } from '../../../constants/theme';
import { SIZE_IMAGES } from '../../../data/illustrations/sizeImages';

const SIZE_PICTURE_SIZE = 64;

function Figure({ caption, children }) {
  const isSingleColumn = useIsSingleColumn();

  return (
    <View accessible style={styles.figure}>
      <View style={[styles.value, !isSingleColumn && styles.alignedValue]}>{children}</View>
      <AppText variant="caption" color="secondary" isCentered>
        {caption}
      </AppText>
    </View>
  );
}

/** The size comparison, length and weight of a `weeks` record. */
export function WeekFigures({ record }) {
  const { t } = useTranslation();
  const { length, weight } = useWeekFigures(record);
  const largeTextStyle = useLargeTextItemStyle();
  // While only an upper bound is known, the embryo has no head to measure from.
  const lengthType = record.isLengthUpperBound ? 'size' : record.lengthType;

  const renderValue = (value, isUpperBound) => (
    <AppText variant={isUpperBound ? 'section' : 'heading'} isCentered maxFontSizeMultiplier={1.4}>
      {value}
    </AppText>
  );

  return (
    <View style={styles.container}>
      <Card style={styles.card}>
        <Figure caption={record.sizeItem}>
          <Illustration source={SIZE_IMAGES[record.week]} size={SIZE_PICTURE_SIZE} />
        </Figure>
        <View style={[styles.measurements, largeTextStyle]}>
          <Figure caption={t(`learn.week.lengthTypes.${lengthType}`)}>
            {renderValue(length, record.isLengthUpperBound)}
          </Figure>
          <Figure caption={t('learn.week.weight')}>{renderValue(weight, record.isWeightUpperBound)}</Figure>
        </View>
      </Card>
      <Footnote>{t('learn.week.estimateNote')}</Footnote>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs },
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.xs,
    padding: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  measurements: { flexGrow: 2, flexBasis: 208, flexDirection: 'row' },
  figure: { flexGrow: 1, flexBasis: 104 },
  value: { alignItems: 'center', justifyContent: 'center', marginTop: SPACING.xs },
  alignedValue: { minHeight: SIZE_PICTURE_SIZE, marginTop: 0 },
});
