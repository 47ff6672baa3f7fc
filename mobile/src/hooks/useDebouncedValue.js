import { useEffect, useState } from 'react';

/** `value` once it has stopped changing, so that a search asks the server once. */
export function useDebouncedValue(value, waitMs = 200) {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), waitMs);
    return () => clearTimeout(timer);
  }, [value, waitMs]);
  return settled;
}
