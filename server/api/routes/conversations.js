import * as z from 'zod';
import { conversationChanges, countsQuery, inboxQuery } from '../../../rules/conversations.js';
import { idParameter as params } from '../../../rules/fields.js';
import {
  countConversations,
  getConversation,
  listConversations,
  markRead,
  markUnread,
} from '../../services/inbox.js';
import { updateConversation } from '../../services/shelving.js';

export default function conversationRoutes(app, context) {
  app.get('/conversations', { schema: { querystring: inboxQuery } }, ({ agent, query }) =>
    listConversations(context, agent, query),
  );

  app.get('/conversations/counts', { schema: { querystring: countsQuery } }, ({ agent, query }) =>
    countConversations(context, agent, query),
  );

  app.get('/conversations/:id', { schema: { params } }, ({ agent, params: { id } }) =>
    getConversation(context, agent, id),
  );

  app.patch(
    '/conversations/:id',
    { schema: { params, body: conversationChanges } },
    ({ agent, params: { id }, body }) => updateConversation(context, agent, id, body),
  );

  app.post('/conversations/:id/unread', { schema: { params } }, ({ agent, params: { id } }) =>
    markUnread(context, agent, id),
  );

  const readUpTo = z.object({ seq: z.int().min(0) });
  app.post(
    '/conversations/:id/read',
    { schema: { params, body: readUpTo } },
    ({ agent, params: { id }, body }) => markRead(context, agent, id, body.seq),
  );
}
