import { CommonActions, getActionFromState, getStateFromPath } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { Linking } from 'react-native';
import { useDispatch } from 'react-redux';
import { watched } from '../device/watched';
import { checkSignIn } from '../redux/signIn';

// Outside React, because a tapped notification can arrive before any screen exists.
const wanted = watched(null);

/** Opens a screen over the Inbox: now, or once the agent has signed in. */
export const openScreen = (name, params) =>
  wanted.set(CommonActions.navigate(name, params, { pop: true }));

function openAddress(url, config) {
  const path = url?.replace(/^teaminbox:\/\/\/?|^https?:\/\/[^/]+\//, '').replace(/#.*/, '');
  // The address bar is given this path again, and would read one without its slash as relative.
  const state = path && getStateFromPath(`/${path}`, config);
  if (state && state.routes.at(-1).name !== 'SignIn') wanted.set(getActionFromState(state, config));
}

/** To be called as the bundle loads: iOS hands a link to an app that runs with no screen yet. */
export const followLinks = (config) =>
  Linking.addEventListener('url', ({ url }) => openAddress(url, config));

/**
 * Opens what an address or a notification asked for. The wish is kept until the server has
 * confirmed the sign-in, so one that turns out to have expired does not swallow it.
 */
export function useWantedScreen(navigation, config, isInside) {
  const dispatch = useDispatch();
  const action = useSyncExternalStore(wanted.subscribe, wanted.get);

  useEffect(() => {
    Linking.getInitialURL().then((url) => openAddress(url, config));
  }, [config]);

  useEffect(() => {
    if (!action || !isInside) return;
    navigation.dispatch(action);
    dispatch(checkSignIn()).then((stands) => stands && wanted.get() === action && wanted.set(null));
  }, [action, isInside, navigation, dispatch]);
}
