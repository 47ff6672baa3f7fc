import { useEffect } from 'react';

const ask = (event) => event.preventDefault();

/** Has the browser ask before a reload or a closed tab. */
export function useUnloadQuestion(when) {
  useEffect(() => {
    if (!when) return;
    const asking = new AbortController();
    window.addEventListener('beforeunload', ask, { signal: asking.signal });
    return () => asking.abort();
  }, [when]);
}
