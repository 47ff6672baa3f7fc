import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createAudioPlayer } from 'expo-audio';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { useVideoPlayer } from 'expo-video';
import { Linking, Platform } from 'react-native';
import { samples } from '../../../simulator/samples.js';
import { clearCachedMedia } from '../../src/device/mediaFiles';
import { openApp } from '../support/phone';
import { press } from '../support/press';
import { openRemoteShop } from '../support/remoteShop';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const ONE_PIXEL =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

async function openChatOn(channel) {
  const shop = await openRemoteShop();
  const lina = await shop.chat(channel, { name: 'Lina' }, 'See example.com');
  await openApp(shop, 'mai');
  fireEvent.press(await screen.findByLabelText(/^Lina,/));
  await screen.findByLabelText('Message');

  const writeFile = (file) =>
    shop.run(
      (there, id, fields, data) =>
        there.chats[id].write({ file: { ...fields, bytes: Buffer.from(data, 'base64') } }),
      lina.id,
      file,
      ONE_PIXEL,
    );
  const run = (fn) => shop.run(fn, lina.id);
  return { ...lina, writeFile, run };
}

test('every kind without a file shows, and a place opens in the phone’s maps', async () => {
  const lina = await openChatOn('whatsapp');
  const expected = {
    location: 'Bến Thành Market',
    contact: 'Chị Hoa',
    cart: '2 × $12.50',
    tap: 'Track my order',
    referral: 'Came from an ad',
    unknown: /cannot be shown here/,
  };
  for (const [kind, words] of Object.entries(expected)) {
    await lina.write(samples[kind]());
    await screen.findByText(words);
  }

  Linking.openURL.mockResolvedValue(true);
  await press(/Open in maps/, 'link');
  expect(Linking.openURL).toHaveBeenLastCalledWith(
    expect.stringMatching(
      Platform.OS === 'ios' ? /^maps:.*10.7725,106.698/ : /^geo:10.7725,106.698/,
    ),
  );

  await lina.run((shop) => shop.passTime(20_000));
  await lina.run((shop, id) => shop.chats[id].answerOutside('Noted'));
  await screen.findByText(/^Sent outside the app/);
  await lina.run((shop, id) => shop.chats[id].react(shop.chats[id].latest(), '❤️'));
  await screen.findByLabelText('Reactions: ❤️');
  await lina.run((shop, id) => shop.chats[id].remove(shop.chats[id].chat.messages[0]));
  await screen.findByText('This message was deleted');
});

test('photos, stickers, videos and recordings show and play', async () => {
  const lina = await openChatOn('telegram');
  await lina.writeFile({ type: 'sticker', mimeType: 'image/png' });
  await screen.findByLabelText('Sticker');

  await lina.writeFile({ type: 'photo', mimeType: 'image/png' });
  await press('Open photo');
  await screen.findByLabelText('Photo at full size');
  fireEvent.press(screen.getByLabelText('Close'));

  const video = { status: 'readyToPlay', play: jest.fn(), addListener: () => ({ remove() {} }) };
  useVideoPlayer.mockReturnValue(video);
  await lina.writeFile({ type: 'video', mimeType: 'video/mp4' });
  await press(/Play video/);
  await waitFor(() => expect(video.play).toHaveBeenCalled());
  fireEvent.press(screen.getByLabelText('Close'));

  const voice = { play: jest.fn(), pause: jest.fn(), release: jest.fn(), addListener: jest.fn() };
  createAudioPlayer.mockReturnValue(voice);
  const report = (status) => act(() => voice.addListener.mock.calls[0][1](status));
  await lina.writeFile({ type: 'voice', mimeType: 'audio/ogg' });
  await press('Play: Voice message');
  await waitFor(() => expect(voice.addListener).toHaveBeenCalled());
  report({ isLoaded: true, playing: true, currentTime: 5, duration: 65 });
  expect(voice.play).toHaveBeenCalledTimes(1);
  await screen.findByText('0:05 / 1:05');
  report({ error: 'Unsupported format' });
  await screen.findByText('Cannot be played here');
});

test('a file opens from the app’s own folder whatever its name, until the cache is cleared', async () => {
  const lina = await openChatOn('telegram');
  startActivityAsync.mockRejectedValue(new Error('No app for this type'));
  await lina.writeFile({ type: 'file', mimeType: 'application/pdf', name: '../../Slip #1.pdf' });

  await press(/Open file/);
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  expect(startActivityAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  const [[uri]] = shareAsync.mock.calls;
  expect(uri).toMatch(/\/attachments\/[^/]+\/[^/]+1\.pdf$/);
  expect(new File(uri).exists).toBe(true);

  await clearCachedMedia();
  expect(new Directory(Paths.cache, 'attachments').exists).toBe(false);
});

test('a HEIC photo is scaled and saved as JPEG, and a refused camera says what to do', async () => {
  await openChatOn('tiktok');
  const saved = new File(Paths.cache, 'scaled.jpg');
  saved.create({ intermediates: true });
  saved.write('pixels');
  const saveAsync = jest.fn(async () => ({ uri: saved.uri, width: 2304, height: 1728 }));
  const context = { renderAsync: async () => ({ width: 4032, height: 3024, saveAsync }) };
  context.resize = jest.fn(() => context);
  ImageManipulator.manipulate.mockReturnValue(context);
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: 'file:///IMG_1.HEIC', fileName: 'IMG_1.HEIC', mimeType: 'image/heic' }],
  });

  await press('Attach');
  await press('Take a photo');
  await screen.findByText(/^Allow the camera/);
  await press('Choose a photo');

  await screen.findByLabelText('IMG_1.jpg');
  expect(context.resize).toHaveBeenCalledWith({ width: 2304 });
  expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

test('a quoted file and a template reach the customer', async () => {
  const lina = await openChatOn('whatsapp');
  getDocumentAsync.mockResolvedValue({
    assets: [{ uri: 'data:;base64,bWVudQ==', name: 'Menu.txt', mimeType: 'text/plain', size: 4 }],
  });

  fireEvent(await screen.findByText('example.com'), 'longPress');
  await press('Quote in reply');
  await press('Attach');
  await press(/Choose a file/);
  await screen.findByLabelText('Remove Menu.txt');
  fireEvent.changeText(screen.getByLabelText('Message'), 'Our menu');
  await press('Send');
  await screen.findByText('Sent');
  await screen.findByRole('button', { name: /Replying to Lina/ });

  await press('Attach');
  await press('Send a template');
  await press(/Follow up/);
  fireEvent.changeText(await screen.findByLabelText('Customer name'), 'Lina');
  await press('Send template');

  await waitFor(async () =>
    expect(await lina.replies()).toEqual(['Our menu', expect.stringMatching(/^Hi Lina, we/)]),
  );
});
