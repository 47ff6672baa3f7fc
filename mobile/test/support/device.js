import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import WebSocket from 'ws';
import { createAppStore } from '../../src/createAppStore';
import { standby } from '../../src/device/standby';
import { timings } from '../../src/device/timings';

/** A phone's storage and network. Starting the app twice on one of these is a restart. */
export function newDevice(shop) {
  const stored = new Map();
  const files = new Map();
  const hints = new Set();
  let tokens = null;
  return {
    storage: {
      getItem: async (key) => stored.get(key) ?? null,
      setItem: async (key, value) => void stored.set(key, value),
      removeItem: async (key) => void stored.delete(key),
      getAllKeys: async () => [...stored.keys()],
    },
    onOtherTabWrite: () => () => {},
    // A test's picked file is a `data:` address.
    unsentFiles: {
      keep: async (key, uri) => void files.set(key, uri),
      uriOf: async (key) => files.get(key) ?? null,
      remove: async (key) => void files.delete(key),
      asForm: async (key, { name, mimeType }) => ({
        file: Object.assign(Readable.from([Buffer.from(files.get(key).split(',')[1], 'base64')]), {
          name,
          type: mimeType,
        }),
      }),
    },
    clearCachedMedia: jest.fn(),
    tokenStore: {
      usesCookie: false,
      read: async () => tokens,
      write: async (next) => void (tokens = next),
      clear: async () => void (tokens = null),
    },
    serverUrl: () => shop.url,
    newId: randomUUID,
    openSocket: (url) => new WebSocket(url),
    onChanceOfNetwork(listener) {
      hints.add(listener);
      return () => hints.delete(listener);
    },
    /** What NetInfo or a return to the front does. */
    hint: () => hints.forEach((listener) => listener()),
    standby,
    timings,
  };
}

/** The app's store on a device, once it has read its storage. */
export async function startApp(device) {
  const app = createAppStore(device);
  global.afterThisTest(app.stop);
  await app.ready;
  return app;
}
