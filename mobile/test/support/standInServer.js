import { EventEmitter } from 'node:events';
import axios from 'axios';
import { newDevice } from './device';

const AGENT = { id: 'mai', orgId: 'lotus', displayName: 'Mai', role: 'agent', version: 1 };
const ORGANIZATION = { id: 'lotus', name: 'Lotus Tea', country: 'VN', currency: 'USD' };

/**
 * An in-process emitter with the server's events, for tests that need frames which a real server
 * would take long to make, or would never send. `answers` holds its HTTP answers by path, as a body
 * or a function of the request; `requests` lists the paths asked for.
 */
export function openStandIn() {
  const sockets = new EventEmitter();
  const log = [];
  const stored = new Map();
  let forgotten = 0;
  let isUp = true;

  function emit(type, data = {}) {
    log.push({ type, data, cursor: log.length + 1 });
    sockets.emit('event', log.at(-1));
  }

  function storeReply({ clientId, conversationId, text }) {
    if (!stored.has(clientId)) {
      const seq = log.findLast(({ data }) => data.conversationId === conversationId)?.data.seq ?? 0;
      const outgoing = { direction: 'out', state: 'sending', sentBy: AGENT.id, version: 1 };
      stored.set(clientId, {
        ...outgoing,
        id: clientId,
        clientId,
        conversationId,
        text,
        seq: seq + 1,
      });
      emit('message.new', stored.get(clientId));
    }
    const message = stored.get(clientId);
    return { clientId, id: message.id, state: message.state, message };
  }

  function openSocket() {
    const write = (frame) => socket.onmessage({ data: JSON.stringify(frame) });
    const onFrame = {
      auth({ since, maxEvents }) {
        const isKept = since >= forgotten && log.length - since <= maxEvents;
        (isKept ? log.slice(since) : [{ type: 'reset' }]).forEach(write);
        write({ type: 'ready', data: { cursor: log.length, heartbeatMs: 3_600_000 } });
        sockets.on('event', write);
      },
      heartbeat: () => write({ type: 'heartbeat' }),
      'message.send': (data) => write({ type: 'message.ack', data: storeReply(data) }),
    };
    const socket = {
      readyState: 1,
      send(text) {
        const { type, data } = JSON.parse(text);
        setImmediate(() => socket.readyState === 1 && onFrame[type]?.(data));
      },
      close() {
        socket.readyState = 3;
        sockets.off('event', write).off('drop', socket.close);
        setImmediate(socket.onclose, { code: 1006 });
      },
    };
    sockets.on('drop', socket.close);
    setImmediate(() => (isUp ? socket.onopen() : socket.close()));
    return socket;
  }

  const requests = [];
  const answers = {
    '/auth/login': {
      accessToken: 'a',
      refreshToken: 'r',
      agent: AGENT,
      organization: ORGANIZATION,
    },
    '/events/latest': () => ({ cursor: log.length }),
    '/health': { status: 'ok' },
  };

  // An axios instance takes the default adapter when it is made.
  const { adapter } = axios.defaults;
  global.afterThisTest(() => (axios.defaults.adapter = adapter));
  axios.defaults.adapter = async (request) => {
    if (!isUp) throw new Error('Network Error');
    requests.push(request.url);
    const answer = answers[request.url];
    if (!answer) throw { response: { status: 404, data: { code: 'not_found' } } };
    return { status: 200, data: typeof answer === 'function' ? await answer(request) : answer };
  };

  return {
    emit,
    answers,
    requests,
    credentials: async () => ({ orgCode: 'lotus', email: 'mai@lotus.example', password: 'any' }),
    newDevice: () => ({ ...newDevice({ url: 'https://stand-in.invalid' }), openSocket }),
    /** Drops the log so far, as the server does after 30 days. */
    forget: () => (forgotten = log.length),
    setUp(value) {
      isUp = value;
      if (!isUp) sockets.emit('drop');
    },
  };
}
