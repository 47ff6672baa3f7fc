import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import pg from 'pg';

const RELISTEN_MS = 1000;
// Under load each signal would cost a statement and a commit of its own.
const SEND_EVERY_MS = 25;

/** Small messages between the processes on one database. One can be lost, so none is relied on. */
export function postgresSignals({ config, pool, log }) {
  const emitter = new EventEmitter();
  const self = randomUUID();
  const missed = (err) => log.debug({ err }, 'a signal was lost');
  const outgoing = new Set();
  let listener = null;
  let timer = null;
  let sentAt = -Infinity;

  function listen() {
    listener = new pg.Client(config);
    listener.on('error', missed);
    listener.on('notification', ({ payload: text }) => {
      const { from, topic, payload } = JSON.parse(text);
      if (from !== self) emitter.emit(topic, payload);
    });
    listener.once('end', () => (timer = setTimeout(listen, RELISTEN_MS)));
    const client = listener;
    client
      .connect()
      .then(() => client.query('listen team_inbox'))
      .catch(missed);
  }

  function sendOutgoing() {
    const texts = [...outgoing];
    if (texts.length === 0) return;
    outgoing.clear();
    sentAt = performance.now();
    return pool
      .query("select pg_notify('team_inbox', text) from unnest($1::text[]) text", [texts])
      .catch(missed);
  }

  return {
    /** Only this process gets the `detail`. */
    publish(topic, payload, detail) {
      emitter.emit(topic, payload, detail);
      const text = JSON.stringify({ from: self, topic, payload });
      if (outgoing.size === 0)
        setTimeout(sendOutgoing, Math.max(1, sentAt + SEND_EVERY_MS - performance.now()));
      // The changes of one commit mostly say the same thing, and the last word on it must be last.
      outgoing.delete(text);
      outgoing.add(text);
    },
    subscribe(topic, handler) {
      if (!listener) listen();
      emitter.on(topic, handler);
    },
    async close() {
      clearTimeout(timer);
      await sendOutgoing();
      // A silent connection would never answer the goodbye.
      const cut = setTimeout(() => listener?.connection.stream.destroy(), RELISTEN_MS);
      await listener?.removeAllListeners('end').end();
      clearTimeout(cut);
    },
  };
}
