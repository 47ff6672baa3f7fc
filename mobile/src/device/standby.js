import { requireOptionalNativeModule } from 'expo';
import { AppState, Platform } from 'react-native';

// Android's alone, from modules/standby-timers.
const nativeTimers = requireOptionalNativeModule('StandbyTimers');
const callbacks = new Map();
let lastId = 0;

nativeTimers?.addListener('onDue', ({ id }) => {
  const callback = callbacks.get(id);
  callbacks.delete(id);
  callback?.();
});

/** What keeps a connection going, cheaply, while an Android app is out of sight. */
export const standby = {
  isOn: () => Platform.OS === 'android' && AppState.currentState === 'background',

  /** Calls `listener` each time that standby begins. Returns how to stop. */
  onStart(listener) {
    const appState = AppState.addEventListener('change', () => standby.isOn() && listener());
    return () => appState.remove();
  },

  setTimeout(callback, ms) {
    if (!nativeTimers) return setTimeout(callback, ms);
    callbacks.set(++lastId, callback);
    nativeTimers.start(lastId, ms);
    return lastId;
  },

  clearTimeout(id) {
    if (!nativeTimers) clearTimeout(id);
    else if (callbacks.delete(id)) nativeTimers.cancel(id);
  },
};
