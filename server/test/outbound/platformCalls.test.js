import { expect, test } from 'vitest';
import { channelKinds } from '../../../rules/channels.js';
import { Answer } from '../../../simulator/faults.js';
import { openRecorder } from '../support/accounts.js';
import { readBody } from '../../channels/messenger/readBody.js';
import { openShop } from '../support/index.js';
import { answered, pdf, upload } from '../support/messages.js';

test.each(channelKinds)("a gateway's JSON on %s is neither sent nor refused", async (kind) => {
  const { mai, chat } = await openShop();
  const lina = await chat(kind);

  for (const body of [{}, { message: 'Bad gateway' }, { error: 'upstream timed out' }]) {
    lina.next('send', { before: () => Promise.reject(new Answer(502, body)) });
    expect(await answered(mai, lina, 'Your total is 301')).toMatchObject({
      state: 'failed',
      failureReason: 'May not have been delivered',
    });
  }
});

test("Telegram's button for sharing a number has the agent's words", async () => {
  const { mai, chat, server, organization, accounts } = await openShop();
  const niran = await chat('telegram');
  const platform = await openRecorder(() => ({ ok: true, result: { message_id: 99 } }));
  await server.context.store.transaction(organization.id, async ({ channelAccounts }) => {
    const { id, settings } = await channelAccounts.get(accounts.telegram.id);
    await channelAccounts.update(id, { settings: { ...settings, apiBase: platform.url } });
  });

  await answered(mai, niran, 'Xin số nhé?', { askPhone: true, phoneButton: 'Chia sẻ số của tôi' });
  await answered(mai, niran, 'Your number?', { askPhone: true });

  expect(platform.requests.flatMap(({ body }) => body.reply_markup?.keyboard.flat() ?? [])).toEqual(
    [
      { text: 'Chia sẻ số của tôi', request_contact: true },
      { text: 'Share my number', request_contact: true },
    ],
  );
});

test("an uploaded file's name keeps its quotation marks", async () => {
  const { body } = await upload(await openShop(), { ...pdf, name: 'Báo giá 15".pdf' });

  expect(body.name).toBe('Báo giá 15".pdf');
});

test("Messenger's empty link preview leaves the text alone, and a product keeps its title", () => {
  const product = { type: 'template', payload: { product: { elements: [{ title: 'Kettle' }] } } };
  const linked = readBody({ text: 'example.com', attachments: [{ type: 'fallback' }] });

  expect([linked.text, linked.content]).toEqual(['example.com', undefined]);
  expect(readBody({ attachments: [product] }).content).toMatchObject({ title: 'Kettle' });
});
