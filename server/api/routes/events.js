import * as z from 'zod';
import { optionalParameter, pageLimit } from '../../../rules/fields.js';
import { eventCount, eventPage, latestCursor } from '../../services/eventLog.js';

const querystring = z.object({
  since: eventCount.default(0),
  maxEvents: optionalParameter(eventCount),
  limit: pageLimit(100),
});

export default function eventRoutes(app, context) {
  app.get('/events', { schema: { querystring } }, async ({ agent, query }, reply) =>
    reply.type('application/json').send(await eventPage(context, agent, query)),
  );

  app.get('/events/latest', async ({ agent }) => ({
    cursor: await latestCursor(context, agent.orgId),
  }));
}
