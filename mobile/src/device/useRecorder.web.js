import { useEffect, useRef } from 'react';

// Each of these the server can repack without decoding it.
const KINDS = ['audio/ogg; codecs=opus', 'audio/webm; codecs=opus', 'audio/mp4'];
// WhatsApp takes a voice note only in mono.
const MONO = { audio: { channelCount: 1 } };

const turnOff = (stream) => stream?.getTracks().forEach((track) => track.stop());

/** `start()` rejects with a `code` that explains. `stop()` resolves to a file for the send queue. */
export function useRecorder() {
  const session = useRef({});
  useEffect(() => {
    const mine = session.current;
    mine.isGone = false;
    return () => {
      mine.isGone = true;
      turnOff(mine.stream);
    };
  }, []);

  return {
    async start() {
      const mine = session.current;
      // A browser offers no microphone to a page on plain HTTP.
      if (!navigator.mediaDevices || !globalThis.MediaRecorder)
        throw { code: 'microphone_insecure' };
      mine.stream = await navigator.mediaDevices.getUserMedia(MONO).catch(({ name }) => {
        throw { code: name === 'NotAllowedError' ? 'microphone_blocked' : 'microphone_missing' };
      });
      if (mine.isGone) return turnOff(mine.stream);
      const mimeType = KINDS.find((kind) => MediaRecorder.isTypeSupported(kind));
      const recorder = new MediaRecorder(mine.stream, { mimeType, audioBitsPerSecond: 32_000 });
      mine.recorded = new Promise((resolve) => (recorder.ondataavailable = resolve));
      mine.recorder = recorder;
      recorder.start();
    },

    async stop() {
      const { recorder, recorded, stream } = session.current;
      recorder.stop();
      const { data } = await recorded;
      turnOff(stream);
      return { uri: URL.createObjectURL(data), mimeType: data.type.split(';')[0], size: data.size };
    },
  };
}
