import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import WebSocket from 'ws';
import { until } from './waiting.js';

/** HTTP calls that resolve to `{status, body, headers}`. */
export function httpClient(urlOf, token) {
  async function call(method, path, body, headers) {
    const answer = await fetch(urlOf() + path, {
      method,
      headers: {
        'content-type': 'application/json',
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
      body: body && JSON.stringify(body),
      redirect: 'manual',
    });
    const text = await answer.text();
    const isJson = answer.headers.get('content-type')?.includes('json');
    return {
      status: answer.status,
      headers: answer.headers,
      body: isJson ? JSON.parse(text) : text,
    };
  }

  return {
    call,
    get: (path, headers) => call('GET', path, undefined, headers),
    post: (path, body, headers) => call('POST', path, body, headers),
    patch: (path, body) => call('PATCH', path, body),
    delete: (path) => call('DELETE', path),
  };
}

/** A socket that keeps every frame it was sent. */
export async function openSocket(url) {
  const raw = new WebSocket(`${url.replace('http', 'ws')}/socket`);
  const frames = [];
  raw.on('message', (bytes) => frames.push(JSON.parse(bytes)));
  const closed = new Promise((resolve) => raw.on('close', resolve));
  await once(raw, 'open');
  raw.on('error', () => {});

  return {
    raw,
    frames,
    closed,
    send: (type, data) => raw.send(JSON.stringify({ type, data })),
    all: (type) => frames.filter((frame) => frame.type === type).map((frame) => frame.data),
    /** The first frame of `type` whose data fits, past or to come. */
    frame: (type, fits = () => true) =>
      until(() => frames.find((frame) => frame.type === type && fits(frame.data))),
    close: () => raw.close(),
  };
}

/** A signed-in agent: their record, their tokens, and the calls that most tests need. */
export function agentClient(urlOf, { accessToken, refreshToken, agent }) {
  const http = httpClient(urlOf, accessToken);
  const messages = async (conversationId) =>
    (await http.get(`/conversations/${conversationId}/messages?limit=100`)).body.items;

  return {
    ...agent,
    ...http,
    accessToken,
    refreshToken,
    messages,
    inbox: async (query = '') => (await http.get(`/conversations?${query}`)).body.items,
    conversation: async (id) => (await http.get(`/conversations/${id}`)).body,

    reply: (conversationId, text, more) =>
      http.post(`/conversations/${conversationId}/messages`, {
        clientId: randomUUID(),
        text,
        ...more,
      }),

    /** The message once it is no longer `sending`. */
    settled: ({ conversationId, id }) =>
      until(async () =>
        (await messages(conversationId)).find(
          (message) => message.id === id && message.state !== 'sending',
        ),
      ),

    async socket(since) {
      const socket = await openSocket(urlOf());
      socket.send('auth', { token: accessToken, since });
      return { ...socket, cursor: (await socket.frame('ready')).data.cursor };
    },
  };
}
