import i18next from 'i18next';
import { AppState } from 'react-native';
import { selectIsConnected } from '../redux/connection';
import { reportDevice } from '../redux/endpoints/notifications';
import { selectPushDevice } from '../redux/pushDevice';
import { selectMe } from '../redux/session';
import { background } from './background';
import { oneAtATime } from './oneAtATime';

/** Tells the server what alerts depend on: the language in use, and whether this phone listens. */
export function createDeviceReport({ dispatch, getState }, gateway) {
  let told = null;

  async function facts() {
    const { staysConnected } = selectPushDevice(getState());
    const isListening = Boolean(staysConnected) && (await gateway.permission()) === 'granted';
    return {
      ...(selectMe(getState())?.hasTelegramAlerts && { language: i18next.language }),
      ...(background.canStayConnected && { staysConnected: isListening }),
    };
  }

  const send = oneAtATime(async () => {
    if (!selectMe(getState()) || !selectIsConnected(getState())) return;
    // A forgotten tab must not overrule the device that the agent is using.
    if (AppState.currentState !== 'active') return;
    const news = await facts();
    const text = JSON.stringify(news);
    if (text !== told && text !== '{}' && (await dispatch(reportDevice(news)))) told = text;
  });

  return { send, reset: () => (told = null) };
}
