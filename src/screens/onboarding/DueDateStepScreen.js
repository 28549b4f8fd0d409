import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { DueDateFields } from '../../components/profile/DueDateFields';
import { getDueDateEntryError } from '../../domain/dueDateEntry';
import { useToday } from '../../store/clockStore';
import { useOnboardingStore } from '../../store/onboardingStore';
import { OnboardingStep } from './OnboardingStep';

export function DueDateStepScreen({ navigation }) {
  const { t } = useTranslation();
  const today = useToday();
  const entry = useOnboardingStore((state) => state.dueDateEntry);
  const updateDraft = useOnboardingStore((state) => state.updateDraft);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const scrollRef = useRef(null);
  const errorKey = getDueDateEntryError(entry, today);

  function submitDate() {
    setIsSubmitted(true);
    if (errorKey) {
      // In a short window the field and its error are below the viewport.
      scrollRef.current.scrollToEnd({ animated: false });
      return;
    }
    updateDraft({ isDateSkipped: false });
    navigation.navigate('Role');
  }

  function skipDate() {
    updateDraft({ isDateSkipped: true, role: 'partner' });
    navigation.navigate('Role');
  }

  return (
    <OnboardingStep
      stepNumber={2}
      spot="dueDate"
      title={t('onboarding.dueDate.title')}
      message={t('onboarding.dueDate.message')}
      scrollRef={scrollRef}
      footer={<Button label={t('common.continue')} onPress={submitDate} />}
    >
      <DueDateFields
        entry={entry}
        errorKey={errorKey}
        isSubmitted={isSubmitted}
        onChange={(dueDateEntry) => updateDraft({ dueDateEntry })}
      />
      <Button variant="text" label={t('onboarding.dueDate.skip')} onPress={skipDate} />
    </OnboardingStep>
  );
}
