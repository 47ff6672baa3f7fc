import * as SecureStore from 'expo-secure-store';

const KEY = 'tokens';
// Readable while the phone is locked, or catching up in the background would have no token.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore = {
  usesCookie: false,
  read: async () => JSON.parse(await SecureStore.getItemAsync(KEY, OPTIONS)),
  write: (tokens) => SecureStore.setItemAsync(KEY, JSON.stringify(tokens), OPTIONS),
  clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
