export const ONBOARDING_ROUTES = {
  Language: () => require('../../screens/onboarding/LanguageStepScreen').LanguageStepScreen,
  DueDate: () => require('../../screens/onboarding/DueDateStepScreen').DueDateStepScreen,
  Role: () => require('../../screens/onboarding/RoleStepScreen').RoleStepScreen,
  Disclaimer: () => require('../../screens/onboarding/DisclaimerStepScreen').DisclaimerStepScreen,
};

/** Where onboarding resumes after the reload that a change of layout direction causes. */
export const STATE_AFTER_LANGUAGE_STEP = { index: 1, routes: [{ name: 'Language' }, { name: 'DueDate' }] };
