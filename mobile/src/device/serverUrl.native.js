import * as SecureStore from 'expo-secure-store';
import { keychainOptions } from './tokenStore.native';

// Beside the tokens, since it decides where they are sent.
const KEY = 'server';
let chosen;

export const serverUrl = () =>
  (chosen ??=
    SecureStore.getItem(KEY, keychainOptions) ??
    process.env.EXPO_PUBLIC_SERVER_URL?.replace(/\/+$/, ''));

export function chooseServer(url) {
  SecureStore.setItem(KEY, url, keychainOptions);
  chosen = url;
}
