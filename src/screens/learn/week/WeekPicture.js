import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { Illustration } from '../../../components/Illustration';
import { RADII, SHADOWS, SPACING } from '../../../constants/theme';
import { BABY_IMAGES } from '../../../data/illustrations/babyImages';
import { isIllustratedWeek } from '../../../domain/gestationalAge';

/** The picture of a `weeks` record between the buttons for the previous and the next week. */
export function WeekPicture({ record, onSelect }) {
  const { t } = useTranslation();

  const renderStepButton = (week, icon, label) => (
    <IconButton
      variant="round"
      icon={icon}
      label={label}
      disabled={!isIllustratedWeek(week)}
      onPress={() => onSelect(week)}
    />
  );

  return (
    <View style={styles.row}>
      {renderStepButton(record.week - 1, 'chevron-left', t('learn.week.previous'))}
      <View style={styles.frame}>
        <Illustration source={BABY_IMAGES[record.week]} description={record.pictureDescription} size="100%" />
      </View>
      {renderStepButton(record.week + 1, 'chevron-right', t('learn.week.next'))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  frame: { flex: 1, maxWidth: 264, aspectRatio: 1, borderRadius: RADII.round, ...SHADOWS.picture },
});
