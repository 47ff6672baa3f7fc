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
jest.mock('../src/device/mediaFiles', () => ({ sizeOfFile: async () => 70 }));
jest.mock('expo-image-manipulator', () => {
  const size = { width: 64, height: 48 };
  const manipulate = (uri) => ({
    renderAsync: async () => ({ ...size, saveAsync: async () => ({ ...size, uri }) }),
  });
  return { SaveFormat: {}, ImageManipulator: { manipulate } };
});

test('a photo taken while Android ended the app comes back in the chat that asked for it', async () => {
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

  setAppState('active');
  const photo = { uri: 'file:///cache/tea.jpg', fileName: 'tea.jpg', mimeType: 'image/jpeg' };
  getPendingResultAsync.mockResolvedValueOnce({ canceled: false, assets: [photo] });
  const after = await openApp(shop, undefined, device);
  global.afterThisTest(recoverPhotos(after));

  await waitFor(() => expect(selectOnScreenConversationId(after.store.getState())).toBe(id));
  await waitFor(() =>
    expect(selectStaged(after.store.getState(), id)).toMatchObject([{ name: 'tea.jpg' }]),
  );
});
