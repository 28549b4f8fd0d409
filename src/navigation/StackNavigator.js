import { createStackNavigator } from '@react-navigation/stack';
import { useIsMotionReduced } from '../components/useIsMotionReduced';

const Stack = createStackNavigator();

/**
 * Without an animation the stack would hide a detached screen with `display: none`. A list there measures its
 * rows as empty and then renders all of them.
 */
const REDUCED_MOTION_OPTIONS = { animation: 'none', detachPreviousScreen: false };

/** A screen for another record opens on top of the current one, instead of replacing its parameters. */
const getRouteId = ({ params }) => params?.id;

/** A stack of `routes`, which maps each route name to a function that loads its screen on first use. */
export function StackNavigator({ routes }) {
  const isMotionReduced = useIsMotionReduced();
  const screenOptions = {
    headerShown: false,
    cardStyle: { flex: 1 },
    ...(isMotionReduced && REDUCED_MOTION_OPTIONS),
  };

  return (
    <Stack.Navigator screenOptions={screenOptions}>
      {Object.entries(routes).map(([name, loadScreen]) => (
        <Stack.Screen key={name} name={name} getComponent={loadScreen} getId={getRouteId} />
      ))}
    </Stack.Navigator>
  );
}
