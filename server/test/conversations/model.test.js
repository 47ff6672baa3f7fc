import fc from 'fast-check';
import { expect, test } from 'vitest';
import { shelfOf } from '../../../rules/conversations.js';
import { chatModel } from '../support/inboxModel.js';
import { openShop } from '../support/index.js';
import { HOUR, LASTING, retried } from '../support/messages.js';
import { patchChat } from '../support/teamwork.js';

const SEED = 20_270_110;
const [RUNS, STEPS] = [8, 60];

const MOVES = {
  open: { status: 'open' },
  pending: { status: 'pending' },
  closed: { status: 'closed' },
  snoozed: { snooze: { until: null } },
  spam: { spam: true },
};

/** Has the platform stamp what `make` writes `lateMs` ago, and gives that time as we should read it. */
async function stamped({ shop, chat }, lateMs, make) {
  shop.passTime(-lateMs);
  const posting = make();
  const { at } = chat.latest();
  shop.passTime(lateMs);
  await posting;
  return chat.kind === 'whatsapp' ? at - (at % 1000) : at;
}

const pick = (replies, state, n) => {
  const fitting = replies.filter((reply) => reply.message && reply.state === state);
  return fitting[n % fitting.length];
};

/** Each does one thing on the server and the same in the model. `seen` is what the agent's device shows. */
const ACTIONS = {
  async write(step) {
    const { chat, lateMs } = step;
    chat.model.write(await stamped(step, lateMs, () => chat.write('A question')));
  },

  async echo(step) {
    const { chat, lateMs } = step;
    chat.model.echo(await stamped(step, lateMs, () => chat.answerOutside('From their app')));
  },

  async reply({ chat, agent, seen, isRefused }) {
    const heldAs = chat.model.holds(agent.id, seen.tick);
    if (isRefused && !heldAs) chat.next('send', { answer: 'refusal' });
    const { body } = await agent.reply(chat.id, 'An answer', { seenSeq: seen.seq });
    expect(body.code).toBe(heldAs);
    if (heldAs) return;
    const reply = chat.model.reply(agent.id, seen.tick);
    Object.assign(reply, { message: await agent.settled(body), taken: chat.latest() });
    if (isRefused) chat.model.fail(reply);
  },

  async failLater({ chat, n }) {
    const reply = pick(chat.model.replies, 'sent', n);
    if (!reply || chat.kind !== 'whatsapp') return;
    await chat.post(chat.eventOf('receiptEvent', reply.taken, 'failed'));
    chat.model.fail(reply);
  },

  async retry({ chat, agent, n, isRefused }) {
    const reply = pick(chat.model.replies, 'failed', n);
    if (!reply) return;
    if (isRefused) chat.next('send', { answer: 'refusal' });
    await retried(agent, reply.message);
    reply.taken = chat.latest();
    chat.model.retry(reply);
    if (isRefused) chat.model.fail(reply);
  },

  async discard({ chat, agent, n }) {
    const reply = pick(chat.model.replies, 'failed', n);
    if (!reply) return;
    await agent.delete(`/messages/${reply.message.id}`);
    reply.state = 'discarded';
  },

  async takeOrRelease({ chat, agent }) {
    const owner = chat.model.owner();
    const assigneeId = owner === agent.id ? null : agent.id;
    const { status } = await patchChat(agent, chat, { assigneeId });
    expect(status).toBe(owner && assigneeId ? 409 : 200);
    if (status === 200) chat.model.assign(assigneeId);
  },

  async read({ chat, agent, seen }) {
    await agent.post(`/conversations/${chat.id}/read`, { seq: seen.seq });
    chat.model.read(agent.id, seen.tick);
  },

  async shelve({ chat, agent, seen, shelf }) {
    const isNotSpam = shelf === 'open' && chat.model.row().shelf === 'spam';
    const move = isNotSpam ? { spam: false } : MOVES[shelf];
    const { status } = await patchChat(agent, chat, { ...move, seenSeq: seen.seq });
    expect(status).toBe(chat.model.shelve(shelf, seen.tick) ? 200 : 409);
  },
};

const anyStep = fc.record({
  action: fc.constantFrom(...Object.keys(ACTIONS), 'write', 'write', 'reply', 'reply', 'shelve'),
  chatAt: fc.nat(1),
  who: fc.constantFrom('mai', 'dara'),
  stepsBehind: fc.constantFrom(0, 0, 1, 2, 5),
  afterMs: fc.constantFrom(0, 20_000),
  lateMs: fc.constantFrom(0, 0, 0, 30_000, 10 * HOUR),
  isRefused: fc.constantFrom(false, false, true),
  shelf: fc.constantFrom(...Object.keys(MOVES), 'open'),
  n: fc.nat(9),
});

const asModelled = (row) => {
  const { assigneeId, unreadCount, waitingSince, notSentCount } = row;
  return { shelf: shelfOf(row), assigneeId, unreadCount, waitingSince, notSentCount };
};

async function newChat(shop, kind) {
  const chat = { ...(await shop.chat(kind)), kind, model: chatModel() };
  const { at } = chat.latest();
  chat.model.write(kind === 'whatsapp' ? at - (at % 1000) : at);
  return { ...chat, views: [{ seq: 1, tick: chat.model.now() }] };
}

test('whatever happens, in whatever order, every row says what the model does', async () => {
  const shop = await openShop({ env: { ...LASTING.env, REQUESTS_PER_MINUTE: '100000' } });
  const all = [];

  async function run(steps) {
    const chats = [await newChat(shop, 'whatsapp'), await newChat(shop, 'messenger')];
    all.push(...chats);
    for (const [at, step] of steps.entries()) {
      const chat = chats[step.chatAt];
      const seen = chat.views.at(-1 - step.stepsBehind) ?? chat.views[0];
      shop.passTime(step.afterMs);
      await ACTIONS[step.action]({ ...step, shop, chat, seen, agent: shop[step.who] });

      const rows = new Map((await shop.somchai.inbox()).map((row) => [row.id, row]));
      expect(
        all.map(({ id }) => asModelled(rows.get(id))),
        `step ${at}: ${JSON.stringify(step)}`,
      ).toEqual(all.map(({ model }) => model.row()));
      chat.views.push({ seq: rows.get(chat.id).lastSeq, tick: chat.model.now() });
    }

    const unread = all
      .map(({ model }) => model.row())
      .filter((row) => row.unreadCount > 0 && row.assigneeId !== shop.dara.id);
    expect((await shop.mai.get('/conversations/counts')).body.unread).toBe(unread.length);
  }

  const mixes = fc.array(anyStep, { minLength: STEPS, maxLength: STEPS });
  for (const steps of fc.sample(mixes, { seed: SEED, numRuns: RUNS, unbiased: true }))
    await run(steps);
});
