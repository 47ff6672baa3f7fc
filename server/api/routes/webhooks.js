import { acceptWebhook, answerHandshake } from '../../services/inbound/webhooks.js';
import { open } from '../guard.js';
import { notJson } from '../responses/fields.js';

// WhatsApp's batches reach 3 MB.
const BODY_BYTES = 4 * 1024 * 1024;

export default function webhookRoutes(app, context) {
  // Signatures cover the bytes as they were sent.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));

  app.get(
    '/webhooks/:kind/:id',
    { ...open, schema: { response: notJson } },
    async ({ params, query }, reply) =>
      reply
        .type('text/plain')

        .send(await answerHandshake(context, params, query)),
  );

  app.post(
    '/webhooks/:kind/:id',
    { ...open, bodyLimit: BODY_BYTES, schema: { response: notJson } },
    async ({ params, headers, body }, reply) => {
      await acceptWebhook(context, params, { headers, body: body ?? Buffer.alloc(0) });
      // Empty, because Telegram would run a method named in the answer.
      return reply.code(200).send();
    },
  );
}
