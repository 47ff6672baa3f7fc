import * as z from 'zod';
import { invalid, parse, unauthorized } from '../core/errors.js';
import { isVisibleTo } from '../services/eventLog.js';
import { authenticate, reauthenticate } from '../services/signingIn.js';
import { asRefusal } from './errors.js';

const AUTH_MS = 5000;
const CLOSE_CODES = { sign_in_required: 4401, account_disabled: 4403 };
const TRY_AGAIN = 1011;

const authData = z.object({
  token: z.string(),
  since: z.coerce.number().int().min(0).nullable().optional(),
});

function readFrame(bytes) {
  try {
    return JSON.parse(bytes) ?? {};
  } catch {
    return {};
  }
}

/** One device's socket, from its `auth` frame to its close. */
export function attendSocket(socket, { context, feed, features, handlers }) {
  const client = {
    agent: null,
    send: (type, data) => socket.send(JSON.stringify({ type, data })),
  };
  const isOpen = () => socket.readyState === socket.OPEN;
  const authTimer = setTimeout(() => shut(unauthorized()), AUTH_MS);
  let isReady = false;
  let turn = Promise.resolve();

  function shut(error) {
    const { code } = asRefusal(context, error);
    socket.close(CLOSE_CODES[code] ?? TRY_AGAIN, code);
  }

  async function checkSignIn() {
    client.agent = await reauthenticate(context, client.agent.signInId);
  }

  const follower = {
    isOpen,
    drained: () => new Promise((resolve) => socket.ping(undefined, undefined, resolve)),
    onEvents(events) {
      for (const event of events) {
        if (follower.isEnded || !isVisibleTo(event, client.agent.id)) continue;
        if (event.type === 'signIn.ended' && JSON.parse(event.data).id === client.agent.signInId) {
          follower.isEnded = true;
          checkSignIn().catch(shut);
        } else {
          socket.send(event.frame, { binary: false });
        }
      }
    },
    onReset: () => client.send('reset'),
    onReady(cursor) {
      client.send('ready', { cursor });
      isReady = true;
      for (const feature of features) feature.onReady?.(client);
    },
  };

  async function greet({ type, data }) {
    const { data: auth } = authData.safeParse(data);
    if (type !== 'auth' || !auth) throw unauthorized();
    clearTimeout(authTimer);
    client.agent = await authenticate(context, auth.token);
    await feed.follow(client.agent.orgId, auth.since, follower);
    // The sign-in may have ended before the feed was there to tell of it.
    await checkSignIn();
  }

  async function answer({ type, data }) {
    try {
      const handler = handlers.get(type);
      if (!handler) throw invalid('invalid_input', { problem: 'not a known frame' });
      await checkSignIn();
      await handler.handle(client, parse(handler.schema, data ?? {}));
    } catch (error) {
      const refusal = asRefusal(context, error);
      if (refusal.code in CLOSE_CODES) throw refusal;
      client.send('error', { ...refusal.toJSON(), clientId: data?.clientId ?? null });
    }
  }

  socket.on('message', (bytes) => {
    const frame = readFrame(bytes);
    turn = turn.then(() => isOpen() && (client.agent ? answer(frame) : greet(frame))).catch(shut);
  });

  socket.on('close', () => {
    clearTimeout(authTimer);
    if (!isReady) return;
    feed.leave(client.agent.orgId, follower);
    for (const feature of features) feature.onClose?.(client);
  });
}
