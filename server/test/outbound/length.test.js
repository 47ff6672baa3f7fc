import { expect, test } from 'vitest';
import { openShop } from '../support/index.js';
import { answered } from '../support/messages.js';

const emoji = (count) => '😀'.repeat(count);

test.each(['telegram', 'tiktok', 'whatsapp'])('2,001 emoji go out on %s', async (kind) => {
  const { mai, chat } = await openShop();
  const lina = await chat(kind);

  expect((await answered(mai, lina, emoji(2001))).state).toBe('sent');
  expect(lina.replies()).toEqual([emoji(2001)]);
});

test('a refusal gives the true length, and says when emoji count as two', async () => {
  const { mai, chat } = await openShop();
  const [lina, niran] = [await chat('telegram'), await chat('messenger')];
  const refusal = async ({ id }, text) => (await mai.reply(id, text)).body.message;

  expect(await refusal(lina, emoji(1) + 'x'.repeat(4000))).toBe(
    'This channel takes up to 4000 characters in a message; this one has 4001',
  );
  expect(await refusal(lina, emoji(2049))).toBe(
    'This channel takes up to 4096 characters, with an emoji counted as two; this message has 4098',
  );
  expect(await refusal(niran, emoji(1000))).toMatch(/up to 1999 .* this message has 2000$/);
});
