import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { selectIsLive } from '../src/redux/connection';
import { selectConversation } from '../src/redux/conversations';
import { selectMessages } from '../src/redux/messages';
import { queuedMessageDiscarded } from '../src/redux/sendQueue';
import { eventually, openHeadlessAppBehindNetwork } from './support/headlessApp';
import { openRemoteShop } from './support/remoteShop';

const SCHEDULES = 200;
const PER_TEST = 25;
const TOO_LONG = 'x'.repeat(4001);

const WEIGHTS = {
  send: 30,
  sendTooLong: 2,
  customerWrites: 10,
  changeStatus: 4,
  toggleBlock: 2,
  cut: 8,
  good: 8,
  down: 4,
  deaf: 8,
  silent: 4,
  noSockets: 3,
  failing: 3,
  hint: 2,
  killApp: 9,
  expireTokens: 2,
  restartServer: 2,
};

const aSchedule = fc.array(
  fc.record({
    what: fc.oneof(
      ...Object.entries(WEIGHTS).map(([what, weight]) => ({
        arbitrary: fc.constant(what),
        weight,
      })),
    ),
    phone: fc.nat(1),
    chat: fc.nat(1),
    pauseMs: fc.constantFrom(0, 0, 1, 3, 10, 25),
  }),
  { minLength: 6, maxLength: 14 },
);

async function act({ shop, phone, chat, text }, what) {
  const steps = {
    async send() {
      await phone.send(chat, text);
      chat.sent.push({ phone, text });
    },
    sendTooLong: () => phone.send(chat, TOO_LONG),
    customerWrites: () => chat.write(`Customer ${text}`),
    changeStatus: () =>
      shop.run((s, id) => s.somchai.patch(`/conversations/${id}`, { status: 'pending' }), chat.id),
    toggleBlock: () =>
      shop.run((s, id) => s.chats[id].block(!s.chats[id].chat.hasBlocked), chat.id),
    cut: phone.network.cut,
    hint: phone.device.hint,
    killApp: phone.restart,
    async expireTokens() {
      await shop.run((s) => s.passTime(16 * 60_000));
      await shop.run((s) =>
        s.signIn('somchai').then((lead) => void Object.assign(s.somchai, lead)),
      );
      phone.network.cut();
    },
    restartServer: () => shop.run((s) => s.restart()),
  };
  await (steps[what] ?? (() => phone.network.set(what)))();
}

const truthOf = (shop, chat) =>
  shop.run(
    (s, id) =>
      Promise.all([s.somchai.conversation(id), s.somchai.messages(id)]).then((both) => ({
        row: both[0],
        messages: both[1],
        atPlatform: s.chats[id].replies(),
      })),
    chat.id,
  );

async function expectSettled(shop, phones, chats) {
  for (const phone of phones) phone.network.set('good');
  await eventually(() => {
    for (const phone of phones) {
      for (const { clientId, problem } of phone.queue()) {
        if (problem?.code === 'text_too_long') phone.dispatch(queuedMessageDiscarded(clientId));
      }
      expect([phone.select(selectIsLive), phone.queue()]).toEqual([true, []]);
    }
  });

  for (const chat of chats) {
    const { messages, atPlatform } = await eventually(async () => {
      const truth = await truthOf(shop, chat);
      expect(truth.messages.filter(({ state }) => state === 'sending')).toEqual([]);
      for (const phone of phones) {
        expect(phone.select(selectConversation, chat.id)).toEqual(truth.row);
        expect(phone.select(selectMessages, chat.id)).toEqual(truth.messages);
      }
      return truth;
    });

    const replies = messages.filter(
      ({ kind, direction }) => kind === 'message' && direction === 'out',
    );
    const texts = replies.map(({ text }) => text);
    expect(texts).toHaveLength(chat.sent.length);
    for (const phone of phones) {
      const own = chat.sent.filter((sent) => sent.phone === phone).map(({ text }) => text);
      expect(texts.filter((text) => own.includes(text))).toEqual(own);
    }
    const wasTaken = ({ state, text }) => state === 'sent' || atPlatform.includes(text);
    expect(atPlatform).toEqual(replies.filter(wasTaken).map(({ text }) => text));
    for (const { failureReason } of replies.filter(({ state }) => state !== 'sent'))
      expect(failureReason).toBeTruthy();
  }
}

const schedules = [...fc.sample(aSchedule, { seed: 2027, numRuns: SCHEDULES }).entries()];
const firsts = schedules.map(([n]) => n).filter((n) => n % PER_TEST === 0);

test.each(firsts)(
  'after each bad day from number %i on, every phone equals the server and nothing went out twice',
  async (first) => {
    const shop = await openRemoteShop({
      env: { HEARTBEAT_SECONDS: '0.1', REQUESTS_PER_MINUTE: '1000000' },
    });
    const impatient = { connectMs: 300, answerMs: 100 };
    const phones = [
      await openHeadlessAppBehindNetwork(shop, 'mai', impatient),
      await openHeadlessAppBehindNetwork(shop, 'dara', impatient),
    ];
    const newChat = async () => ({ ...(await shop.chat('telegram')), sent: [] });
    let chats = [null, await newChat()];

    for (const [n, schedule] of schedules.slice(first, first + PER_TEST)) {
      chats = [chats[1], await newChat()];
      for (const [at, { what, phone, chat, pauseMs }] of schedule.entries()) {
        await act({ shop, phone: phones[phone], chat: chats[chat], text: `${n}.${at}` }, what);
        if (pauseMs) await sleep(pauseMs);
      }
      await expectSettled(shop, phones, chats).catch((error) => {
        throw new Error(`Schedule ${n}: ${JSON.stringify(schedule)}\n${error.message}`);
      });
    }
  },
);
