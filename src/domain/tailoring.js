const EMPLOYMENT_OPTIONS = ['employed', 'self_employed', 'student', 'not_working'];
const INSURANCE_OPTIONS = ['statutory', 'private', 'none'];
const NATIONALITY_OPTIONS = ['german', 'eu', 'other'];
const YES_OR_NO = ['yes', 'no'];

/** The optional questions of "Tailor your plan". `subject` says whom an answer describes. */
export const TAILORING_QUESTIONS = [
  {
    id: 'family',
    subject: 'both',
    topic: 'family',
    options: ['married', 'unmarried', 'two_mothers', 'single'],
  },
  { id: 'isExpectingTwins', subject: 'both', topic: 'twins', options: YES_OR_NO },
  { id: 'hasJapaneseParent', subject: 'both', topic: 'japaneseParent', options: YES_OR_NO },
  { id: 'motherEmployment', subject: 'mother', topic: 'employment', options: EMPLOYMENT_OPTIONS },
  { id: 'motherInsurance', subject: 'mother', topic: 'insurance', options: INSURANCE_OPTIONS },
  { id: 'motherNationality', subject: 'mother', topic: 'nationality', options: NATIONALITY_OPTIONS },
  { id: 'partnerEmployment', subject: 'partner', topic: 'employment', options: EMPLOYMENT_OPTIONS },
  { id: 'partnerInsurance', subject: 'partner', topic: 'insurance', options: INSURANCE_OPTIONS },
  { id: 'partnerNationality', subject: 'partner', topic: 'nationality', options: NATIONALITY_OPTIONS },
];

/** Returns whether all answers of one `skipWhen` condition match. An unanswered question never matches. */
export function isProposedForSkipping(task, answers) {
  return (task.skipWhen ?? []).some((condition) =>
    Object.entries(condition).every(([questionId, options]) => options.includes(answers[questionId])),
  );
}

export function isExpectingTwins(answers) {
  return answers?.isExpectingTwins === 'yes';
}

/** Returns the profile changes for `answers`. Before the birth, the twins answer sets the 12-week protection. */
export function getTailoringChanges(answers, { birthDate }) {
  if (birthDate) return { tailoringAnswers: answers };
  return { tailoringAnswers: answers, hasExtendedProtection: isExpectingTwins(answers) };
}
