import { api } from '../src/redux/api';
import { selectIsLive, selectIsOffline } from '../src/redux/connection';
import { conversationsReceived, selectConversation } from '../src/redux/conversations';
import { draftChanged, selectDraft } from '../src/redux/drafts';
import '../src/redux/endpoints/agents';
import { selectHeldReplies, sendAnyway } from '../src/redux/heldReplies';
import { sendMessage } from '../src/redux/sendQueue';
import { selectNextStep } from '../src/redux/session';
import { leave, signIn, signOut } from '../src/redux/signIn';
import { eventually, openHeadlessAppBehindNetwork } from './support/headlessApp';
import { openRemoteShop } from './support/remoteShop';

const PHOTO = {
  uri: 'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==',
  name: 'tea.png',
  mimeType: 'image/png',
  size: 70,
};

/** Mai's phone, which has shown Lina's first message and is now offline. */
async function offlineWithLina() {
  const shop = await openRemoteShop();
  const phone = await openHeadlessAppBehindNetwork(shop, 'mai');
  const lina = await shop.chat('telegram');
  await eventually(() => expect(phone.texts(lina)).toEqual(['Hello']));
  phone.network.set('down');
  await phone.until(selectIsOffline);
  return { shop, phone, lina };
}

/** The same, with a photo queued and a draft typed when her sign-in ends. */
async function expiredWithUnsent() {
  const { shop, phone, lina } = await offlineWithLina();
  await phone.send(lina, 'This one', PHOTO);
  phone.dispatch(draftChanged({ conversationId: lina.id, text: 'And also' }));
  await phone.dispatch(leave('sign_in_required'));
  phone.network.set('good');
  const enter = async (name) => phone.dispatch(signIn(await shop.credentials(name)));
  return { shop, phone, lina, enter };
}

test('a colleague on the device neither sees nor sends what Mai left, and she gets it back', async () => {
  const { phone, lina, enter } = await expiredWithUnsent();

  await enter('dara');
  await phone.restart();
  await phone.until(selectIsLive);
  expect([phone.queue(), phone.select(selectDraft, lina.id)]).toEqual([[], '']);
  await phone.dispatch(signOut());
  expect(await lina.replies()).toEqual([]);

  await enter('mai');
  expect(phone.select(selectDraft, lina.id)).toBe('And also');
  await eventually(async () => expect(await lina.replies()).toEqual(['This one']));
});

test('what was kept for an agent goes once the device learns that she is disabled', async () => {
  const { shop, phone, enter } = await expiredWithUnsent();
  await enter('dara');
  const kept = async () =>
    (await phone.device.storage.getAllKeys()).filter((key) => key.startsWith('aside/'));
  expect(await kept()).toHaveLength(2);

  await shop.run((s) => s.administer('agent disable lotus mai@lotus.example'));
  await phone.dispatch(api.endpoints.agents.initiate(undefined, { forceRefetch: true }));

  await eventually(async () => expect(await kept()).toEqual([]));
});

test('"Back to Sign-in" after a password reset keeps what was not sent', async () => {
  const { shop, phone, lina } = await expiredWithUnsent();
  const { temporaryPassword: password } = await shop.run((s) =>
    s.administer('agent reset-password lotus mai@lotus.example'),
  );
  await phone.dispatch(signIn({ ...(await shop.credentials('mai')), password }));
  expect(phone.select(selectNextStep)).toBe('password');

  await phone.dispatch(signOut());
  await phone.app.save();
  await phone.restart();

  expect([phone.queue().length, phone.select(selectDraft, lina.id)]).toEqual([1, 'And also']);
});

test('a reply written offline is held for a colleague who took the chat, and buries nothing', async () => {
  const { shop, phone, lina } = await offlineWithLina();
  await phone.dispatch(sendMessage(lina.id, { text: 'Yes we do', seenSeq: 1 }));
  await shop.run(
    (s, id) => s.dara.patch(`/conversations/${id}`, { assigneeId: s.dara.id }),
    lina.id,
  );
  await lina.write('Cancel my order');

  phone.network.set('good');
  await phone.until((state) => selectHeldReplies(state).length);
  const [held] = phone.select(selectHeldReplies);
  expect(held.problem).toMatchObject({ code: 'taken_meanwhile', name: 'Dara' });
  phone.dispatch(sendAnyway(held));

  await eventually(() =>
    expect(phone.select(selectConversation, lina.id)).toMatchObject({
      lastMessagePreview: 'Yes we do',
      unreadCount: 1,
      waitingSince: expect.any(String),
    }),
  );
});

test('a recent chat is fetched ahead without being opened, and stays unread', async () => {
  const shop = await openRemoteShop();
  const lina = await shop.chat('telegram');
  await lina.write('Any oolong?');
  const phone = await openHeadlessAppBehindNetwork(shop, 'mai', { fetchAheadMs: 10 });

  phone.dispatch(conversationsReceived(await shop.run((s) => s.mai.inbox())));

  await eventually(() => expect(phone.texts(lina)).toEqual(['Hello', 'Any oolong?']));
  expect(await shop.run((s) => s.mai.inbox())).toMatchObject([{ unreadCount: 2 }]);
});

test('a queued reply and a draft note follow their chat when it is joined onto another', async () => {
  const shop = await openRemoteShop();
  const phone = await openHeadlessAppBehindNetwork(shop, 'mai');
  const lina = await shop.chat('whatsapp', { name: 'Lina', phone: '+84901234567' });
  await shop.run((real, id) => {
    real.notice = real.chats[id].eventOf('changeNumber', '+84907654321', real.now());
  }, lina.id);
  await lina.write('Kettle please');
  const [stray] = await shop.run((real) => real.mai.inbox());
  await eventually(() => expect(phone.texts(stray)).toEqual(['Kettle please']));
  phone.network.set('down');
  await phone.until(selectIsOffline);
  await phone.dispatch(sendMessage(stray.id, { text: 'Which one?', seenSeq: stray.lastSeq }));
  phone.dispatch(draftChanged({ conversationId: `${stray.id}.note`, text: 'Wholesale' }));

  await shop.run((real, id) => real.chats[id].post(real.notice), lina.id);
  phone.network.set('good');

  await eventually(async () => expect(await lina.replies()).toEqual(['Which one?']));
  expect(phone.select(selectDraft, `${lina.id}.note`)).toBe('Wholesale');
  expect(await shop.run((real) => real.mai.inbox())).toMatchObject([{ waitingSince: null }]);
});
