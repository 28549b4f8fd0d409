import { TabNavigator } from '../TabNavigator';
import { LEARN_ROUTES } from './learnRoutes';
import { ME_ROUTES } from './meRoutes';

export const MAIN_ROUTES = {
  Tabs: () => TabNavigator,
  Task: () => require('../../screens/plan/TaskScreen').TaskScreen,
  PersonalTask: () => require('../../screens/plan/PersonalTaskScreen').PersonalTaskScreen,
  Milestone: () => require('../../screens/plan/MilestoneScreen').MilestoneScreen,
  KeyDates: () => require('../../screens/plan/KeyDatesScreen').KeyDatesScreen,
  Tailoring: () => require('../../screens/plan/TailoringScreen').TailoringScreen,
  TaskReview: () => require('../../screens/plan/TaskReviewScreen').TaskReviewScreen,
  Appointment: () => require('../../screens/calendar/AppointmentScreen').AppointmentScreen,
  AppointmentForm: () => require('../../screens/calendar/AppointmentFormScreen').AppointmentFormScreen,
  SeriesForm: () => require('../../screens/calendar/SeriesFormScreen').SeriesFormScreen,
  Help: () => require('../../screens/help/HelpScreen').HelpScreen,
  Phrase: () => require('../../screens/phrase/PhraseScreen').PhraseScreen,
  Settings: () => require('../../screens/settings/SettingsScreen').SettingsScreen,
  LanguageSettings: () => require('../../screens/settings/LanguageSettingsScreen').LanguageSettingsScreen,
  DueDateSettings: () => require('../../screens/settings/DueDateSettingsScreen').DueDateSettingsScreen,
  Birth: () => require('../../screens/settings/BirthScreen').BirthScreen,
  PregnancyEnded: () => require('../../screens/settings/PregnancyEndedScreen').PregnancyEndedScreen,
  Disclaimer: () => require('../../screens/settings/DisclaimerScreen').DisclaimerScreen,
  Licences: () => require('../../screens/settings/LicencesScreen').LicencesScreen,
  Sync: () => require('../../screens/sync/SyncScreen').SyncScreen,
  ...LEARN_ROUTES,
  ...ME_ROUTES,
};
