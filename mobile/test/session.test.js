import { waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { selectIsLive } from '../src/redux/connection';
import { draftChanged, selectDraft } from '../src/redux/drafts';
import { selectMe, selectUnfinishedSignOuts } from '../src/redux/session';
import { finishSignOuts, signIn, signOut } from '../src/redux/signIn';
import { newDevice, startApp } from './support/device';
import { openRemoteShop } from './support/remoteShop';

const { request } = axios.Axios.prototype;

/** Mai's phone. `network.meddle(url, pass)` decides each HTTP call's fate; `pass()` makes it. */
async function maisPhone() {
  const shop = await openRemoteShop();
  const network = { urls: [], sockets: [], meddle: (_url, pass) => pass() };
  const spy = jest.spyOn(axios.Axios.prototype, 'request').mockImplementation(function (config) {
    network.urls.push(config.url);
    return network.meddle(config.url, () => request.call(this, config));
  });
  global.afterThisTest(() => spy.mockRestore());

  const device = newDevice(shop);
  const { openSocket } = device;
  device.openSocket = (url) => network.sockets[network.sockets.push(openSocket(url)) - 1];
  const { store } = await startApp(device);
  const select = (selector, ...values) => selector(store.getState(), ...values);
  await store.dispatch(signIn(await shop.credentials('mai')));
  await waitFor(() => expect(select(selectIsLive)).toBe(true));

  return {
    shop,
    network,
    device,
    select,
    dispatch: store.dispatch,
    getMe: () => store.dispatch((_dispatch, _getState, { http }) => http.request({ url: '/me' })),
    expireToken: () => shop.run((remote) => remote.passTime(901_000)),
  };
}

/** Holds back the answers to `url` until `release` is called. `arrived` is the first of them. */
function holdAnswers(network, heldUrl, { losesFirst } = {}) {
  const hold = {};
  const released = new Promise((resolve) => (hold.release = resolve));
  let count = 0;
  hold.arrived = new Promise((resolve) => {
    network.meddle = async (url, pass) => {
      const answer = await pass();
      if (url !== heldUrl) return answer;
      resolve();
      await released;
      if (losesFirst && ++count === 1) throw new Error('The answer was lost');
      return answer;
    };
  });
  return hold;
}

test.each([
  ['share one refresh', false, 1],
  ['all go through when its answer is lost', true, 2],
])('five requests and the socket, refused together, %s', async (_name, losesFirst, refreshes) => {
  const { network, select, getMe, expireToken } = await maisPhone();
  await expireToken();
  const hold = holdAnswers(network, '/auth/refresh', { losesFirst });
  const answers = Promise.all(Array.from({ length: 5 }, getMe));
  network.sockets[0].terminate();
  await waitFor(() => expect(network.sockets[1]?.readyState).toBe(network.sockets[0].CLOSED));
  hold.release();

  expect((await answers).map(({ displayName }) => displayName)).toEqual(Array(5).fill('Mai'));
  await waitFor(() => expect(select(selectIsLive)).toBe(true));
  expect(network.urls.filter((url) => url === '/auth/refresh')).toHaveLength(refreshes);
});

test.each([
  ['a dead network', new Error('No route')],
  ["a proxy's 401", { response: { status: 401, data: 'Log in to the Wi-Fi' } }],
])('a refresh that meets %s signs nobody out', async (_name, failure) => {
  const { network, select, getMe, expireToken } = await maisPhone();
  await expireToken();
  network.meddle = (url, pass) => (url === '/auth/refresh' ? Promise.reject(failure) : pass());
  await expect(getMe()).rejects.toHaveProperty('status');

  network.meddle = (_url, pass) => pass();
  expect((await getMe()).id).toBe(select(selectMe).id);
});

test.each(['/me', '/auth/refresh'])(
  'an answer to %s that arrives after sign-out is dropped',
  async (url) => {
    const { network, device, dispatch, getMe, expireToken } = await maisPhone();
    await expireToken();
    const hold = holdAnswers(network, url);
    const outcome = getMe().catch((problem) => problem);
    await hold.arrived;
    await dispatch(signOut());
    hold.release();

    expect(await outcome).toEqual({ status: 401, code: 'sign_in_required' });
    expect(await device.tokenStore.read()).toBeNull();
  },
);

test("Mai's offline sign-out clears the phone at once, and is finished while Dara uses it", async () => {
  const { shop, network, device, select, dispatch, getMe } = await maisPhone();
  const maisDevices = () =>
    shop.run((remote) => remote.mai.get('/me/devices').then(({ body }) => body.items.length));
  dispatch(draftChanged({ conversationId: 'c7', text: 'Half a thought' }));
  network.meddle = () => Promise.reject(new Error('No route'));
  await dispatch(signOut());

  expect([await device.tokenStore.read(), select(selectMe), select(selectDraft, 'c7')]).toEqual([
    null,
    null,
    '',
  ]);
  expect(device.clearCachedMedia).toHaveBeenCalled();
  expect(await maisDevices()).toBe(2);

  network.meddle = (_url, pass) => pass();
  await dispatch(signIn(await shop.credentials('dara')));
  await dispatch(finishSignOuts());
  expect([await maisDevices(), select(selectUnfinishedSignOuts)]).toEqual([1, []]);
  expect((await getMe()).displayName).toBe('Dara');
});

test('a sign-out is in storage at once, so closing the app cannot undo it', async () => {
  const { device, dispatch } = await maisPhone();
  const storedAgent = async () =>
    JSON.parse(JSON.parse(await device.storage.getItem('persist:session')).agent);
  expect(await storedAgent()).toMatchObject({ displayName: 'Mai' });

  const leaving = dispatch(signOut());
  expect(await storedAgent()).toBeNull();
  await leaving;
});
