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

test("a chat that is started goes to the customer's number, and is filed under them", async () => {
  const shop = await openShop();
  const { mai } = shop;
  const lina = await shop.chat('whatsapp', { name: 'Lina', phone: OLD });
  await mai.patch(`/customers/${lina.customerId}`, { phone: NEW });
  expect((await mai.conversation(lina.id)).replyPhone).toBe(OLD);
  const { body: bao } = await mai.post('/customers', {
    name: 'Bao',
    phone: OLD,
    source: 'walk_in',
  });

  const { body: withLina } = await startChat(shop, lina.customerId);
  const { body: withBao } = await startChat(shop, bao.id);

  expect([withLina.replyPhone, withBao.replyPhone]).toEqual([NEW, OLD]);
  expect([withLina.customerId, withBao.customerId]).toEqual([lina.customerId, bao.id]);
  await expect.poll(lina.replies).toHaveLength(1);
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
