import { idParameter as params } from '../../../rules/fields.js';
import { messagesQuery, outgoingMessage } from '../../../rules/messages.js';
import { retryMessage } from '../../services/delivering.js';
import { listMessages } from '../../services/inbox.js';
import { reply } from '../../services/replying.js';

export default function messageRoutes(app, context) {
  app.get(
    '/conversations/:id/messages',
    { schema: { params, querystring: messagesQuery } },
    (request) => listMessages(context, request.agent, request.params.id, request.query),
  );

  app.post(
    '/conversations/:id/messages',
    { schema: { params, body: outgoingMessage } },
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

  app.post('/messages/:id/retry', { schema: { params } }, (request) =>
    retryMessage(context, request.agent, request.params.id),
  );
}
