import * as SecureStore from 'expo-secure-store';

const KEY = 'tokens';
// Readable while the phone is locked, or catching up in the background would have no token.
export const keychainOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const tokenStore = {
  usesCookie: false,
  read: async () => JSON.parse(await SecureStore.getItemAsync(KEY, keychainOptions)),
  write: (tokens) => SecureStore.setItemAsync(KEY, JSON.stringify(tokens), keychainOptions),
  clear: () => SecureStore.deleteItemAsync(KEY, keychainOptions),
};
