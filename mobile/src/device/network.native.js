import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// Left alone, NetInfo probes an address of Google's. Only our own server's answer matters.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls `listener` when the network changes or the app returns to the front. */
export function onChanceOfNetwork(listener) {
  let known = null;
  const unsubscribe = NetInfo.addEventListener(({ type, isConnected }) => {
    const before = known;
    known = `${type} ${isConnected}`;
    if (before !== null && before !== known) listener();
  });
  const appState = AppState.addEventListener('change', (state) => state === 'active' && listener());

  return () => {
    unsubscribe();
    appState.remove();
  };
}
