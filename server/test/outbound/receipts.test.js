import { expect, test } from 'vitest';
import { openShop } from '../support/index.js';
import { answered, reloaded, said, retried, valueIn } from '../support/messages.js';

const SOME_TIME = expect.any(String);

const tell = (chat, sent, status) => chat.post(chat.eventOf('receiptEvent', sent, status));

test.each([
  [['delivered', 'sent'], { state: 'sent', deliveredAt: SOME_TIME, readAt: null }],
  [['read', 'delivered', 'read'], { state: 'sent', deliveredAt: SOME_TIME, readAt: SOME_TIME }],
  [['sent', 'failed', 'sent'], { state: 'failed', failureReason: 'Message undeliverable.' }],
  [['delivered', 'failed'], { state: 'sent', deliveredAt: SOME_TIME }],
  [['failed', 'delivered'], { state: 'sent', deliveredAt: SOME_TIME, failureReason: null }],
])('the receipts %j end the same before and after the answer', async (statuses, outcome) => {
  const { mai, chat } = await openShop();
  const lina = await chat('whatsapp');
  async function report(sent) {
    for (const status of statuses) await tell(lina, sent, status);
  }

  const late = await answered(mai, lina, 'Receipts after');
  await report(lina.latest());
  expect(await reloaded(mai, late)).toMatchObject(outcome);

  lina.next('send', { after: report });
  expect(await answered(mai, lina, 'Receipts before')).toMatchObject(outcome);
});

test('a failed receipt without our reference still finds the call that it beat', async () => {
  const { mai, chat } = await openShop();
  const lina = await chat('whatsapp');
  const after = (sent) => tell(lina, { ...sent, reference: undefined }, 'failed');
  lina.next('send', { after, isQuiet: true });

  expect(await answered(mai, lina, 'Hello?')).toMatchObject({ failureCode: 'refused_recipient' });
});

test('a receipt under a number that we do not know is matched by our reference', async () => {
  const { mai, chat } = await openShop();
  const lina = await chat('whatsapp');
  const message = await answered(mai, lina, 'Hello?');
  Object.assign(lina.chat, { userId: 'VN.1', waId: '84905550000' });

  await tell(lina, lina.latest(), 'delivered');

  expect((await reloaded(mai, message)).deliveredAt).toEqual(SOME_TIME);
});

test("a receipt under another chat's number is matched by our reference too", async () => {
  const { mai, chat } = await openShop();
  const [lina, bao] = [await chat('whatsapp'), await chat('whatsapp', { name: 'Bao' })];
  const message = await answered(mai, lina, 'Hello?');

  await tell(bao, lina.latest(), 'failed');

  expect((await reloaded(mai, message)).state).toBe('failed');
});

test('a reply that fails reopens its chat, which waits until the reply goes after all', async () => {
  const { mai, chat } = await openShop();
  const lina = await chat('whatsapp');
  const message = await answered(mai, lina, 'It ships today');
  await mai.patch(`/conversations/${lina.id}`, { status: 'closed' });

  await tell(lina, lina.latest(), 'failed');
  expect(await mai.conversation(lina.id)).toMatchObject({
    status: 'open',
    waitingSince: SOME_TIME,
  });
  expect((await mai.messages(lina.id)).at(-1).content).toEqual({ type: 'undelivered' });

  await retried(mai, message);
  expect((await mai.conversation(lina.id)).waitingSince).toBeNull();
});

test('the failure of an old attempt does not fail its Retry, during or after it', async () => {
  const { mai, chat } = await openShop();
  const lina = await chat('whatsapp');
  const message = await answered(mai, lina, 'Hello?');
  const first = lina.latest();
  await tell(lina, first, 'failed');

  lina.next('send', { after: () => tell(lina, first, 'failed') });
  expect((await retried(mai, message)).state).toBe('sent');
  await tell(lina, first, 'failed');

  expect((await reloaded(mai, message)).state).toBe('sent');
});

test('a receipt that blames the account shows the team that it needs attention', async () => {
  const { mai, chat } = await openShop();
  const lina = await chat('whatsapp');
  await answered(mai, lina, 'Hello?');
  const body = lina.eventOf('receiptEvent', lina.latest(), 'failed');
  valueIn(body).statuses[0].errors = [{ code: 131042, title: 'Payment issue' }];

  await lina.post(body);

  const { items } = (await mai.get('/channels')).body;
  expect(items.filter(({ problem }) => problem)).toMatchObject([{ kind: 'whatsapp' }]);
});

test.each(['messenger', 'tiktok'])('reading on %s marks what was sent until then', async (kind) => {
  const shop = await openShop();
  const { mai } = shop;
  const lina = await shop.chat(kind);
  await answered(mai, lina, 'One');
  await answered(mai, lina, 'Two');
  const readUpTo = lina.latest();
  shop.passTime(1000);
  await answered(mai, lina, 'Three');

  await tell(lina, readUpTo, 'read');
  expect((await said(mai, lina)).slice(1).map(({ readAt }) => readAt)).toEqual([
    SOME_TIME,
    SOME_TIME,
    null,
  ]);

  lina.next('send', { after: (sent) => tell(lina, sent, 'read') });
  expect(await answered(mai, lina, 'Read at once')).toMatchObject({ readAt: SOME_TIME });
});
