import { deviceName } from '../device/deviceName';
import { tellOtherTabs } from '../device/signInNews';
import { selectAgentsQuery } from './endpoints/agents';
import {
  cacheWiped,
  profileReceived,
  selectEmail,
  selectMe,
  selectUnfinishedSignOuts,
  signedIn,
  signInEnded,
  signInGranted,
  signOutFinished,
  unsentCleared,
} from './session';

const enter = (signInState) => (dispatch, getState) => {
  if (signInState.agent.id !== selectMe(getState())?.id) dispatch(cacheWiped());
  dispatch(signedIn(signInState));
};

/**
 * Goes on from a server's answer that says how the agent now stands, in every tab. What the last
 * agent here left unsent is set aside first, and this one's own is brought back.
 */
export const proceed =
  ({ agent, organization, nextStep }) =>
  async (dispatch, getState, { stored }) => {
    const signInState = { agent, organization, nextStep };
    const { lastAgentId } = getState().session;
    if (agent.id !== lastAgentId) {
      // A device too full to keep them must still not show them to somebody else.
      if (lastAgentId) await stored.setAside(lastAgentId).catch(() => {});
      dispatch(unsentCleared());
    }
    dispatch(enter(signInState));
    tellOtherTabs({ signInState, signOut: getState().session.signOut });
    await stored.bringBack(agent.id);
  };

/** Deletes what was set aside for agents who turn out to have been disabled since. */
export function forgetDisabledAgents({ listeners, stored }) {
  listeners.startListening({
    predicate: (_action, state, before) =>
      selectAgentsQuery(state).data !== selectAgentsQuery(before).data,
    effect(_action, { getState }) {
      for (const { id, disabled } of selectAgentsQuery(getState()).data ?? [])
        if (disabled) stored.forget(id);
    },
  });
}

/** The address for Sign-in's Server field, or null where the server cannot be chosen. */
export const serverChoice =
  () =>
  (_dispatch, _getState, { device }) =>
    device.chooseServer ? (device.serverUrl() ?? '') : null;

/** Another `server` is adopted only once it has let the agent in, so a typing slip wipes nothing. */
export const signIn =
  ({ server, ...form }) =>
  async (dispatch, getState, { device, http, stored }) => {
    const url = server ?? device.serverUrl();
    const isMoving = url !== device.serverUrl();
    const deviceKey = isMoving ? null : getState().session.deviceKey;
    const granted = await http
      .signIn(url, { ...form, deviceKey, deviceName: deviceName() })
      .catch((problem) => {
        // An agent who was disabled after their sign-in had ended learns of it only here.
        const isTheirDevice = form.email.trim().toLowerCase() === selectEmail(getState());
        if (problem.code === 'account_disabled' && isTheirDevice) dispatch(unsentCleared());
        throw problem;
      });
    if (isMoving) {
      device.chooseServer(url);
      stored.forget();
      dispatch(unsentCleared());
    }
    const signOut = { server: url, key: granted.signOutKey };
    dispatch(signInGranted({ deviceKey: granted.deviceKey, signOut }));
    await dispatch(proceed(granted));
  };

/** Returns to Sign-in. Drafts and the send queue go when their author signs out or is disabled. */
const leaveHere =
  (code) =>
  async (dispatch, getState, { device, http }) => {
    // "Back to Sign-in", from a step before the app opens, gives no warning.
    const clearsUnsent = code ? code !== 'sign_in_required' : selectMe(getState()) !== null;
    const forgetting = http.forgetTokens();
    dispatch(signInEnded(code));
    dispatch(cacheWiped());
    if (clearsUnsent) dispatch(unsentCleared());
    await Promise.allSettled([forgetting, device.clearCachedMedia()]);
  };

export const leave = (code) => (dispatch) => {
  // Each tab finds out an expiry for itself, when its own refresh is refused.
  if (code !== 'sign_in_required') tellOtherTabs({ code });
  return dispatch(leaveHere(code));
};

/** Tells the servers of the sign-outs that they have not heard of yet. */
export const finishSignOuts =
  () =>
  (dispatch, getState, { http }) =>
    Promise.allSettled(
      selectUnfinishedSignOuts(getState()).map(async ({ server, key }) => {
        await http.revoke(server, key);
        dispatch(signOutFinished(key));
      }),
    );

/** The device is cleared at once, whether or not the server can be told now. */
export const signOut = () => (dispatch) =>
  Promise.all([dispatch(leave()), dispatch(finishSignOuts())]);

export const followOtherTab =
  ({ signInState, signOut, code }) =>
  (dispatch, _getState, { http }) => {
    if (!signInState) return dispatch(leaveHere(code));
    http.join(signInState.agent.id);
    dispatch(signInGranted({ deviceKey: null, signOut }));
    return dispatch(enter(signInState));
  };

/** Asks the server who we are. Tells whether the sign-in still stands, as it does when offline. */
export const checkSignIn =
  () =>
  async (dispatch, getState, { http }) => {
    const me = await http.request({ url: '/me' }).catch(() => null);
    if (me) dispatch(profileReceived(me));
    return selectMe(getState()) !== null;
  };
