import { call } from './account.js';

export async function send(line, { address, text, reference }) {
  const answer = await call(line, `${line.settings.pageId}/messages`, {
    body: {
      recipient: { id: address.psid },
      messaging_type: 'RESPONSE',
      message: { text, metadata: reference },
    },
  });
  return { externalId: answer.message_id };
}
