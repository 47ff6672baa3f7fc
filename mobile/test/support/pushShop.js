import { waitFor } from '@testing-library/react-native';
import { startPush } from '../../src/push';
import { selectIsLive } from '../../src/redux/connection';
import { signIn } from '../../src/redux/signIn';
import { newDevice, startApp } from './device';
import { openRemoteShop } from './remoteShop';
import { watchTray } from './tray';

export async function withPush(app) {
  const stopPush = startPush(app);
  global.afterThisTest(stopPush);
  await waitFor(() => expect(selectIsLive(app.store.getState())).toBe(true));
  return { ...app, kill: () => [stopPush(), app.stop()] };
}

/** A shop where Lina's WhatsApp chat is Mai's. `as(name, method, …)` calls the API as an agent. */
export async function shopWithLina() {
  const tray = watchTray();
  const shop = await openRemoteShop();
  const as = (...call) =>
    shop.run(
      (all, name, method, url, first, second) =>
        all[name][method](url, first, second).then(({ body }) => body),
      ...call,
    );
  const lina = await shop.chat('whatsapp');
  await as('mai', 'reply', lina.id, 'Hello Lina');
  const device = newDevice(shop);

  async function pocketOf(name) {
    const app = await startApp(device);
    if (name) await app.store.dispatch(signIn(await shop.credentials(name)));
    return withPush(app);
  }
  const expectTexts = (...texts) => waitFor(() => expect(tray.texts()).toEqual(texts));
  return { tray, shop, as, lina, device, pocketOf, expectTexts };
}
