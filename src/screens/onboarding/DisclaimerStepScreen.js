import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { DisclaimerText } from '../../components/content/DisclaimerText';
import { resolveDueDateEntry } from '../../domain/dueDateEntry';
import { useOnboardingStore } from '../../store/onboardingStore';
import { useProfileStore } from '../../store/profileStore';
import { useTryWrite } from '../../store/useTryWrite';
import { OnboardingStep } from './OnboardingStep';

const NO_DATES = { dueDate: null, lmpDate: null };

export function DisclaimerStepScreen() {
  const { t } = useTranslation();
  const tryWrite = useTryWrite();
  const { dueDateEntry, isDateSkipped, role } = useOnboardingStore((state) => state);
  const completeOnboarding = useProfileStore((state) => state.completeOnboarding);

  function acceptDisclaimer() {
    const dates = isDateSkipped ? NO_DATES : resolveDueDateEntry(dueDateEntry);
    tryWrite(() => completeOnboarding({ role, ...dates }));
  }

  return (
    <OnboardingStep
      stepNumber={4}
      spot="disclaimer"
      title={t('onboarding.disclaimer.title')}
      message={t('onboarding.disclaimer.message')}
      footer={<Button label={t('onboarding.disclaimer.accept')} onPress={acceptDisclaimer} />}
    >
      <DisclaimerText />
    </OnboardingStep>
  );
}
