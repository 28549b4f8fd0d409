import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

const TAB_ROUTES = {
  Home: () => require('../screens/home/HomeScreen').HomeScreen,
  Plan: () => require('../screens/plan/PlanScreen').PlanScreen,
  Calendar: () => require('../screens/calendar/CalendarScreen').CalendarScreen,
  Learn: () => require('../screens/learn/LearnScreen').LearnScreen,
  Me: () => require('../screens/me/MeScreen').MeScreen,
};

export function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {Object.entries(TAB_ROUTES).map(([name, loadScreen]) => (
        <Tab.Screen key={name} name={name} getComponent={loadScreen} />
      ))}
    </Tab.Navigator>
  );
}
