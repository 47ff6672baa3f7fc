import { setTimeout as sleep } from 'node:timers/promises';
import { channelKinds } from '../../../rules/channels.js';
import { until } from './waiting.js';

async function untilAcknowledged(attempt) {
  while (!(await attempt().catch(() => false))) await sleep(25);
}

async function everyMessage(agent, conversationId) {
  const messages = [];
  for (let cursor = ''; cursor !== null;) {
    const { body } = await agent.get(
      `/conversations/${conversationId}/messages?limit=100&cursor=${cursor}`,
    );
    messages.unshift(...body.items);
    cursor = body.nextCursor;
  }
  return messages.filter(({ kind }) => kind === 'message');
}

const repeats = (texts) => texts.length - new Set(texts).size;
const isInOrder = (texts) =>
  texts.every((text, at) => at === 0 || Number(texts[at - 1]) < Number(text));

function judge({ written, replied, chat }, stored) {
  const texts = (direction) =>
    stored.filter((message) => message.direction === direction).map(({ text }) => text);
  const [received, sent, atPlatform] = [texts('in'), texts('out'), chat.replies()];
  const missing = (wanted, held) => new Set([...held, ...wanted]).size - new Set(held).size;
  const inState = (state) =>
    stored.filter((message) => message.state === state).map(({ text }) => text);

  return {
    received: written.length,
    replies: replied.length,
    lost:
      missing(written, received) + missing(replied, sent) + missing(inState('sent'), atPlatform),
    doubled: repeats(received) + repeats(sent) + repeats(atPlatform),
    disordered: [received, sent, atPlatform].filter((list) => !isInOrder(list)).length,
    markedUnknown: inState('failed').length,
  };
}

/**
 * Customers and an agent who keep writing on every channel, resending until they are acknowledged
 * as platforms and the app do. `finish` stops them and counts what became of their messages.
 */
export async function startLoad(shop, { chatsPerChannel = 2, pauseMs = 15 } = {}) {
  const lanes = [];
  for (const kind of channelKinds) {
    for (let n = 0; n < chatsPerChannel; n += 1) {
      lanes.push({
        chat: await shop.chat(kind, { name: `Customer ${n}` }, '0'),
        written: [],
        replied: [],
      });
    }
  }

  let isRunning = true;
  async function keep(acknowledged, prepare) {
    for (let n = 1; isRunning; n += 1) {
      await untilAcknowledged(prepare(String(n)));
      acknowledged.push(String(n));
      await sleep(pauseMs);
    }
  }
  const running = lanes.flatMap(({ chat, written, replied }) => [
    keep(written, (text) => {
      const body = chat.compose(text);
      return async () => (await chat.post(body)) === 200;
    }),
    keep(
      replied,
      (text) => async () => (await shop.mai.reply(chat.id, text, { clientId: text })).status < 300,
    ),
  ]);
  const acknowledged = () =>
    lanes.reduce((sum, lane) => sum + lane.written.length + lane.replied.length, 0);

  return {
    /** Resolves once `count` more messages have been acknowledged. */
    progress(count) {
      const goal = acknowledged() + count;
      return until(() => acknowledged() >= goal);
    },

    async finish(settleMs = 60_000) {
      isRunning = false;
      await Promise.all(running);
      const totals = {};
      for (const lane of lanes) {
        const stored = await until(async () => {
          const messages = await everyMessage(shop.mai, lane.chat.id);
          return messages.every(({ state }) => state !== 'sending') ? messages : sleep(250);
        }, settleMs);
        for (const [name, count] of Object.entries(judge(lane, stored)))
          totals[name] = (totals[name] ?? 0) + count;
      }
      return totals;
    },
  };
}
