import * as z from 'zod';
import { id, idParameter as params } from '../../../rules/fields.js';
import { reassignChatsOf } from '../../services/assigning.js';
import { getInboxSettings, setAway, setInboxSettings } from '../../services/availability.js';

export default function teamworkRoutes(app, context) {
  app.put('/me/away', { schema: { body: z.object({ away: z.boolean() }) } }, ({ agent, body }) =>
    setAway(context, agent, body.away),
  );

  app.post(
    '/agents/:id/reassign',
    { schema: { params, body: z.object({ assigneeId: id.nullable() }) } },
    (request) =>
      reassignChatsOf(context, request.agent, request.params.id, request.body.assigneeId),
  );

  app.get('/inbox-settings', ({ agent }) => getInboxSettings(context, agent));

  app.put(
    '/inbox-settings',
    { schema: { body: z.object({ roundRobin: z.boolean() }) } },
    ({ agent, body }) => setInboxSettings(context, agent, body),
  );
}
