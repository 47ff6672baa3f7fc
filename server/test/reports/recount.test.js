// Random weeks of trade, reported by the server and counted again here in the plainest way.
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { channelKinds } from '../../../rules/channels.js';
import { updateOrganization } from '../../services/admin/organizations.js';
import { appendNote } from '../../services/conversations/notes.js';
import { updateConversation } from '../../services/conversations/status.js';
import * as appending from '../../services/conversations/waitingState.js';
import { cancelOrder, recordOrder } from '../../services/orders/orders.js';
import { failMessage } from '../../services/outbound/failures.js';
import { storeSomeFigures } from '../../services/reports/recount.js';
import { LASTING } from '../support/messages.js';
import { startShop } from '../support/shop.js';
import { put } from '../support/teamwork.js';

const MINUTE = 60_000;
const DAY = 1440 * MINUTE;
const HOURS = { mon: [['08:00', '12:00']], tue: [['20:00', '03:00']], sun: [['00:00', '24:00']] };

const shop = await startShop(LASTING);
afterAll(shop.close);
let runs = 0;

const step = fc.record({
  act: fc.constantFrom(
    ...['write', 'write', 'write', 'late', 'reply', 'reply', 'reply', 'outside', 'automatic'],
    ...['note', 'import', 'fail', 'spam', 'order', 'order', 'cancel', 'store'],
  ),
  chat: fc.nat(3),
  agent: fc.nat(1),
  unseen: fc.nat(2),
  minutesLater: fc.oneof(fc.nat(20), fc.nat(900)),
});

/** Plays the steps into a new organization, and keeps its own record of what happened. */
async function play(team, steps, startsAt) {
  const { context } = shop.server;
  const change = (work) => context.store.transaction(team.organization.id, work);
  const agents = [team.mai, team.dara];
  const chats = [];
  for (const channel of channelKinds) {
    const { id, customerId } = await change(async (tx) => {
      const customer = await tx.customers.add({ name: 'A', namedBy: 'agent', source: channel });
      return tx.conversations.add({ account: team.accounts[channel], customer, address: {} });
    });
    chats.push({ id, customerId, channel, asked: [], replies: [], orders: [], isSpam: false });
  }

  let at = startsAt;
  for (const { act, unseen, minutesLater, ...picked } of steps) {
    at += minutesLater * MINUTE;
    const [chat, agent] = [chats[picked.chat], agents[picked.agent]];
    const append = (how, fields) =>
      change(async (tx) => {
        const stored = await tx.conversations.get(chat.id);
        const seenSeq = Math.max(stored.lastSeq - unseen, 0);
        const seen = how === appending.appendAnswer && { seenSeq };
        await how(tx, stored, { text: 'x', createdAt: at, state: 'sent', ...seen, ...fields });
        return { seenSeq, ...(await tx.messages.newest(chat.id)) };
      });
    const then = { ...context, store: backDated(context.store, at) };
    const ask = async (createdAt) =>
      chat.asked.push(await append(appending.appendFromCustomer, { createdAt, state: 'received' }));
    const answer = async (sentBy) =>
      chat.replies.push(await append(appending.appendAnswer, { sentBy }));

    await {
      write: () => ask(at),
      late: () => ask(at - 600 * MINUTE),
      reply: () => answer(agent.id),
      outside: () => answer(null),
      automatic: () => append(appending.appendAutomatic),
      import: () => append(appending.appendImported, { direction: unseen ? 'in' : 'out' }),
      note: () =>
        append((tx, stored) => appendNote(tx, stored, agent, { text: 'x', mentions: [] })),
      async fail() {
        const place = chat.replies.findLastIndex(({ sentBy }) => sentBy);
        if (place === -1) return;
        const [reply] = chat.replies.splice(place, 1);
        await change((tx) => failMessage(tx, reply, { state: 'failed', failureCode: 'refused' }));
      },
      spam: () =>
        updateConversation(context, agent, chat.id, { spam: (chat.isSpam = !chat.isSpam) }),
      async order() {
        const conversationId = unseen ? chat.id : null;
        const items = [{ name: 'Tea', qty: 1 + unseen, unitPrice: `${minutesLater}.35` }];
        const { record } = await recordOrder(then, agent, { ...chat, conversationId, items });
        chat.orders.push({ ...record, at, channel: conversationId && chat.channel });
      },
      cancel: () => chat.orders.length && cancelOrder(context, team.somchai, chat.orders.pop().id),
      store: () => storeSomeFigures(context, team.organization.id),
    }[act]();
  }
  return chats;
}

const backDated = (store, now) => ({
  ...store,
  transaction: (orgId, work) => store.transaction(orgId, (tx) => work(Object.assign(tx, { now }))),
});

function clockIn(timeZone) {
  const options = { timeZone, dateStyle: 'short', timeStyle: 'short' };
  const format = new Intl.DateTimeFormat('sv', options);
  return (at) => {
    const [date, time] = format.format(at).split(' ');
    const weekday = (new Date(date).getUTCDay() + 6) % 7;
    return { date, time, weekday, hour: weekday * 24 + Number(time.slice(0, 2)) };
  };
}

const isOpen = ({ weekday, time }) =>
  (weekday === 0 && time >= '08:00' && time < '12:00') ||
  (weekday === 1 && time >= '20:00') ||
  (weekday === 2 && time < '03:00') ||
  weekday === 6;

/** Everything that counts, as `{at, agentId, channel}` with what it adds. */
function factsOf(chats, isOpenAt) {
  return chats.flatMap(({ channel, asked, replies, orders, isSpam }) => {
    const sales = orders.map((order) => ({ ...order, agentId: order.createdBy, isOrder: true }));
    if (isSpam) return sales;
    const answers = replies.map((reply) => {
      const ended = asked.filter(({ seq }) => replies.find((one) => one.seenSeq >= seq) === reply);
      let seconds = ended.length > 0 ? 0 : null;
      const since = Math.min(...ended.map(({ createdAt }) => createdAt));
      for (let at = since; at < reply.createdAt; at += MINUTE) seconds += isOpenAt(at) ? 60 : 0;
      return { at: reply.createdAt, agentId: reply.sentBy, channel, isReply: true, seconds };
    });
    const start = {
      at: Math.min(...asked.map(({ createdAt }) => createdAt)),
      agentId: answers.find(({ agentId, seconds }) => agentId && seconds !== null)?.agentId,
      channel,
      isChat: true,
      orderTimes: orders.filter((order) => order.channel).map((order) => order.at),
    };
    return [...sales, ...answers, ...(asked.length > 0 ? [start] : [])];
  });
}

function recount(facts, isInPeriod) {
  const share = (part, whole) =>
    whole.length ? expect.closeTo(part.length / whole.length, 3) : null;
  const chats = facts.filter(({ isChat }) => isChat);
  const orders = facts.filter(({ isOrder }) => isOrder);
  const replies = facts.filter(({ isReply }) => isReply);
  const waits = replies.flatMap(({ seconds }) => seconds ?? []).sort((a, b) => a - b);
  const middle = waits.length / 2;
  return {
    newChats: chats.length,
    replies: replies.length,
    answers: waits.length,
    medianReplySeconds: waits.length
      ? (waits[Math.ceil(middle) - 1] + waits[Math.floor(middle)]) / 2
      : null,
    p90ReplySeconds: waits.find((_, at) => (at + 1) * 10 >= waits.length * 9) ?? null,
    answeredInTime: share(
      waits.filter((seconds) => seconds <= 900),
      waits,
    ),
    orders: orders.length,
    sales: orders.reduce((sum, { total }) => sum + Number(total), 0).toFixed(2),
    conversion: share(
      chats.filter(({ orderTimes }) => orderTimes.some(isInPeriod)),
      chats,
    ),
  };
}

const trade = fc.record({
  steps: fc.array(step, { minLength: 50, maxLength: 70 }),
  timezone: fc.constantFrom('Asia/Ho_Chi_Minh', 'America/New_York', 'Asia/Kathmandu'),
  hasHours: fc.boolean(),
});

test('every figure equals a plain recount, whenever the chats were last stored', async () => {
  // New York's clocks go forward on the 8th.
  const period = { from: '2026-03-07', to: '2026-03-10' };
  const before = { from: '2026-03-03', to: '2026-03-06' };

  const property = fc.asyncProperty(trade, async ({ steps, timezone, hasHours }) => {
    const team = await shop.addShop(`run${++runs}`);
    const chats = await play(team, steps, Date.parse(period.from) - 2 * DAY);
    // Set afterwards, since a change must hold for stored history too.
    await team.administer(updateOrganization, { timezone });
    const openingHours = hasHours ? HOURS : null;
    await put(team.somchai, '/inbox-settings', { openingHours, answerWithinMinutes: 15 });

    const onWall = clockIn(timezone);
    const facts = factsOf(chats, (at) => !hasHours || isOpen(onWall(at)));
    const figures = (fits, { from, to } = period) => {
      const isInPeriod = (at) => onWall(at).date >= from && onWall(at).date <= to;
      return recount(
        facts.filter((fact) => isInPeriod(fact.at) && fits(fact)),
        isInPeriod,
      );
    };
    const read = async (more) =>
      (await team.somchai.get(`/reports?${new URLSearchParams({ ...period, ...more })}`)).body;

    const report = await read();
    expect(report).toMatchObject({
      team: figures(() => true),
      previous: { ...before, team: figures(() => true, before) },
      agents: [team.mai, team.dara, team.somchai].map(({ id }) => ({
        agentId: id,
        ...figures(({ agentId }) => agentId === id),
      })),
      channels: channelKinds.map((kind) => figures(({ channel }) => channel === kind)),
      days: report.days.map(({ date }) => figures(({ at }) => onWall(at).date === date)),
      hours: report.hours.map((_, hour) => figures(({ at }) => onWall(at).hour === hour)),
    });
    expect((await read({ agentId: team.mai.id, channel: 'telegram' })).team).toEqual(
      figures(({ agentId, channel }) => agentId === team.mai.id && channel === 'telegram'),
    );
    await storeSomeFigures(shop.server.context, team.organization.id);
    expect(await read()).toEqual(report);
  });
  await fc.assert(property, { seed: 21, numRuns: 8, endOnFailure: true });
});
