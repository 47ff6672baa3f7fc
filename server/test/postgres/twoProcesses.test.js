import { expect, onTestFinished, test } from 'vitest';
import { affectAccount } from '../../../simulator/accounts/controls.js';
import { post } from '../../../simulator/webhooks.js';
import { agentClient } from '../support/clients.js';
import { command, serveProcess } from '../support/command.js';
import { openShop, openStorage } from '../support/index.js';
import { HARD_WORK } from '../support/kills.js';
import { startLoad } from '../support/load.js';

/** A shop with a second process on its database. Mai uses the first, and `far` Dara the second. */
async function twoProcesses() {
  const shop = await openShop({ env: HARD_WORK });
  const second = await serveProcess(shop.storage, { env: HARD_WORK });
  onTestFinished(() => second.stop());
  const at = (agent) => agentClient(() => second.url, { ...agent, agent: { id: agent.id } });
  return { ...shop, second, far: { dara: at(shop.dara), somchai: at(shop.somchai) } };
}

const statusesOf = (answers) => answers.map(({ status }) => status).sort();

test('the same webhook, phone, take and cancel at both processes each count once', async () => {
  const { mai, far, second, url, simulator, accounts, customer } = await twoProcesses();
  const account = simulator.world.accounts.get(accounts.whatsapp.externalId);
  const accountThere = {
    ...account,
    webhook: { ...account.webhook, url: account.webhook.url.replace(url, second.url) },
  };

  for (let round = 0; round < 10; round += 1) {
    const body = customer('whatsapp', { name: `Lina ${round}` }).compose('Hello');
    expect(
      await Promise.all([
        post(simulator.world, account, body),
        post(simulator.world, accountThere, body),
      ]),
    ).toEqual([200, 200]);
    const inbox = await mai.inbox();
    expect(inbox).toHaveLength(round + 1);
    expect(inbox[0].unreadCount).toBe(1);

    const takes = await Promise.all(
      [mai, far.dara].map((agent) =>
        agent.patch(`/conversations/${inbox[0].id}`, { assigneeId: agent.id }),
      ),
    );
    expect(statusesOf(takes)).toEqual([200, 409]);

    const walkIn = { name: 'An', phone: `090 123 456${round}`, source: 'walk_in' };
    const saves = await Promise.all(
      [mai, far.dara].map((agent) => agent.post('/customers', walkIn)),
    );
    expect(statusesOf(saves)).toEqual([200, 201]);
    expect(saves[0].body.id).toBe(saves[1].body.id);

    const items = [{ name: 'Tea', qty: 2, unitPrice: '150.50' }];
    const { body: order } = await mai.post('/orders', { customerId: saves[0].body.id, items });
    const cancels = await Promise.all(
      [mai, far.somchai].map((agent) => agent.post(`/orders/${order.id}/cancel`)),
    );
    expect(statusesOf(cancels)).toEqual([200, 409]);
  }
  expect((await far.dara.get('/board?period=all')).body.items).toMatchObject([
    { agentId: mai.id, points: 0 },
  ]);
});

test('events, presence and sign-outs cross from one process to the other', async () => {
  const { mai, dara, far, chat } = await twoProcesses();
  const [here, there] = [await mai.socket(), await far.dara.socket()];
  const lina = await chat('telegram');
  await there.frame('message.new', ({ conversationId }) => conversationId === lina.id);

  here.send('presence.set', { conversationId: lina.id, typing: true });
  await there.frame('presence', ({ items }) => items.some(({ agentId }) => agentId === mai.id));

  await dara.post('/auth/logout');
  expect(await there.closed).toBe(4401);
});

test('wrong passwords at both processes count towards one limit', async () => {
  const { anyone, far, credentials } = await twoProcesses();
  const guess = { ...credentials('somchai'), password: 'not the password' };
  for (let failure = 0; failure < 10; failure += 1)
    await [anyone, far.dara][failure % 2].post('/auth/login', guess);

  expect(
    statusesOf([
      await anyone.post('/auth/login', guess),
      await far.dara.post('/auth/login', guess),
    ]),
  ).toEqual([429, 429]);
});

test('two processes deliver each reply once, and one goes on when the other is killed', async () => {
  const shop = await twoProcesses();
  const load = await startLoad(shop);
  await load.progress(200);
  await shop.second.stop('SIGKILL');
  await load.progress(50);

  expect(await load.finish()).toMatchObject({ lost: 0, doubled: 0, disordered: 0 });
});

test('replies at both processes share one renewal of an expired TikTok token', async () => {
  const { mai, far, chat, simulator, accounts } = await twoProcesses();
  const { externalId } = accounts.tiktok;
  const chats = [];
  for (const name of ['An', 'Binh', 'Chi', 'Dung']) chats.push(await chat('tiktok', { name }));
  const senderOf = (at) => [mai, far.dara][at % 2];

  affectAccount(simulator.world, externalId, 'expire');
  const replies = await Promise.all(chats.map(({ id }, at) => senderOf(at).reply(id, 'Yes')));
  for (const { body } of replies) expect((await mai.settled(body)).state).toBe('sent');

  expect(chats.map((one) => one.replies())).toEqual(chats.map(() => ['Yes']));
  expect(simulator.world.accounts.get(externalId).grants).toBe(1);
});

test('servers that start together on an empty database migrate it once', async () => {
  const storage = await openStorage();
  const servers = await Promise.all([1, 2, 3].map(() => serveProcess(storage)));
  const exits = await Promise.all(servers.map((server) => server.stop()));

  for (const { output } of servers) expect(output.stderr).toMatch(/^WARNING: started EMPTY.*\n$/);
  expect(exits).toEqual([0, 0, 0]);
  expect((await command(storage, ['org', 'list', '--json'])).code).toBe(0);
});
