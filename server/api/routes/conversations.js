import * as z from 'zod';
import {
  conversationChanges,
  countsQuery,
  inboxQuery,
} from '../../../rules/requests/conversations.js';
import { idParameter as params } from '../../../rules/fields.js';
import {
  countConversations,
  getConversation,
  listConversations,
  markRead,
  markUnread,
} from '../../services/conversations/inbox.js';
import { updateConversation } from '../../services/conversations/status.js';
import { conversationSchema, inboxCountsSchema } from '../responses/conversations.js';
import { ok, pageOf } from '../responses/fields.js';

export default function conversationRoutes(app, context) {
  app.get(
    '/conversations',
    { schema: { querystring: inboxQuery, response: ok(pageOf(conversationSchema)) } },
    ({ agent, query }) => listConversations(context, agent, query),
  );

  app.get(
    '/conversations/counts',
    { schema: { querystring: countsQuery, response: ok(inboxCountsSchema) } },
    ({ agent, query }) => countConversations(context, agent, query),
  );

  app.get(
    '/conversations/:id',
    { schema: { params, response: ok(conversationSchema) } },
    ({ agent, params: { id } }) => getConversation(context, agent, id),
  );

  app.patch(
    '/conversations/:id',
    { schema: { params, body: conversationChanges, response: ok(conversationSchema) } },
    ({ agent, params: { id }, body }) => updateConversation(context, agent, id, body),
  );

  app.post(
    '/conversations/:id/unread',
    { schema: { params, response: ok(conversationSchema) } },
    ({ agent, params: { id } }) => markUnread(context, agent, id),
  );

  const readUpTo = z.object({ seq: z.int().min(0) });
  app.post(
    '/conversations/:id/read',
    { schema: { params, body: readUpTo, response: ok(conversationSchema) } },
    ({ agent, params: { id }, body }) => markRead(context, agent, id, body.seq),
  );
}
