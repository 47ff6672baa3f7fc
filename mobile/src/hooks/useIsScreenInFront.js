import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { PaneHostContext } from '../components/paneContext';

/**
 * Whether the screen that this is drawn from is in front; outside any screen, always. Calls `onLeft`
 * when another screen takes its place, as when a notification is tapped.
 */
export function useIsScreenInFront(onLeft) {
  const navigation = use(NavigationContext);
  const host = use(PaneHostContext);
  const subscribe = useCallback(
    (onChange) => {
      const stops = [navigation, host].flatMap((screen) =>
        ['focus', 'blur'].map((type) => screen?.addListener(type, onChange)),
      );
      return () => stops.forEach((stop) => stop?.());
    },
    [navigation, host],
  );
  const isInFront = useSyncExternalStore(subscribe, () =>
    [navigation, host].every((screen) => screen?.isFocused() ?? true),
  );
  const tell = useEffectEvent(() => onLeft?.());

  useEffect(() => {
    if (!isInFront) tell();
  }, [isInFront]);
  return isInFront;
}
