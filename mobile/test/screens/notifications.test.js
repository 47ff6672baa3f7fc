import notifee, { AlarmType, AuthorizationStatus } from '@notifee/react-native';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as TaskManager from 'expo-task-manager';
import { Linking, Modal, Platform } from 'react-native';
import { asQuote } from '../../../rules/messages.js';
import Providers from '../../src/navigation/Providers';
import { startPush } from '../../src/push';
import { selectIsLive } from '../../src/redux/connection';
import { quoteChosen, selectQuote } from '../../src/redux/quoting';
import { cacheWiped } from '../../src/redux/session';
import { signIn, signOut } from '../../src/redux/signIn';
import FirstSignIn from '../../src/screens/notifications/FirstSignIn';
import { newDevice, openApp, startApp } from '../support/phone';
import { press } from '../support/press';
import { openRemoteShop } from '../support/remoteShop';
import { setAppState, watchTray } from '../support/tray';

const isAndroid = Platform.OS === 'android';
const HOUR = 3_600_000;

async function withPush(app) {
  const stopPush = startPush(app);
  global.afterThisTest(stopPush);
  await waitFor(() => expect(selectIsLive(app.store.getState())).toBe(true));
  return { ...app, kill: () => [stopPush(), app.stop()] };
}

/** A shop where Lina's WhatsApp chat is Mai's. `as(name, method, …)` calls the API as an agent. */
async function shopWithLina() {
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

test('10. in the background, a WhatsApp message in my chat is pushed, and a tap opens it', async () => {
  const { tray, shop, lina, expectTexts } = await shopWithLina();
  await withPush(await openApp(shop, 'mai'));
  act(() => setAppState('background'));

  await lina.write('Còn size M không?');
  await expectTexts('Lina Tran: Còn size M không?');
  await waitFor(() => expect(tray.badge).toBe(1));
  await act(() => tray.tap(tray.shown()[0]));
  act(() => setAppState('active'));

  await screen.findByLabelText('Message');
  await screen.findByText('Còn size M không?');
  await lina.write('And in blue?');
  await screen.findByText('And in blue?');
  await waitFor(() => expect(tray.badge).toBe(0));
  expect(tray.posted).toHaveLength(1);
});

test("no sheet outlives its chat when another's notification is tapped", async () => {
  const { tray, shop, expectTexts } = await shopWithLina();
  const niran = await shop.chat('telegram', { name: 'Niran' });
  await withPush(await openApp(shop, 'mai'));
  const modals = () => screen.UNSAFE_queryAllByType(Modal);

  await press(/^Lina Tran, /);
  for (const opener of ['Attach', 'Status: Open', 'Conversation options']) {
    await press(opener);
    expect(modals()).toHaveLength(1);
    act(() => setAppState('background'));
    await niran.write(`After ${opener}`);
    await waitFor(() => expect(tray.texts()).toEqual([expect.stringContaining(opener)]));

    await act(() => tray.tap(tray.shown()[0]));
    act(() => setAppState('active'));

    await screen.findByText(`After ${opener}`);
    expect(modals()).toHaveLength(0);
    await expectTexts();
    await press('Back');
    await screen.findByText('Hello Lina');
    expect(modals()).toHaveLength(0);
  }
});

test('a chat has one notification, cleared when it is answered elsewhere, even after a restart', async () => {
  const { tray, as, lina, pocketOf, expectTexts } = await shopWithLina();
  const app = await pocketOf('mai');
  await lina.write('Hello?');
  await lina.write('I <3 <b>tea</b>');
  await expectTexts(
    `Lina Tran (2): ${isAndroid ? 'I &lt;3 &lt;b&gt;tea&lt;/b&gt;' : 'I <3 <b>tea</b>'}`,
  );
  await app.sync();
  app.kill();
  const count = tray.posted.length;

  await as('dara', 'reply', lina.id, 'So do we');
  await pocketOf();
  await expectTexts();
  expect(tray.posted).toHaveLength(count);
});

test('a deleted message leaves the notification and the quote bar, also after a restart', async () => {
  const { tray, shop, as, lina, pocketOf, expectTexts } = await shopWithLina();
  const removeLatest = () =>
    shop.run((all, id) => all.chats[id].remove(all.chats[id].latest()), lina.id);
  const app = await pocketOf('mai');
  await lina.write('Hello?');
  await lina.write('My card is 4111');
  await expectTexts('Lina Tran (2): My card is 4111');
  const message = (await as('mai', 'get', `/conversations/${lina.id}/messages`)).items.at(-1);
  app.store.dispatch(quoteChosen({ conversationId: lina.id, quote: asQuote(message) }));

  await removeLatest();
  await waitFor(() => expect(JSON.stringify(tray.shown())).not.toContain('My card'));
  expect(tray.shown()).toHaveLength(1);
  expect(selectQuote(app.store.getState(), lina.id)).toBeUndefined();

  await lina.write('My PIN is 1234');
  await waitFor(() => expect(JSON.stringify(tray.shown())).toContain('My PIN'));
  await app.sync();
  app.kill();
  await removeLatest();
  await pocketOf();
  await waitFor(() => expect(JSON.stringify(tray.shown())).not.toContain('My PIN'));
});

test('turning on Hide message text clears what is already shown', async () => {
  const { as, lina, pocketOf, expectTexts } = await shopWithLina();
  await pocketOf('mai');
  await lina.write('My address is 12 Le Loi');
  await expectTexts('Lina Tran: My address is 12 Le Loi');

  await as('mai', 'patch', '/me/notifications', { hideText: true });
  await expectTexts();
  await lina.write('Second floor');
  await expectTexts('Lina Tran (2): New message');
});

test("an agent hears of being assigned or mentioned, and not of a colleague's chat", async () => {
  const { tray, as, lina, pocketOf, expectTexts } = await shopWithLina();
  const dara = await as('dara', 'get', '/me');
  await pocketOf('dara');
  await lina.write('Hello?');
  await as('mai', 'reply', lina.id, '@Dara knows her', { kind: 'note', mentions: [dara.id] });
  await expectTexts('Lina Tran: Note: @Dara knows her');
  expect(tray.posted).toHaveLength(1);
  expect(tray.shown()[0].android.actions).toEqual([]);

  await as('mai', 'patch', `/conversations/${lina.id}`, { assigneeId: dara.id });
  await expectTexts('Lina Tran: Assigned to you');
});

test('catching up in the background gives one summary, leaving out what was dealt with', async () => {
  const { tray, shop, as, lina, device, pocketOf } = await shopWithLina();
  const before = await pocketOf('mai');
  await before.sync();
  before.kill();
  await lina.write('Hello?');
  await shop.chat('telegram', { name: 'Niran' });
  await as('dara', 'reply', (await shop.chat('tiktok', { name: 'Bopha' })).id, 'Hi');

  global.afterThisTest(startPush(await startApp(device)));
  await TaskManager.defineTask.mock.calls.at(-1)[1]();
  expect(tray.texts()).toEqual(['2 chats need you: Lina Tran, Niran']);
  expect(tray.posted).toHaveLength(1);
});

test("a lead moving all of a colleague's chats gives one summary, which sounds once", async () => {
  const { tray, shop, as, pocketOf, expectTexts } = await shopWithLina();
  const [mai, dara] = [await as('mai', 'get', '/me'), await as('dara', 'get', '/me')];
  await as('mai', 'reply', (await shop.chat('telegram', { name: 'Niran' })).id, 'Hi');
  await pocketOf('dara');

  await as('somchai', 'post', `/agents/${mai.id}/reassign`, { assigneeId: dara.id });
  await expectTexts('2 chats need you: Niran, Lina Tran');
  expect(tray.posted.filter(({ android }) => !android.onlyAlertOnce)).toHaveLength(1);
});

test('a reply typed in the notification goes out, and one that is refused says so', async () => {
  const { tray, shop, lina, pocketOf, expectTexts } = await shopWithLina();
  await pocketOf('mai');
  await lina.write('Any oolong?');
  await expectTexts('Lina Tran: Any oolong?');
  await tray.reply(tray.shown()[0], 'Two boxes');
  await waitFor(async () => expect(await lina.replies()).toEqual(['Hello Lina', 'Two boxes']));
  await expectTexts();

  const niran = await shop.chat('telegram', { name: 'Niran' });
  await expectTexts('Niran: Hello');
  await shop.run((all, id) => all.chats[id].block(), niran.id);
  await tray.reply(tray.shown()[0], 'Hello Niran');
  await expectTexts(expect.stringMatching(/^Your reply was not sent: .*blocked/));
});

test('a shortcut typed in the notification is kept from the customer', async () => {
  const { tray, lina, pocketOf, expectTexts } = await shopWithLina();
  await pocketOf('mai');
  await lina.write('Any oolong?');
  await expectTexts('Lina Tran: Any oolong?');

  await tray.reply(tray.shown()[0], '/thanks');

  await expectTexts(expect.stringMatching(/^Your reply was not sent: .*shortcut/));
  expect(await lina.replies()).toEqual(['Hello Lina']);
});

test("after Mai signs out offline, nothing of hers reaches the shop's phone", async () => {
  const { tray, shop, lina, pocketOf, expectTexts } = await shopWithLina();
  const { store } = await pocketOf('mai');
  await lina.write('Hello?');
  await expectTexts('Lina Tran: Hello?');
  await shop.run((all) => all.stopServer());
  await store.dispatch(signOut());
  await expectTexts();
  expect(tray.badge).toBe(0);

  await shop.run((all) => all.restart());
  await store.dispatch(signIn(await shop.credentials('dara')));
  await waitFor(() => expect(selectIsLive(store.getState())).toBe(true));
  await lina.write('For Mai only');
  await shop.chat('telegram', { name: 'Niran' });
  await expectTexts('Niran: Hello');
  expect(tray.posted).toHaveLength(2);
});

test('a tap on a killed app whose sign-in has ended opens the chat once, after signing in', async () => {
  const { tray, shop, lina, device, pocketOf, expectTexts } = await shopWithLina();
  const before = await pocketOf('mai');
  await lina.write('Hello?');
  await expectTexts('Lina Tran: Hello?');
  const [notification] = tray.shown();
  await before.sync();
  before.kill();
  await device.tokenStore.clear();

  notifee.getInitialNotification.mockResolvedValue({
    notification,
    pressAction: { id: 'default' },
  });
  const app = await openApp(shop, null, device);
  global.afterThisTest(startPush(app));
  await act(() => tray.tap(notification));
  await screen.findByLabelText('Organization code');
  await act(async () => app.store.dispatch(signIn(await shop.credentials('mai'))));

  await screen.findByLabelText('Message');
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  await screen.findByLabelText(/^Lina Tran, WhatsApp/);
  expect(screen.queryByLabelText('Message')).toBeNull();
});

test('a tap makes a chat that is already on screen fetch what it lacks', async () => {
  const { tray, shop, lina, device, expectTexts } = await shopWithLina();
  const sockets = [];
  const openSocket = (url) => sockets[sockets.push(device.openSocket(url)) - 1];
  await withPush(await openApp(shop, 'mai', { ...device, openSocket }));
  fireEvent.press(await screen.findByLabelText(/^Lina Tran, WhatsApp/));
  await screen.findByLabelText('Message');
  act(() => setAppState('background'));
  await lina.write('Hello?');
  await expectTexts('Lina Tran: Hello?');

  sockets.at(-1).onmessage = () => {};
  await lina.write('Còn size M không?');
  await act(() => tray.tap(tray.shown()[0]));
  await screen.findByText('Còn size M không?');
});

test('a reminder follows its task through moving, reassigning and finishing, and opens the customer', async () => {
  const { tray, shop, as, lina } = await shopWithLina();
  const [mai, dara] = [await as('mai', 'get', '/me'), await as('dara', 'get', '/me')];
  const { customerId } = await as('mai', 'get', `/conversations/${lina.id}`);
  const [three, four] = [Date.now() + HOUR, Date.now() + 2 * HOUR];
  const times = (...expected) =>
    waitFor(() =>
      expect(tray.scheduled().map(({ trigger }) => trigger.timestamp)).toEqual(expected),
    );
  await withPush(await openApp(shop, 'dara'));

  const fields = { customerId, title: 'Call back', assigneeId: dara.id, dueAt: new Date(three) };
  const task = await as('somchai', 'post', '/tasks', fields);
  const edit = (changes) => as('somchai', 'patch', `/tasks/${task.id}`, changes);
  await times(three);
  await edit({ dueAt: new Date(four) });
  await times(four);
  await edit({ assigneeId: mai.id });
  await times();
  await edit({ assigneeId: dara.id });
  await times(four);
  await edit({ done: true });
  await times();

  notifee.getNotificationSettings.mockResolvedValue({ android: { alarm: 0 } });
  await edit({ done: false });
  await times(four);
  expect(tray.scheduled()[0].trigger.alarmManager.type).toBe(AlarmType.SET_AND_ALLOW_WHILE_IDLE);
  await tray.fire(tray.scheduled()[0]);
  expect(tray.texts()).toEqual(['Call back: Follow up with Lina Tran']);
  await act(() => tray.tap(tray.shown()[0]));
  await screen.findByRole('button', { name: 'Record order' });
});

test('a reminder that fell due before the phone knew of it shows late, and none shows twice', async () => {
  const { tray, as, lina, pocketOf, expectTexts } = await shopWithLina();
  const { customerId, assigneeId } = await as('mai', 'get', `/conversations/${lina.id}`);
  const addTask = (title, hours) =>
    as('somchai', 'post', '/tasks', {
      customerId,
      assigneeId,
      title,
      dueAt: new Date(Date.now() + hours * HOUR),
    });
  const untilScheduled = (...titles) =>
    waitFor(() =>
      expect(tray.scheduled().map(({ notification }) => notification.title)).toEqual(titles),
    );
  const close = (app) => app.save().then(app.kill);

  const first = await pocketOf('mai');
  await addTask('Known', 1);
  await untilScheduled('Known');
  await close(first);
  await addTask('Unknown', 2);
  await tray.fire(tray.scheduled()[0]);
  const { now } = Date;
  Date.now = () => now() + 3 * HOUR;
  global.afterThisTest(() => (Date.now = now));

  const second = await pocketOf();
  await expectTexts('Known: Follow up with Lina Tran', 'Unknown: Follow up with Lina Tran');
  await close(second);
  await pocketOf();
  await addTask('Later', 1);
  await untilScheduled('Later');
  expect(tray.posted.map(({ title }) => title)).toEqual(['Known', 'Unknown']);
});

test('Settings hides the text, switches a kind off, and explains a denied permission', async () => {
  const { tray, shop, as, lina, expectTexts } = await shopWithLina();
  const authorizationStatus = AuthorizationStatus.DENIED;
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus, android: { alarm: 1 } });
  await withPush(await openApp(shop, 'mai'));
  fireEvent.press(await screen.findByRole('tab', { name: 'Settings' }));
  await screen.findByText(/Notifications are blocked/);
  fireEvent.press(screen.getByRole('button', { name: 'Open settings' }));
  expect(isAndroid ? notifee.openNotificationSettings : Linking.openSettings).toHaveBeenCalled();

  for (const name of ['Hide message text', 'Messages in unassigned chats'])
    fireEvent.press(screen.getByRole('switch', { name }));
  await waitFor(async () =>
    expect((await as('mai', 'get', '/me')).notifications).toMatchObject({
      hideText: true,
      unassigned: false,
    }),
  );
  await shop.chat('telegram', { name: 'Niran' });
  await lina.write('My address is 12 Le Loi');
  await expectTexts('Lina Tran: New message');
  expect(JSON.stringify(tray.posted)).not.toMatch(/Le Loi|Niran/);
});

test('Telegram is linked from Settings, and the phone then acknowledges what it shows', async () => {
  const { shop, lina, expectTexts } = await shopWithLina();
  await withPush(await openApp(shop, 'mai'));
  fireEvent.press(await screen.findByRole('tab', { name: 'Settings' }));
  fireEvent.press(await screen.findByRole('button', { name: /^Telegram alerts/ }));
  const code = (await screen.findByText(/^ALERTS-/)).props.children;
  await shop.run((all, text) => all.customer('telegram', { name: 'Mai N' }).write(text), code);
  fireEvent.press(await screen.findByRole('button', { name: 'Done' }));

  // With the phone connected and the clock held back, the server's own mark cannot be what moves.
  await shop.run((all) => all.passTime(-3_600_000));
  const mark = () =>
    shop.run((all) => all.server.context.store.read(all.mai.orgId).alertLinks.of(all.mai.id));
  const { cursor } = await mark();
  act(() => setAppState('background'));
  await lina.write('Hello?');
  await expectTexts('Lina Tran: Hello?');
  await waitFor(async () => expect((await mark()).cursor).toBeGreaterThan(cursor));
});

test('the first sign-in asks for permission, and only Android offers to stay connected', async () => {
  const { tray, pocketOf } = await shopWithLina();
  const { store } = await pocketOf('mai');
  render(
    <Providers store={store}>
      <FirstSignIn />
    </Providers>,
  );
  await waitFor(() => expect(store.getState().pushDevice.wasAsked).toBe(true));
  expect(notifee.requestPermission).toHaveBeenCalledTimes(1);

  if (isAndroid) fireEvent.press(await screen.findByRole('button', { name: 'Turn on' }));
  await waitFor(() => expect(tray.isServiceRunning).toBe(isAndroid));
  expect(screen.queryByText('Stay connected?')).toBeNull();
  await act(() => store.dispatch(signOut()));
  await waitFor(() => expect(tray.isServiceRunning).toBe(false));
});

test('an erasure takes their notification down, also where its event was missed', async () => {
  const { shop, as, lina, device, pocketOf, expectTexts } = await shopWithLina();
  const first = await pocketOf('mai');
  setAppState('background');
  await lina.write('Còn size M không?');
  await expectTexts('Lina Tran: Còn size M không?');
  first.kill();

  const { customerId } = await as('mai', 'get', `/conversations/${lina.id}`);
  await shop.run(
    (it, id) => it.administer(`customer erase lotus ${id} --confirm ${id}`),
    customerId,
  );
  const second = await startApp(device);
  second.store.dispatch(cacheWiped());
  await withPush(second);
  await expectTexts();
});
