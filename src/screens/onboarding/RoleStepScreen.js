import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Footnote } from '../../components/Footnote';
import { RoleOptions } from '../../components/profile/RoleOptions';
import { useOnboardingStore } from '../../store/onboardingStore';
import { OnboardingStep } from './OnboardingStep';

export function RoleStepScreen({ navigation }) {
  const { t } = useTranslation();
  const role = useOnboardingStore((state) => state.role);
  const updateDraft = useOnboardingStore((state) => state.updateDraft);
  const isDateSkipped = useOnboardingStore((state) => state.isDateSkipped);

  /** Only a partner may go on without a date. */
  function submitRole() {
    if (isDateSkipped && role === 'mother') navigation.goBack();
    else navigation.navigate('Disclaimer');
  }

  return (
    <OnboardingStep
      stepNumber={3}
      spot="role"
      title={t('onboarding.role.title')}
      message={t('onboarding.role.message')}
      footer={<Button label={t('common.continue')} onPress={submitRole} />}
    >
      <RoleOptions value={role} onChange={(nextRole) => updateDraft({ role: nextRole })} />
      <Footnote>{t('onboarding.role.note')}</Footnote>
    </OnboardingStep>
  );
}
