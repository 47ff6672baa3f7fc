import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { serverUrl } from './serverUrl';
import { tokenStore } from './tokenStore';

/** All that the store needs of the phone or browser. Tests hand it other ones. */
export const device = {
  storage: AsyncStorage,
  tokenStore,
  serverUrl,
  newId: randomUUID,
  openSocket: (url) => new WebSocket(url),
};
