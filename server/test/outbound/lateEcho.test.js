import { expect, test } from 'vitest';
import { platforms } from '../../../simulator/platforms/index.js';
import { openShop } from '../support/index.js';

test("TikTok's echo settles a reply in doubt however many messages have come since", async () => {
  const { mai, chat, simulator } = await openShop();
  const lina = await chat('tiktok');
  lina.next('send', { lose: 'gateway', isQuiet: true });
  const reply = await mai.settled((await mai.reply(lina.id, 'Your total is 301')).body);
  expect(reply.failureCode).toBe('outcome_unknown');
  const taken = lina.chat.messages.at(-1);
  await Promise.all(Array.from({ length: 210 }, (_, n) => lina.write(`${n}`)));

  const account = simulator.world.accounts.get(lina.chat.accountId);
  await lina.post(platforms.tiktok.sentEvent(account, lina.chat, taken));

  expect((await mai.get(`/messages/${reply.id}`)).body.state).toBe('sent');
  expect((await mai.messages(lina.id)).filter(({ direction }) => direction === 'out')).toEqual([]);
});
