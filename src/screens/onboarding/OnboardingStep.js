import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Illustration } from '../../components/Illustration';
import { Screen } from '../../components/Screen';
import { BackButton } from '../../components/ScreenHeader';
import { StepIntroduction } from '../../components/StepIntroduction';
import { useIsShortWindow } from '../../components/windowLayout';
import { COLORS, RADII, SIZES, SPACING, TONES } from '../../constants/theme';
import { SPOT_IMAGES } from '../../data/illustrations/spotImages';

const STEP_NUMBERS = [1, 2, 3, 4];
const COMPACT_SPOT_SIZE = 64;

function StepHeader({ stepNumber }) {
  const { t } = useTranslation();

  return (
    <View style={styles.header}>
      {stepNumber > 1 && <BackButton />}
      <View
        accessible
        role="progressbar"
        aria-label={t('onboarding.step', { stepNumber, stepCount: STEP_NUMBERS.length })}
        aria-valuemin={0}
        aria-valuemax={STEP_NUMBERS.length}
        aria-valuenow={stepNumber}
        style={styles.progress}
      >
        {STEP_NUMBERS.map((number) => (
          <View key={number} style={[styles.segment, number <= stepNumber && styles.reachedSegment]} />
        ))}
      </View>
    </View>
  );
}

/** The frame of an onboarding step: progress, illustration, title and message above `children`. */
export function OnboardingStep({ stepNumber, spot, title, message, footer, scrollRef, children }) {
  const regularSpotSize = spot === 'logo' ? 112 : 132;
  const spotSize = useIsShortWindow() ? COMPACT_SPOT_SIZE : regularSpotSize;

  return (
    <Screen header={<StepHeader stepNumber={stepNumber} />} footer={footer} scrollRef={scrollRef}>
      <StepIntroduction
        picture={<Illustration source={SPOT_IMAGES[spot]} size={spotSize} style={styles.illustration} />}
        title={title}
        titleProps={{ variant: 'title' }}
        message={message}
        style={styles.introduction}
      />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.touchTarget + SPACING.lg,
    paddingHorizontal: SPACING.lg,
  },
  progress: { flex: 1, flexDirection: 'row', gap: 6, paddingHorizontal: SPACING.xs },
  segment: { flex: 1, height: 5, borderRadius: RADII.round, backgroundColor: COLORS.surface },
  reachedSegment: { backgroundColor: TONES.blue.color },
  introduction: { gap: 6 },
  illustration: { alignSelf: 'center', marginBottom: SPACING.sm },
});
