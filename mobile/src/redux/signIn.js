import { deviceName } from '../device/deviceName';
import { tellOtherTabs } from '../device/signInNews';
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
  if (signInState.agent.id !== getState().session.lastAgentId) dispatch(unsentCleared());
  if (signInState.agent.id !== selectMe(getState())?.id) dispatch(cacheWiped());
  dispatch(signedIn(signInState));
};

/** Goes on from a server's answer that says how the agent now stands, in every tab. */
export const proceed =
  ({ agent, organization, nextStep }) =>
  (dispatch, getState) => {
    const signInState = { agent, organization, nextStep };
    dispatch(enter(signInState));
    tellOtherTabs({ signInState, signOut: getState().session.signOut });
  };

/** The address for Sign-in's Server field, or null where the server cannot be chosen. */
export const serverChoice =
  () =>
  (_dispatch, _getState, { device }) =>
    device.chooseServer ? (device.serverUrl() ?? '') : null;

/** Another `server` is adopted only once it has let the agent in, so a typing slip wipes nothing. */
export const signIn =
  ({ server, ...form }) =>
  async (dispatch, getState, { device, http }) => {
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
      dispatch(unsentCleared());
    }
    const signOut = { server: url, key: granted.signOutKey };
    dispatch(signInGranted({ deviceKey: granted.deviceKey, signOut }));
    dispatch(proceed(granted));
  };

/** Returns to Sign-in. Only an expired sign-in keeps the drafts and the send queue. */
const leaveHere =
  (code) =>
  async (dispatch, _getState, { device, http }) => {
    const forgetting = http.forgetTokens();
    dispatch(signInEnded(code));
    dispatch(cacheWiped());
    if (code !== 'sign_in_required') dispatch(unsentCleared());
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
