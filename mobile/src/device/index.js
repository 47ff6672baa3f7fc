import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRandomValues } from 'expo-crypto';
import { clearCachedMedia } from './mediaFiles';
import { onChanceOfNetwork } from './network';
import { onOtherTabWrite } from './otherTabs';
import { chooseServer, serverUrl } from './serverUrl';
import { standby } from './standby';
import { timings } from './timings';
import { tokenStore } from './tokenStore';
import { unsentFiles } from './unsentFiles';

// Browsers withhold randomUUID from a plain-HTTP page.
const newId = () =>
  Array.from(getRandomValues(new Uint8Array(16)), (byte) =>
    byte.toString(16).padStart(2, '0'),
  ).join('');

/** All that the store needs of the phone or browser. Tests hand it other ones. */
export const device = {
  storage: AsyncStorage,
  onOtherTabWrite,
  unsentFiles,
  clearCachedMedia,
  tokenStore,
  serverUrl,
  chooseServer,
  newId,
  openSocket: (url) => new WebSocket(url),
  onChanceOfNetwork,
  standby,
  timings,
};
