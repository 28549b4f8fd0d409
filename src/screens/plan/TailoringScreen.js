import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChoiceChips } from '../../components/ChoiceChips';
import { EmptyState } from '../../components/EmptyState';
import { Footnote } from '../../components/Footnote';
import { Field } from '../../components/forms/Field';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { getTailoringChanges, TAILORING_QUESTIONS } from '../../domain/tailoring';
import { useProfile, useSaveProfile } from '../../store/profileStore';
import { useTryWrite } from '../../store/useTryWrite';

function Question({ question: { topic, options }, answer, onAnswer }) {
  const { t } = useTranslation();
  const label = t(`plan.tailoring.${topic}.question`);

  return (
    <Field label={label} hint={topic === 'twins' ? t('plan.tailoring.twins.hint') : undefined}>
      <ChoiceChips
        label={label}
        options={options.map((value) => ({ value, label: t(`plan.tailoring.${topic}.${value}`) }))}
        value={answer}
        onChange={(value) => onAnswer(value === answer ? undefined : value)}
      />
    </Field>
  );
}

/** Each answer is stored at once, and a second tap removes it. */
export function TailoringScreen({ navigation }) {
  const { t } = useTranslation();
  const tryWrite = useTryWrite();
  const profile = useProfile();
  const saveProfile = useSaveProfile();
  const answers = profile.tailoringAnswers ?? {};
  const subjects = answers.family === 'single' ? ['both', 'mother'] : ['both', 'mother', 'partner'];

  const saveAnswer = (questionId, answer) =>
    tryWrite(() => saveProfile(getTailoringChanges({ ...answers, [questionId]: answer }, profile)));

  /** Storing the answers, even none, also takes the invitation off Home. */
  async function showProposals() {
    if (await tryWrite(() => saveProfile({ tailoringAnswers: answers })))
      navigation.replace('TaskReview', { id: 'tailoring' });
  }

  return (
    <Screen
      title={t('plan.tailoring.title')}
      footer={<Button label={t('plan.tailoring.showProposals')} onPress={showProposals} />}
    >
      <EmptyState spot="tailor" title={t('plan.tailoring.heading')} message={t('plan.tailoring.message')} />
      {subjects.map((subject) => (
        <Fragment key={subject}>
          <SectionHeader title={t(`plan.tailoring.subjects.${subject}`)} />
          <Card>
            {TAILORING_QUESTIONS.filter((question) => question.subject === subject).map((question) => (
              <Question
                key={question.id}
                question={question}
                answer={answers[question.id]}
                onAnswer={(answer) => saveAnswer(question.id, answer)}
              />
            ))}
          </Card>
        </Fragment>
      ))}
      <Footnote icon="shield-lock-outline">{t('plan.tailoring.privacy')}</Footnote>
    </Screen>
  );
}
