import { idParameter as params, pageQuery } from '../../../rules/fields.js';
import { messageSearchQuery } from '../../../rules/requests/messageSearch.js';
import { listFiles, searchMessages } from '../../services/messages/search.js';
import { ok, pageOf } from '../responses/fields.js';
import { foundMessageSchema, messageSchema } from '../responses/messages.js';

export default function messageSearchRoutes(app, context) {
  app.get(
    '/messages',
    { schema: { querystring: messageSearchQuery, response: ok(pageOf(foundMessageSchema)) } },
    (request) => searchMessages(context, request.agent, request.query),
  );

  app.get(
    '/conversations/:id/files',
    { schema: { params, querystring: pageQuery, response: ok(pageOf(messageSchema)) } },
    (request) => listFiles(context, request.agent, request.params.id, request.query),
  );
}
