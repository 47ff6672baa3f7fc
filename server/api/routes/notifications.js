import * as z from 'zod';
import { id } from '../../../rules/fields.js';
import { notificationChanges } from '../../../rules/notifications.js';
import { acknowledge } from '../../services/notifications/alertQueue.js';
import {
  describeAlerts,
  offerLinkCode,
  unlinkAlerts,
} from '../../services/notifications/telegramLinks.js';
import { alertLanguages } from '../../services/notifications/alertTexts.js';
import { saveNotifications, listReminders } from '../../services/notifications/settings.js';
import { shortList } from '../shortLists.js';
import { agentSchema } from '../responses/agents.js';
import { created, noContent, ok } from '../responses/fields.js';
import { taskSchema } from '../responses/followUps.js';
import { linkCodeSchema, telegramAlertsSchema } from '../responses/notifications.js';

const seen = z.object({
  cursor: z.int().min(0).optional(),
  task: z.object({ id, dueAt: z.iso.datetime().transform(Date.parse) }).optional(),
});

const codeRequest = z.object({ language: z.enum(alertLanguages).default('en') });

export default function notificationRoutes(app, context) {
  app.patch(
    '/me/notifications',
    { schema: { body: notificationChanges, response: ok(agentSchema) } },
    ({ agent, body }) => saveNotifications(context, agent, body),
  );

  app.post(
    '/me/notifications/seen',
    { schema: { body: seen, response: noContent } },
    async ({ agent, body }, reply) => {
      await acknowledge(context, agent, body);
      return reply.code(204).send();
    },
  );

  app.get('/me/reminders', shortList(taskSchema), ({ agent }) => listReminders(context, agent));

  app.get('/me/telegram-alerts', { schema: { response: ok(telegramAlertsSchema) } }, ({ agent }) =>
    describeAlerts(context, agent),
  );

  app.post(
    '/me/telegram-alerts/code',
    { schema: { body: codeRequest, response: created(linkCodeSchema) } },
    async ({ agent, body }, reply) =>
      reply.code(201).send(await offerLinkCode(context, agent, body.language)),
  );

  app.delete(
    '/me/telegram-alerts',
    { schema: { response: noContent } },
    async ({ agent }, reply) => {
      await unlinkAlerts(context, agent);
      return reply.code(204).send();
    },
  );
}
