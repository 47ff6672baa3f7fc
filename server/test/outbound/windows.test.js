import { expect, test } from 'vitest';
import { usualTemplates } from '../../../simulator/platforms/whatsappTemplates.js';
import { enableHumanAgent } from '../support/accounts.js';
import { openShop, until } from '../support/index.js';
import { answered, HOUR, LASTING, reloaded, said } from '../support/messages.js';

const ORDER_READY = { name: 'order_ready', language: 'en', values: { 1: 'Lina', 2: '#17' } };

const hoursLeft = async ({ mai, now }, chat) =>
  Math.round(
    (10 * (Date.parse((await mai.conversation(chat.id)).replyWindowEndsAt) - now())) / HOUR,
  ) / 10;

const failureOf = (agent, message) =>
  until(async () => (await reloaded(agent, message)).failureReason);

test("WhatsApp's window closes a day after the customer's last message, and then only a template goes", async () => {
  const shop = await openShop(LASTING);
  const { mai } = shop;
  const lina = await shop.chat('whatsapp');

  shop.passTime(23.5 * HOUR);
  expect(await hoursLeft(shop, lina)).toBe(0.5);
  shop.passTime(HOUR);
  const { body: late } = await mai.reply(lina.id, 'Still there?');
  expect(await failureOf(mai, late)).toContain('more than 24 hours have passed');
  expect(await mai.settled(late)).toMatchObject({ failureCode: 'refused_window' });

  expect(await answered(mai, lina, '', { template: ORDER_READY })).toMatchObject({
    state: 'sent',
    text: 'Hello Lina, your order #17 is ready for pickup.',
    content: { type: 'template', name: 'order_ready', language: 'en' },
  });
  expect(lina.replies()).toEqual(['Hello Lina, your order #17 is ready for pickup.']);
  expect(await hoursLeft(shop, lina)).toBe(-0.5);

  await lina.write('Thanks');
  expect(await hoursLeft(shop, lina)).toBe(24);
});

test('a message that was held up on its way does not lengthen or shorten the window', async () => {
  const shop = await openShop(LASTING);
  const lina = await shop.chat('tiktok');
  const older = lina.compose('Held up');
  shop.passTime(5 * HOUR);
  await lina.write('Newer');
  shop.passTime(HOUR);

  await lina.post(older);

  expect(await hoursLeft(shop, lina)).toBe(47);
  expect(
    (await shop.mai.conversation((await shop.chat('telegram')).id)).replyWindowEndsAt,
  ).toBeNull();
});

test("Messenger refuses a late reply with its own reason, until the customer's reaction", async () => {
  const shop = await openShop(LASTING);
  const lina = await shop.chat('messenger');
  shop.passTime(25 * HOUR);

  expect((await answered(shop.mai, lina, 'Hello?')).failureReason).toContain(
    'outside of allowed window',
  );

  await lina.react(lina.latest(), '👍');
  expect(await hoursLeft(shop, lina)).toBe(24);
});

test('the human-agent tag gives seven days, and is used only once the first has passed', async () => {
  const shop = await openShop(LASTING);
  const { mai, simulator, accounts } = shop;
  await enableHumanAgent(shop);
  const lina = await shop.chat('messenger');
  expect(await hoursLeft(shop, lina)).toBe(7 * 24);

  await answered(mai, lina, 'Same day');
  shop.passTime(72 * HOUR);
  expect((await answered(mai, lina, 'Unapproved')).failureReason).toContain('prior approval');
  simulator.world.accounts.get(accounts.messenger.externalId).isHumanAgentApproved = true;
  await answered(mai, lina, 'Days later');

  expect(lina.received().map(({ tag }) => tag)).toEqual([undefined, 'HUMAN_AGENT']);
});

test('the list holds the approved templates that an agent can complete, from every page', async () => {
  const shop = await openShop();
  const { mai, accounts } = shop;
  const listOf = ({ id }, agent = mai) => agent.get(`/channels/${id}/templates`);
  shop.simulator.world.accounts.get(accounts.whatsapp.externalId).templates =
    usualTemplates.toReversed();

  const { items } = (await listOf(accounts.whatsapp)).body;

  expect(items.map(({ name, language, fields }) => [name, language, fields])).toEqual([
    ['coupon', 'en', ['coupon_button1']],
    ['how_to_brew', 'en', []],
    ['invoice', 'en', ['1']],
    ['new_arrivals', 'en', []],
    ['shipped', 'en', ['header_1', '1', 'button1_1']],
    ['follow_up', 'en', ['customer_name']],
    ['order_ready', 'vi', ['1', '2']],
    ['order_ready', 'en', ['1', '2']],
  ]);
  expect((await listOf(accounts.telegram)).body.items).toEqual([]);
  expect((await listOf(accounts.whatsapp, (await shop.addShop('jasmine')).mai)).status).toBe(404);
});

test('named, header and button fields reach their places, with line breaks made spaces', async () => {
  const { mai, chat } = await openShop();
  const lina = await chat('whatsapp');
  const send = (name, values) =>
    answered(mai, lina, '', { template: { name, language: 'en', values } });

  await send('follow_up', { customer_name: ' Lina\n\tTran {{1}} $&' });
  const shipped = await send('shipped', { header_1: '#17', 1: 'Friday', button1_1: 'VN123' });

  expect(lina.replies()[0]).toContain('Hi Lina Tran {{1}} $&, we are sorry');
  expect(lina.replies()[1]).toBe(shipped.text.replaceAll('\n\n', '\n'));
  expect(shipped.text).toMatch(/^Order #17\n.*by Friday.*\/t\/VN123$/s);
});

test('a template that is unapproved, incomplete or on another channel is refused', async () => {
  const { mai, chat } = await openShop();
  const [lina, niran] = [await chat('whatsapp'), await chat('telegram')];
  const codeFor = async (to, changes) =>
    (await mai.reply(to.id, '', { template: { ...ORDER_READY, ...changes } })).body.code;

  expect(await codeFor(lina, { name: 'spring_sale' })).toBe('template_unknown');
  expect(await codeFor(lina, { values: { 1: 'Lina' } })).toBe('template_field_required');
  expect(await codeFor(lina, { values: { 1: 'Lina', 2: ' ' } })).toBe('template_field_required');
  expect(await codeFor(niran)).toBe('templates_whatsapp_only');
});

test('a template starts a chat with a walk-in, once, and the answer arrives in that chat', async () => {
  const { mai, accounts, customer } = await openShop();
  const walkIn = { name: 'Ana', phone: '+5511987654321', source: 'walk_in' };
  const { id } = (await mai.post('/customers', walkIn)).body;
  const ana = customer('whatsapp', walkIn);
  const first = { accountId: accounts.whatsapp.id, clientId: 'k1', template: ORDER_READY };
  const start = (changes) => mai.post(`/customers/${id}/conversations`, { ...first, ...changes });

  expect((await start({ template: { ...ORDER_READY, name: 'none' } })).status).toBe(400);
  expect((await start({ accountId: accounts.telegram.id })).status).toBe(400);
  expect(await mai.inbox()).toEqual([]);

  const { status, body: row } = await start();
  expect({ status, row }).toMatchObject({
    status: 201,
    row: {
      customerId: id,
      assigneeId: mai.id,
      lastMessageType: 'template',
      replyWindowEndsAt: null,
    },
  });
  expect(await start()).toMatchObject({ status: 200, body: { id: row.id } });
  await mai.settled((await said(mai, row))[0]);
  expect(ana.replies()).toHaveLength(1);

  ana.chat.waId = '551187654321';
  await ana.write('On my way');
  expect(await mai.inbox()).toMatchObject([{ id: row.id, lastMessagePreview: 'On my way' }]);
});

test('a chat cannot be started with a customer who has no number', async () => {
  const { mai, accounts, chat } = await openShop();
  const { customerId } = await chat('telegram');
  const first = { accountId: accounts.whatsapp.id, clientId: 'k1', template: ORDER_READY };

  const { body } = await mai.post(`/customers/${customerId}/conversations`, first);

  expect(body.code).toBe('customer_has_no_phone');
});
