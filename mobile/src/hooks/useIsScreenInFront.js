import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useEffect, useEffectEvent, useSyncExternalStore } from 'react';

/**
 * Whether the screen that this is drawn from is in front; outside any screen, always. Calls `onLeft`
 * when another screen takes its place, as when a notification is tapped.
 */
export function useIsScreenInFront(onLeft) {
  const navigation = use(NavigationContext);
  const subscribe = useCallback(
    (onChange) => {
      const stops = ['focus', 'blur'].map((type) => navigation?.addListener(type, onChange));
      return () => stops.forEach((stop) => stop?.());
    },
    [navigation],
  );
  const isInFront = useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
  const tell = useEffectEvent(() => onLeft?.());

  useEffect(() => {
    if (!isInFront) tell();
  }, [isInFront]);
  return isInFront;
}
