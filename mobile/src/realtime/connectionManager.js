import { connectionLost, selectIsLive, selectIsOffline, socketClosed } from '../redux/connection';
import { selectMe } from '../redux/session';
import { leave } from '../redux/signIn';
import { followLog, MAX_EVENTS } from './catchUp';
import { backOffMs, isUnreachable } from './retry';
import { openSocket } from './socket';

const [TOKEN_REFUSED, ACCOUNT_DISABLED] = [4401, 4403];

/**
 * Keeps the device in touch with the server while an agent is signed in: by one socket, or by
 * polling between tries where a network lets HTTP through and sockets not.
 */
export function createConnectionManager(store, { device, http, listeners }) {
  const { dispatch, getState } = store;
  const { standby, timings } = device;
  const log = followLog(store, { http });
  let attempt = null;
  let failures = 0;
  let isStarted = false;

  function hangUp() {
    standby.clearTimeout(attempt?.timer);
    attempt?.socket?.close();
    attempt = null;
    if (selectIsLive(getState())) dispatch(socketClosed());
  }

  function dialLater(problem) {
    hangUp();
    attempt = { timer: standby.setTimeout(dial, backOffMs(timings, failures++)) };
    if (problem && (isUnreachable(problem) || problem.status >= 500)) dispatch(connectionLost());
  }

  async function afterEnd(mine, code) {
    const readyAt = mine.socket.readyAt();
    if (code === ACCOUNT_DISABLED) return dispatch(leave('account_disabled'));
    if (code === TOKEN_REFUSED && !mine.refusedToken) return dial(mine.token);
    if (readyAt === null) {
      const problem = await log.poll().catch((error) => error);
      return mine === attempt && dialLater(problem);
    }
    if (Date.now() - readyAt < timings.longestWaitMs) return dialLater();
    failures = 0;
    return dial();
  }

  async function dial(refusedToken) {
    hangUp();
    const mine = (attempt = { refusedToken });
    try {
      mine.token = await (refusedToken ? http.renew(refusedToken) : http.accessToken());
      const since = await log.findCursor();
      if (mine !== attempt) return;
      mine.socket = openSocket(
        device,
        { token: mine.token, since, maxEvents: MAX_EVENTS },
        { onFrames: log.take, onEnd: (code) => afterEnd(mine, code) },
      );
    } catch (problem) {
      if (mine === attempt) dialLater(problem);
    }
  }

  /** Asks the server itself, by both ways, whether what looks like a live connection is one. */
  function check() {
    const mine = attempt;
    mine.socket.probe();
    http.request({ url: '/health', timeout: timings.connectMs }).catch((problem) => {
      if (mine === attempt && isUnreachable(problem)) dialLater(problem);
    });
  }

  function tryNow() {
    if (!attempt) return;
    failures = 0;
    if (selectIsLive(getState())) check();
    else dial();
  }

  function followSignIn() {
    hangUp();
    failures = 0;
    dispatch(socketClosed());
    if (selectMe(getState())) dial();
  }

  listeners.startListening({
    predicate: (_action, state, before) =>
      isStarted && selectMe(state)?.id !== selectMe(before)?.id,
    effect: followSignIn,
  });
  const stopHints = device.onChanceOfNetwork(tryNow);
  const stopPacing = standby.onStart(() => attempt?.socket?.probe());

  return {
    findCursor: log.findCursor,
    poll: log.poll,

    /** Sends a frame if the socket is open, and tells whether it was. */
    send: (type, data) => attempt?.socket?.send(type, data) ?? false,
    ask: async (type, data) => attempt?.socket?.ask(type, data) ?? null,

    /** Takes the outcome of any HTTP call as news of whether the server can be reached. */
    noteOutcome(problem) {
      const isReached = !problem || !isUnreachable(problem);
      if (!isReached && selectIsLive(getState())) check();
      if (!problem && attempt?.timer && selectIsOffline(getState())) dial();
    },

    start() {
      isStarted = true;
      followSignIn();
    },
    stop() {
      isStarted = false;
      stopHints();
      stopPacing();
      hangUp();
    },
  };
}
