import { randomUUID } from 'node:crypto';
import { render } from '@testing-library/react-native';
import WebSocket from 'ws';
import Providers from '../../src/navigation/Providers';
import RootNavigator from '../../src/navigation/RootNavigator';
import { signIn } from '../../src/redux/signingIn';
import { createAppStore } from '../../src/redux/store';

/** A phone's storage and network. Starting the app twice on one of these is a restart. */
export function newDevice(shop) {
  const stored = new Map();
  let tokens = null;
  return {
    storage: {
      getItem: async (key) => stored.get(key) ?? null,
      setItem: async (key, value) => void stored.set(key, value),
      removeItem: async (key) => void stored.delete(key),
    },
    tokenStore: {
      usesCookie: false,
      read: async () => tokens,
      write: async (next) => void (tokens = next),
      clear: async () => void (tokens = null),
    },
    serverUrl: () => shop.url,
    newId: randomUUID,
    openSocket: (url) => new WebSocket(url),
  };
}

/** The app's store on a device, once it has read its storage. */
export async function startApp(device) {
  const app = createAppStore(device);
  global.afterThisTest(app.stop);
  await new Promise((resolve) =>
    app.persistor.subscribe(() => app.persistor.getState().bootstrapped && resolve()),
  );
  return app;
}

/** Renders the whole app, signed in when `name` is given. A string outside `<Text>` throws. */
export async function openApp(shop, name, device = newDevice(shop)) {
  const app = await startApp(device);
  if (name) await app.store.dispatch(signIn(await shop.credentials(name)));
  const { unmount } = render(
    <Providers store={app.store}>
      <RootNavigator />
    </Providers>,
    { unstable_validateStringsRenderedWithinText: true },
  );
  global.afterThisTest(unmount);
  return app;
}
