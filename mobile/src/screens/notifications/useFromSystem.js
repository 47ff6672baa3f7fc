import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** What `read` resolves to, read again on each return from the system's settings and on request. */
export function useFromSystem(read) {
  const [value, setValue] = useState(null);
  const readAgain = useCallback(() => read().then(setValue), [read]);

  useEffect(() => {
    readAgain();
    const subscription = AppState.addEventListener('change', readAgain);
    return () => subscription.remove();
  }, [readAgain]);

  return [value, readAgain];
}
