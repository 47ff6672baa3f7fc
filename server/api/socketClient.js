import * as z from 'zod';
import { invalid, parse, unauthorized } from '../core/errors.js';
import { eventCount, isVisibleTo } from '../services/events/eventLog.js';
import { authenticate, reauthenticate } from '../services/auth/sessions.js';
import { asApiError } from './errors.js';
import { createAllowance, UNSENT_BYTES, WAITING_FRAMES } from './socketLimits.js';

const AUTH_MS = 5000;
const CLOSE_CODES = {
  sign_in_required: 4401,
  password_change_required: 4401,
  two_step_setup_required: 4401,
  account_disabled: 4403,
};
const TRY_AGAIN = 1011;
const SILENT_BEATS = 3;
const AS_TEXT = { binary: false };

const authData = z.object({
  token: z.string(),
  since: eventCount.nullish(),
  maxEvents: eventCount.nullish(),
});

function readFrame(bytes) {
  try {
    return JSON.parse(bytes) ?? {};
  } catch {
    return {};
  }
}

/** One device's socket, from its `auth` frame to its close. `stream` is the connection under it. */
export function attendSocket(
  socket,
  stream,
  { context, feed, features, handlers, seats, finishing },
) {
  const { heartbeatMs } = context.settings;
  const client = {
    agent: null,
    send: (type, data) => write(JSON.stringify({ type, data })),
    beatEvery,
  };
  const isOpen = () => socket.readyState === socket.OPEN;
  const spendFrame = createAllowance();
  const authTimer = setTimeout(() => shut(unauthorized()), AUTH_MS);
  let heart = setInterval(beat, heartbeatMs);
  let silentBeats = 0;
  let isReady = false;
  let turn = Promise.resolve();
  let waiting = 0;

  function write(frame) {
    // A catch-up needs no such guard: it waits for each page to leave.
    if (isReady && socket.bufferedAmount > UNSENT_BYTES) socket.terminate();
    else socket.send(frame, AS_TEXT);
  }

  function shut(error) {
    const { code } = asApiError(context, error);
    socket.close(CLOSE_CODES[code] ?? TRY_AGAIN, code);
  }

  async function checkSignIn() {
    client.agent = await reauthenticate(context, client.agent.signInId);
  }

  /** Scripts cannot see a ping, so the device gets a frame too; its pong is what the server hears. */
  function beat() {
    if (!client.agent) return;
    if (++silentBeats > SILENT_BEATS) return socket.terminate();
    if (client.agent.signInExpiresAt <= context.clock()) checkSignIn().catch(shut);
    socket.ping();
    if (isReady) client.send('heartbeat');
  }

  function beatEvery(ms) {
    clearInterval(heart);
    if (isOpen()) heart = setInterval(beat, ms);
  }

  const follower = {
    isOpen,
    unsentBytes: () => socket.bufferedAmount,
    drop: () => socket.terminate(),
    drained: () => new Promise((resolve) => socket.ping(undefined, undefined, resolve)),
    onEvents(events) {
      // One system call for all of them.
      stream.cork();
      for (const event of events) {
        if (follower.isEnded || !isVisibleTo(event, client.agent.id)) continue;
        if (event.type === 'signIn.ended' && JSON.parse(event.data).id === client.agent.signInId) {
          follower.isEnded = true;
          checkSignIn().catch(shut);
        } else {
          write(event.frame);
        }
      }
      stream.uncork();
    },
    onGap: () => socket.close(TRY_AGAIN, 'events_expired'),
    onReset: () => client.send('reset'),
    onReady(cursor) {
      client.send('ready', { cursor, heartbeatMs });
      isReady = true;
      for (const feature of features) feature.onReady?.(client);
    },
  };

  async function greet({ type, data }) {
    const { data: auth } = authData.safeParse(data);
    if (type !== 'auth' || !auth) throw unauthorized();
    clearTimeout(authTimer);
    client.agent = await authenticate(context, auth.token);
    if (!isOpen()) return;
    seats.take(client.agent.signInId, socket);
    await feed.follow(client.agent.orgId, auth, follower);
    // The sign-in may have ended before the feed was there to tell of it.
    await checkSignIn();
  }

  async function answer({ type, data }) {
    try {
      spendFrame();
      const handler = handlers.get(type);
      if (!handler) throw invalid('invalid_input', { problem: 'not a known frame' });
      await checkSignIn();
      await handler.handle(client, parse(handler.schema, data ?? {}));
    } catch (error) {
      const apiError = asApiError(context, error);
      if (apiError.code in CLOSE_CODES) throw apiError;
      const clientId = data?.clientId ?? null;
      client.send('error', { ...apiError.toJSON(), status: apiError.status, clientId });
    }
  }

  async function handle(bytes) {
    silentBeats = 0;
    if (isOpen()) await (client.agent ? answer : greet)(readFrame(bytes)).catch(shut);
    if (--waiting === 0) socket.resume();
  }

  socket.on('message', (bytes) => {
    if (++waiting === WAITING_FRAMES) socket.pause();
    turn = finishing(turn.then(() => handle(bytes)));
  });

  socket.on('pong', () => (silentBeats = 0));

  socket.on('close', () => {
    clearTimeout(authTimer);
    clearInterval(heart);
    if (!isReady) return;
    feed.leave(client.agent.orgId, follower);
    for (const feature of features) feature.onClose?.(client);
  });
}
