import AsyncStorage from '@react-native-async-storage/async-storage';
import { nanoid } from '@reduxjs/toolkit';
import { getPendingResultAsync } from 'expo-image-picker';
import { t } from 'i18next';
import { AppState, Platform } from 'react-native';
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
export function recoverPhotos({ store: { dispatch, getState }, ready }) {
  if (Platform.OS !== 'android') return () => {};

  function notePlace() {
    const agentId = selectMe(getState())?.id;
    const conversationId = selectOnScreenConversationId(getState());
    return AsyncStorage.setItem(LEFT_FROM, JSON.stringify({ agentId, conversationId }));
  }

  async function recover() {
    const { assets } = (await getPendingResultAsync()) ?? {};
    if (!assets) return;
    const { agentId, conversationId } = JSON.parse(await AsyncStorage.getItem(LEFT_FROM)) ?? {};
    await ready;
    if (!conversationId || agentId !== selectMe(getState())?.id) return;

    openScreen('Conversation', { conversationId });
    const { files, problem } = await readPicked(assets, { arePhotos: true });
    const added = files.map((file) => ({ url: file.uri, ...file, key: nanoid() }));
    dispatch(
      filesStaged({
        conversationId,
        files: [...selectStaged(getState(), conversationId), ...added],
      }),
    );
    if (problem) dispatch(toastShown(errorMessage(t, problem)));
  }

  const follow = (state) =>
    ({ background: notePlace, active: recover })
      [state]?.()
      .catch((error) => console.warn('A picked photo could not be recovered', error));
  const appState = AppState.addEventListener('change', follow);
  follow('active');
  return () => appState.remove();
}
