import { expect, test } from 'vitest';
import { openShop } from '../support/index.js';
import { answered } from '../support/messages.js';

const [OLD, NEW] = ['+84901234567', '+84907654321'];
const template = { name: 'follow_up', language: 'en', values: { customer_name: 'Lina' } };

const startChat = ({ mai, accounts }, customerId) =>
  mai.post(`/customers/${customerId}/conversations`, {
    accountId: accounts.whatsapp.id,
    clientId: customerId,
    template,
  });

/** Gives a customer the new number, and their old one to a new customer, Bao. */
async function passNumberOn({ mai }, customerId) {
  await mai.patch(`/customers/${customerId}`, { phone: NEW });
  return (await mai.post('/customers', { name: 'Bao', phone: OLD, source: 'walk_in' })).body;
}

const textsIn = async (agent, { id }) =>
  (await agent.messages(id)).filter(({ kind }) => kind === 'message').map(({ text }) => text);

test("a number's new customer gets a chat of their own, and the former one keeps their history", async () => {
  const shop = await openShop();
  const { mai } = shop;
  const lina = await shop.chat('whatsapp', { name: 'Lina', phone: OLD }, 'I live at 12 Le Loi');
  const bao = await passNumberOn(shop, lina.customerId);
  expect((await mai.conversation(lina.id)).replyPhone).toBe(OLD);
  lina.chat.waId = undefined;
  const baosPhone = shop.customer('whatsapp', { name: 'Bao', phone: OLD });

  const { body: withBao } = await startChat(shop, bao.id);
  await expect.poll(baosPhone.replies).toHaveLength(1);
  await baosPhone.write('Bao here');
  await answered(mai, lina, 'For Lina');
  const { body: withLina } = await startChat(shop, lina.customerId);

  expect(withBao).toMatchObject({ customerId: bao.id, replyPhone: OLD });
  expect(await textsIn(mai, withBao)).toEqual([expect.stringMatching(/^Hi /), 'Bao here']);
  expect(await mai.conversation(lina.id)).toMatchObject({
    customerId: lina.customerId,
    replyPhone: null,
  });
  expect(await textsIn(mai, lina)).toEqual(['I live at 12 Le Loi', 'For Lina']);
  expect(lina.replies()).toEqual(['For Lina']);
  expect(withLina).toMatchObject({ customerId: lina.customerId, replyPhone: NEW });
});

test('a chat that had only a number takes no reply once that number is passed on', async () => {
  const shop = await openShop();
  const { mai } = shop;
  const { body: lina } = await mai.post('/customers', {
    name: 'Lina',
    phone: OLD,
    source: 'walk_in',
  });
  const { body: mistyped } = await startChat(shop, lina.id);
  const bao = await passNumberOn(shop, lina.id);
  await startChat(shop, bao.id);

  const refused = await mai.reply(mistyped.id, undefined, { template });

  expect([refused.status, refused.body.code]).toEqual([409, 'number_given_up']);
});

test.each(['with its first message', 'later'])(
  'a known number under a new user id, shown %s, is a separate customer until an agent merges them',
  async (when) => {
    const { mai, chat } = await openShop();
    const lina = await chat('whatsapp', { name: 'Lina', phone: OLD });
    lina.chat.waId = undefined;
    const bao = await chat('whatsapp', { name: 'Bao', phone: when === 'later' ? undefined : OLD });
    bao.chat.waId = OLD.slice(1);
    await bao.write('It is my number');
    await bao.sharePhone(OLD);

    expect((await mai.conversation(bao.id)).customer).toMatchObject({
      name: 'Bao',
      phoneE164: null,
    });
    await answered(mai, lina, 'For Lina');
    await answered(mai, bao, 'For Bao');
    expect([lina.replies(), bao.replies()]).toEqual([['For Lina'], ['For Bao']]);

    bao.chat.waId = undefined;
    const third = await chat('whatsapp', { name: 'Niran', phone: OLD });
    expect([lina.customerId, bao.customerId]).not.toContain(third.customerId);

    await mai.post(`/customers/${third.customerId}/merge`, { intoId: lina.customerId });
    expect((await mai.conversation(third.id)).customerId).toBe(lina.customerId);
  },
);
