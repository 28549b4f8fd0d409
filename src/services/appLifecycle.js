import { AppState } from 'react-native';

/** The state 'inactive' (an iOS system dialog, the control centre) does not count as the background. */
export const appLifecycle = {
  isInBackground: () => AppState.currentState === 'background',

  /** Calls `listener` after each change of the app state. Returns the function that unsubscribes. */
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
