import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { memo, useDeferredValue } from 'react';
import { useModulePreload } from '../components/useModulePreload';
import { LocaleProvider, useLocale } from '../i18n/LocaleProvider';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

const TAB_ROUTES = {
  Home: () => require('../screens/home/HomeScreen').HomeScreen,
  Plan: () => require('../screens/plan/PlanScreen').PlanScreen,
  Calendar: () => require('../screens/calendar/CalendarScreen').CalendarScreen,
  Learn: () => require('../screens/learn/LearnScreen').LearnScreen,
  Me: () => require('../screens/me/MeScreen').MeScreen,
};

/** The large libraries that Home does not need, in the order in which users usually reach them. */
const LIBRARY_LOADERS = [
  () => require('@shopify/flash-list').FlashList,
  () => require('react-native-calendars').Calendar,
  () => require('../domain/appointmentSchema'),
  () => require('formik').useFormik,
];

const Tabs = memo(function Tabs() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {Object.entries(TAB_ROUTES).map(([name, loadScreen]) => (
        <Tab.Screen key={name} name={name} getComponent={loadScreen} />
      ))}
    </Tab.Navigator>
  );
});

export function TabNavigator() {
  const locale = useLocale();
  // The language changes in Settings, above the tabs, so the tabs follow after that screen has updated.
  const language = useDeferredValue(locale.language);
  useModulePreload(LIBRARY_LOADERS);

  return (
    <LocaleProvider language={language} minHyphenatedLength={locale.minHyphenatedLength}>
      <Tabs />
    </LocaleProvider>
  );
}
