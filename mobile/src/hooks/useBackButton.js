import { useEffectEvent, useLayoutEffect } from 'react';
import { takeBackButton } from '../device/backButton';

/** `when` something is open over the screen, the system's Back calls `onBack` and leaves no screen. */
export function useBackButton(when, onBack) {
  const handle = useEffectEvent(() => onBack?.());
  useLayoutEffect(() => (when ? takeBackButton(() => handle()) : undefined), [when]);
}
