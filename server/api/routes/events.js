import * as z from 'zod';
import { optionalParameter, pageLimit } from '../../../rules/fields.js';
import { eventCount, eventPage, latestCursor } from '../../services/events/eventLog.js';
import { notePoll } from '../../services/events/pollingAgents.js';
import { eventPageSchema, latestCursorSchema } from '../responses/events.js';
import { ok } from '../responses/fields.js';

const querystring = z.object({
  since: eventCount.default(0),
  maxEvents: optionalParameter(eventCount),
  limit: pageLimit(100),
});

export default function eventRoutes(app, context) {
  app.get(
    '/events',
    { schema: { querystring, response: ok(eventPageSchema) } },
    async ({ agent, query }, reply) => {
      await notePoll(context, agent);
      return reply.type('application/json').send(await eventPage(context, agent, query));
    },
  );

  app.get(
    '/events/latest',
    { schema: { response: ok(latestCursorSchema) } },
    async ({ agent }) => ({
      cursor: await latestCursor(context, agent.orgId),
    }),
  );
}
