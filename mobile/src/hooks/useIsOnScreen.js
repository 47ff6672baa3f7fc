import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(onChange) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Whether this screen is the one in front, in an app that is in front. */
export function useIsOnScreen() {
  const isActive = useSyncExternalStore(subscribe, () => AppState.currentState === 'active');
  return useIsFocused() && isActive;
}
