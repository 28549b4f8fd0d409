import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Illustration } from '../../components/Illustration';
import { useHasLargeText, useIsShortWindow } from '../../components/windowLayout';
import { SPACING } from '../../constants/theme';
import { SPOT_IMAGES } from '../../data/illustrations/spotImages';
import { useHasPregnancyEnded } from '../../store/profileStore';

/** The spot illustration and the opening sentence of a Learn `section`. */
export function SectionIntro({ section }) {
  const { t } = useTranslation();
  const hasPregnancyEnded = useHasPregnancyEnded();
  const hasLargeText = useHasLargeText();
  const isShortWindow = useIsShortWindow();
  // The picture of this section is a cradle.
  const spot = section === 'birth' && hasPregnancyEnded ? 'care' : section;

  return (
    <View style={styles.intro}>
      {!hasLargeText && <Illustration source={SPOT_IMAGES[spot]} size={isShortWindow ? 64 : 96} />}
      <AppText style={styles.text}>{t(`learn.sections.${section}.intro`)}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingHorizontal: SPACING.xs },
  text: { flex: 1 },
});
