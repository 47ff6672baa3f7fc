import * as z from 'zod';
import { idParameter as params } from '../../../rules/fields.js';
import { setAway } from '../../services/agents/profile.js';
import { agentSchema } from '../responses/agents.js';
import { ok } from '../responses/fields.js';

const schema = { body: z.object({ away: z.boolean() }), response: ok(agentSchema) };

export default function awayRoutes(app, context) {
  app.put('/me/away', { schema }, ({ agent, body }) => setAway(context, agent, body.away));

  app.put('/agents/:id/away', { schema: { ...schema, params } }, (request) =>
    setAway(context, request.agent, request.body.away, request.params.id),
  );
}
