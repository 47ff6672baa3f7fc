import notifee from '@notifee/react-native';
import { requireOptionalNativeModule } from 'expo';
import '../src/push/background';
import { selectIsLive } from '../src/redux/connection';
import { signIn } from '../src/redux/signIn';
import { eventually } from './support/headlessApp';
import { newDevice, startApp } from './support/device';
import { openRemoteShop } from './support/remoteShop';
import { setAppState } from './support/tray';

// The native timers, which fire only when the test says so.
jest.mock('expo', () => {
  const timers = {
    delays: new Map(),
    start: (id, ms) => timers.delays.set(id, ms),
    cancel: (id) => timers.delays.delete(id),
    addListener: (_name, listener) => (timers.fire = (id) => timers.cancel(id) && listener({ id })),
  };
  return { ...jest.requireActual('expo'), requireOptionalNativeModule: () => timers };
});

const timers = requireOptionalNativeModule('StandbyTimers');
const waits = () => [...timers.delays.values()];
const fireAll = () => [...timers.delays.keys()].forEach(timers.fire);
const [[serviceTask]] = notifee.registerForegroundService.mock.calls;

test("the service's task ends at once, so React Native does not poll its timers", async () => {
  await expect(serviceTask()).resolves.toBeUndefined();
});

test('in a pocket the heartbeat is slower, and a dead socket is replaced by native timers', async () => {
  const shop = await openRemoteShop();
  const { store } = await startApp(newDevice(shop));
  global.afterThisTest(() => setAppState('active'));
  await store.dispatch(signIn(await shop.credentials('mai')));
  await eventually(() => expect(waits()).toEqual([2 * 15_000 + 5000]));

  setAppState('background');
  await eventually(() => expect(waits()).toEqual([2 * 45_000 + 5000]));

  fireAll();
  expect(selectIsLive(store.getState())).toBe(false);
  // Unless it is dialling already, the one timer is the wait before that.
  if (waits().length > 0) fireAll();
  await eventually(() => expect(waits()).toEqual([2 * 45_000 + 5000]));
  expect(selectIsLive(store.getState())).toBe(true);
});
