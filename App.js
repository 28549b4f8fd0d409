import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { ICON_FONT_ASSETS } from './src/components/Icon';
import { useHasLargeText, useHasShortLines } from './src/components/windowLayout';
import { FONT_ASSETS } from './src/constants/fonts';
import { isRightToLeftLanguage } from './src/constants/languages';
import { ServicesContext } from './src/context/ServicesContext';
import { getMinHyphenatedLength } from './src/i18n/hyphenation';
import { LocaleProvider, useLocale } from './src/i18n/LocaleProvider';
import { RootNavigator } from './src/navigation/RootNavigator';
import { AppErrorScreen } from './src/screens/error/AppErrorScreen';
import { usePreference } from './src/store/preferencesStore';
import { StoreRegistryContext } from './src/store/storeRegistry';
import { useAppSession } from './src/store/useAppSession';

function AppContent({ session }) {
  const { direction } = useLocale();

  return (
    <GestureHandlerRootView style={[styles.root, { direction }]}>
      <StatusBar style="dark" />
      {session.hasDatabase ? (
        <ErrorBoundary fallback={<AppErrorScreen reason="crash" onRetry={session.restartApp} />}>
          <RootNavigator />
        </ErrorBoundary>
      ) : (
        <AppErrorScreen reason="database" onRetry={session.restartApp} />
      )}
    </GestureHandlerRootView>
  );
}

function LocalizedApp({ session }) {
  const language = usePreference('language');
  const minHyphenatedLength = getMinHyphenatedLength({
    hasShortLines: useHasShortLines(),
    hasLargeText: useHasLargeText(),
    isRightToLeft: isRightToLeftLanguage(language),
  });

  return (
    <LocaleProvider language={language} minHyphenatedLength={minHyphenatedLength}>
      <AppContent session={session} />
    </LocaleProvider>
  );
}

/** The whole app. `services` supplies everything that depends on the phone. */
export function App({ services }) {
  const session = useAppSession(services);
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...ICON_FONT_ASSETS });
  const isReady = session !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) services.hideSplashScreen();
  }, [isReady, services]);

  return (
    <SafeAreaProvider>
      {isReady && (
        <ServicesContext value={services}>
          <StoreRegistryContext key={session.id} value={session.registry}>
            <LocalizedApp session={session} />
          </StoreRegistryContext>
        </ServicesContext>
      )}
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
