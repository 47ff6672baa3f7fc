import { act, screen, waitFor } from '@testing-library/react-native';
import { getPendingResultAsync } from 'expo-image-picker';
import { openScreen } from '../src/navigation/wantedScreen';
import { selectOnScreenConversationId } from '../src/redux/presence';
import { selectStaged } from '../src/redux/stagedFiles';
import { recoverPhotos } from '../src/screens/message/compose/recoverPhotos';
import { newDevice, openApp } from './support/phone';
import { openRemoteShop } from './support/remoteShop';
import { setAppState } from './support/tray';

jest.mock('expo-image-picker', () => ({ getPendingResultAsync: jest.fn(async () => null) }));
const mockPickerFolder = [];
jest.mock('expo-file-system', () => ({
  Paths: {},
  File: class {
    size = 70;
  },
  Directory: class {
    exists = true;
    list = () => mockPickerFolder;
  },
}));
jest.mock('expo-image-manipulator', () => {
  const size = { width: 64, height: 48 };
  const manipulate = (uri) => ({
    renderAsync: async () => ({ ...size, saveAsync: async () => ({ ...size, uri }) }),
  });
  return { SaveFormat: {}, ImageManipulator: { manipulate } };
});

const uri = 'file:///cache/ImagePicker/tea.jpg';

/** Leaves a chat for the camera, and is ended there. `reopen()` starts the app anew. */
async function endedInChat() {
  const shop = await openRemoteShop();
  const { id } = await shop.chat('telegram');
  const device = newDevice(shop);
  const before = await openApp(shop, 'mai', device);
  const stop = recoverPhotos(before);
  act(() => openScreen('Conversation', { conversationId: id }));
  await waitFor(() => expect(selectOnScreenConversationId(before.store.getState())).toBe(id));
  act(() => setAppState('background'));
  await before.save();
  [stop, screen.unmount, before.stop].forEach((end) => end());

  async function reopen() {
    const after = await openApp(shop, undefined, device);
    global.afterThisTest(recoverPhotos(after));
    return after.store;
  }
  return { id, reopen };
}

test('a photo that Expo kept while Android ended the app comes back in its chat', async () => {
  const { id, reopen } = await endedInChat();
  setAppState('active');
  const photo = { uri, fileName: 'tea.jpg', mimeType: 'image/jpeg' };
  getPendingResultAsync.mockResolvedValueOnce({ canceled: false, assets: [photo] });
  const { getState } = await reopen();

  await waitFor(() => expect(selectOnScreenConversationId(getState())).toBe(id));
  await waitFor(() => expect(selectStaged(getState(), id)).toMatchObject([{ name: 'tea.jpg' }]));
});

test('so does one that only the camera wrote, though a catch-up started the app first', async () => {
  const earlier = Date.now();
  const { id, reopen } = await endedInChat();
  const { getState } = await reopen();
  mockPickerFolder.push(
    { uri: 'file:///cache/ImagePicker/sent.jpg', size: 70, lastModified: earlier },
    { uri: 'file:///cache/ImagePicker/not-taken.jpg', size: 0, lastModified: Date.now() + 1 },
    { uri, size: 70, lastModified: Date.now() + 1 },
  );
  act(() => setAppState('active'));

  await waitFor(() => expect(selectOnScreenConversationId(getState())).toBe(id));
  await waitFor(() => expect(selectStaged(getState(), id)).toMatchObject([{ uri }]));
});
