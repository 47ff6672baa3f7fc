import { BackHandler } from 'react-native';

/** Gives Android's Back to `handle`, unless a later one takes it. Returns the undo. */
export function takeBackButton(handle) {
  const listener = BackHandler.addEventListener('hardwareBackPress', () => {
    handle();
    return true;
  });
  return () => listener.remove();
}
