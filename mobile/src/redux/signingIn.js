import { cacheWiped, signedIn, signInEnded, writingWiped } from './session';

export const signIn =
  (form) =>
  async (dispatch, getState, { http }) => {
    const granted = await http.signIn(form);
    if (granted.agent.id !== getState().session.lastAgentId) dispatch(writingWiped());
    dispatch(cacheWiped());
    dispatch(signedIn({ agent: granted.agent, organization: granted.organization }));
  };

/** Returns to Sign-in. Only an expired sign-in keeps the drafts and the send queue. */
export const leave =
  (code) =>
  async (dispatch, _getState, { http }) => {
    dispatch(signInEnded(code));
    dispatch(cacheWiped());
    if (code !== 'sign_in_required') dispatch(writingWiped());
    await http.forgetTokens();
  };

export const signOut =
  () =>
  async (dispatch, _getState, { http }) => {
    // The device is cleared whether or not the server could be told.
    await Promise.allSettled([http.request({ method: 'POST', url: '/auth/logout' })]);
    await dispatch(leave());
  };
