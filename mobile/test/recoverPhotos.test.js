import { act, screen, waitFor } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { getPendingResultAsync, launchCameraAsync } from 'expo-image-picker';
import { takePhoto } from '../src/device/picking';
import { openScreen } from '../src/navigation/wantedScreen';
import { selectOnScreenConversationId } from '../src/redux/presence';
import { filesStaged, selectStaged } from '../src/redux/stagedFiles';
import { recoverPhotos } from '../src/screens/message/compose/recoverPhotos';
import { newDevice } from './support/device';
import { openApp } from './support/phone';
import { openRemoteShop } from './support/remoteShop';
import { setAppState } from './support/tray';

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(async () => null),
  requestCameraPermissionsAsync: async () => ({ granted: true }),
  launchCameraAsync: jest.fn(),
}));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));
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

beforeEach(() => mockPickerFolder.splice(0));

/** The app with a chat open. `end()` is Android ending it, and `reopen()` starts it anew. */
async function inChat() {
  const shop = await openRemoteShop();
  const { id } = await shop.chat('telegram');
  const device = newDevice(shop);
  const before = await openApp(shop, 'mai', device);
  const stop = recoverPhotos(before);
  act(() => openScreen('Conversation', { conversationId: id }));
  await waitFor(() => expect(selectOnScreenConversationId(before.store.getState())).toBe(id));
  const end = () => [stop, screen.unmount, before.stop].forEach((part) => part());

  async function reopen() {
    const after = await openApp(shop, undefined, device);
    global.afterThisTest(recoverPhotos(after));
    return after.store;
  }
  return { id, before, end, reopen };
}

async function endedInChat() {
  const chat = await inChat();
  act(() => setAppState('background'));
  await chat.before.save();
  chat.end();
  return chat;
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

test('when only the activity is destroyed, a reload frees the picker and keeps the tray', async () => {
  const { id, before, end, reopen } = await inChat();
  const first = {
    key: 'first',
    uri: 'file:///cache/ImageManipulator/first.jpg',
    name: 'first.jpg',
  };
  act(() => void before.store.dispatch(filesStaged({ conversationId: id, files: [first] })));
  let endCall;
  launchCameraAsync.mockReturnValueOnce(new Promise((resolve) => (endCall = resolve)));
  const taking = takePhoto();
  await waitFor(() => expect(launchCameraAsync).toHaveBeenCalled());
  act(() => setAppState('background'));
  screen.unmount();
  const photo = { uri, name: 'tea.jpg', size: 70, lastModified: Date.now() + 1 };
  photo.rename = (name) => Object.assign(photo, { name, uri: uri.replace('tea.jpg', name) });
  mockPickerFolder.push(photo);
  setAppState('active');

  await waitFor(() => expect(reloadAppAsync).toHaveBeenCalledTimes(1));
  // What Expo and React Native do in a reload.
  setAppState('background');
  if (photo.uri === uri) mockPickerFolder.pop();
  endCall({ canceled: true });
  await taking;
  end();
  setAppState('active');
  const { getState } = await reopen();

  await waitFor(() => expect(selectOnScreenConversationId(getState())).toBe(id));
  await waitFor(() =>
    expect(selectStaged(getState(), id)).toMatchObject([first, { uri: photo.uri }]),
  );
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
