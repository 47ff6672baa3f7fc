import { idParameter as params } from '../../../rules/fields.js';
import { messagesQuery, outgoingMessage } from '../../../rules/requests/messages.js';
import { getMessage, listMessages } from '../../services/conversations/inbox.js';
import { reply } from '../../services/outbound/reply.js';
import { createdOnce, ok, pageOf } from '../responses/fields.js';
import { messageSchema } from '../responses/messages.js';

export default function messageRoutes(app, context) {
  app.get(
    '/conversations/:id/messages',
    { schema: { params, querystring: messagesQuery, response: ok(pageOf(messageSchema)) } },
    (request) => listMessages(context, request.agent, request.params.id, request.query),
  );

  app.get('/messages/:id', { schema: { params, response: ok(messageSchema) } }, (request) =>
    getMessage(context, request.agent, request.params.id),
  );

  app.post(
    '/conversations/:id/messages',
    { schema: { params, body: outgoingMessage, response: createdOnce(messageSchema) } },
    async (request, answer) => {
      const { message, isNew } = await reply(
        context,
        request.agent,
        request.params.id,
        request.body,
      );
      return answer.code(isNew ? 201 : 200).send(message);
    },
  );
}
