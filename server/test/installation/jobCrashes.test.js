import { expect, onTestFinished, test } from 'vitest';
import { link, pass } from '../support/alerts.js';
import { openWithPast } from '../support/history.js';
import { until } from '../support/index.js';
import { serveApart } from '../support/kills.js';
import { HOUR, hurrying } from '../support/messages.js';
import { put } from '../support/teamwork.js';

const AWAY = 'We open at 8.';
const [EARLIER_CHATS, CHATS_A_KILL] = [25, 8];
const dayAt = (offset) => new Date(Date.now() + offset * 86_400_000).toISOString().slice(0, 10);
const range = (length) => Array.from({ length }, (_, at) => at);

test('SIGKILL amid history, away replies, alerts, indexing and counting loses and doubles none', async () => {
  const { shop, mai, outlet } = await openWithPast('messenger');
  await put(shop.somchai, '/inbox-settings', {
    holidays: [-1, 0, 1, 2].map(dayAt),
    awayReply: AWAY,
  });
  const leadsPhone = await link(shop, shop.somchai);
  shop.passTime(-HOUR);
  for (const n of range(EARLIER_CHATS)) outlet.customer(`Guest ${n}`).compose(`oolong ${n}`);
  shop.passTime(HOUR);
  await outlet.connect();

  shop.storage.env.PUBLIC_URL = shop.url;
  const writers = [];
  const awayReplies = () => writers.flatMap((writer) => writer.replies()).length;
  const alerts = () => leadsPhone.alerts().length;
  for (const done of [awayReplies, alerts]) {
    const server = await serveApart(shop);
    onTestFinished(() => server.stop());
    const before = done();
    const fresh = range(CHATS_A_KILL).map(() => shop.customer('whatsapp', { name: 'Lina' }));
    writers.push(...fresh);
    await Promise.all(fresh.map((writer) => writer.write('oolong tonight')));
    await until(() => done() > before);
    await server.stop('SIGKILL');
  }

  await shop.restart();
  await outlet.untilRead();
  const chats = await mai.inbox('limit=100');
  expect(chats).toHaveLength(EARLIER_CHATS + writers.length);
  const sent = [];
  for (const { id, channel } of chats) {
    const [question, ...replies] = await hurrying(shop, async () => {
      const said = (await mai.messages(id)).filter(({ kind }) => kind === 'message');
      const isSettled = said.length > 1 && said.every(({ state }) => state !== 'sending');
      return (channel === 'messenger' || isSettled) && said;
    });
    expect(question.text).toMatch(/^oolong/);
    expect(replies).toMatchObject(channel === 'messenger' ? [] : [{ text: AWAY }]);
    sent.push(...replies.filter(({ state }) => state === 'sent'));
  }
  // One that was in mid-call at a kill may or may not have arrived, and is never sent again.
  expect(awayReplies()).toBeGreaterThanOrEqual(sent.length);
  expect(writers.filter((writer) => writer.replies().length > 1)).toEqual([]);

  await pass(shop, 0);
  const alerted = leadsPhone.alerts().map((text) => /conversations\/(.+)/.exec(text)[1]);
  expect(alerted).toEqual([...new Set(alerted)]);

  const found = async () => (await mai.get('/messages?q=oolong&limit=100')).body.items;
  await expect.poll(found).toHaveLength(chats.length);
  const { team } = (await shop.somchai.get(`/reports?from=${dayAt(-1)}&to=${dayAt(2)}`)).body;
  expect(team.newChats).toBe(writers.length);
});
