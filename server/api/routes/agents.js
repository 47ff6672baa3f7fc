import * as z from 'zod';
import { setAway } from '../../services/agents/profile.js';
import { reassignChatsOf } from '../../services/conversations/assignment.js';
import { listAvailability } from '../../services/conversations/availability.js';
import { id, idParameter } from '../../../rules/fields.js';
import { photoById } from '../../services/agents/photos.js';
import { listAgents } from '../../services/agents/agents.js';
import { open } from '../guard.js';
import { shortList } from '../shortLists.js';
import { agentSchema, movedSchema } from '../responses/agents.js';
import { availabilitySchema } from '../responses/conversations.js';
import { notJson, ok } from '../responses/fields.js';

export default function agentRoutes(app, context) {
  app.get('/agents', shortList(agentSchema), ({ agent }) => listAgents(context, agent.orgId));

  app.get('/agents/availability', shortList(availabilitySchema), ({ agent }) =>
    listAvailability(context, agent),
  );

  app.post(
    '/agents/:id/reassign',
    {
      schema: {
        params: idParameter,
        body: z.object({ assigneeId: id.nullable() }),
        response: ok(movedSchema),
      },
    },
    (request) =>
      reassignChatsOf(context, request.agent, request.params.id, request.body.assigneeId),
  );

  const away = { body: z.object({ away: z.boolean() }), response: ok(agentSchema) };
  app.put('/me/away', { schema: away }, ({ agent, body }) => setAway(context, agent, body.away));
  app.put('/agents/:id/away', { schema: { ...away, params: idParameter } }, (request) =>
    setAway(context, request.agent, request.body.away, request.params.id),
  );

  // An image tag sends no token, so the address itself is the secret.
  app.get(
    '/photos/:id',
    { ...open, schema: { params: idParameter, response: notJson } },
    async (request, reply) => {
      const jpeg = await photoById(context, request.params.id);
      return reply
        .type('image/jpeg')
        .header('cache-control', 'private, max-age=604800, immutable')
        .send(jpeg);
    },
  );
}
