import { AppState } from 'react-native';

/**
 * Calls `listener` when the network changes or the app returns to the front. NetInfo would not do:
 * wherever `navigator.connection` exists, it ignores `online` and `offline`.
 */
export function onChanceOfNetwork(listener) {
  const stopping = new AbortController();
  const { signal } = stopping;
  for (const name of ['online', 'offline']) addEventListener(name, () => listener(), { signal });

  // It also tells of every change in speed.
  const { connection } = navigator;
  let known = connection?.type;
  function compare() {
    if (connection.type !== known) listener();
    known = connection.type;
  }
  connection?.addEventListener('change', compare, { signal });
  const appState = AppState.addEventListener('change', (state) => state === 'active' && listener());

  return () => {
    stopping.abort();
    appState.remove();
  };
}
