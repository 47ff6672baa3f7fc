import * as z from 'zod';
import { inboxQuery } from '../../../rules/conversations.js';
import { idParameter as params } from '../../../rules/fields.js';
import { getConversation, listConversations, markRead } from '../../services/inbox.js';

export default function conversationRoutes(app, context) {
  app.get('/conversations', { schema: { querystring: inboxQuery } }, ({ agent, query }) =>
    listConversations(context, agent, query),
  );

  app.get('/conversations/:id', { schema: { params } }, ({ agent, params: { id } }) =>
    getConversation(context, agent, id),
  );

  const readUpTo = z.object({ seq: z.int().min(0) });
  app.post(
    '/conversations/:id/read',
    { schema: { params, body: readUpTo } },
    ({ agent, params: { id }, body }) => markRead(context, agent, id, body.seq),
  );
}
