import { buffer } from 'node:stream/consumers';
import { LARGEST_VOICE_NOTE } from '../../rules/messages.js';
import { capped } from './mediaFolder.js';

export class NotAVoiceNote extends Error {}

async function repack(bytes) {
  const bunny = await import('mediabunny');
  const input = new bunny.Input({
    source: new bunny.BufferSource(bytes),
    formats: [bunny.WEBM, bunny.MATROSKA, bunny.OGG, bunny.MP4],
  });
  const track = await input.getPrimaryAudioTrack();
  const { format, ...kind } = {
    opus: { format: new bunny.OggOutputFormat(), mimeType: 'audio/ogg', ending: 'ogg' },
    aac: {
      format: new bunny.Mp4OutputFormat({ fastStart: 'in-memory' }),
      mimeType: 'audio/mp4',
      ending: 'm4a',
    },
  }[track.codec];

  const output = new bunny.Output({ format, target: new bunny.BufferTarget() });
  const source = new bunny.EncodedAudioPacketSource(track.codec);
  output.addAudioTrack(source);
  await output.start();
  const decoderConfig = await track.getDecoderConfig();
  let start;
  for await (const packet of new bunny.EncodedPacketSink(track).packets()) {
    start ??= packet.timestamp;
    await source.add(packet.clone({ timestamp: packet.timestamp - start }), { decoderConfig });
  }
  if (start === undefined) throw new Error('it holds no sound');
  await output.finalize();
  return { ...kind, bytes: Buffer.from(output.target.buffer) };
}

/**
 * A recording as `{bytes, mimeType, ending}` in a container that every platform takes: Opus in Ogg,
 * where Chrome gives WebM, and AAC in a whole M4A, where Safari gives fragments. No sound is decoded.
 */
export async function asVoiceNote(stream) {
  const bytes = await buffer(capped(stream, LARGEST_VOICE_NOTE));
  return repack(bytes).catch((cause) => {
    throw new NotAVoiceNote('the recording cannot be read', { cause });
  });
}
