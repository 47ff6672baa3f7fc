// The answer to a change of password or two-step can be lost after the server has made the change,
// and the app can close before it is shown. These ask the server how the account stands.
import {
  nextStepChanged,
  recoveryCodesOwed,
  recoveryCodesSettled,
  selectAreCodesOwed,
} from './session';
import { proceed } from './signIn';

const STEP_REFUSALS = { password_change_required: 'password', two_step_setup_required: 'twoStep' };

/** Moves on to the step that the server now wants, or into the app. Gives that step, or null. */
export const followNextStep =
  () =>
  async (dispatch, _getState, { http }) => {
    try {
      const { organization, ...agent } = await http.request({ url: '/me' });
      await dispatch(proceed({ agent, organization, nextStep: null }));
      return null;
    } catch (problem) {
      const step = STEP_REFUSALS[problem.code];
      if (!step) throw problem;
      dispatch(nextStepChanged(step));
      return step;
    }
  };

/** The `clientId` of the last change of password that the server took from this sign-in. */
export const lastPasswordChange =
  () =>
  async (_dispatch, _getState, { http }) =>
    (await http.request({ url: '/me/password' })).clientId;

/** Whether two-step is on. If it is not, no recovery codes are owed. */
export const checkTwoStep =
  () =>
  async (dispatch, _getState, { http }) => {
    const { isOn } = await http.request({ url: '/me/two-step' });
    if (!isOn) dispatch(recoveryCodesSettled());
    return isOn;
  };

/** Makes a call that issues recovery codes. They are owed until the agent says that they are saved. */
export const askForRecoveryCodes =
  (url, data) =>
  async (dispatch, getState, { http }) => {
    const wereOwed = selectAreCodesOwed(getState());
    dispatch(recoveryCodesOwed());
    try {
      return await http.request({ method: 'POST', url, data });
    } catch (problem) {
      // A wrong code or password issues none.
      if (problem.status === 400 && !wereOwed) dispatch(recoveryCodesSettled());
      throw problem;
    }
  };
