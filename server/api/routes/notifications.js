import * as z from 'zod';
import { id } from '../../../rules/fields.js';
import { notificationChanges } from '../../../rules/requests/notifications.js';
import { acknowledge } from '../../services/notifications/alertQueue.js';
import { saveNotifications, listReminders } from '../../services/notifications/settings.js';
import { withNoContent } from '../noContent.js';
import { shortList } from '../shortLists.js';
import { agentSchema } from '../responses/agents.js';
import { noContent, ok } from '../responses/fields.js';
import { taskSchema } from '../responses/followUps.js';

const seen = z.object({
  cursor: z.int().min(0).optional(),
  task: z.object({ id, dueAt: z.iso.datetime().transform(Date.parse) }).optional(),
});

export default function notificationRoutes(app, context) {
  app.patch(
    '/me/notifications',
    { schema: { body: notificationChanges, response: ok(agentSchema) } },
    ({ agent, body }) => saveNotifications(context, agent, body),
  );

  app.post(
    '/me/notifications/seen',
    { schema: { body: seen, response: noContent } },
    withNoContent(({ agent, body }) => acknowledge(context, agent, body)),
  );

  app.get('/me/reminders', shortList(taskSchema), ({ agent }) => listReminders(context, agent));
}
