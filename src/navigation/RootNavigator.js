import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { TermSheet } from '../components/content/TermSheet';
import { SnackbarHost } from '../components/SnackbarHost';
import { BACKGROUND_GRADIENT } from '../constants/theme';
import { useLocale } from '../i18n/LocaleProvider';
import { useClockUpdates } from '../store/clockStore';
import { usePreference } from '../store/preferencesStore';
import { useProfileStore } from '../store/profileStore';
import { MAIN_ROUTES } from './routes/mainRoutes';
import { ONBOARDING_ROUTES, STATE_AFTER_LANGUAGE_STEP } from './routes/onboardingRoutes';
import { StackNavigator } from './StackNavigator';

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: BACKGROUND_GRADIENT.colors[1] },
};

/** Shows onboarding until the disclaimer is accepted, then the tabs and their screens. */
export function RootNavigator() {
  const { direction } = useLocale();
  const isOnboarded = useProfileStore((state) => state.profile.disclaimerAcceptedAt !== null);
  const isLanguageConfirmed = usePreference('isLanguageConfirmed');
  useClockUpdates();

  return (
    <NavigationContainer
      key={isOnboarded ? 'main' : 'onboarding'}
      theme={NAVIGATION_THEME}
      direction={direction}
      documentTitle={{ enabled: false }}
      initialState={!isOnboarded && isLanguageConfirmed ? STATE_AFTER_LANGUAGE_STEP : undefined}
    >
      <StackNavigator routes={isOnboarded ? MAIN_ROUTES : ONBOARDING_ROUTES} />
      <SnackbarHost />
      <TermSheet />
    </NavigationContainer>
  );
}
