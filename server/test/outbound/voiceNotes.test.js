import * as bunny from 'mediabunny';
import { expect, test } from 'vitest';
import { openShop } from '../support/index.js';
import { answered, pdf, upload } from '../support/messages.js';

const RECORDERS = {
  // Each `frame` is silence.
  Chrome: {
    format: () => new bunny.WebMOutputFormat(),
    codec: 'opus',
    config: {
      codec: 'opus',
      description: Buffer.from('4f707573486561640101000080bb0000000000', 'hex'),
    },
    frame: 'f8fffe',
    stored: { mimeType: 'audio/ogg', name: 'voice.ogg' },
  },
  Safari: {
    format: () => new bunny.Mp4OutputFormat({ fastStart: 'fragmented' }),
    codec: 'aac',
    config: { codec: 'mp4a.40.2', description: Buffer.from('1188', 'hex') },
    frame: '01402280a37ff885',
    stored: { mimeType: 'audio/mp4', name: 'voice.m4a' },
  },
};

async function recording({ format, codec, config, frame }) {
  const output = new bunny.Output({ format: format(), target: new bunny.BufferTarget() });
  const source = new bunny.EncodedAudioPacketSource(codec);
  const decoderConfig = { ...config, numberOfChannels: 1, sampleRate: 48_000 };
  output.addAudioTrack(source);
  await output.start();
  for (let n = 0; n < 50; n += 1)
    await source.add(new bunny.EncodedPacket(Buffer.from(frame, 'hex'), 'key', n / 50, 1 / 50), {
      decoderConfig,
    });
  await output.finalize();
  return { bytes: output.target.buffer, mimeType: output.format.mimeType, as: 'voice' };
}

test.each(Object.entries(RECORDERS))(
  "%s's recording goes as a voice note where one is taken",
  async (_name, recorder) => {
    const shop = await openShop();
    const { body: note } = await upload(shop, await recording(recorder));
    expect(note).toMatchObject({ type: 'voice', ...recorder.stored });

    const whatsapp = recorder.codec === 'opus' ? 'voice' : 'audio';
    const types = { telegram: 'voice', whatsapp, messenger: 'audio' };
    for (const [channel, type] of Object.entries(types)) {
      const chat = await shop.chat(channel);
      const sent = await answered(shop.mai, chat, 'Listen', { mediaId: note.id });
      expect(sent).toMatchObject({ state: 'sent' });
      expect(chat.received()).toMatchObject([{ file: { type } }, { text: 'Listen' }]);
    }

    const { id } = await shop.chat('tiktok');
    expect((await shop.mai.reply(id, '', { mediaId: note.id })).body.code).toBe('photos_only');
    expect((await upload(shop, { ...pdf, as: 'voice' })).body.code).toBe('recording_unreadable');
  },
);
