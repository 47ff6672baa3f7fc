import { api } from '../src/redux/api';
import { selectIsLive, selectIsOffline } from '../src/redux/connection';
import { selectConversation } from '../src/redux/conversations';
import { draftChanged, selectDraft } from '../src/redux/drafts';
import '../src/redux/endpoints/customers';
import { frameAction } from '../src/redux/serverFrames';
import { leave, signIn } from '../src/redux/signIn';
import { eventually, openHeadlessAppBehindNetwork } from './support/headlessApp';
import { openRemoteShop } from './support/remoteShop';

const WORD = 'Zanzibar';

/** Mai's phone, offline, with a chat, a record, a draft and an unsent reply that all hold the word. */
async function offlineWithTheirWords() {
  const shop = await openRemoteShop();
  const phone = await openHeadlessAppBehindNetwork(shop, 'mai');
  const chat = await shop.chat('telegram', { name: WORD }, `I live in ${WORD}`);
  const other = await shop.chat('telegram', { name: 'Niran' });
  await eventually(() => expect(phone.texts(other)).toEqual(['Hello']));
  const { customerId } = phone.select(selectConversation, chat.id);
  const page = phone.dispatch(api.endpoints.customer.initiate(customerId));
  await page;
  page.unsubscribe();

  phone.network.set('down');
  await phone.until(selectIsOffline);
  phone.dispatch(draftChanged({ conversationId: chat.id, text: `To ${WORD}` }));
  phone.dispatch(draftChanged({ conversationId: other.id, text: 'Kept' }));
  await phone.send(chat, `We ship to ${WORD}`);

  async function everythingHeld() {
    await phone.app.save();
    const { storage } = phone.device;
    const stored = await Promise.all(
      (await storage.getAllKeys()).map((key) => storage.getItem(key)),
    );
    return JSON.stringify([stored, phone.app.store.getState()]);
  }
  expect(await everythingHeld()).toContain(WORD);
  await shop.run(
    (it, id) => it.administer(`customer erase lotus ${id} --confirm ${id}`),
    customerId,
  );
  const isForgotten = () =>
    eventually(async () => expect(await everythingHeld()).not.toContain(WORD));
  return { shop, phone, other, isForgotten };
}

test('a device that reconnects drops the erased customer, and nothing else', async () => {
  const { phone, other, isForgotten } = await offlineWithTheirWords();
  phone.network.set('good');

  await isForgotten();
  expect([phone.texts(other), phone.select(selectDraft, other.id)]).toEqual([['Hello'], 'Kept']);
  expect(phone.device.clearCachedMedia).toHaveBeenCalled();
});

test('an unsent reply that is refused just as it is being dropped is not stored again', async () => {
  const { phone, isForgotten } = await offlineWithTheirWords();
  const [{ clientId }] = phone.queue();
  const { storage } = phone.device;
  const { removeItem } = storage;
  storage.removeItem = (key) => {
    const refusal = { type: 'error', data: { clientId, code: 'customer_erased' } };
    if (key.endsWith(clientId)) phone.dispatch(frameAction(refusal));
    return removeItem(key);
  };
  await phone.restart();
  phone.network.set('good');

  await isForgotten();
  await phone.app.save();
  expect(await storage.getItem(`sendQueue/${clientId}`)).toBeNull();
});

test("a device that missed the event drops them too, also from what a colleague's sign-in has set aside", async () => {
  const { shop, phone, other, isForgotten } = await offlineWithTheirWords();
  await phone.dispatch(leave('sign_in_required'));
  phone.network.set('good');
  await phone.dispatch(signIn(await shop.credentials('dara')));
  await phone.until(selectIsLive);

  await isForgotten();
  await phone.dispatch(signIn(await shop.credentials('mai')));
  await eventually(() => expect(phone.select(selectDraft, other.id)).toBe('Kept'));
});
