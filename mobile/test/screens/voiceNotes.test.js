import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { requestRecordingPermissionsAsync, useAudioRecorder } from 'expo-audio';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { openApp } from '../support/phone';
import { press } from '../support/press';
import { openRemoteShop } from '../support/remoteShop';

async function openChat() {
  const shop = await openRemoteShop();
  const lina = await shop.chat('telegram', { name: 'Lina' });
  await openApp(shop, 'mai');
  fireEvent.press(await screen.findByLabelText(/^Lina,/));
  await screen.findByLabelText('Message');
  return { shop, lina };
}

test('a refused microphone is explained, and a mono recording waits to be heard or discarded', async () => {
  const file = new File(Paths.cache, 'recording.m4a');
  file.create({ intermediates: true });
  file.write('sound');
  const recorder = {
    uri: file.uri,
    prepareToRecordAsync: jest.fn(),
    record: jest.fn(),
    stop: jest.fn(),
  };
  useAudioRecorder.mockReturnValue(recorder);
  await openChat();

  requestRecordingPermissionsAsync.mockResolvedValue({ granted: false });
  await press('Record a voice note');
  await screen.findByText(/^Allow the microphone/);

  requestRecordingPermissionsAsync.mockResolvedValue({ granted: true });
  await press('Record a voice note');
  await screen.findByText('Recording');
  expect(useAudioRecorder).toHaveBeenCalledWith(expect.objectContaining({ numberOfChannels: 1 }));
  await press('Stop recording');
  await screen.findByLabelText('Play: Voice message');
  await press('Discard voice note');
  await waitFor(() => expect(screen.queryByLabelText('Play: Voice message')).toBeNull());
});

test('an iPhone that cannot play Ogg says so, and offers the file', async () => {
  const isIphone = Platform.OS === 'ios';
  if (isIphone) jest.spyOn(Platform, 'Version', 'get').mockReturnValue('18.3.1');
  const { shop, lina } = await openChat();

  await shop.run(
    (there, id) =>
      there.chats[id].write({
        file: { type: 'voice', mimeType: 'audio/ogg', bytes: Buffer.from('sound') },
      }),
    lina.id,
  );

  const name = isIphone ? /^Needs iOS 18.4/ : 'Play: Voice message';
  expect(await screen.findByRole('button', { name })).toBeTruthy();
});
