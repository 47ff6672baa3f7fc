import { waitFor } from '@testing-library/react-native';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';
import { asQuote } from '../../../rules/messages.js';
import { startPush } from '../../src/push';
import { selectIsLive } from '../../src/redux/connection';
import { quoteChosen, selectQuote } from '../../src/redux/quoting';
import { cacheWiped } from '../../src/redux/session';
import { signIn, signOut } from '../../src/redux/signIn';
import { startApp } from '../support/device';
import { shopWithLina, withPush } from '../support/pushShop';
import { setAppState } from '../support/tray';

const isAndroid = Platform.OS === 'android';
const HOUR = 3_600_000;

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
