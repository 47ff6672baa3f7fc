import { useEffect, useRef, useState } from 'react';

/** `value`, changing at most once in `ms`. With `ms` 0 it changes at once. */
export function useThrottledValue(value, ms) {
  const [shown, setShown] = useState(value);
  const shownAt = useRef(0);
  if (ms === 0 && shown !== value) setShown(value);

  useEffect(() => {
    shownAt.current = performance.now();
  }, [shown]);

  useEffect(() => {
    if (shown === value) return undefined;
    const timer = setTimeout(() => setShown(value), shownAt.current + ms - performance.now());
    return () => clearTimeout(timer);
  }, [value, shown, ms]);

  return shown;
}
