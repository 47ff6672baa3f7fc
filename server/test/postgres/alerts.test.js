import { expect, onTestFinished, test } from 'vitest';
import { connect, link } from '../support/alerts.js';
import { agentClient } from '../support/clients.js';
import { serveProcess } from '../support/command.js';
import { openShop, until } from '../support/index.js';

// A process of its own keeps the real time, so the 15 seconds of grace really pass.
test('two processes send each alert and reminder once, and none that the other saw acknowledged', async () => {
  const shop = await openShop();
  const { mai, dara, somchai } = shop;
  const second = await serveProcess(shop.storage);
  onTestFinished(() => second.stop());
  const farDara = agentClient(() => second.url, { ...dara, agent: { id: dara.id } });
  const [maiAtHome, daraAtHome] = [await link(shop, mai), await link(shop, farDara)];
  await connect(shop, farDara);
  const titles = ['Tea', 'Cups', 'Kettle', 'Tray'];

  for (const title of titles) {
    const { customerId } = await shop.chat('whatsapp', { name: `${title} buyer` });
    await farDara.post('/me/notifications/seen', { cursor: 1e9 });
    const dueAt = new Date(shop.now() + 10_000).toISOString();
    await somchai.post('/tasks', { customerId, title, dueAt, assigneeId: dara.id });
  }
  const hasAll = (telegram) => telegram.alerts().length >= titles.length;
  await until(() => hasAll(maiAtHome) && hasAll(daraAtHome), 120_000);
  // Stopping waits for the calls in flight.
  await Promise.all([second.stop(), shop.stopServer()]);

  expect(maiAtHome.alerts().map((text) => text.split('\n')[0])).toEqual(
    titles.map(() => 'A customer is waiting on WhatsApp, and nobody has taken the chat.'),
  );
  expect(daraAtHome.alerts().sort()).toEqual(
    titles.map((title) => `A task of yours is due.\n${title}`).sort(),
  );
});
