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

  return (
    <OnboardingStep
      stepNumber={3}
      spot="role"
      title={t('onboarding.role.title')}
      message={t('onboarding.role.message')}
      footer={<Button label={t('common.continue')} onPress={() => navigation.navigate('Disclaimer')} />}
    >
      <RoleOptions value={role} onChange={(nextRole) => updateDraft({ role: nextRole })} />
      <Footnote>{t('onboarding.role.note')}</Footnote>
    </OnboardingStep>
  );
}
