import { openTab, pressKeys, runSteps } from '../support/steps';

const TYPICAL = { scenario: 'typical' };

const openPath = (path) =>
  runSteps(openTab('Plan'), (app) => app.press(app.t(`plan.paths.${path}.short`), 'tab'));
const openTask = (path, taskId) =>
  runSteps(openPath(path), (app) => app.press(app.getRecord('tasks', taskId).title));
const openSettings = runSteps(openTab('Me'), pressKeys('settings.title'));
const openAppointmentForm = runSteps(openTab('Calendar'), pressKeys('calendar.addAppointment'));
const openSeriesForm = runSteps(openTab('Calendar'), pressKeys('calendar.addSeries'));
const openAppointment = (app) => app.press('Praxis am Park');
const openOverdueList = pressKeys('plan.overdueSummary.subtitle');
const openPartnerNotice = pressKeys('plan.keyDates.subtitle', 'plan.keyDates.partnerLeaveNotice.title');
// The button's label also occurs in task titles, which come later in the document.
const openHelp = (app) =>
  app.page
    .getByRole('button', { name: app.t('home.help.button') })
    .first()
    .click();
const enterDueDate = runSteps(pressKeys('common.continue'), (app) =>
  app.pickDate(app.t('onboarding.dueDate.dueDate.label'), '2027-05-30', -2),
);

async function answerTailoring(app) {
  await app.press(app.t('plan.tailoring.title'));
  await app.press(app.t('plan.tailoring.family.married'), 'radio');
  await app.press(app.t('plan.tailoring.insurance.statutory'), 'radio');
}

export const CORE_SCREENS = [
  { name: 'onboarding-language' },
  { name: 'onboarding-date-missing', open: pressKeys('common.continue', 'common.continue') },
  { name: 'onboarding-date', open: enterDueDate },
  { name: 'onboarding-role', open: runSteps(enterDueDate, pressKeys('common.continue')) },
  {
    name: 'onboarding-disclaimer',
    open: runSteps(enterDueDate, pressKeys('common.continue', 'common.continue')),
  },
  { name: 'database-error', options: { fault: 'databaseUnreadable' } },

  { name: 'home', options: TYPICAL },
  ...['week2', 'week4', 'week6', 'week8', 'week12', 'week30', 'week40', 'week42'].map((scenario) => ({
    name: `home-${scenario}`,
    options: { scenario },
  })),
  ...['noDate', 'dateTooFar', 'nothingDue', 'pastDue', 'born', 'ended'].map((scenario) => ({
    name: `home-${scenario}`,
    options: { scenario },
  })),
  { name: 'home-notation', options: TYPICAL, open: (app) => app.press('SSW 20+0') },
  { name: 'home-undo', options: TYPICAL, open: (app) => app.page.getByRole('checkbox').first().click() },
  { name: 'help', options: TYPICAL, open: openHelp },
  {
    name: 'milestone',
    options: { scenario: 'week34' },
    open: (app) => app.press(app.getRecord('milestones', 'maternity-protection-begins').summary),
  },

  { name: 'plan', options: TYPICAL, open: openTab('Plan') },
  ...['noDate', 'born', 'ended'].map((scenario) => ({
    name: `plan-${scenario}`,
    options: { scenario },
    open: openTab('Plan'),
  })),
  { name: 'task', options: TYPICAL, open: openPartnerNotice },
  { name: 'task-no-date', options: { scenario: 'noDate' }, open: openTask('medical', 'book-first-checkup') },
  {
    name: 'task-done',
    options: TYPICAL,
    open: runSteps(openTask('work', 'tell-employer'), pressKeys('plan.task.markDone')),
  },
  {
    name: 'task-term',
    options: TYPICAL,
    open: runSteps(openPartnerNotice, (app) =>
      app.page.getByRole('link', { name: 'Elternzeit' }).first().click(),
    ),
  },
  {
    name: 'task-offline',
    options: { ...TYPICAL, fault: 'offline' },
    open: runSteps(openPartnerNotice, (app) =>
      app.press(app.getRecord('resources', 'law-beeg').title, 'link'),
    ),
  },
  {
    name: 'phrase-no-voice',
    options: TYPICAL,
    open: runSteps(openPartnerNotice, pressKeys('common.phrase.showFullScreen', 'common.phrase.listen')),
  },
  { name: 'key-dates', options: TYPICAL, open: pressKeys('plan.keyDates.subtitle') },
  {
    name: 'key-dates-past',
    options: { scenario: 'week30' },
    open: pressKeys('plan.keyDates.subtitle', 'plan.keyDates.past'),
  },
  { name: 'key-dates-born', options: { scenario: 'born' }, open: pressKeys('plan.keyDates.subtitle') },
  {
    name: 'review',
    options: { scenario: 'week30' },
    open: runSteps(openOverdueList, (app) => app.page.getByRole('checkbox').first().click()),
  },
  {
    name: 'review-empty',
    options: TYPICAL,
    open: runSteps(openOverdueList, pressKeys('plan.review.selectAll', 'plan.task.markDone')),
  },
  { name: 'tailoring', options: TYPICAL, open: answerTailoring },
  {
    name: 'tailoring-proposals',
    options: TYPICAL,
    open: runSteps(answerTailoring, pressKeys('plan.tailoring.showProposals')),
  },
  {
    name: 'personal-task',
    options: TYPICAL,
    open: runSteps(openTab('Plan'), pressKeys('plan.personal.add', 'common.save')),
  },

  {
    name: 'calendar',
    options: TYPICAL,
    open: runSteps(openTab('Calendar'), (app) => app.pressDate('2027-01-11')),
  },
  { name: 'calendar-empty', options: { scenario: 'week22' }, open: openTab('Calendar') },
  { name: 'appointment', options: TYPICAL, open: openAppointment },
  {
    name: 'appointment-delete',
    options: TYPICAL,
    open: runSteps(openAppointment, pressKeys('common.delete')),
  },
  {
    name: 'appointment-form',
    options: TYPICAL,
    open: runSteps(openAppointment, pressKeys('calendar.editAppointment')),
  },
  {
    name: 'appointment-form-date',
    options: TYPICAL,
    open: runSteps(openAppointmentForm, pressKeys('common.chooseDate')),
  },
  {
    name: 'appointment-form-errors',
    options: TYPICAL,
    open: runSteps(
      openAppointmentForm,
      (app) => app.fill(app.t('calendar.form.title'), 'Vorsorge '.repeat(12)),
      pressKeys('common.save'),
    ),
  },
  {
    name: 'appointment-form-discard',
    options: TYPICAL,
    open: runSteps(
      openAppointmentForm,
      (app) => app.fill(app.t('calendar.form.title'), 'CTG'),
      pressKeys('common.back'),
    ),
  },
  {
    name: 'series-repeat',
    options: TYPICAL,
    open: runSteps(openSeriesForm, (app) => app.pickDate(app.t('calendar.series.firstDate'), '2027-01-18')),
  },
  {
    name: 'series-dates',
    options: TYPICAL,
    open: runSteps(
      openSeriesForm,
      (app) => app.press(app.t('calendar.series.modes.dates'), 'radio'),
      (app) => app.pressDate('2027-01-18'),
    ),
  },

  { name: 'settings', options: TYPICAL, open: openSettings },
  ...Object.entries({
    language: 'settings.language',
    'due-date': 'settings.dueDate',
    birth: 'settings.birth.title',
    ended: 'settings.ended.title',
    disclaimer: 'settings.disclaimer',
    licences: 'settings.licences.title',
    'delete-all': 'settings.deleteAll.title',
  }).map(([name, key]) => ({
    name: `settings-${name}`,
    options: TYPICAL,
    open: runSteps(openSettings, pressKeys(key)),
  })),
  {
    name: 'settings-licence-text',
    options: TYPICAL,
    open: runSteps(openSettings, pressKeys('settings.licences.title'), (app) => app.press('Rubik')),
  },
];
