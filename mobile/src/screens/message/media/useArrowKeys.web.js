import { useEffect, useEffectEvent } from 'react';

const STEPS = { ArrowLeft: -1, ArrowRight: 1 };

/** Calls `onStep` with -1 for the left arrow key and 1 for the right. */
export function useArrowKeys(onStep) {
  const press = useEffectEvent(({ key }) => STEPS[key] && onStep(STEPS[key]));
  useEffect(() => {
    const listener = (event) => press(event);
    document.addEventListener('keydown', listener);
    return () => document.removeEventListener('keydown', listener);
  }, []);
}
