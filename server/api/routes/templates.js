import * as z from 'zod';
import { clientId, id, idParameter as params } from '../../../rules/fields.js';
import { templateChoice } from '../../../rules/templates.js';
import { startConversation } from '../../services/outbound/startConversation.js';
import { listTemplates } from '../../services/outbound/templates.js';
import { shortList } from '../shortLists.js';
import { templateSchema } from '../responses/channelAccounts.js';
import { conversationSchema } from '../responses/conversations.js';
import { createdOnce } from '../responses/fields.js';

const firstMessage = z.object({
  accountId: id,
  clientId,
  template: templateChoice,
  mediaId: id.nullish(),
});

export default function templateRoutes(app, context) {
  app.get('/channels/:id/templates', shortList(templateSchema, { params }), (request) =>
    listTemplates(context, request.agent, request.params.id),
  );

  app.post(
    '/customers/:id/conversations',
    { schema: { params, body: firstMessage, response: createdOnce(conversationSchema) } },
    async ({ agent, params: { id: customerId }, body }, reply) => {
      const { conversation, isNew } = await startConversation(context, agent, customerId, body);
      return reply.code(isNew ? 201 : 200).send(conversation);
    },
  );
}
