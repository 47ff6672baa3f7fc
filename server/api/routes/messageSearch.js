import * as z from 'zod';
import { idParameter as params, pageQuery } from '../../../rules/fields.js';
import { messageSearchQuery } from '../../../rules/messageSearch.js';
import { listFiles, searchMessages } from '../../services/messages/search.js';
import { id, ok, pageOf, record } from '../responses/fields.js';
import { messageSchema } from '../responses/messages.js';

const foundMessageSchema = record(
  { ...messageSchema.shape, channel: z.string(), customer: record({ id, name: z.string() }) },
  'FoundMessage',
);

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
