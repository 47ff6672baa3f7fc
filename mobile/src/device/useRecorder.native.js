import {
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
} from 'expo-audio';
import { useEffect } from 'react';
import { sizeOfFile } from './mediaFiles';

// While recording is allowed, an iPhone plays through its earpiece.
const allowRecording = (allowsRecording) =>
  setAudioModeAsync({ allowsRecording, playsInSilentMode: true });

/** `start()` rejects with a `code` that explains. `stop()` resolves to a file for the send queue. */
export function useRecorder() {
  // AAC in M4A on both phones. The lower preset gives AMR on Android.
  const recorder = useAudioRecorder({
    ...RecordingPresets.HIGH_QUALITY,
    numberOfChannels: 1,
    bitRate: 48_000,
  });
  useEffect(() => () => void allowRecording(false), []);

  return {
    async start() {
      const { granted } = await requestRecordingPermissionsAsync();
      if (!granted) throw { code: 'microphone_denied' };
      await allowRecording(true);
      await recorder.prepareToRecordAsync();
      recorder.record();
    },

    async stop() {
      await recorder.stop();
      return { uri: recorder.uri, mimeType: 'audio/mp4', size: await sizeOfFile(recorder.uri) };
    },
  };
}
