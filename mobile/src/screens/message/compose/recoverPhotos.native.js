import AsyncStorage from '@react-native-async-storage/async-storage';
import { nanoid } from '@reduxjs/toolkit';
import { reloadAppAsync } from 'expo';
import { getPendingResultAsync } from 'expo-image-picker';
import { t } from 'i18next';
import { AppState, Platform } from 'react-native';
import { keepPhotosTakenSince, photosTakenSince } from '../../../device/mediaFiles.native';
import { isPickerStuck, isPicking } from '../../../device/pickerCalls';
import { readPicked } from '../../../device/picking';
import { errorMessage } from '../../../i18n';
import { openScreen } from '../../../navigation/wantedScreen';
import { selectOnScreenConversationId } from '../../../redux/presence';
import { selectMe } from '../../../redux/session';
import { filesStaged, selectStaged } from '../../../redux/stagedFiles';
import { toastShown } from '../../../redux/toast';

const LEFT_FROM = 'leftFrom';

/**
 * Android may end the app while the camera or the photo picker is in front. What was picked then
 * goes to the tray of the chat that the app was left from. Returns how to stop.
 */
export function recoverPhotos({ store: { dispatch, getState }, ready, save }) {
  if (Platform.OS !== 'android') return () => {};

  let hasLeft = false;

  function notePlace() {
    hasLeft = true;
    const agentId = selectMe(getState())?.id;
    const conversationId = selectOnScreenConversationId(getState());
    const staged = isPicking() ? selectStaged(getState(), conversationId) : [];
    const place = { agentId, conversationId, staged, leftAt: Date.now() };
    return AsyncStorage.setItem(LEFT_FROM, JSON.stringify(place));
  }

  /** Only a reload frees the picker, and the app then starts as after any other end. */
  async function reload({ leftAt }) {
    // A reload reports leaving the app, which must not replace the noted place.
    appState.remove();
    keepPhotosTakenSince(leftAt);
    await save();
    await reloadAppAsync('The photo picker outlived its activity');
  }

  async function recover() {
    const wasEnded = !hasLeft;
    const place = JSON.parse(await AsyncStorage.getItem(LEFT_FROM));
    if (!place) return;
    if (isPickerStuck()) return reload(place);
    await AsyncStorage.removeItem(LEFT_FROM);
    const { agentId, conversationId, leftAt } = place;
    // Expo keeps a result only if the activity was told of its end, and a killed process is not.
    const assets =
      (await getPendingResultAsync())?.assets ?? (wasEnded ? photosTakenSince(leftAt) : []);
    const earlier = wasEnded ? place.staged : [];
    await ready;
    const isMine = conversationId && agentId === selectMe(getState())?.id;
    if (!isMine || assets.length + earlier.length === 0) return;

    openScreen('Conversation', { conversationId });
    const { files, problem } = await readPicked(assets, { arePhotos: true });
    const added = files.map((file) => ({ url: file.uri, ...file, key: nanoid() }));
    dispatch(
      filesStaged({
        conversationId,
        files: [...earlier, ...selectStaged(getState(), conversationId), ...added],
      }),
    );
    if (problem) dispatch(toastShown(errorMessage(t, problem)));
  }

  const follow = (state) =>
    ({ background: notePlace, active: recover })
      [state]?.()
      .catch((error) => console.warn('A picked photo could not be recovered', error));
  const appState = AppState.addEventListener('change', follow);
  // A catch-up can start the app while the camera is still in front.
  if (AppState.currentState === 'active') follow('active');
  return () => appState.remove();
}
