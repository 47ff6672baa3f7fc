import { connectionLost, selectCursor } from '../redux/connection';
import { frameAction } from '../redux/serverFrames';
import { selectMe } from '../redux/session';
import { leave } from '../redux/signingIn';

const [TOKEN_REFUSED, ACCOUNT_DISABLED] = [4401, 4403];

const backOffMs = (failures) => Math.min(15_000, 500 * 2 ** failures) * (0.5 + Math.random() / 2);

/** The app's one socket, open whenever an agent is signed in. */
export function createLink({ dispatch, getState, subscribe }, { device, http }) {
  let agentId = null;
  let attempt = null;
  let failures = 0;

  function hangUp() {
    const ended = attempt;
    attempt = null;
    clearTimeout(ended?.timer);
    ended?.socket?.close();
  }

  function tryAgain(mine, refusedToken) {
    if (mine !== attempt) return;
    dispatch(connectionLost());
    mine.timer = setTimeout(() => dial(refusedToken), backOffMs(failures++));
  }

  async function dial(refusedToken) {
    const mine = (attempt = {});
    const token = await (refusedToken ? http.renew(refusedToken) : http.accessToken()).catch(
      () => null,
    );
    if (!token || mine !== attempt) return tryAgain(mine, refusedToken);

    const socket = (mine.socket = device.openSocket(
      `${device.serverUrl().replace(/^http/, 'ws')}/socket`,
    ));
    socket.onopen = () =>
      socket.send(
        JSON.stringify({ type: 'auth', data: { token, since: selectCursor(getState()) } }),
      );
    socket.onmessage = ({ data }) => {
      if (mine !== attempt) return;
      failures = 0;
      dispatch(frameAction(JSON.parse(data)));
    };
    // A close always follows an error.
    socket.onerror = () => {};
    socket.onclose = ({ code }) => {
      if (mine !== attempt) return;
      if (code === ACCOUNT_DISABLED) dispatch(leave('account_disabled'));
      else if (code === TOKEN_REFUSED && !refusedToken) dial(token);
      else tryAgain(mine);
    };
  }

  const unsubscribe = subscribe(() => {
    const signedInId = selectMe(getState())?.id ?? null;
    if (signedInId === agentId) return;
    agentId = signedInId;
    hangUp();
    if (agentId) dial();
  });

  return {
    /** Sends a frame if the socket is open, and tells whether it was. */
    send(type, data) {
      const isOpen = attempt?.socket?.readyState === 1;
      if (isOpen) attempt.socket.send(JSON.stringify({ type, data }));
      return isOpen;
    },
    stop() {
      unsubscribe();
      hangUp();
    },
  };
}
