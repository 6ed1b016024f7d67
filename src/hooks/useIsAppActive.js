import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const subscribeToAppState = onChange => {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
};

// iOS reports 'inactive' under system dialogs, while the app is still visible.
const isInForeground = () => AppState.currentState !== 'background';

/** Returns whether the app is in the foreground. */
export const useIsAppActive = () =>
  useSyncExternalStore(subscribeToAppState, isInForeground);
