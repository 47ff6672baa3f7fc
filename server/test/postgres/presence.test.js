import { expect, onTestFinished, test } from 'vitest';
import { agentClient } from '../support/clients.js';
import { serveProcess } from '../support/command.js';
import { openShop } from '../support/index.js';
import { connectedIds, presenceOn, put } from '../support/teamwork.js';

test('an agent on another process is seen typing and gets turns, until that process dies', async () => {
  const shop = await openShop();
  const { dara, somchai } = shop;
  const { id: conversationId } = await shop.chat('telegram');
  const ownerOfNew = async () =>
    (await somchai.conversation((await shop.chat('telegram')).id)).assigneeId;
  await put(somchai, '/inbox-settings', { roundRobin: true });
  await put(somchai, '/me/away', { away: true });
  const second = await serveProcess(shop.storage);
  onTestFinished(() => second.stop());
  const watcher = await somchai.socket();
  const typist = await agentClient(() => second.url, { ...dara, agent: {} }).socket();

  typist.send('presence.set', { conversationId, typing: true });
  await watcher.frame('presence', ({ items }) => items[0]?.typing && items[0].agentId === dara.id);
  await expect.poll(() => connectedIds(shop)).toContain(dara.id);
  expect(await ownerOfNew()).toBe(dara.id);

  await second.stop('SIGKILL');
  shop.passTime(60_000);
  await expect.poll(() => presenceOn(watcher)).toEqual([]);
  expect(await ownerOfNew()).toBeNull();
});
