import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Illustration } from '../../components/Illustration';
import { ProgressRing } from '../../components/ProgressRing';
import { Touchable } from '../../components/Touchable';
import { COLORS, SHADOWS, SPACING } from '../../constants/theme';
import { BABY_IMAGES } from '../../data/illustrations/babyImages';
import { SPOT_IMAGES } from '../../data/illustrations/spotImages';
import { PREGNANCY_DAY_COUNT } from '../../domain/gestationalAge';
import { formatGestationalAge, formatOrdinalWeek } from '../../i18n/formats';
import { useRecord } from '../../store/contentHooks';
import { WeekNotationDialog } from './WeekNotationDialog';

const RING_SIZE = 228;
const PICTURE_SIZE = 196;

function WeekPicture({ week }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const record = useRecord('weeks', String(week));
  if (!record) return <Illustration source={SPOT_IMAGES.nest} size={150} />;

  return (
    <Touchable
      aria-label={`${record.pictureDescription} ${t('home.openWeek')}`}
      onPress={() => navigation.navigate('Week', { week })}
    >
      <Illustration source={BABY_IMAGES[week]} size={PICTURE_SIZE} />
    </Touchable>
  );
}

/** This week's picture in the progress ring, with the week in both German notations. */
export function PregnancyRing({ age, hasWeek }) {
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <View style={styles.container}>
      <ProgressRing
        progress={Math.max(age.elapsedDayCount, 0) / PREGNANCY_DAY_COUNT}
        size={RING_SIZE}
        strokeWidth={9}
        color={COLORS.progress}
      >
        <WeekPicture week={age.week} />
      </ProgressRing>
      {hasWeek && (
        <Button
          variant="pill"
          icon="information-outline"
          label={`${formatGestationalAge(age)} • ${formatOrdinalWeek(age)}`}
          onPress={() => setIsDialogOpen(true)}
          style={styles.notation}
        />
      )}
      {isDialogOpen && <WeekNotationDialog age={age} onClose={() => setIsDialogOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center' },
  notation: { marginTop: SPACING.xs, ...SHADOWS.card },
});
